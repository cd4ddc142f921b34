import { LEAVING_REMINDER_DAYS } from '@kvist/contract/people';
import { addDaysToDate, toSchoolDate } from '@kvist/contract/time';

import { LEAVING_NOTIFICATION } from './notifications';
import type { DatabaseContext } from '../../context';
import { queryRows, runInTransaction } from '../../db/query';
import type { Job } from '../../jobs/job';
import { enqueueNotifications } from '../notifications/enqueueNotification';

function sendLeavingReminders(context: DatabaseContext): Promise<void> {
  return runInTransaction(context, async transaction => {
    const now = context.clock.getCurrentTime();
    const reminders = await queryRows<{ id: string }>(
      transaction.db,
      `insert into leaving_reminders (child_id, school_id, leaving_date)
       select * from leaving_dates(:now) where leaving_date <= :lastDate
       on conflict do nothing returning id`,
      { now, lastDate: addDaysToDate(toSchoolDate(now), LEAVING_REMINDER_DAYS) }
    );
    const reminderIds = reminders.map(reminder => reminder.id);
    await enqueueNotifications(transaction, LEAVING_NOTIFICATION, reminderIds);
  });
}

export const PRIVACY_JOBS: Job[] = [
  { name: 'sendLeavingReminders', schedule: '20 7-17 * * *', run: sendLeavingReminders },
];
