import type { Locale } from '@kvist/contract/auth';
import { idSchema } from '@kvist/contract/common';
import { uniq } from 'es-toolkit';
import { z } from 'zod';

import { listDevices } from './devices';
import { getNotificationType } from './registry';
import { findQuietPeriodEnd, getNotificationSettings } from './settings';
import type { Dependencies } from '../../context';
import { enqueueJob, enqueueJobs } from '../../jobs/enqueueJob';

export const SEND_JOB_NAME = 'sendPush';

const PUSH_BODIES: Record<Locale, string> = {
  sv: 'Öppna Kvist för att läsa mer.',
  en: 'Open Kvist to read more.',
};

const notificationSchema = z.object({ typeName: z.string(), recordId: z.string() });
export const dispatchPayloadSchema = notificationSchema.extend({
  actorUserId: idSchema.optional(),
});
export const sendPayloadSchema = notificationSchema.extend({
  userId: idSchema,
  pushToken: z.string(),
});

type SendPayload = z.infer<typeof sendPayloadSchema>;

/** Queues one job per recipient and device, so that a retry repeats no delivered push. */
export async function dispatchNotification(
  dependencies: Dependencies,
  { typeName, recordId, actorUserId }: z.infer<typeof dispatchPayloadSchema>
): Promise<void> {
  const audience = await getNotificationType(typeName).findAudience(dependencies, recordId);
  if (!audience || !dependencies.pushSender) return;
  const userIds = uniq(audience.recipients.map(recipient => recipient.userId));

  const devices = await listDevices(
    dependencies,
    userIds.filter(userId => userId !== actorUserId)
  );
  const payloads = devices.map(
    ({ userId, pushToken }): SendPayload => ({ typeName, recordId, userId, pushToken })
  );
  await enqueueJobs(dependencies.db, SEND_JOB_NAME, payloads);
}

/** Checks the device, the settings and the audience again, since the job may run much later. */
export async function sendPush(dependencies: Dependencies, payload: SendPayload): Promise<void> {
  const { db, clock, pushSender } = dependencies;
  const { recordId, userId, pushToken } = payload;
  const type = getNotificationType(payload.typeName);

  const devices = await listDevices(dependencies, [userId]);
  const device = devices.find(candidate => candidate.pushToken === pushToken);
  const { disabledCategories, quietHours } = await getNotificationSettings(dependencies, userId);
  if (!pushSender || !device || disabledCategories.includes(type.category)) return;

  const quietPeriodEnd = quietHours && findQuietPeriodEnd(quietHours, clock.getCurrentTime());
  if (quietPeriodEnd) return enqueueJob(db, SEND_JOB_NAME, payload, quietPeriodEnd);

  const audience = await type.findAudience(dependencies, recordId);
  const recipient = audience?.recipients.find(candidate => candidate.userId === userId);
  if (!audience || !recipient) return;

  const { role, groupId, childId } = recipient;
  const result = await pushSender.sendPush({
    pushToken,
    platform: device.platform,
    title: type.titles[device.locale],
    body: PUSH_BODIES[device.locale],
    data: { ...audience.target, schoolId: audience.schoolId, userId, role, groupId, childId },
  });
  if (result === 'unregistered') await db('devices').where({ pushToken }).delete();
}
