import { MAX_ATTACHMENT_COUNT } from '@kvist/contract/limits';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { UnassignedMediaGrid } from '../../components/media/UnassignedMediaGrid';
import { PendingRecordList } from '../../components/sync/PendingRecordList';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { useFeedback } from '../../hooks/feedback';
import { useDeleteUnassignedMediaMutation } from '../../hooks/media';
import { useOpenScreen } from '../../hooks/navigation';
import { useScope } from '../../hooks/scope';
import { useUnassignedPhotoSelection } from '../../hooks/unassignedPhotos';

export function UnassignedPhotosScreen(): ReactElement {
  const { t } = useTranslation();
  const { group } = useScope();
  const { confirm } = useFeedback();
  const openScreen = useOpenScreen();
  const deleteMutation = useDeleteUnassignedMediaMutation();
  const selection = useUnassignedPhotoSelection({
    groupId: group?.id,
    maxCount: MAX_ATTACHMENT_COUNT,
  });
  const { selectedPhotos } = selection;

  function openEditor(name: 'BlogPostEditor' | 'LogEntryEditor'): void {
    openScreen(name, { initialAttachments: selectedPhotos });
    selection.clearSelection();
  }

  async function deleteSelected(): Promise<void> {
    const title = t('unassignedMedia.deleteQuestion', { count: selectedPhotos.length });
    if (!(await confirm({ title, confirmLabel: t('common.delete'), isDestructive: true }))) return;
    for (const photo of selectedPhotos) deleteMutation.mutate(photo.id);
    selection.clearSelection();
  }

  return (
    <View className="w-full max-w-[820px] flex-1 self-center">
      <ScreenHeader
        title={t('unassignedMedia.title')}
        subtitle={t('unassignedMedia.staffOnly', { groupName: group?.name })}
      >
        <IconButton
          icon={Camera}
          variant="surface"
          label={t('attachments.takePhoto')}
          onPress={() => openScreen('BlogPostEditor', { startsWithCamera: true })}
        />
      </ScreenHeader>
      {group && (
        <UnassignedMediaGrid
          selection={selection}
          header={<PendingRecordList records={selection.pendingRecords} />}
        />
      )}
      {selectedPhotos.length > 0 && (
        <View className="flex-row flex-wrap gap-3 p-4">
          {selectedPhotos.every(photo => photo.media) && (
            <Button variant="danger" label={t('common.delete')} onPress={deleteSelected} />
          )}
          <Button
            variant="outline"
            label={t('learningLog.title')}
            onPress={() => openEditor('LogEntryEditor')}
            className="grow"
          />
          <Button
            label={t('blog.createPost')}
            onPress={() => openEditor('BlogPostEditor')}
            className="grow"
          />
        </View>
      )}
    </View>
  );
}
