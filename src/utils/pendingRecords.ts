import type { QueueItem } from '../types/sync';

interface Pending {
  id: string;
  nextItem: Pick<QueueItem, 'state'>;
}

/**
 * Gives each id one row. A queued record hides its server row until it has been acknowledged, and
 * stays visible until the server's list has it.
 */
export function mergePendingRecords<Item extends { id: string }, PendingItem extends Pending>(
  serverItems: Item[] | undefined,
  pendingRecords: PendingItem[]
): { items: Item[] | undefined; pending: PendingItem[] } {
  const pending = pendingRecords.filter(
    ({ id, nextItem }) =>
      nextItem.state !== 'acknowledged' || !serverItems?.some(item => item.id === id)
  );
  return { pending, items: serverItems?.filter(item => !pending.some(({ id }) => id === item.id)) };
}
