import { isSameDay } from 'date-fns';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { getMinuteOfDay } from '../../lib/domain/slots';
import { applyOpacity } from '../../lib/theme/colors';
import { createStyleHook } from '../../lib/theme/useTheme';
import { CLOCK_INTERVAL_MS, type GridMetrics } from './gridMetrics';

/** Solid across today and faint across the other `days`. Renders nothing unless they include today. */
export function CurrentTimeLine({ days, metrics }: { days: Date[]; metrics: GridMetrics }): ReactNode {
  const styles = useStyles();
  const currentTime = useCurrentTime(CLOCK_INTERVAL_MS);
  const todayIndex = days.findIndex((day) => isSameDay(day, currentTime));
  if (todayIndex === -1) return null;

  return (
    <View testID="current-time-line" style={[styles.line, { top: getMinuteOfDay(currentTime) * metrics.minuteHeight }]}>
      <View style={[styles.today, { left: todayIndex * metrics.dayWidth, width: metrics.dayWidth }]} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    marginTop: -1,
    backgroundColor: applyOpacity(colors.accent, 0.25),
    pointerEvents: 'none',
  },
  today: { height: 2, backgroundColor: colors.accent },
}));
