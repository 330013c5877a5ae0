import { useRef, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useFormatters, useSettings } from '../../contexts/SettingsContext';
import { formatWeekdayDate } from '../../lib/domain/dates';
import {
  getFirstSlotMinute,
  getMinuteRange,
  listSlotMinutes,
  MINUTES_PER_DAY,
  roundDownToSlot,
  setMinuteOfDay,
} from '../../lib/domain/slots';
import { getWorkingInterval } from '../../lib/domain/workingHours';
import { applyOpacity } from '../../lib/theme/colors';
import { radii } from '../../lib/theme/tokens';
import { createStyleHook } from '../../lib/theme/useTheme';
import type { PracticeSettings } from '../../types/records';
import { getVerticalFrame, type Frame, type GridMetrics } from './gridMetrics';

/** Keeps the highlight from flashing at the start of a scroll. */
const PRESS_DELAY_MS = 60;

interface SlotColumnProps {
  day: Date;
  metrics: GridMetrics;
  onPressSlot(start: Date): void;
}

/** At most two buttons an hour in the day view, and one per working hour in the week view. */
function listButtonMinutes(day: Date, settings: PracticeSettings, isWeekView: boolean): number[] {
  if (!isWeekView) {
    const wholeDay = { startMinute: getFirstSlotMinute(settings, day), endMinute: MINUTES_PER_DAY };
    return listSlotMinutes(wholeDay, settings.slotMinutes, 30);
  }
  const workingInterval = getWorkingInterval(settings, day);
  return workingInterval ? listSlotMinutes(getMinuteRange(workingInterval, day), settings.slotMinutes, 60) : [];
}

/**
 * The tappable slots of one day. A week can have 2,016 slots, so one surface resolves a touch from its position, and
 * only some slots are also named buttons, for screen readers.
 */
export function SlotColumn({ day, metrics, onPressSlot }: SlotColumnProps): ReactNode {
  const styles = useStyles();
  const settings = useSettings();
  const { formatTime } = useFormatters();
  // A quick tap reports press-in and press before the next render, so the press cannot read the state.
  const touchedMinuteRef = useRef(0);
  const [highlightedMinute, setHighlightedMinute] = useState<number | null>(null);
  const labelPrefix = metrics.isWeekView ? `Book ${formatWeekdayDate(day)} at` : 'Book';

  function getSlotFrame(startMinute: number): Pick<Frame, 'top' | 'height'> {
    return getVerticalFrame({ startMinute, endMinute: startMinute + settings.slotMinutes }, metrics);
  }

  function highlightTouchedSlot({ nativeEvent }: GestureResponderEvent): void {
    touchedMinuteRef.current = roundDownToSlot(nativeEvent.locationY / metrics.minuteHeight, settings, day);
    setHighlightedMinute(touchedMinuteRef.current);
  }

  return (
    <View style={styles.column}>
      {highlightedMinute !== null && <View style={[styles.slot, styles.pressed, getSlotFrame(highlightedMinute)]} />}
      <Pressable
        accessible={false}
        tabIndex={-1}
        unstable_pressDelay={PRESS_DELAY_MS}
        onPressIn={highlightTouchedSlot}
        onPressOut={() => setHighlightedMinute(null)}
        onPress={() => onPressSlot(setMinuteOfDay(day, touchedMinuteRef.current))}
        style={StyleSheet.absoluteFill}
      />
      {listButtonMinutes(day, settings, metrics.isWeekView).map((minute) => (
        <Pressable
          key={minute}
          role="button"
          aria-label={`${labelPrefix} ${formatTime(setMinuteOfDay(day, minute))}`}
          unstable_pressDelay={PRESS_DELAY_MS}
          onPress={() => onPressSlot(setMinuteOfDay(day, minute))}
          style={({ pressed }) => [styles.slot, pressed && styles.pressed, getSlotFrame(minute)]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  column: { flex: 1 },
  slot: { position: 'absolute', left: 0, right: 0 },
  pressed: { borderRadius: radii.small, backgroundColor: applyOpacity(colors.primary, 0.25) },
}));
