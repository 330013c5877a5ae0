import { format } from 'date-fns';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDeviceLocale } from '../../contexts/DeviceLocaleContext';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { parseTimeOfDay } from '../../lib/domain/dates';
import { getMinuteOfDay } from '../../lib/domain/slots';
import { radii, spacing } from '../../lib/theme/tokens';
import { createStyleHook } from '../../lib/theme/useTheme';
import { Text } from '../ui/Text';
import { CLOCK_INTERVAL_MS, HOURS, type GridMetrics } from './gridMetrics';

const LABEL_HEIGHT = 20;

export function TimeAxis({
  metrics,
  showsCurrentTime,
}: {
  metrics: GridMetrics;
  showsCurrentTime: boolean;
}): ReactNode {
  const styles = useStyles();
  const { uses24HourClock } = useDeviceLocale();
  const currentTime = useCurrentTime(CLOCK_INTERVAL_MS);
  const height = LABEL_HEIGHT * metrics.fontScale;
  const getTop = (minute: number): number => minute * metrics.minuteHeight - height / 2;
  const currentTimeTop = getTop(getMinuteOfDay(currentTime));
  const isCovered = (hour: number): boolean =>
    showsCurrentTime && Math.abs(getTop(hour * 60) - currentTimeTop) < height;

  return (
    <View aria-hidden style={{ width: metrics.timeAxisWidth }}>
      {HOURS.filter((hour) => !isCovered(hour)).map((hour) => (
        <View key={hour} style={[styles.label, { top: getTop(hour * 60), height }]}>
          <Text variant="small" color="mutedText" isTabular>
            {format(parseTimeOfDay(`${hour}:00`), uses24HourClock ? 'HH:mm' : 'h a')}
          </Text>
        </View>
      ))}
      {showsCurrentTime && (
        <View style={[styles.label, styles.currentTime, { top: currentTimeTop, height }]}>
          <Text variant="smallBold" color="background" isTabular>
            {format(currentTime, uses24HourClock ? 'HH:mm' : 'h:mm')}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  label: { position: 'absolute', left: spacing.xs, right: spacing.xxs, alignItems: 'center', justifyContent: 'center' },
  currentTime: { borderRadius: radii.pill, backgroundColor: colors.accent },
}));
