import type {ComponentType, Ref} from 'react';

export type CameraFacing = 'front' | 'back';

export interface ViewfinderHandle {
  /** Resolves to the URI of a temporary file, which `PhotoPicker.cropPhoto` deletes. */
  capturePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  facing: CameraFacing;
  /** Called when the camera cannot start. */
  onError: () => void;
}

export interface Camera {
  /** The live image, which fills its parent. It needs the `camera` permission. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
