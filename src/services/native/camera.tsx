import {Suspense, useImperativeHandle, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera as CameraView,
  type CameraApi,
  CameraType,
} from 'react-native-camera-kit';

import {applyTimeout} from '../../utils/timeout';
import type {Camera, ViewfinderProps} from '../Camera';

// On Android, a capture that starts before the camera is ready never settles.
const CAPTURE_TIMEOUT_MS = 10_000;

const Viewfinder = ({ref, facing, onError}: ViewfinderProps) => {
  const cameraRef = useRef<CameraApi>(null);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      if (!cameraRef.current) {
        throw new Error('capturePhoto requires a mounted camera view.');
      }
      const {uri} = await applyTimeout(
        cameraRef.current.capture(),
        CAPTURE_TIMEOUT_MS,
      );
      return uri;
    },
  }));

  // The library loads its view with `React.lazy`.
  return (
    <Suspense>
      <CameraView
        ref={cameraRef}
        cameraType={facing === 'front' ? CameraType.Front : CameraType.Back}
        resizeMode="cover"
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
    </Suspense>
  );
};

export const camera: Camera = {Viewfinder};
