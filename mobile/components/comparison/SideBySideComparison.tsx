import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useZoom } from '../../hooks/useZoom';
import { COMPARISON_SIDES, type PhotoPair } from '../../lib/domain/comparison';
import { fitCroppedFrame, type Size } from '../../lib/domain/geometry';
import { radii, spacing } from '../../lib/theme/tokens';
import { ZoomablePhoto } from '../photos/ZoomablePhoto';
import { ZoomButton } from '../photos/ZoomButton';
import { SideLabel } from './SideLabel';

const FRAME_GAP = spacing.xxs;

/** Landscape photos are stacked, which shows them larger. */
export function SideBySideComparison({ pair, size }: { pair: PhotoPair; size: Size }): ReactNode {
  const isStacked = pair.before.width > pair.before.height;
  const halfArea = isStacked
    ? { ...size, height: (size.height - FRAME_GAP) / 2 }
    : { ...size, width: (size.width - FRAME_GAP) / 2 };
  const { frameSize, contentSize } = fitCroppedFrame(pair.before, halfArea);
  const zoom = useZoom(frameSize, contentSize);

  return (
    <View style={styles.container}>
      <GestureDetector gesture={zoom.gesture}>
        <View collapsable={false} style={isStacked ? styles.column : styles.row}>
          {COMPARISON_SIDES.map((side) => (
            <View key={side} style={frameSize}>
              <ZoomablePhoto photo={pair[side]} contentSize={contentSize} zoom={zoom} />
              <SideLabel side={side} />
            </View>
          ))}
        </View>
      </GestureDetector>
      <ZoomButton zoom={zoom} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: radii.card, overflow: 'hidden' },
  row: { flexDirection: 'row', gap: FRAME_GAP },
  column: { gap: FRAME_GAP },
});
