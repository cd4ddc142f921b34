import { randomUUID } from 'node:crypto';

import { createFakePushService } from '../../../dev/fakes/pushService';

export function createFakePush() {
  return createFakePushService(randomUUID());
}
