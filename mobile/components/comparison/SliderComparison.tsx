import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useZoom } from '../../hooks/useZoom';
import type { PhotoPair } from '../../lib/domain/comparison';
import { fitCroppedFrame, type Size } from '../../lib/domain/geometry';
import { ANIMATION_DURATION_MS, radii, sizes } from '../../lib/theme/tokens';
import { ZoomablePhoto } from '../photos/ZoomablePhoto';
import { ZoomButton } from '../photos/ZoomButton';
import { SideLabel } from './SideLabel';
import { SliderHandle } from './SliderHandle';

const CENTER_POSITION = 0.5;
const DRAG_ACTIVATION_DISTANCE = 4;

/** "Before" covers "after" up to the divider. A drag anywhere moves the divider; while zoomed, only one on it. */
export function SliderComparison({ pair, size }: { pair: PhotoPair; size: Size }): ReactNode {
  const { frameSize, contentSize } = fitCroppedFrame(pair.before, size);
  const { width } = frameSize;
  const zoom = useZoom(frameSize, contentSize);
  const position = useSharedValue(CENTER_POSITION);
  const [settledPosition, setSettledPosition] = useState(CENTER_POSITION);

  function createDragGesture(): PanGesture {
    return Gesture.Pan()
      .maxPointers(1)
      .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
      .onChange(({ changeX }) => position.set(clamp(position.get() + changeX / width, 0, 1)))
      .onEnd(() => scheduleOnRN(setSettledPosition, position.get()));
  }

  const photoDrag = createDragGesture().enabled(!zoom.isZoomed);
  const handleDrag = createDragGesture();

  function moveDivider(requestedPosition: number): void {
    const nextPosition = clamp(requestedPosition, 0, 1);
    position.set(withTiming(nextPosition, { duration: ANIMATION_DURATION_MS }));
    setSettledPosition(nextPosition);
  }

  // The clip and its content move in opposite directions, which animates without a layout pass.
  const clipStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (position.get() - 1) * width }] }));
  const clippedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (1 - position.get()) * width }] }));
  const handleStyle = useAnimatedStyle(() => ({ transform: [{ translateX: position.get() * width }] }));

  return (
    <View style={[styles.frame, frameSize]}>
      <GestureDetector gesture={Gesture.Simultaneous(zoom.gesture, photoDrag)}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <ZoomablePhoto photo={pair.after} contentSize={contentSize} zoom={zoom} placeholderContent="none" />
          <Animated.View style={[styles.clip, clipStyle]}>
            <Animated.View style={[StyleSheet.absoluteFill, clippedStyle]}>
              <ZoomablePhoto photo={pair.before} contentSize={contentSize} zoom={zoom} placeholderContent="none" />
            </Animated.View>
          </Animated.View>
        </View>
      </GestureDetector>
      <GestureDetector gesture={handleDrag}>
        <Animated.View style={[styles.handle, !zoom.isZoomed && styles.inactiveHandle, handleStyle]}>
          <SliderHandle position={settledPosition} onChangePosition={moveDivider} />
        </Animated.View>
      </GestureDetector>
      <SideLabel side="before" onPress={() => moveDivider(settledPosition === 1 ? CENTER_POSITION : 1)} />
      <SideLabel side="after" onPress={() => moveDivider(settledPosition === 0 ? CENTER_POSITION : 0)} />
      <ZoomButton zoom={zoom} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.card, overflow: 'hidden' },
  clip: { position: 'absolute', inset: 0, overflow: 'hidden' },
  handle: { position: 'absolute', top: 0, bottom: 0, left: -sizes.touchTarget / 2, width: sizes.touchTarget },
  // Passes touches to the photo, so that a pinch can start on the divider.
  inactiveHandle: { pointerEvents: 'none' },
});
