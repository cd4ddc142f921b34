import { usePendingRecords, type PendingRecord } from '../../hooks/syncQueue';
import type { DraftKind } from '../../types/sync';
import { mergePendingRecords } from '../../utils/pendingRecords';

/** Splits a plan's activities or reflections into those on the server and those still queued. */
export function usePendingPlanItems<Item extends { id: string }, Values extends { planId: string }>(
  kind: DraftKind,
  planId: string,
  serverItems: Item[] | undefined
): { items: Item[]; pending: PendingRecord<Values>[] } {
  const records = usePendingRecords<Values>(kind).filter(
    ({ draft }) => draft.values.planId === planId
  );
  const { items = [], pending } = mergePendingRecords(serverItems, records);
  return { items, pending };
}
