import { randomBytes } from 'node:crypto';
import path from 'node:path';

import { parseServerConfig } from '@kvist/server/config';
import { createDependencies } from '@kvist/server/dependencies';
import { createRunnerOptions } from '@kvist/server/jobs/runner';
import { startHttpServer } from '@kvist/server/server';
import { runOnce } from 'graphile-worker';

import { getTestDirectory } from './databases';
import { createDatabaseIfMissing, getDatabaseUrl } from '../../../dev/database';
import { withFakeIntegrations } from '../../../dev/fakes/integrations';

/** Runs in real time from wherever it was set. Two readings are never equal, which keeps order. */
function createTestClock() {
  let offsetMs = 0;
  let lastTime = 0;
  return {
    getCurrentTime() {
      lastTime = Math.max(lastTime + 1, Date.now() + offsetMs);
      return new Date(lastTime);
    },
    setTime(instant) {
      offsetMs = new Date(instant).getTime() - Date.now();
      lastTime = 0;
    },
    advanceMinutes(minuteCount) {
      offsetMs += minuteCount * 60_000;
    },
    advanceDays(dayCount) {
      this.advanceMinutes(dayCount * 24 * 60);
    },
  };
}

/** Starts the real API on a free port, with its own clone of the template database. */
export async function createTestServer(templateName, dependencyOverrides = {}) {
  const databaseName = `${templateName}_${randomBytes(4).toString('hex')}`;
  const environment = {
    DATABASE_URL: getDatabaseUrl(databaseName),
    APP_SECRET: randomBytes(32).toString('hex'),
    MEDIA_DIRECTORY: path.join(getTestDirectory(templateName), databaseName),
    PUBLIC_URL: 'http://localhost',
    PORT: '0',
    LOG_LEVEL: 'error',
  };
  await createDatabaseIfMissing(environment.DATABASE_URL, templateName);
  const config = parseServerConfig(environment);
  const productionDependencies = createDependencies(config);
  const dependencies = {
    ...withFakeIntegrations(productionDependencies),
    // Test data is not personal, so failures are logged with their messages.
    logger: productionDependencies.logger.child(
      {},
      { serializers: { error: error => error?.stack } }
    ),
    clock: createTestClock(),
    ...dependencyOverrides,
  };
  const httpServer = await startHttpServer(dependencies);
  config.PUBLIC_URL = `http://127.0.0.1:${httpServer.port}`;

  /** Runs the jobs that are due by the test clock. `jobName` first adds one run of a scheduled job. */
  async function runJobs(jobName?) {
    if (jobName) await dependencies.db.raw('select graphile_worker.add_job(?)', [jobName]);
    await dependencies.db.raw(
      `select from graphile_worker.reschedule_jobs(
         array(select id from graphile_worker.jobs where run_at > now() and run_at <= ?),
         run_at => now())`,
      [dependencies.clock.getCurrentTime()]
    );
    await runOnce({ ...createRunnerOptions(dependencies), connectionString: config.DATABASE_URL });
  }

  async function stop() {
    await httpServer.stop();
    await dependencies.db.destroy();
  }

  return { ...dependencies, url: config.PUBLIC_URL, environment, runJobs, stop };
}
