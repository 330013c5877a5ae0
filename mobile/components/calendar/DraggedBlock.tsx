import { useState, type ReactNode } from 'react';
import Animated, { useAnimatedReaction, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useFormatters } from '../../contexts/SettingsContext';
import { snapDragPosition } from '../../lib/domain/blockDrag';
import { parseTimeOfDay } from '../../lib/domain/dates';
import { getAppointmentInterval } from '../../lib/domain/intervals';
import { setMinuteOfDay } from '../../lib/domain/slots';
import { radii, spacing } from '../../lib/theme/tokens';
import { createStyleHook } from '../../lib/theme/useTheme';
import { playSelectionHaptic } from '../../utils/haptics';
import { Text } from '../ui/Text';
import { getBlockFrame, type Block, type GridMetrics } from './gridMetrics';
import type { Drag } from './useBlockDrag';
import { useDragAutoScroll } from './useDragAutoScroll';
import type { GridScroll } from './useGridScroll';

interface DraggedBlockProps {
  block: Block;
  drag: Drag;
  metrics: GridMetrics;
  scroll: GridScroll;
}

/** The copy of a block that follows the finger. It renders again only when its snapped time changes. */
export function DraggedBlock({ block, drag, metrics, scroll }: DraggedBlockProps): ReactNode {
  const { appointment, position: origin } = block;
  const { distance, snapGrid } = drag;
  const styles = useStyles();
  const { formatTime, formatTimeRange } = useFormatters();
  const [startMinute, setStartMinute] = useState(origin.minute);
  const target = useDerivedValue(() => snapDragPosition(origin, distance.get(), snapGrid));
  const translation = useAnimatedStyle(() => ({
    transform: [
      { translateX: target.get().dayIndex * snapGrid.dayWidth },
      { translateY: target.get().minute * snapGrid.minuteHeight },
    ],
  }));
  useDragAutoScroll(drag, scroll, metrics.dayHeight);

  useAnimatedReaction(
    () => target.get().minute,
    (minute, previousMinute) => {
      if (minute === (previousMinute ?? origin.minute)) return;
      scheduleOnRN(setStartMinute, minute);
      scheduleOnRN(playSelectionHaptic);
    },
  );

  const { durationMin, clientName } = appointment;
  const { start, end } = getAppointmentInterval({
    start: setMinuteOfDay(parseTimeOfDay('00:00'), startMinute),
    durationMin,
  });
  const { height, ...frame } = getBlockFrame(0, { startMinute: 0, endMinute: durationMin }, metrics);
  const { isWeekView } = metrics;
  return (
    <Animated.View style={[styles.block, isWeekView && styles.narrow, frame, { minHeight: height }, translation]}>
      <Text variant={isWeekView ? 'smallBold' : 'captionBold'} color="onPrimary" isTabular>
        {isWeekView ? formatTime(start) : formatTimeRange(start, end)}
      </Text>
      {!isWeekView && (
        <Text variant="caption" color="onPrimary" numberOfLines={1}>
          {clientName}
        </Text>
      )}
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  block: {
    position: 'absolute',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.small,
    backgroundColor: colors.primary,
    boxShadow: shadows.raised,
    pointerEvents: 'none',
  },
  narrow: { paddingHorizontal: 0, alignItems: 'center' },
}));
