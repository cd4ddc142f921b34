import type { Job } from '../../jobs/job';

export const NOTIFICATION_JOBS: Job[] = [];
