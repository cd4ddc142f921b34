import type { PushData } from '@kvist/contract/notifications';

import type { PushService } from '../../src/services/device/push';

interface FakePushService extends PushService {
  token: string;
  receivePush(): void;
  tapPush(data: PushData): void;
}

function addHandler<Handler>(handlers: Set<Handler>, handler: Handler): () => void {
  handlers.add(handler);
  return () => void handlers.delete(handler);
}

/** Returns a fixed token, and receives or taps a push on demand. */
export function createFakePushService(token: string = 'fake-push-token'): FakePushService {
  const receiveHandlers = new Set<() => void>();
  const tapHandlers = new Set<(data: PushData) => void>();
  let lastTap: PushData | undefined;
  return {
    token,
    register: async () => token,
    hasPermission: async () => true,
    onReceive: handler => addHandler(receiveHandlers, handler),
    onTap: handler => addHandler(tapHandlers, handler),
    getLastTap: () => lastTap,
    clearLastTap() {
      lastTap = undefined;
    },
    receivePush: () => receiveHandlers.forEach(handler => handler()),
    tapPush(data) {
      lastTap = data;
      tapHandlers.forEach(handler => handler(data));
    },
  };
}
