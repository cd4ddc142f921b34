import type { Job } from '../../jobs/job';

export const PLAN_JOBS: Job[] = [];
