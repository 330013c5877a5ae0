import type { Ref } from 'react';
import type { PickedImage } from './photoPicker';

export interface CameraPreviewHandle {
  /** Available after `onReady`. The list is empty when no photo was taken. */
  takePhoto(): Promise<PickedImage[]>;
}

/** Fills its parent, which has a 3:4 aspect ratio, with the back camera's preview. Requires the camera permission. */
export interface CameraPreviewProps {
  ref: Ref<CameraPreviewHandle>;
  onReady(): void;
  onError(): void;
}
