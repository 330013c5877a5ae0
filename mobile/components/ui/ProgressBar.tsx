import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../lib/theme/colors';
import { radii } from '../../lib/theme/tokens';
import { createStyleHook, useTheme } from '../../lib/theme/useTheme';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({ label, fraction, color = 'link' }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const BAR_HEIGHT = 6;

const useStyles = createStyleHook(({ colors }) => ({
  track: { height: BAR_HEIGHT, borderRadius: radii.pill, backgroundColor: colors.inputBackground },
  fill: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: radii.pill },
}));
