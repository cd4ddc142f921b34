import CameraOff from 'lucide-react-native/icons/camera-off';
import Check from 'lucide-react-native/icons/check';
import House from 'lucide-react-native/icons/house';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CameraButton } from './CameraButton';
import { ChildButton } from './ChildButton';
import { useChildEntryEditor, type ChildEditorProps } from './useChildEntryEditor';
import { Photo } from '../../components/media/Photo';
import { EmptyState } from '../../components/ui/EmptyState';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { useCameraCapture } from '../../hooks/cameraCapture';
import { useEditorAttachments, type DraftEditorBase } from '../../hooks/draftEditor';
import { useServices } from '../../hooks/runtime';
import { createLocalAttachment } from '../../services/sync/localFiles';

interface CameraFrameProps {
  buttons: ReactNode;
  children: ReactNode;
  onClose: () => void;
}

function CameraFrame({ buttons, children, onClose }: CameraFrameProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1 gap-3 p-2 pb-4">
      <View className="flex-1 overflow-hidden rounded-[28px] border-[6px] border-surface bg-surface">
        {children}
      </View>
      <View className="h-28 w-full max-w-[480px] flex-row items-center justify-around self-center">
        <ChildButton icon={House} tone="accent" label={t('common.back')} onPress={onClose} />
        {buttons}
      </View>
    </View>
  );
}

function Viewfinder({
  editor,
  onClose,
}: {
  editor: DraftEditorBase;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { camera } = services;
  const [isGranted, setIsGranted] = useState<boolean>();
  const { status, error, previewProps, flipCamera, takePhoto } = useCameraCapture(async file => {
    const photo = await createLocalAttachment(services, file, 'camera');
    editor.updateAttachments(() => [photo]);
  });

  useEffect(() => {
    void camera.requestPermission().then(setIsGranted);
  }, [camera]);

  return (
    <CameraFrame
      onClose={onClose}
      buttons={
        <>
          <CameraButton
            label={t('camera.shutter')}
            size={112}
            isDisabled={status !== 'ready'}
            onPress={takePhoto}
          />
          <ChildButton icon={SwitchCamera} label={t('camera.flip')} onPress={flipCamera} />
        </>
      }
    >
      {isGranted && <camera.Preview {...previewProps} isFlashOn={false} />}
      {isGranted === false && (
        <EmptyState icon={CameraOff} tone="warning" title={t('childMode.cameraDenied')} />
      )}
      <ErrorNotice error={error} />
    </CameraFrame>
  );
}

export function ChildCamera(props: ChildEditorProps): ReactElement {
  const { t } = useTranslation();
  const { editor, submitEntry } = useChildEntryEditor('photo', props);
  const [photo] = useEditorAttachments(editor);
  if (!photo) return <Viewfinder editor={editor} onClose={props.onClose} />;
  return (
    <CameraFrame
      onClose={props.onClose}
      buttons={
        <>
          <ChildButton
            icon={Check}
            tone="success"
            label={t('common.save')}
            onPress={submitEntry}
            className="h-28 w-28"
          />
          <ChildButton
            icon={RotateCcw}
            tone="danger"
            label={t('childMode.retakePhoto')}
            onPress={() => editor.updateAttachments(() => [])}
          />
        </>
      }
    >
      <Photo photo={photo} variant="full" className="flex-1" />
    </CameraFrame>
  );
}
