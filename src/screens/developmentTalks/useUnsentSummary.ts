import { useStore } from 'zustand';

import { useUserRuntime } from '../../hooks/runtime';
import { usePendingRecords, type PendingRecord } from '../../hooks/syncQueue';

interface UnsentSummary {
  hasDraft: boolean;
  pendingRecord: PendingRecord<unknown> | undefined;
}

/** Finds the edits to a talk's summary that exist only on this device. */
export function useUnsentSummary(talkId: string): UnsentSummary {
  const { drafts } = useUserRuntime().sync;
  return {
    hasDraft: useStore(drafts.store, state => state.items.some(draft => draft.id === talkId)),
    pendingRecord: usePendingRecords('talkSummary').find(record => record.id === talkId),
  };
}
