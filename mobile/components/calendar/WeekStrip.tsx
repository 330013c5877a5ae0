import { isSameDay } from 'date-fns';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDeviceLocale } from '../../contexts/DeviceLocaleContext';
import { useSettings } from '../../contexts/SettingsContext';
import { useSurroundingSchedule } from '../../hooks/useSchedule';
import { listWeekDays, summarizeDay } from '../../lib/domain/calendarDays';
import { getWorkingInterval } from '../../lib/domain/workingHours';
import { spacing } from '../../lib/theme/tokens';
import { DayButton } from './DayButton';

interface WeekStripProps {
  selectedDay: Date;
  today: Date;
  /** As the header of the week view, it fills the width of the columns and highlights today. */
  isWeekView: boolean;
  onSelectDay(day: Date): void;
}

/** The week that contains `selectedDay`. */
export function WeekStrip({ selectedDay, today, isWeekView, onSelectDay }: WeekStripProps): ReactNode {
  const settings = useSettings();
  const { weekStartsOn } = useDeviceLocale();
  const { data: schedule } = useSurroundingSchedule(selectedDay);
  return (
    <View role="radiogroup" aria-label="Days of the week" style={[styles.strip, !isWeekView && styles.gutter]}>
      {listWeekDays(selectedDay, weekStartsOn).map((day) => (
        <DayButton
          key={day.getDay()}
          day={day}
          visitCount={summarizeDay(schedule?.appointments ?? [], day).visitCount}
          isToday={isSameDay(day, today)}
          isSelected={isSameDay(day, isWeekView ? today : selectedDay)}
          isMuted={getWorkingInterval(settings, day) === null}
          showsWeekday
          onPress={onSelectDay}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', paddingBottom: spacing.sm },
  gutter: { paddingHorizontal: spacing.gutter },
});
