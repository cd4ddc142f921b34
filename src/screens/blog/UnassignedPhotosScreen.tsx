import { MAX_ATTACHMENT_COUNT } from '@kvist/contract/limits';
import type { Media } from '@kvist/contract/media';
import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { UnassignedMediaGrid } from '../../components/media/UnassignedMediaGrid';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { useFeedback } from '../../hooks/feedback';
import { useDeleteUnassignedMediaMutation } from '../../hooks/media';
import { useOpenScreen } from '../../hooks/navigation';
import { useScope } from '../../hooks/scope';

export function UnassignedPhotosScreen(): ReactElement {
  const { t } = useTranslation();
  const { group } = useScope();
  const { confirm } = useFeedback();
  const openScreen = useOpenScreen();
  const deleteMutation = useDeleteUnassignedMediaMutation();
  const [selected, setSelected] = useState<Media[]>([]);

  function openEditor(name: 'BlogPostEditor' | 'LogEntryEditor'): void {
    openScreen(name, { initialMedia: selected });
    setSelected([]);
  }

  async function deleteSelected(): Promise<void> {
    const title = t('unassignedMedia.deleteQuestion', { count: selected.length });
    if (!(await confirm({ title, confirmLabel: t('common.delete'), isDestructive: true }))) return;
    for (const photo of selected) deleteMutation.mutate(photo.id);
    setSelected([]);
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
          groupId={group.id}
          selected={selected}
          maxSelectedCount={MAX_ATTACHMENT_COUNT}
          onChange={setSelected}
        />
      )}
      {selected.length > 0 && (
        <View className="flex-row flex-wrap gap-3 p-4">
          <Button variant="danger" label={t('common.delete')} onPress={deleteSelected} />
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
