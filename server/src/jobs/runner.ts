import { Logger, parseCronItems, run, type Runner, type RunnerOptions } from 'graphile-worker';

import type { Dependencies } from '../context';
import { SERVER_MODULES } from '../modules/registry';

const JOBS = SERVER_MODULES.flatMap(serverModule => serverModule.jobs ?? []);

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
  };
}

export function startJobRunner(dependencies: Dependencies): Promise<Runner> {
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
