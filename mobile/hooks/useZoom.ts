import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type SimultaneousGesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming, type AnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { clampOffset, type Size } from '../lib/domain/geometry';
import { ANIMATION_DURATION_MS } from '../lib/theme/tokens';

const MAX_SCALE = 6;
const TOGGLED_SCALE = 2.5;
/** A pinch that ends below this scale returns to 1. */
const MIN_ZOOMED_SCALE = 1.05;
const MAX_TAP_DISTANCE = 16;

export interface Zoom {
  /** Pinch, pan while zoomed, and double tap. */
  gesture: SimultaneousGesture;
  /** Views that share this style stay synchronized. */
  animatedStyle: AnimatedStyle<ViewStyle>;
  /** Changes only when a gesture ends, so React does not render during one. */
  isZoomed: boolean;
  toggleZoom(): void;
}

/** Zooms centred content within a frame, on the UI thread. The gesture's view may hold several adjacent frames. */
export function useZoom(frameSize: Size, contentSize: Size): Zoom {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const [isZoomed, setIsZoomed] = useState(false);

  function setTransform(nextScale: number, x: number, y: number, isAnimated: boolean): void {
    'worklet';
    const getTarget = (value: number): number =>
      isAnimated ? withTiming(value, { duration: ANIMATION_DURATION_MS }) : value;
    offsetX.set(getTarget(clampOffset(x, contentSize.width * nextScale, frameSize.width)));
    offsetY.set(getTarget(clampOffset(y, contentSize.height * nextScale, frameSize.height)));
    scale.set(getTarget(nextScale));
  }

  /** Keeps the content under the point (`x`, `y`) of the gesture's view stationary. */
  function zoomAroundPoint(nextScale: number, x: number, y: number, isAnimated: boolean): void {
    'worklet';
    const ratio = nextScale / scale.get();
    const focalX = (x % frameSize.width) - frameSize.width / 2;
    const focalY = (y % frameSize.height) - frameSize.height / 2;
    const nextOffsetX = focalX - (focalX - offsetX.get()) * ratio;
    const nextOffsetY = focalY - (focalY - offsetY.get()) * ratio;
    setTransform(nextScale, nextOffsetX, nextOffsetY, isAnimated);
  }

  function toggleZoomAroundPoint(x: number, y: number): void {
    'worklet';
    zoomAroundPoint(isZoomed ? 1 : TOGGLED_SCALE, x, y, true);
    scheduleOnRN(setIsZoomed, !isZoomed);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      zoomAroundPoint(clamp(scale.get() * scaleChange, 1, MAX_SCALE), focalX, focalY, false);
    })
    .onEnd(() => {
      const staysZoomed = scale.get() >= MIN_ZOOMED_SCALE;
      if (!staysZoomed) setTransform(1, 0, 0, true);
      scheduleOnRN(setIsZoomed, staysZoomed);
    });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .minPointers(isZoomed ? 1 : 2)
    .onChange(({ changeX, changeY }) => {
      setTransform(scale.get(), offsetX.get() + changeX, offsetY.get() + changeY, false);
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => toggleZoomAroundPoint(x, y));

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    animatedStyle,
    isZoomed,
    toggleZoom: () => scheduleOnUI(toggleZoomAroundPoint, frameSize.width / 2, frameSize.height / 2),
  };
}
