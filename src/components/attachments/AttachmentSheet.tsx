import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraModal } from './CameraModal';
import { DriveSheet } from './DriveSheet';
import { UnassignedMediaSheet } from './UnassignedMediaSheet';
import type { AttachmentPicker } from '../../hooks/attachmentPicker';
import { useDrives } from '../../hooks/drives';
import { useServices } from '../../hooks/runtime';
import { useScope } from '../../hooks/scope';
import { DRIVE_ICONS } from '../drives/driveIcons';
import { ActionSheet } from '../ui/ActionSheet';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

export interface AttachmentSheetProps {
  picker: AttachmentPicker;
  cameraAction?: ReactNode;
}

/** The list of attachment sources and the overlays that they open. Every editor uses this one. */
export function AttachmentSheet({ picker, cameraAction }: AttachmentSheetProps): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const { group, role } = useScope();
  const { overlay, setOverlay, deniedPermission } = picker;
  const drives = useDrives(overlay !== null && overlay !== 'camera');

  return (
    <>
      <ActionSheet
        title={t('attachments.add')}
        isOpen={overlay === 'sources'}
        onClose={() => setOverlay(null)}
        actions={[
          { label: t('attachments.takePhoto'), icon: Camera, onPress: picker.openCamera },
          {
            label: t('attachments.gallery'),
            icon: ImageIcon,
            tone: 'accent',
            onPress: picker.pickPhotos,
          },
          role === 'preschoolTeacher' &&
            group !== undefined && {
              label: t('unassignedMedia.title'),
              icon: Images,
              tone: 'warning',
              onPress: () => setOverlay('unassignedMedia'),
            },
          {
            label: t('attachments.files'),
            icon: Paperclip,
            tone: 'secondary',
            onPress: picker.pickDocuments,
          },
          ...drives.map(({ provider }) => ({
            ...DRIVE_ICONS[provider],
            label: t(`drives.names.${provider}`),
            onPress: () => setOverlay(provider),
          })),
        ]}
      >
        {deniedPermission && (
          <Notice icon={ShieldAlert} message={t(`attachments.denied.${deniedPermission}`)}>
            <Button
              variant="outline"
              size="small"
              label={t('attachments.openSettings')}
              onPress={system.openSettings}
            />
          </Notice>
        )}
      </ActionSheet>
      {overlay === 'camera' && <CameraModal picker={picker} secondaryAction={cameraAction} />}
      {group && <UnassignedMediaSheet picker={picker} groupId={group.id} />}
      {drives.map(drive => (
        <DriveSheet key={drive.provider} picker={picker} drive={drive} />
      ))}
    </>
  );
}
