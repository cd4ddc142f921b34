import type { ServerConfig } from '@kvist/server/config';
import type { PushSender } from '@kvist/server/integrations/push/pushSender';

export function createFakePushSender(_config: ServerConfig): PushSender {
  return {};
}
