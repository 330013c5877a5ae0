import type { CameraPreviewProps } from '@dermafolio/mobile/lib/adapters/cameraPreview';
import { useEffect, useImperativeHandle, type ReactNode } from 'react';
import { browserPhotoPicker } from './browserPhotoPicker';

/** Shows no live preview; the shutter opens a file chooser. */
export function BrowserCameraPreview({ ref, onReady }: CameraPreviewProps): ReactNode {
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const result = await browserPhotoPicker.takePhoto();
      return Array.isArray(result) ? result : [];
    },
  }));
  useEffect(() => onReady(), [onReady]);
  return null;
}
