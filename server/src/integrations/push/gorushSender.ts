import { randomUUID } from 'node:crypto';

import { ANDROID_CHANNEL_ID } from '@kvist/contract/notifications';
import { z } from 'zod';

import type { Push, PushSender } from './pushSender';

const REQUEST_TIMEOUT_MS = 10_000;
const GORUSH_PLATFORMS = { ios: 1, android: 2 };
// Not BadDeviceToken, which APNs also answers when the relay uses the wrong environment.
const UNREGISTERED_ERROR =
  /unregistered|expiredtoken|not.?registered|requested entity was not found/i;

const responseSchema = z.object({
  success: z.literal('ok'),
  logs: z.array(z.object({ error: z.string().optional() })).nullish(),
});

/** expo-notifications reads the app's data from a key named `body` on both platforms. */
function toPlatformFields({ platform, title, body, data }: Push, iosBundleId: string): object {
  if (platform === 'ios') {
    return { title, message: body, topic: iosBundleId, sound: 'default', data: { body: data } };
  }
  return {
    data: { title, message: body, channelId: ANDROID_CHANNEL_ID, body: JSON.stringify(data) },
  };
}

export function createGorushSender(relayUrl: string, iosBundleId: string): PushSender {
  return {
    async sendPush(push) {
      const notification = {
        notif_id: randomUUID(),
        tokens: [push.pushToken],
        platform: GORUSH_PLATFORMS[push.platform],
        priority: 'high',
        ...toPlatformFields(push, iosBundleId),
      };
      const response = await fetch(relayUrl, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ notifications: [notification] }),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      const responseText = await response.text();
      if (!response.ok) throw new Error(`The push relay answered with status (${response.status})`);

      // The status is 200 even when delivery fails. Every log entry is about the one notification.
      const { logs } = responseSchema.parse(JSON.parse(responseText));
      const deliveryError = logs?.find(log => log.error)?.error;
      if (!deliveryError) return 'sent';
      if (UNREGISTERED_ERROR.test(deliveryError)) return 'unregistered';
      throw new Error(`The push relay reported error (${deliveryError})`);
    },
  };
}
