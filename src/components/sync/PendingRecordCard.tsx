import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { DraftRow } from './DraftRow';
import { useDraftActions } from '../../hooks/draftActions';
import { useOpenScreen } from '../../hooks/navigation';
import { useIsOnline } from '../../hooks/network';
import { useUserRuntime } from '../../hooks/runtime';
import type { PendingRecord } from '../../hooks/syncQueue';
import { translateErrorCode } from '../../i18n/translateErrorCode';
import { cancelSubmission, isUnapplied } from '../../services/sync/drafts';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { MenuButton } from '../ui/MenuButton';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';

/** A queued record with its progress, and Edit, Retry, Cancel and Discard. */
export function PendingRecordCard({ record }: { record: PendingRecord<unknown> }): ReactElement {
  const { t } = useTranslation();
  const { sync, queueRunner } = useUserRuntime();
  const isOnline = useIsOnline();
  const openScreen = useOpenScreen();
  const { id, draft, nextItem } = record;
  const { state, errorCode } = nextItem;
  const { openEditor, discard } = useDraftActions(draft);
  const fraction = useStore(queueRunner.progressStore, progress =>
    progress.itemId === nextItem.id ? progress.fraction : undefined
  );
  const isSending = fraction !== undefined;
  const showsError = errorCode !== undefined && !isSending && (isOnline || state === 'rejected');
  const canEdit = isUnapplied(nextItem) || !draft.isDequeuedForEdit;
  const retryRecord = (): Promise<void> => queueRunner.retryRecord(id);

  function getStatus(): string {
    if (state === 'acknowledged' || state === 'rejected') return t(`drafts.status.${state}`);
    if (!isOnline) return t('drafts.status.offline');
    return t(isSending ? 'drafts.status.sending' : 'drafts.status.waiting');
  }

  const menu = (
    <MenuButton
      title={draft.summary || t(`draftKinds.${draft.kind}`)}
      actions={[
        canEdit && { label: t('common.edit'), icon: Pencil, onPress: openEditor },
        { label: t('common.retry'), icon: RefreshCw, onPress: retryRecord },
        state === 'queued' && {
          label: t('drafts.cancelSending'),
          description: t('drafts.cancelSendingHint'),
          icon: CircleStop,
          tone: 'warning',
          onPress: () => cancelSubmission(sync, id),
        },
        { label: t('drafts.discard'), icon: Trash, tone: 'danger', onPress: discard },
      ]}
    />
  );

  return (
    <Card>
      <DraftRow draft={draft} status={getStatus()} trailing={state !== 'acknowledged' && menu}>
        {isSending && (
          <View className="pt-1.5">
            <ProgressBar label={t('drafts.status.sending')} fraction={fraction} />
          </View>
        )}
      </DraftRow>
      {showsError && (
        <View className="px-3.5 pb-3.5">
          <Notice
            tone={state === 'rejected' ? 'danger' : 'warning'}
            icon={CircleAlert}
            message={translateErrorCode(t, errorCode)}
          >
            {errorCode === 'version_conflict' ? (
              <Button
                variant="outline"
                size="small"
                label={t('conflict.compare')}
                onPress={() => openScreen('Conflict', { recordId: id })}
              />
            ) : (
              <>
                <Button
                  variant="outline"
                  size="small"
                  label={t('common.retry')}
                  onPress={retryRecord}
                />
                {canEdit && (
                  <Button
                    variant="outline"
                    size="small"
                    label={t('common.edit')}
                    onPress={openEditor}
                  />
                )}
              </>
            )}
          </Notice>
        </View>
      )}
    </Card>
  );
}
