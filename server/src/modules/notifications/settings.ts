import type { NotificationSettings, QuietHours } from '@kvist/contract/notifications';
import { addDaysToDate, toSchoolDate, toSchoolInstant } from '@kvist/contract/time';

import type { DatabaseContext, SessionContext } from '../../context';
import { queryRows } from '../../db/query';

export async function getNotificationSettings(
  { db }: DatabaseContext,
  userId: string
): Promise<NotificationSettings> {
  const [settings] = await queryRows<NotificationSettings>(
    db,
    `select disabled_categories,
       case when quiet_start is not null then json_build_object(
         'start', to_char(quiet_start, 'HH24:MI'), 'end', to_char(quiet_end, 'HH24:MI'))
       end as quiet_hours
     from notification_settings where user_id = :userId`,
    { userId }
  );
  return settings ?? { disabledCategories: [], quietHours: null };
}

export async function saveNotificationSettings(
  context: SessionContext,
  { disabledCategories, quietHours }: NotificationSettings
): Promise<NotificationSettings> {
  const { userId } = context.session;
  await context
    .db('notification_settings')
    .insert({
      userId,
      disabledCategories,
      quietStart: quietHours?.start ?? null,
      quietEnd: quietHours?.end ?? null,
    })
    .onConflict('userId')
    .merge();
  return getNotificationSettings(context, userId);
}

/** Returns the end of the quiet period that contains `now`, or undefined outside quiet hours. */
export function findQuietPeriodEnd({ start, end }: QuietHours, now: Date): Date | undefined {
  const today = toSchoolDate(now);
  const periods = [addDaysToDate(today, -1), today].map(date => ({
    startsAt: toSchoolInstant(date, start),
    endsAt: toSchoolInstant(end > start ? date : addDaysToDate(date, 1), end),
  }));
  return periods.find(({ startsAt, endsAt }) => startsAt <= now && now < endsAt)?.endsAt;
}
