import { addWeeks, format, isSameDay, isSameMonth, startOfMonth, startOfWeek } from 'date-fns';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDeviceLocale } from '../../contexts/DeviceLocaleContext';
import { useSchedule } from '../../hooks/useSchedule';
import { DAYS_PER_WEEK, listDays, summarizeDay } from '../../lib/domain/calendarDays';
import { getDaysInterval } from '../../lib/domain/intervals';
import { spacing } from '../../lib/theme/tokens';
import { Text } from '../ui/Text';
import { DayButton } from './DayButton';

/** Enough for any month, so the sheet keeps its height. */
const WEEK_COUNT = 6;

interface MonthGridProps {
  month: Date;
  selectedDay: Date;
  today: Date;
  onSelectDay(day: Date): void;
}

export function MonthGrid({ month, selectedDay, today, onSelectDay }: MonthGridProps): ReactNode {
  const { weekStartsOn } = useDeviceLocale();
  const firstDay = startOfWeek(startOfMonth(month), { weekStartsOn });
  const { data: schedule } = useSchedule(getDaysInterval(firstDay, WEEK_COUNT * DAYS_PER_WEEK));

  return (
    <View role="radiogroup" aria-label={format(month, 'MMMM yyyy')}>
      <View aria-hidden style={styles.week}>
        {listDays(firstDay, DAYS_PER_WEEK).map((day) => (
          <Text key={day.getDay()} variant="overline" color="mutedText" isCentered style={styles.weekday}>
            {format(day, 'EEEEEE')}
          </Text>
        ))}
      </View>
      {Array.from({ length: WEEK_COUNT }, (_, weekIndex) => (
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
