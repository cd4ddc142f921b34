import { uniqBy } from 'es-toolkit/array';
import { createStore, type StoreApi } from 'zustand';

import { removeQueueItems } from './drafts';
import { sendQueueItem, type SendAttempt } from './sendQueueItem';
import { listRecordItems, sortBySequence, type SyncContext } from './syncContext';
import type { QueueItem } from '../../types/sync';
import { getErrorCode, getErrorStatus, isTransientError } from '../../utils/errors';

// The last delay repeats. It keeps a queued post within a minute of a recovered connection.
const RETRY_DELAYS_MS = [1000, 3000, 10_000, 30_000];

interface QueueRunnerOptions {
  isOnline: () => boolean;
  /** Refetches the lists. The acknowledged item stays in them until this settles. */
  onAcknowledged: () => Promise<void>;
  onRejected: (item: QueueItem) => void;
  retryDelaysMs?: number[];
}

export interface SendProgress {
  itemId: string | null;
  fraction: number;
}

export interface QueueRunner {
  progressStore: StoreApi<SendProgress>;
  /** Tries every sendable item once. Never rejects. */
  flushSyncQueue(): Promise<void>;
  retryRecord(recordId: string): Promise<void>;
  stop(): void;
}

/** Returns the first unacknowledged item of each ordering key, unless it was rejected. */
function listSendableItems({ queue }: SyncContext): QueueItem[] {
  const openItems = sortBySequence(queue.listItems()).filter(item => item.state !== 'acknowledged');
  return uniqBy(openItems, item => item.orderingKey).filter(item => item.state !== 'rejected');
}

export function createQueueRunner(
  context: SyncContext,
  { isOnline, onAcknowledged, onRejected, retryDelaysMs = RETRY_DELAYS_MS }: QueueRunnerOptions
): QueueRunner {
  const { queue } = context;
  const progressStore = createStore<SendProgress>(() => ({ itemId: null, fraction: 0 }));
  let activeController: AbortController | undefined;
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;
  let lastFlush = Promise.resolve();
  let isStopped = false;

  function stop(): void {
    isStopped = true;
    clearTimeout(retryTimeout);
    activeController?.abort();
  }

  async function recordFailure(attempt: SendAttempt, error: unknown): Promise<void> {
    if (attempt.signal.aborted) return;
    // The item stays as it is, and is sent after the next sign-in.
    if (getErrorStatus(error) === 401) return stop();
    const errorCode = getErrorCode(error);
    if (isTransientError(error) || errorCode === 'unknown')
      return attempt.updateItem({ errorCode });
    // An earlier item that is still being retried may create the missing record, such as a goal.
    const { sequence } = attempt.getItem();
    const hasEarlierItem = listSendableItems(context).some(item => item.sequence < sequence);
    if (getErrorStatus(error) === 404 && hasEarlierItem)
      return attempt.updateItem({ state: 'queued' });
    await attempt.updateItem({ errorCode, state: 'rejected' });
    onRejected(attempt.getItem());
  }

  async function processItem(initialItem: QueueItem): Promise<void> {
    const controller = new AbortController();
    activeController = controller;
    let item = initialItem;
    const unsubscribe = queue.store.subscribe(() => {
      if (queue.findItem(item.id) !== item) controller.abort();
    });
    const attempt: SendAttempt = {
      signal: controller.signal,
      getItem: () => item,
      async updateItem(changes) {
        if (controller.signal.aborted)
          throw new Error(`Attempt for item id (${item.id}) was aborted`);
        item = { ...item, ...changes };
        await queue.saveItem(item);
      },
      reportProgress: fraction => progressStore.setState({ itemId: item.id, fraction }),
    };

    try {
      attempt.reportProgress(0);
      await sendQueueItem(context, attempt);
      await attempt.updateItem({ state: 'acknowledged', errorCode: undefined });
    } catch (error) {
      await recordFailure(attempt, error);
    } finally {
      unsubscribe();
      progressStore.setState({ itemId: null });
    }
  }

  async function removeAcknowledgedItems(): Promise<void> {
    const items = queue.listItems().filter(item => item.state === 'acknowledged');
    if (items.length === 0) return;
    await onAcknowledged();
    if (!isStopped) await removeQueueItems(context, items);
  }

  async function sendItems(): Promise<void> {
    const triedIds = new Set<string>();
    while (!isStopped && isOnline()) {
      void removeAcknowledgedItems();
      const item = listSendableItems(context).find(({ id }) => !triedIds.has(id));
      if (!item) return;
      triedIds.add(item.id);
      await processItem(item);
    }
  }

  function scheduleRetry(): void {
    clearTimeout(retryTimeout);
    if (isStopped || !isOnline() || listSendableItems(context).length === 0) {
      retryCount = 0;
      return;
    }
    retryTimeout = setTimeout(
      flushSyncQueue,
      retryDelaysMs[Math.min(retryCount, retryDelaysMs.length - 1)]
    );
    retryCount += 1;
  }

  function flushSyncQueue(): Promise<void> {
    // A pass that fails on a storage error is retried like one that fails on the network.
    lastFlush = lastFlush.then(sendItems).then(scheduleRetry, scheduleRetry);
    return lastFlush;
  }

  async function retryRecord(recordId: string): Promise<void> {
    for (const item of listRecordItems(context, recordId)) {
      if (item.state === 'rejected')
        await queue.saveItem({ ...item, state: 'queued', errorCode: undefined });
    }
    await flushSyncQueue();
  }

  return { progressStore, flushSyncQueue, retryRecord, stop };
}
