import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useUserRuntime } from './runtime';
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
  const [editorRecord] = useState(() => ({
    recordId: recordId ?? randomUUID(),
    needsRemoteRecord: recordId !== undefined && !findEditableDraft(sync, recordId),
  }));
  return editorRecord;
}
