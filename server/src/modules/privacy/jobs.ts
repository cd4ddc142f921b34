import type { Job } from '../../jobs/job';

export const PRIVACY_JOBS: Job[] = [];
