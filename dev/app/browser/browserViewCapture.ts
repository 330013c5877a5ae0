import type { ViewCapture } from '@dermafolio/mobile/lib/adapters/viewCapture';
import { captureRef } from 'react-native-view-shot';

export const browserViewCapture: ViewCapture = {
  captureJpeg: (viewRef) => captureRef(viewRef, { format: 'jpg', result: 'data-uri' }),
};
