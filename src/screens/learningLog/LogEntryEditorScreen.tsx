import { logEntrySchema } from '@kvist/contract/learningLog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LogEntryEditor } from './LogEntryEditor';
import { EditorFallback } from '../../components/sync/EditorFallback';
import { useEditorRecord } from '../../hooks/editorRecord';
import { useLogEntryQuery } from '../../hooks/logEntries';
import type { ScreenProps } from '../../types/navigation';

export function LogEntryEditorScreen({ route }: ScreenProps<'LogEntryEditor'>): ReactElement {
  const { t } = useTranslation();
  const { recordId, needsRemoteRecord, baseRecord } = useEditorRecord(route.params, logEntrySchema);
  const query = useLogEntryQuery(recordId, needsRemoteRecord);
  if (needsRemoteRecord && !query.data) {
    return <EditorFallback title={t('learningLog.editEntry')} query={query} />;
  }
  return <LogEntryEditor {...route.params} recordId={recordId} entry={query.data ?? baseRecord} />;
}
