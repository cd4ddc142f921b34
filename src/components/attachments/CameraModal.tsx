import { clsx } from 'clsx';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import type { AttachmentPicker } from '../../hooks/attachmentPicker';
import { useCameraCapture } from '../../hooks/cameraCapture';
import { useServices } from '../../hooks/runtime';
import { isImage } from '../../utils/attachments';
import { Photo } from '../media/Photo';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ChipRow } from '../ui/ChipRow';
import { ErrorNotice } from '../ui/ErrorNotice';
import { FullScreenModal } from '../ui/FullScreenModal';
import { IconButton } from '../ui/IconButton';

interface CameraModalProps {
  picker: AttachmentPicker;
  /** A second way to finish, shown once there is a photo. */
  secondaryAction?: ReactNode;
}

/** Stays open for several shots. Each shot goes straight into the draft. */
export function CameraModal({ picker, secondaryAction }: CameraModalProps): ReactElement {
  const { t } = useTranslation();
  const { Preview } = useServices().camera;
  const { attachments, preparingCount } = useStore(picker.editor.store);
  const [isFlashOn, setIsFlashOn] = useState(false);
  const { status, error, previewProps, flipCamera, takePhoto } = useCameraCapture(file =>
    picker.importFiles([file], 'camera')
  );
  const photos = attachments.filter(isImage);
  const isCapturing = status === 'capturing';
  const canCapture = status === 'ready' && picker.remainingCount > 0;

  // Android's back button also calls this, and unmounting the preview would abort the capture.
  function closeCamera(): void {
    if (!isCapturing) picker.setOverlay(null);
  }

  return (
    <FullScreenModal label={t('camera.title')} onClose={closeCamera}>
      <View className="flex-row items-center justify-between gap-3 px-4 py-3">
        <IconButton
          icon={X}
          variant="overlay"
          label={t('camera.close')}
          isDisabled={isCapturing}
          onPress={closeCamera}
        />
        <AppText aria-live="polite" variant="strong" color="white">
          {t('media.photoCount', { count: photos.length + preparingCount })}
        </AppText>
        <IconButton
          icon={isFlashOn ? Zap : ZapOff}
          variant="overlay"
          label={t(isFlashOn ? 'camera.flashOff' : 'camera.flashOn')}
          onPress={() => setIsFlashOn(!isFlashOn)}
        />
      </View>
      <View className="flex-1 overflow-hidden">
        <Preview {...previewProps} isFlashOn={isFlashOn} />
        <View className="absolute inset-x-4 bottom-3 gap-3">
          <ErrorNotice error={error} />
          {photos.length > 0 && !isCapturing && secondaryAction}
          <ChipRow>
            {[...photos].reverse().map(photo => (
              <Photo
                key={photo.id}
                photo={photo}
                className="h-14 w-14 rounded-lg border-2 border-white"
              />
            ))}
          </ChipRow>
        </View>
      </View>
      <View className="flex-row items-center gap-3 p-4">
        <View className="flex-1">
          <IconButton
            icon={SwitchCamera}
            variant="overlay"
            label={t('camera.flip')}
            onPress={flipCamera}
          />
        </View>
        <Pressable
          role="button"
          aria-label={t('camera.shutter')}
          disabled={!canCapture}
          onPress={takePhoto}
          className={clsx(
            'h-20 w-20 rounded-full border-4 border-white p-1 active:opacity-60',
            !canCapture && 'opacity-40'
          )}
        >
          <View className="flex-1 rounded-full bg-white" />
        </Pressable>
        <View className="flex-1 items-end">
          <Button label={t('common.done')} isDisabled={isCapturing} onPress={closeCamera} />
        </View>
      </View>
    </FullScreenModal>
  );
}
