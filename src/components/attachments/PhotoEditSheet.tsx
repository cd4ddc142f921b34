import { MAX_CAPTION_LENGTH } from '@kvist/contract/limits';
import { union } from 'es-toolkit/array';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useEditorAttachments, type DraftEditorBase } from '../../hooks/draftEditor';
import { useFeedback } from '../../hooks/feedback';
import { useRotatePhotoMutation } from '../../hooks/media';
import { useStaffChildren } from '../../hooks/people';
import { useScope } from '../../hooks/scope';
import type { Attachment } from '../../types/attachments';
import { moveItem } from '../../utils/arrays';
import { isImage } from '../../utils/attachments';
import { Photo } from '../media/Photo';
import { ChildChecklist } from '../people/ChildChecklist';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';
import { IconButton } from '../ui/IconButton';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

interface PhotoEditSheetProps {
  editor: DraftEditorBase;
  photo: Attachment;
  /** Called with the new id after a rotation, and with undefined to close the sheet. */
  onSelectPhoto: (id: string | undefined) => void;
}

export function PhotoEditSheet({
  editor,
  photo,
  onSelectPhoto,
}: PhotoEditSheetProps): ReactElement {
  const { t } = useTranslation();
  const { role } = useScope();
  const { confirm } = useFeedback();
  const staffChildren = useStaffChildren();
  const rotateMutation = useRotatePhotoMutation();
  const photos = useEditorAttachments(editor).filter(isImage);
  const index = photos.indexOf(photo);
  const closeSheet = (): void => onSelectPhoto(undefined);

  function updatePhoto(changes: Partial<Attachment>): void {
    editor.updateAttachments(items =>
      items.map(item => (item.id === photo.id ? { ...item, ...changes } : item))
    );
  }

  function setTags(taggedChildIds: string[]): void {
    const seenChildIds = union(photo.seenChildIds ?? photo.taggedChildIds, taggedChildIds);
    updatePhoto({ taggedChildIds, seenChildIds });
  }

  function movePhoto(offset: number): void {
    editor.updateAttachments(items =>
      moveItem(items, items.indexOf(photo), items.indexOf(photos[index + offset]))
    );
  }

  function rotatePhoto(): void {
    rotateMutation.mutate(photo, {
      onSuccess({ id, bytes, localFile, media }) {
        updatePhoto({ id, bytes, localFile, media });
        onSelectPhoto(id);
      },
    });
  }

  async function removePhoto(): Promise<void> {
    // A photo from the camera exists nowhere else.
    const isConfirmed =
      photo.localFile?.source !== 'camera' ||
      (await confirm({
        title: t('attachments.removeQuestion'),
        message: t('attachments.removeWarning'),
        confirmLabel: t('common.remove'),
        isDestructive: true,
      }));
    if (isConfirmed) editor.updateAttachments(items => items.filter(item => item.id !== photo.id));
  }

  return (
    <Sheet
      isOpen
      title={t('media.position', { number: index + 1, total: photos.length })}
      onClose={closeSheet}
      footer={<Button label={t('common.done')} onPress={closeSheet} />}
    >
      <Photo photo={photo} variant="full" className="h-52" />
      <View className="flex-row justify-center gap-3">
        <IconButton
          variant="surface"
          icon={ArrowLeft}
          label={t('attachments.moveEarlier')}
          isDisabled={index === 0}
          onPress={() => movePhoto(-1)}
        />
        <IconButton
          variant="surface"
          icon={ArrowRight}
          label={t('attachments.moveLater')}
          isDisabled={index === photos.length - 1}
          onPress={() => movePhoto(1)}
        />
        <IconButton
          variant="surface"
          icon={RotateCw}
          label={t('attachments.rotate')}
          isDisabled={rotateMutation.isPending}
          onPress={rotatePhoto}
        />
        <IconButton
          variant="surface"
          icon={Trash}
          label={t('attachments.removePhoto')}
          onPress={removePhoto}
        />
      </View>
      <ErrorNotice error={rotateMutation.error} />
      <TextField
        label={t('attachments.caption')}
        value={photo.caption}
        maxLength={MAX_CAPTION_LENGTH}
        onChangeText={caption => updatePhoto({ caption })}
      />
      {role === 'preschoolTeacher' && (
        <Section title={t('attachments.tagChildren')}>
          <ChildChecklist
            options={staffChildren}
            selectedIds={photo.taggedChildIds}
            onChange={setTags}
            getSubtitle={({ photoPermission }) =>
              photoPermission === 'group'
                ? undefined
                : t(`photoPermission.levels.${photoPermission}`)
            }
          />
        </Section>
      )}
    </Sheet>
  );
}
