import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useAppRuntime, useUserRuntime } from './runtime';
import { findEditableDraft } from '../services/sync/drafts';
import type { EditorParams } from '../types/screenParams/common';

interface EditorRecord {
  recordId: string;
  /** True when the editor must load the record, because the device has no content for it. */
  needsRemoteRecord: boolean;
}

/** Resolves an editor route's params once, when the screen opens. */
export function useEditorRecord({ recordId }: EditorParams): EditorRecord {
  const { sync } = useUserRuntime();
  const { shareInbox } = useAppRuntime();
  const [editorRecord] = useState(() => {
    const isNew =
      recordId === undefined || recordId === shareInbox.store.getState().target?.newRecordId;
    return {
      recordId: recordId ?? randomUUID(),
      needsRemoteRecord: !isNew && !findEditableDraft(sync, recordId),
    };
  });
  return editorRecord;
}
