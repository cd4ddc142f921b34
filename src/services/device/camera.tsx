import { Camera, CameraView } from 'expo-camera';
import {
  useImperativeHandle,
  useRef,
  type ComponentType,
  type ReactElement,
  type Ref,
} from 'react';

import type { PickedFile } from './files';

export interface CameraHandle {
  takePhoto(): Promise<PickedFile>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  facing: 'back' | 'front';
  isFlashOn: boolean;
  onReady: () => void;
  onError: () => void;
}

export interface CameraService {
  requestPermission(): Promise<boolean>;
  Preview: ComponentType<CameraPreviewProps>;
}

function ExpoCameraPreview({
  ref,
  facing,
  isFlashOn,
  onReady,
  onError,
}: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      // takePictureAsync writes to the app's cache directory, never to the device's gallery.
      const picture = await cameraRef.current?.takePictureAsync({ quality: 0.9 });
      if (!picture) throw new Error('takePictureAsync returned no picture');
      return { uri: picture.uri, fileName: 'foto.jpg', mime: 'image/jpeg' };
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={{ flex: 1 }}
      facing={facing}
      flash={isFlashOn ? 'on' : 'off'}
      // Without it, iOS saves a portrait photo when the device lies flat or its rotation is locked.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const expoCamera: CameraService = {
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  Preview: ExpoCameraPreview,
};
