import { homeworkAccess } from '../../access/homework';
import type { Job } from '../../jobs/job';
import { purgeDeletedRecords } from '../records/deletion';

export const HOMEWORK_JOBS: Job[] = [
  {
    name: 'purgeDeletedHomework',
    schedule: '15 2 * * *',
    run: dependencies => purgeDeletedRecords(dependencies, homeworkAccess),
  },
];
