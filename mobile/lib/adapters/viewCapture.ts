import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface ViewCapture {
  /** Writes the pixels of a non-collapsable view to a temporary JPEG file, and returns its URI. */
  captureJpeg(viewRef: RefObject<View | null>): Promise<string>;
}
