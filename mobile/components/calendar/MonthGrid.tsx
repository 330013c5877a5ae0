import { addWeeks, format, isSameDay, isSameMonth } from 'date-fns';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDeviceLocale } from '../../contexts/DeviceLocaleContext';
import { useSchedule } from '../../hooks/useSchedule';
import {
  DAYS_PER_WEEK,
  getMonthGridInterval,
  listDays,
  summarizeDay,
  WEEKS_PER_MONTH_GRID,
} from '../../lib/domain/calendarDays';
import { spacing } from '../../lib/theme/tokens';
import { Text } from '../ui/Text';
import { DayButton } from './DayButton';

interface MonthGridProps {
  month: Date;
  selectedDay: Date;
  today: Date;
  onSelectDay(day: Date): void;
}

export function MonthGrid({ month, selectedDay, today, onSelectDay }: MonthGridProps): ReactNode {
  const { weekStartsOn } = useDeviceLocale();
  const interval = getMonthGridInterval(month, weekStartsOn);
  const firstDay = interval.start;
  const { data: schedule } = useSchedule(interval);

  return (
    <View role="radiogroup" aria-label={format(month, 'MMMM yyyy')}>
      <View aria-hidden style={styles.week}>
        {listDays(firstDay, DAYS_PER_WEEK).map((day) => (
          <Text key={day.getDay()} variant="overline" color="mutedText" isCentered style={styles.weekday}>
            {format(day, 'EEEEEE')}
          </Text>
        ))}
      </View>
      {Array.from({ length: WEEKS_PER_MONTH_GRID }, (_, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {listDays(addWeeks(firstDay, weekIndex), DAYS_PER_WEEK).map((day) => (
            <DayButton
              key={day.getDay()}
              day={day}
              visitCount={summarizeDay(schedule?.appointments ?? [], day).visitCount}
              isToday={isSameDay(day, today)}
              isSelected={isSameDay(day, selectedDay)}
              isMuted={!isSameMonth(day, month)}
              onPress={onSelectDay}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  weekday: { flex: 1, marginBottom: spacing.xs },
});
