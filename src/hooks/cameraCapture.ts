import { useRef, useState } from 'react';

import type { CameraHandle, CameraPreviewProps } from '../services/device/camera';
import type { PickedFile } from '../services/device/files';
import { AppError } from '../utils/errors';

interface CameraCapture {
  status: 'starting' | 'ready' | 'capturing';
  error: AppError | null;
  previewProps: Omit<CameraPreviewProps, 'isFlashOn'>;
  flipCamera(): void;
  takePhoto(): Promise<void>;
}

/** The state of one camera preview. It is `capturing` until `onPhoto` has settled. */
export function useCameraCapture(
  onPhoto: (file: PickedFile) => Promise<void> | void
): CameraCapture {
  const cameraRef = useRef<CameraHandle>(null);
  const [facing, setFacing] = useState<CameraPreviewProps['facing']>('back');
  const [status, setStatus] = useState<CameraCapture['status']>('starting');
  const [error, setError] = useState<AppError | null>(null);

  function showCameraError(): void {
    setError(new AppError('camera_failed', 'The camera failed to start or to take a picture'));
  }

  async function takePhoto(): Promise<void> {
    setStatus('capturing');
    setError(null);
    await cameraRef.current?.takePhoto().then(onPhoto).catch(showCameraError);
    setStatus('ready');
  }

  return {
    status,
    error,
    previewProps: {
      ref: cameraRef,
      facing,
      onReady: () => setStatus('ready'),
      onError: showCameraError,
    },
    flipCamera: () => setFacing(facing === 'back' ? 'front' : 'back'),
    takePhoto,
  };
}
