import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraftEditor, type DraftEditor } from '../../hooks/draftEditor';
import { useFeedback } from '../../hooks/feedback';
import { LOG_ENTRIES_PATH } from '../../hooks/logEntries';
import { useUserRuntime } from '../../hooks/runtime';
import {
  createLogEntryValues,
  logEntryValuesSchema,
  summarizeLogEntry,
  type LogEntryValues,
} from '../../utils/logEntryValues';

export interface ChildEditorProps {
  childId: string;
  onClose: () => void;
}

interface ChildEntryEditor {
  editor: DraftEditor<LogEntryValues>;
  submitEntry(): Promise<void>;
}

/** Continues the child's unsaved photo or text, or else starts a new entry. */
export function useChildEntryEditor(
  entryType: 'photo' | 'text',
  { childId, onClose }: ChildEditorProps
): ChildEntryEditor {
  const { t } = useTranslation();
  const { sync } = useUserRuntime();
  const { showSuccess } = useFeedback();
  const [recordId] = useState(() => {
    const unsavedDraft = sync.drafts
      .listItems()
      .filter(draft => draft.scope.childId === childId)
      .find(draft => (draft.attachments.length > 0 ? 'photo' : 'text') === entryType);
    return unsavedDraft?.id ?? randomUUID();
  });
  const editor = useDraftEditor({
    recordId,
    kind: 'logEntry',
    editorRoute: { name: 'LogEntryEditor', params: { recordId } },
    schema: logEntryValuesSchema,
    getSummary: summarizeLogEntry,
    initial: { values: createLogEntryValues([childId], 'entry') },
  });

  async function submitEntry(): Promise<void> {
    const isQueued = await editor.submit({
      buildRequest: ({ id, values: { body, occurredOn }, attachments }) => ({
        method: 'post',
        path: LOG_ENTRIES_PATH,
        body: {
          id,
          ownerUserId: childId,
          body,
          occurredOn,
          mediaIds: attachments.map(photo => photo.id),
        },
      }),
    });
    if (!isQueued) return;
    showSuccess(t('childMode.saved'));
    onClose();
  }

  return { editor, submitEntry };
}
