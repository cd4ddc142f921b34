import { createGorushSender } from './gorushSender';
import type { PushSender } from './pushSender';
import type { ServerConfig } from '../../config';

export function createPushSender(config: ServerConfig): PushSender | null {
  const { PUSH_RELAY_URL, PUSH_IOS_BUNDLE_ID } = config;
  return PUSH_RELAY_URL ? createGorushSender(PUSH_RELAY_URL, PUSH_IOS_BUNDLE_ID) : null;
}
