import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { convertToCalendarDate, convertToTimeOfDay, parseCalendarDate, setTimeOfDay } from '../../lib/domain/dates';
import { spacing } from '../../lib/theme/tokens';
import { DateField } from '../ui/DateField';
import { TimeField } from '../ui/TimeField';

interface InstantFieldsProps {
  dateLabel: string;
  timeLabel: string;
  /** An ISO instant, edited in the phone's time zone. */
  value: string;
  onChange(instant: string): void;
}

export function InstantFields({ dateLabel, timeLabel, value, onChange }: InstantFieldsProps): ReactNode {
  const calendarDate = convertToCalendarDate(new Date(value));
  const timeOfDay = convertToTimeOfDay(new Date(value));

  function changeInstant(nextDate: string, nextTime: string): void {
    // Confirming a picker without a change must not count as an edit by dropping the seconds.
    if (nextDate === calendarDate && nextTime === timeOfDay) return;
    onChange(setTimeOfDay(parseCalendarDate(nextDate), nextTime).toISOString());
  }

  return (
    <View style={styles.row}>
      <View style={styles.date}>
        <DateField label={dateLabel} value={calendarDate} onChange={(date) => changeInstant(date, timeOfDay)} />
      </View>
      <View style={styles.time}>
        <TimeField label={timeLabel} value={timeOfDay} onChange={(time) => changeInstant(calendarDate, time)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  date: { flex: 4 },
  time: { flex: 3 },
});
