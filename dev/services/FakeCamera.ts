import {useEffect, useImperativeHandle} from 'react';

import type {Camera, ViewfinderProps} from '../../src/services/Camera';

const createViewfinder = (camera: FakeCamera) =>
  function Viewfinder({ref, facing, onError}: ViewfinderProps) {
    useEffect(() => {
      if (camera.failureMode === 'start') {
        onError();
      }
    }, [onError]);

    useImperativeHandle(ref, () => ({
      async capturePhoto() {
        if (camera.failureMode === 'capture') {
          throw new Error('FakeCamera.failureMode is "capture".');
        }
        return `file:///camera/${facing}.jpg`;
      },
    }));
    return null;
  };

export class FakeCamera implements Camera {
  failureMode: 'none' | 'start' | 'capture' = 'none';
  readonly Viewfinder: Camera['Viewfinder'] = createViewfinder(this);
}
