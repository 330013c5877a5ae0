import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { useFormatters, useSettings } from '../../contexts/SettingsContext';
import { formatWeekdayDate } from '../../lib/domain/dates';
import {
  getFirstSlotMinute,
  getMinuteRange,
  listSlotMinutes,
  MINUTES_PER_DAY,
  setMinuteOfDay,
} from '../../lib/domain/slots';
import { getWorkingInterval } from '../../lib/domain/workingHours';
import type { PracticeSettings } from '../../types/records';
import type { GridMetrics } from './gridMetrics';
import { getSlotFrame, SLOT_PRESS_DELAY_MS, useSlotStyles } from './slotAppearance';

export interface DaySlotsProps {
  day: Date;
  metrics: GridMetrics;
  onPressSlot(start: Date): void;
}

function listButtonMinutes(day: Date, settings: PracticeSettings, isWeekView: boolean): number[] {
  if (!isWeekView) {
    const wholeDay = { startMinute: getFirstSlotMinute(settings, day), endMinute: MINUTES_PER_DAY };
    return listSlotMinutes(wholeDay, settings.slotMinutes, 30);
  }
  const workingInterval = getWorkingInterval(settings, day);
  return workingInterval ? listSlotMinutes(getMinuteRange(workingInterval, day), settings.slotMinutes, 60) : [];
}

/** At most two buttons an hour in the day view, and one per working hour in the week view. */
export function SlotButtons({ day, metrics, onPressSlot }: DaySlotsProps): ReactNode {
  const styles = useSlotStyles();
  const settings = useSettings();
  const { formatTime } = useFormatters();
  const labelPrefix = metrics.isWeekView ? `Book ${formatWeekdayDate(day)} at` : 'Book';

  return listButtonMinutes(day, settings, metrics.isWeekView).map((minute) => (
    <Pressable
      key={minute}
      role="button"
      aria-label={`${labelPrefix} ${formatTime(setMinuteOfDay(day, minute))}`}
      unstable_pressDelay={SLOT_PRESS_DELAY_MS}
      onPress={() => onPressSlot(setMinuteOfDay(day, minute))}
      style={({ pressed }) => [
        styles.slot,
        pressed && styles.pressed,
        getSlotFrame(minute, settings.slotMinutes, metrics),
      ]}
    />
  ));
}
