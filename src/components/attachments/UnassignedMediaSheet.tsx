import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttachmentPicker } from '../../hooks/attachmentPicker';
import { useUnassignedPhotoSelection } from '../../hooks/unassignedPhotos';
import { UnassignedMediaGrid } from '../media/UnassignedMediaGrid';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

interface UnassignedMediaSheetProps {
  picker: AttachmentPicker;
  groupId: string;
}

export function UnassignedMediaSheet({ picker, groupId }: UnassignedMediaSheetProps): ReactElement {
  const { t } = useTranslation();
  const isOpen = picker.overlay === 'unassignedMedia';
  const selection = useUnassignedPhotoSelection({
    groupId: isOpen ? groupId : undefined,
    maxCount: picker.remainingCount,
  });
  const { selectedPhotos } = selection;

  function closeSheet(): void {
    picker.setOverlay(null);
    selection.clearSelection();
  }

  function addSelected(): void {
    picker.addAttachments(selectedPhotos);
    closeSheet();
  }

  return (
    <Sheet
      title={t('unassignedMedia.title')}
      layout="list"
      isOpen={isOpen}
      onClose={closeSheet}
      footer={
        <Button
          label={t('attachments.addCount', { count: selectedPhotos.length })}
          isDisabled={selectedPhotos.length === 0}
          onPress={addSelected}
        />
      }
    >
      <UnassignedMediaGrid selection={selection} />
    </Sheet>
  );
}
