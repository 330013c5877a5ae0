import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import type { Size } from '../../lib/domain/geometry';
import { createStyleHook } from '../../lib/theme/useTheme';

/** Fractions of the photo's width. */
const BAR_WIDTHS = { small: 0.4, medium: 0.64, large: 1 };
const BAR_ASPECT_RATIO = 4;
const INITIAL_CENTER = { x: 0.5, y: 0.46 };
const ACCESSIBILITY_STEP = 0.04;
const ACCESSIBILITY_MOVES = [
  { name: 'Move up', x: 0, y: -ACCESSIBILITY_STEP },
  { name: 'Move down', x: 0, y: ACCESSIBILITY_STEP },
  { name: 'Move left', x: -ACCESSIBILITY_STEP, y: 0 },
  { name: 'Move right', x: ACCESSIBILITY_STEP, y: 0 },
];

export type EyeBarSize = keyof typeof BAR_WIDTHS;

interface EyeBarProps {
  /** The accessible name. */
  label: string;
  photoSize: Size;
  barSize: EyeBarSize;
}

/** Covers a photo. A drag on the photo moves the opaque bar, and a tap centres it on that point. */
export function EyeBar({ label, photoSize: { width, height }, barSize }: EyeBarProps): ReactNode {
  const styles = useStyles();
  const center = useSharedValue(INITIAL_CENTER);
  const barWidth = width * BAR_WIDTHS[barSize];
  const barHeight = barWidth / BAR_ASPECT_RATIO;

  function moveCenter(x: number, y: number): void {
    'worklet';
    center.set({ x: clamp(x, 0, 1), y: clamp(y, 0, 1) });
  }

  function runAccessibilityAction(actionName: string): void {
    const move = ACCESSIBILITY_MOVES.find(({ name }) => name === actionName);
    if (move) moveCenter(center.get().x + move.x, center.get().y + move.y);
  }

  const drag = Gesture.Pan()
    .minDistance(4)
    .onChange(({ changeX, changeY }) =>
      moveCenter(center.get().x + changeX / width, center.get().y + changeY / height),
    );
  const tap = Gesture.Tap().onStart(({ x, y }) => moveCenter(x / width, y / height));
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: center.get().x * width - barWidth / 2 },
      { translateY: center.get().y * height - barHeight / 2 },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View collapsable={false} style={styles.area}>
        <Animated.View
          accessible
          role="img"
          aria-label={label}
          accessibilityActions={ACCESSIBILITY_MOVES.map(({ name }) => ({ name, label: name }))}
          onAccessibilityAction={(event) => runAccessibilityAction(event.nativeEvent.actionName)}
          style={[styles.bar, { width: barWidth, height: barHeight }, positionStyle]}
        />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  area: { position: 'absolute', inset: 0, overflow: 'hidden' },
  bar: { backgroundColor: colors.photoBackground },
}));
