import { logEntryAccess } from '../../access/learningLog';
import type { Job } from '../../jobs/job';
import { purgeDeletedRecords } from '../records/deletion';

export const LEARNING_LOG_JOBS: Job[] = [
  {
    name: 'purgeDeletedLogEntries',
    schedule: '5 2 * * *',
    run: dependencies => purgeDeletedRecords(dependencies, logEntryAccess),
  },
];
