import { addDaysToDate, toSchoolDate } from '@kvist/contract/time';

import { listMissingStudents } from './students';
import { listChildRecipients } from '../../access/recipients';
import type { Dependencies } from '../../context';
import type { NotificationAudience, NotificationType } from '../notifications/notificationType';
import {
  submissionCommented,
  submissionReceived,
  submissionReturned,
} from '../submissions/notifications';

/** The students who have not submitted, and their guardians. `dueDate` narrows it to one deadline. */
async function findMissingAudience(
  dependencies: Dependencies,
  id: string,
  dueDate?: string
): Promise<NotificationAudience | undefined> {
  const assignment = await dependencies
    .db('assignments')
    .where({ id, deletedAt: null })
    .first('schoolId');
  if (!assignment) return undefined;
  const { schoolId } = assignment;
  const childIds = (await listMissingStudents(dependencies, id))
    .filter(({ dueAt }) => !dueDate || toSchoolDate(dueAt) === dueDate)
    .map(({ studentId }) => studentId);
  return {
    schoolId,
    target: { kind: 'assignment', id },
    recipients: await listChildRecipients(dependencies, {
      schoolId,
      childIds,
      roles: ['student', 'parent'],
    }),
  };
}

export const assignmentPublished: NotificationType = {
  name: 'assignmentPublished',
  category: 'schoolWork',
  titles: { sv: 'Ny uppgift', en: 'New assignment' },
  findAudience: findMissingAudience,
};

export const assignmentReminder: NotificationType = {
  name: 'assignmentReminder',
  category: 'schoolWork',
  titles: { sv: 'Påminnelse om en uppgift', en: 'Reminder about an assignment' },
  findAudience: findMissingAudience,
};

export const assignmentDueTomorrow: NotificationType = {
  name: 'assignmentDueTomorrow',
  category: 'schoolWork',
  titles: { sv: 'En uppgift ska lämnas in i morgon', en: 'An assignment is due tomorrow' },
  findAudience(dependencies, id) {
    const today = toSchoolDate(dependencies.clock.getCurrentTime());
    return findMissingAudience(dependencies, id, addDaysToDate(today, 1));
  },
};

export const ASSIGNMENT_NOTIFICATIONS: NotificationType[] = [
  assignmentPublished,
  assignmentReminder,
  assignmentDueTomorrow,
  submissionReceived,
  submissionReturned,
  submissionCommented,
];
