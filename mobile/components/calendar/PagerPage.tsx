import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

interface PagerPageProps {
  index: number;
  position: SharedValue<number>;
  width: number;
  /** The current page gives the pager its height. */
  isCurrent: boolean;
  children: ReactNode;
}

export function PagerPage({ index, position, width, isCurrent, children }: PagerPageProps): ReactNode {
  const translation = useAnimatedStyle(() => ({ transform: [{ translateX: (index - position.get()) * width }] }));
  return (
    <Animated.View aria-hidden={!isCurrent} style={[!isCurrent && StyleSheet.absoluteFill, translation]}>
      {children}
    </Animated.View>
  );
}
