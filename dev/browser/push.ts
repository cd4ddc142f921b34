import type { PushService } from '../../src/services/device/push';

export function createBrowserPush(): PushService {
  return {};
}
