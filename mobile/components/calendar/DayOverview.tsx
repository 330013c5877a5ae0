import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters, useSettings } from '../../contexts/SettingsContext';
import { formatBookedTime, selectDaySchedule, summarizeDay } from '../../lib/domain/calendarDays';
import type { Schedule } from '../../lib/domain/schedule';
import { getTimeOffTitle } from '../../lib/domain/timeOff';
import { getWorkingInterval } from '../../lib/domain/workingHours';
import { spacing } from '../../lib/theme/tokens';
import { Card } from '../ui/Card';
import { SummaryStrip } from '../ui/SummaryStrip';
import { Text } from '../ui/Text';

/** The height of `SummaryStrip`, so that the grid stays in position between empty and booked days. */
const CARD_HEIGHT = 68;

/** The day's totals, or the empty-day text. `schedule` is undefined while it loads. */
export function DayOverview({ day, schedule }: { day: Date; schedule: Schedule | undefined }): ReactNode {
  const settings = useSettings();
  const { formatShortMoney, formatTimeRange } = useFormatters();

  function describeEmptyDay({ timeOff: [timeOff] }: Schedule): string {
    if (timeOff) return getTimeOffTitle(timeOff);
    const workingInterval = getWorkingInterval(settings, day);
    return workingInterval ? `Free ${formatTimeRange(workingInterval.start, workingInterval.end)}` : 'Day off';
  }

  function renderContent(): ReactNode {
    if (!schedule) return <Card accessible role="progressbar" aria-label="Loading" style={styles.card} />;
    const daySchedule = selectDaySchedule(schedule, day);
    if (daySchedule.appointments.length === 0) {
      return (
        <Card style={styles.card}>
          <Text variant="overline" color="mutedText" numberOfLines={1}>
            {describeEmptyDay(daySchedule)}
          </Text>
          <Text variant="bodyBold">No appointments — tap a slot to book</Text>
        </Card>
      );
    }

    const { visitCount, bookedMinutes, expectedIncome } = summarizeDay(daySchedule.appointments, day);
    const items = [
      { label: 'Visits', value: String(visitCount) },
      { label: 'Booked', value: formatBookedTime(bookedMinutes) },
      { label: 'Expected', value: formatShortMoney(expectedIncome) },
    ];
    return <SummaryStrip items={items} />;
  }

  return <View style={styles.container}>{renderContent()}</View>;
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xxs, paddingBottom: spacing.md },
  card: { minHeight: CARD_HEIGHT, paddingVertical: spacing.xs, justifyContent: 'center' },
});
