import type { IncomingShare, ShareService } from '../../src/services/device/shares';

interface FakeShareService extends ShareService {
  sendShare(share: Partial<IncomingShare>): void;
}

/** Holds the latest share until the app consumes it, as the operating system does. */
export function createFakeShareService(): FakeShareService {
  const listeners = new Set<() => void>();
  let pendingShare: IncomingShare | undefined;
  return {
    async consumeShare(handler) {
      const share = pendingShare;
      if (!share) return;
      try {
        await handler(share);
      } finally {
        if (pendingShare === share) pendingShare = undefined;
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    sendShare({ files = [], texts = [] }) {
      pendingShare = { files, texts };
      listeners.forEach(listener => listener());
    },
  };
}
