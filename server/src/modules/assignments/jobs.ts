import type { Job } from '../../jobs/job';

export const ASSIGNMENT_JOBS: Job[] = [];
