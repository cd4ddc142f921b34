import { enqueueDueTomorrowNotifications } from './reminders';
import { assignmentAccess } from '../../access/assignments';
import type { Job } from '../../jobs/job';
import { purgeDeletedRecords } from '../records/deletion';

export const ASSIGNMENT_JOBS: Job[] = [
  {
    name: 'notifyAssignmentsDueTomorrow',
    schedule: '0 14 * * *',
    run: enqueueDueTomorrowNotifications,
  },
  {
    name: 'purgeDeletedAssignments',
    schedule: '0 2 * * *',
    run: dependencies => purgeDeletedRecords(dependencies, assignmentAccess),
  },
];
