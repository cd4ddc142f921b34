import type { Job } from '../../jobs/job';

export const LEARNING_LOG_JOBS: Job[] = [];
