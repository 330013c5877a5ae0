import type { ReactNode } from 'react';
import type { Zoom } from '../../hooks/useZoom';
import { PhotoOverlayButton } from './PhotoOverlayButton';

export function ZoomButton({ zoom: { isZoomed, toggleZoom } }: { zoom: Zoom }): ReactNode {
  return (
    <PhotoOverlayButton
      icon={isZoomed ? 'contract-outline' : 'expand-outline'}
      label={isZoomed ? 'Zoom out' : 'Zoom in'}
      onPress={toggleZoom}
    />
  );
}
