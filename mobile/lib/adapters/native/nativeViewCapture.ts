import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from '../viewCapture';

export const nativeViewCapture: ViewCapture = {
  async captureJpeg(viewRef) {
    const location = await captureRef(viewRef, { format: 'jpg', quality: 0.92, result: 'tmpfile' });
    // iOS returns a path, and Android a URI.
    return location.startsWith('/') ? `file://${location}` : location;
  },
};
