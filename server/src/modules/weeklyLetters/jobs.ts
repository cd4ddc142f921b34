import type { Job } from '../../jobs/job';

export const WEEKLY_LETTER_JOBS: Job[] = [];
