import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS, radii, spacing } from '../../lib/theme/tokens';
import { createStyleHook } from '../../lib/theme/useTheme';
import { playSelectionHaptic } from '../../utils/haptics';
import { Row, type RowProps } from './Row';

const THUMB_SIZE = 24;
const THUMB_TRAVEL_DISTANCE = 20;

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the control. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL_DISTANCE : 0, { duration: ANIMATION_DURATION_MS }) }],
  }));

  function toggleSwitch(): void {
    playSelectionHaptic();
    onChange(!isOn);
  }

  const indicator = (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbPosition]} />
    </View>
  );
  return (
    <Row {...rowProps} role="switch" aria-checked={isOn} maxLineCount={0} trailing={indicator} onPress={toggleSwitch} />
  );
}

const useStyles = createStyleHook(({ colors, getTint }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL_DISTANCE + 2 * spacing.xxs,
    padding: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: getTint('mutedText', 0.7),
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill, backgroundColor: colors.onPrimary },
}));
