import type { LogEntry } from '@kvist/contract/learningLog';
import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useApproveLogEntryMutation } from '../../hooks/logEntries';
import { useOpenScreen } from '../../hooks/navigation';
import { useIsOnline } from '../../hooks/network';
import { useDeleteRecordMutation } from '../../hooks/recordDeletion';

/** Offline, Approve opens the editor, which sends the approval through the sync queue. */
export function ApprovalNotice({
  entry,
  onDeleted,
}: {
  entry: LogEntry;
  onDeleted?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const openScreen = useOpenScreen();
  const approveMutation = useApproveLogEntryMutation();
  const deleteMutation = useDeleteRecordMutation('learningLog');
  const openEditor = (): void => openScreen('LogEntryEditor', { recordId: entry.id });
  return (
    <Notice icon={EyeOff} message={t('learningLog.approval.notice')}>
      <Button
        variant="outline"
        size="small"
        label={t('learningLog.approval.tag')}
        onPress={openEditor}
      />
      <Button
        size="small"
        icon={Check}
        label={t('learningLog.approval.approve')}
        isLoading={approveMutation.isPending}
        onPress={isOnline ? () => approveMutation.mutate(entry) : openEditor}
      />
      <Button
        variant="text"
        size="small"
        label={t('learningLog.approval.delete')}
        isLoading={deleteMutation.isPending}
        onPress={() => deleteMutation.mutate({ id: entry.id }, { onSuccess: onDeleted })}
      />
    </Notice>
  );
}
