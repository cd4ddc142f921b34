import { uniqBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useUserRuntime } from './runtime';
import { useScope } from './scope';
import { sortBySequence } from '../services/sync/syncContext';
import type { Draft, DraftKind, QueueItem } from '../types/sync';

/** A record with unsent changes. */
export interface PendingRecord<Values = Record<string, unknown>> {
  id: string;
  /** The newest submitted content. */
  draft: Draft<Values>;
  /** The item that is sent next, whose state is the record's. */
  nextItem: QueueItem<Values>;
}

function toPendingRecords(queueItems: QueueItem[]): PendingRecord[] {
  const items = sortBySequence(queueItems);
  return uniqBy(items, item => item.draft.id).map(({ draft: { id } }) => {
    const recordItems = items.filter(item => item.draft.id === id);
    const lastItem = recordItems[recordItems.length - 1];
    const nextItem = recordItems.find(item => item.state !== 'acknowledged') ?? lastItem;
    return { id, draft: lastItem.draft, nextItem };
  });
}

/** The user's queued records in every school, oldest first. */
export function useAllPendingRecords(): PendingRecord[] {
  const items = useStore(useUserRuntime().sync.queue.store, state => state.items);
  return useMemo(() => toPendingRecords(items), [items]);
}

/** The queued records of one kind in the active school and role. Lists merge them by id. */
export function usePendingRecords<Values>(kind: DraftKind): PendingRecord<Values>[] {
  const { school, role } = useScope();
  const records = useAllPendingRecords();
  return useMemo(
    () =>
      records.filter(
        ({ draft }) =>
          draft.kind === kind && draft.scope.schoolId === school.id && draft.scope.role === role
      ) as PendingRecord<Values>[],
    [records, kind, school.id, role]
  );
}

export function useDrafts(): Draft[] {
  return useStore(useUserRuntime().sync.drafts.store, state => state.items);
}

/** Counts drafts and queued records. A keystroke in an editor does not re-render the caller. */
export function useUnsentCount(): number {
  const queuedIds = useAllPendingRecords()
    .filter(record => record.nextItem.state !== 'acknowledged')
    .map(record => record.id);
  const draftCount = useStore(
    useUserRuntime().sync.drafts.store,
    state => state.items.filter(draft => !queuedIds.includes(draft.id)).length
  );
  return queuedIds.length + draftCount;
}
