import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactElement } from 'react';

import { encodeImage, loadImage } from './images';
import { requestFakePermission } from './permissions';
import type { CameraPreviewProps, CameraService } from '../../src/services/device/camera';

const SCENE_ASSETS: { uri: string }[] = [
  require('../illustrations/ice-experiment.svg'),
  require('../illustrations/finger-painting.svg'),
  require('../illustrations/snowman.svg'),
  require('../illustrations/block-tower.svg'),
];

// Loaded at start, so that the camera also works offline.
const scenesPromise = Promise.all(SCENE_ASSETS.map(asset => loadImage(asset.uri)));

function FakeCameraPreview({ ref, onReady }: CameraPreviewProps): ReactElement {
  const [sceneIndex, setSceneIndex] = useState(0);
  const reportReady = useEffectEvent(onReady);
  useEffect(() => reportReady(), []);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const scene = Object.assign((await scenesPromise)[sceneIndex], { width: 1600, height: 1200 });
      setSceneIndex((sceneIndex + 1) % SCENE_ASSETS.length);
      const uri = await encodeImage(scene, { format: 'jpeg', rotationDegrees: 0 });
      return { uri, fileName: 'foto.jpg', mime: 'image/jpeg' };
    },
  }));

  return (
    <img
      alt=""
      src={SCENE_ASSETS[sceneIndex].uri}
      style={{ width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}

export const fakeCamera: CameraService = {
  requestPermission: () => requestFakePermission('camera'),
  Preview: FakeCameraPreview,
};
