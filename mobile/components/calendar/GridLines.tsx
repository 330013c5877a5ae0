import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../lib/theme/useTheme';
import { HOURS, type GridMetrics } from './gridMetrics';

export function GridLines({ metrics }: { metrics: GridMetrics }): ReactNode {
  const styles = useStyles();
  return (
    <>
      {HOURS.map((hour) => (
        <View key={hour} style={[styles.hourLine, { top: hour * 60 * metrics.minuteHeight }]} />
      ))}
      {Array.from({ length: metrics.dayCount - 1 }, (_, index) => (
        <View key={index} style={[styles.dayLine, { left: (index + 1) * metrics.dayWidth }]} />
      ))}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  hourLine: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.border },
  dayLine: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.border },
}));
