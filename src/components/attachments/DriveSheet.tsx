import type { Drive, DriveItem } from '@kvist/contract/drives';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttachmentPicker } from '../../hooks/attachmentPicker';
import { DriveBrowser } from '../drives/DriveBrowser';
import { DriveConnectPrompt } from '../drives/DriveConnectPrompt';
import { Sheet } from '../ui/Sheet';

interface DriveSheetProps {
  picker: AttachmentPicker;
  drive: Drive;
}

export function DriveSheet({ picker, drive: { provider, status } }: DriveSheetProps): ReactElement {
  const { t } = useTranslation();

  function addFiles(files: DriveItem[]): void {
    picker.importDriveFiles(provider, files);
    picker.setOverlay(null);
  }

  return (
    <Sheet
      title={t(`drives.names.${provider}`)}
      layout="list"
      isOpen={picker.overlay === provider}
      onClose={() => picker.setOverlay(null)}
    >
      {status === 'disconnected' ? (
        <DriveConnectPrompt provider={provider} variant="connect" />
      ) : (
        <DriveBrowser provider={provider} onSubmit={addFiles} />
      )}
    </Sheet>
  );
}
