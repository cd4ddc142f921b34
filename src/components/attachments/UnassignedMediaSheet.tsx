import type { Media } from '@kvist/contract/media';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttachmentPicker } from '../../hooks/attachmentPicker';
import { UnassignedMediaGrid } from '../media/UnassignedMediaGrid';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

interface UnassignedMediaSheetProps {
  picker: AttachmentPicker;
  groupId: string;
}

export function UnassignedMediaSheet({ picker, groupId }: UnassignedMediaSheetProps): ReactElement {
  const { t } = useTranslation();
  const [selected, setSelected] = useState<Media[]>([]);

  function closeSheet(): void {
    picker.setOverlay(null);
    setSelected([]);
  }

  function addSelected(): void {
    picker.addMedia(selected);
    closeSheet();
  }

  return (
    <Sheet
      title={t('unassignedMedia.title')}
      layout="list"
      isOpen={picker.overlay === 'unassignedMedia'}
      onClose={closeSheet}
      footer={
        <Button
          label={t('attachments.addCount', { count: selected.length })}
          isDisabled={selected.length === 0}
          onPress={addSelected}
        />
      }
    >
      <UnassignedMediaGrid
        groupId={groupId}
        selected={selected}
        maxSelectedCount={picker.remainingCount}
        onChange={setSelected}
      />
    </Sheet>
  );
}
