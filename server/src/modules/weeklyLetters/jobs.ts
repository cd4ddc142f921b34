import { notifyAboutPublishedLetters } from './notifications';
import { weeklyLetterAccess } from '../../access/weeklyLetters';
import { runInTransaction } from '../../db/query';
import type { Job } from '../../jobs/job';
import { purgeDeletedRecords } from '../records/deletion';

export const WEEKLY_LETTER_JOBS: Job[] = [
  {
    name: 'notifyAboutScheduledLetters',
    schedule: '* * * * *',
    run: dependencies => runInTransaction(dependencies, notifyAboutPublishedLetters),
  },
  {
    name: 'purgeDeletedWeeklyLetters',
    schedule: '10 2 * * *',
    run: dependencies => purgeDeletedRecords(dependencies, weeklyLetterAccess),
  },
];
