import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { z } from 'zod';

import { useAppRuntime, useUserRuntime } from './runtime';
import { findEditableDraft } from '../services/sync/drafts';
import type { EditorParams } from '../types/screenParams/common';

interface EditorRecord<BaseRecord> {
  recordId: string;
  /** True when the editor must load the record, because the device has no content for it. */
  needsRemoteRecord: boolean;
  /** The server's record that a resumed draft started from. Needs `recordSchema`. */
  baseRecord: BaseRecord | undefined;
}

/** Resolves an editor route's params once, when the screen opens. */
export function useEditorRecord<BaseRecord>(
  { recordId }: EditorParams,
  recordSchema?: z.ZodType<BaseRecord>
): EditorRecord<BaseRecord> {
  const { sync } = useUserRuntime();
  const { shareInbox } = useAppRuntime();
  const [editorRecord] = useState(() => {
    const isNew =
      recordId === undefined || recordId === shareInbox.store.getState().target?.newRecordId;
    const draft = isNew ? undefined : findEditableDraft(sync, recordId);
    return {
      recordId: recordId ?? randomUUID(),
      needsRemoteRecord: !isNew && !draft,
      baseRecord: recordSchema?.safeParse(draft?.baseRecord).data,
    };
  });
  return editorRecord;
}
