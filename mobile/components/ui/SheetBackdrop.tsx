import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { Extrapolation, interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useTheme } from '../../lib/theme/useTheme';

interface SheetBackdropProps {
  /** -1 when the sheet is closed, 0 when it is open. */
  animatedIndex: SharedValue<number>;
  onPress(): void;
}

/** Unlike the library's backdrop, a press only calls `onPress`, so the sheet can ask before it closes. */
export function SheetBackdrop({ animatedIndex, onPress }: SheetBackdropProps): ReactNode {
  const { colors } = useTheme();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], Extrapolation.CLAMP),
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, fadeStyle]}>
      <Pressable accessible={false} tabIndex={-1} onPress={onPress} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}
