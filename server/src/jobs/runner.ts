import { setTimeout } from 'node:timers/promises';

import { Logger, parseCronItems, run, type Runner, type RunnerOptions } from 'graphile-worker';

import type { Dependencies } from '../context';
import { SERVER_MODULES } from '../modules/registry';

const JOBS = SERVER_MODULES.flatMap(serverModule => serverModule.jobs ?? []);
const RESTART_DELAY_MS = 1000;

export interface JobRunner {
  /** Waits for the jobs in progress. */
  stop(): Promise<void>;
}

export function createRunnerOptions(dependencies: Dependencies): RunnerOptions {
  return {
    connectionString: dependencies.config.DATABASE_URL,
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

function startWorkers(dependencies: Dependencies): Promise<Runner> {
  const cronItems = JOBS.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule }] : []
  );
  return run({
    ...createRunnerOptions(dependencies),
    concurrency: 4,
    maxPoolSize: 5,
    parsedCronItems: parseCronItems(cronItems),
  });
}

/** graphile-worker stops itself when a lost connection interrupts it, so it is started again. */
export async function startJobRunner(dependencies: Dependencies): Promise<JobRunner> {
  let runner = await startWorkers(dependencies);
  let isStopping = false;

  async function restartUntilStopped(): Promise<void> {
    await runner.promise;
    while (!isStopping) {
      await setTimeout(RESTART_DELAY_MS);
      try {
        runner = await startWorkers(dependencies);
        await (isStopping ? runner.stop() : runner.promise);
      } catch (error) {
        dependencies.logger.error({ error }, 'Job runner could not restart');
      }
    }
  }

  const restartLoop = restartUntilStopped();
  return {
    async stop() {
      isStopping = true;
      // runner.stop() rejects if the runner has already stopped itself.
      await Promise.allSettled([runner.stop(), restartLoop]);
    },
  };
}
