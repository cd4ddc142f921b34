import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/Button';
import { useApiMutation } from '../../hooks/api';
import type { DraftEditor } from '../../hooks/draftEditor';
import { useFeedback } from '../../hooks/feedback';
import { useIsOnline } from '../../hooks/network';
import { buildRecordRequest } from '../../services/sync/drafts';

interface PlanItemFooterProps<Values extends FieldValues> {
  editor: DraftEditor<Values>;
  collectionPath: string;
  /** True when the activity or reflection exists on the server. */
  canDelete: boolean;
}

/** Save and Delete for the activity and reflection editors. */
export function PlanItemFooter<Values extends FieldValues>({
  editor,
  collectionPath,
  canDelete,
}: PlanItemFooterProps<Values>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { showSuccess, confirm } = useFeedback();
  const deleteMutation = useApiMutation({
    buildRequest: () => ({ method: 'delete', path: `${collectionPath}/${editor.recordId}` }),
    onSuccess() {
      void editor.discard();
      navigation.goBack();
    },
  });

  async function saveItem(): Promise<void> {
    const isQueued = await editor.submit({
      buildRequest: ({ id, values, baseVersion }) =>
        buildRecordRequest(collectionPath, { ...values, id }, baseVersion),
    });
    if (!isQueued) return;
    if (!isOnline) showSuccess(t('drafts.queuedOfflineToast'));
    navigation.goBack();
  }

  async function deleteItem(): Promise<void> {
    const question = { title: t('plans.deleteItemQuestion'), confirmLabel: t('common.delete') };
    if (await confirm({ ...question, isDestructive: true })) deleteMutation.mutate();
  }

  return (
    <>
      {canDelete && (
        <Button
          variant="danger"
          label={t('common.delete')}
          isLoading={deleteMutation.isPending}
          onPress={deleteItem}
        />
      )}
      <Button label={t('common.save')} onPress={saveItem} className="grow" />
    </>
  );
}
