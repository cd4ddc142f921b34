import { EventEmitter } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import { noop } from 'es-toolkit';
import {
  Logger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  type WorkerEvents,
} from 'graphile-worker';
import type { Knex } from 'knex';
import type { Pool } from 'pg';

import { createJobPool } from './jobPool';
import type { Dependencies } from '../context';
import { queryRows } from '../db/query';
import { SERVER_MODULES } from '../modules/registry';

const JOBS = SERVER_MODULES.flatMap(serverModule => serverModule.jobs ?? []);
const RESTART_DELAY_MS = 1000;

export interface JobRunner {
  /** Waits for the jobs in progress. */
  stop(): Promise<void>;
}

export function createRunnerOptions(dependencies: Dependencies): RunnerOptions {
  return {
    noHandleSignals: true,
    // graphile-worker's messages quote payloads and error messages, so only metadata is logged.
    logger: new Logger(scope => (level, _message, meta) => {
      if (level !== 'error') return;
      dependencies.logger.error({ job: scope.taskIdentifier, error: meta?.error }, 'Job failed');
    }),
    taskList: Object.fromEntries(
      JOBS.map(job => [job.name, (payload: unknown) => job.run(dependencies, payload)])
    ),
    // Without batching, storing a job's result is not awaited, and its failure is unhandled.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
}

function startWorkers(
  dependencies: Dependencies,
  pgPool: Pool,
  events: WorkerEvents
): Promise<Runner> {
  const cronItems = JOBS.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule }] : []
  );
  return run({
    ...createRunnerOptions(dependencies),
    concurrency: 4,
    pgPool,
    parsedCronItems: parseCronItems(cronItems),
    events,
  });
}

/** Without this, a job whose result a stopped pool could not store stays locked for four hours. */
async function unlockJobs(db: Knex, poolId: string): Promise<void> {
  await queryRows(db, 'select from graphile_worker.force_unlock_workers(:poolIds)', {
    poolIds: [poolId],
  });
}

/**
 * Replaces the workers after a lost connection. graphile-worker either stops itself then or, if its
 * first query failed, caches that failure and never fetches a job again.
 */
export async function startJobRunner(dependencies: Dependencies): Promise<JobRunner> {
  const pgPool = createJobPool(dependencies);
  const events: WorkerEvents = new EventEmitter();
  let poolId = '';
  events.on('pool:create', ({ workerPool }) => (poolId = workerPool.id));
  let runner = await startWorkers(dependencies, pgPool, events);
  let isStopping = false;

  async function stopWorkers(): Promise<void> {
    // runner.stop() rejects if the runner has already stopped.
    await runner.stop().catch(noop);
  }

  async function restartUntilStopped(): Promise<void> {
    await runner.promise;
    while (!isStopping) {
      await setTimeout(RESTART_DELAY_MS);
      try {
        await unlockJobs(dependencies.db, poolId);
        runner = await startWorkers(dependencies, pgPool, events);
        await (isStopping ? stopWorkers() : runner.promise);
      } catch (error) {
        dependencies.logger.error({ error }, 'Job runner could not restart');
      }
    }
  }

  events.on('worker:getJob:error', stopWorkers);
  const restartLoop = restartUntilStopped();
  return {
    async stop() {
      isStopping = true;
      await Promise.all([stopWorkers(), restartLoop]);
      await pgPool.end();
    },
  };
}
