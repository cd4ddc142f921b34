import type { Dependencies } from '../context';

export interface Job {
  name: string;
  /** A crontab pattern in UTC, for a job that runs on a schedule. */
  schedule?: string;
  /** A rejection makes graphile-worker retry the job with exponential backoff. */
  run(dependencies: Dependencies, payload: unknown): Promise<void>;
}
