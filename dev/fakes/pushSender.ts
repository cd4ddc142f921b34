import type { ServerConfig } from '@kvist/server/config';
import type { Push, PushSender } from '@kvist/server/integrations/push/pushSender';

interface FakePushSender extends PushSender {
  /** Lists what was sent to `pushToken`, oldest first. */
  listPushes(pushToken: string): Push[];
  /** While false, `sendPush` rejects like an unreachable relay. */
  setAvailability(isAvailable: boolean): void;
}

/** Records each push in memory instead of sending it. */
export function createFakePushSender(_config: ServerConfig): FakePushSender {
  const pushes: Push[] = [];
  let isRelayAvailable = true;
  return {
    async sendPush(push) {
      if (!isRelayAvailable) throw new Error('The fake push relay is set to unavailable');
      pushes.push(push);
      return 'sent';
    },
    listPushes: pushToken => pushes.filter(push => push.pushToken === pushToken),
    setAvailability(isAvailable) {
      isRelayAvailable = isAvailable;
    },
  };
}
