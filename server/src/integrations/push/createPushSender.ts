import type { PushSender } from './pushSender';
import type { ServerConfig } from '../../config';

export function createPushSender(_config: ServerConfig): PushSender | null {
  return null;
}
