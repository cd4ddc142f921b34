import { addDaysToDate, getStartOfSchoolDate, toSchoolDate } from '@kvist/contract/time';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { assignmentDueTomorrow, assignmentReminder } from './notifications';
import { lockAssignment } from './service';
import { listMissingStudents } from './students';
import type { DatabaseContext, RequestContext } from '../../context';
import { queryRows, runInTransaction } from '../../db/query';
import { ConflictError } from '../../http/errors';
import { recordAuditEvent } from '../audit/events';
import { enqueueNotification } from '../notifications/enqueueNotification';

const MIN_REMINDER_INTERVAL_MINUTES = 10;

/** A repeat within MIN_REMINDER_INTERVAL_MINUTES counts as a retry and sends nothing. */
export function remindMissingStudents(context: RequestContext, id: string): Promise<void> {
  return runInTransaction(context, async transaction => {
    const { remindedAt } = await lockAssignment(transaction, id);
    const now = transaction.clock.getCurrentTime();
    if (remindedAt && differenceInMinutes(now, remindedAt) < MIN_REMINDER_INTERVAL_MINUTES) return;
    if ((await listMissingStudents(transaction, id)).length === 0) {
      throw new ConflictError('no_missing_students', `No student can still submit id (${id})`);
    }
    await transaction.db('assignments').where({ id }).update({ remindedAt: now });
    await enqueueNotification(transaction, assignmentReminder, id);
    await recordAuditEvent(transaction, 'assignment.remind', id);
  });
}

export function enqueueDueTomorrowNotifications(context: DatabaseContext): Promise<void> {
  return runInTransaction(context, async transaction => {
    const today = toSchoolDate(transaction.clock.getCurrentTime());
    const assignments = await queryRows<{ id: string }>(
      transaction.db,
      `select id from assignments where due_at >= :startsAt and due_at < :endsAt
       union
       select assignment_id from assignment_overrides where due_at >= :startsAt and due_at < :endsAt`,
      {
        startsAt: getStartOfSchoolDate(addDaysToDate(today, 1)),
        endsAt: getStartOfSchoolDate(addDaysToDate(today, 2)),
      }
    );
    for (const { id } of assignments)
      await enqueueNotification(transaction, assignmentDueTomorrow, id);
  });
}
