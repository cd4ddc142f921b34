import { refreshPhotoPermissions } from './levels';
import { runInTransaction } from '../../db/query';
import type { Job } from '../../jobs/job';

export const PHOTO_PERMISSION_JOBS: Job[] = [
  {
    // Guardian links end at midnight in Stockholm, which is 22:00 or 23:00 UTC.
    name: 'refreshPhotoPermissions',
    schedule: '0 22,23 * * *',
    run: dependencies =>
      runInTransaction(dependencies, transaction => refreshPhotoPermissions(transaction, null)),
  },
];
