import type { Job } from '../../jobs/job';

export const HOMEWORK_JOBS: Job[] = [];
