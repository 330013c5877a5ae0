import { format } from 'date-fns';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDeviceLocale } from '../../contexts/DeviceLocaleContext';
import { useFormatters } from '../../contexts/SettingsContext';
import { STATUS_LABELS } from '../../lib/domain/appointmentStatus';
import { formatLongDate } from '../../lib/domain/dates';
import { getAppointmentInterval } from '../../lib/domain/intervals';
import { joinDetails } from '../../lib/domain/labels';
import { spacing } from '../../lib/theme/tokens';
import type { Appointment } from '../../types/records';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { STATUS_APPEARANCE } from './statusAppearance';

/** On a narrower screen, "10:00 AM – 11:15 AM" would wrap at the title size. */
const MIN_12_HOUR_TITLE_WIDTH = 375;

export function AppointmentTimeCard({ appointment }: { appointment: Appointment }): ReactNode {
  const { formatTimeRange } = useFormatters();
  const { uses24HourClock } = useDeviceLocale();
  const { width } = useWindowDimensions();
  const fitsTitleSize = uses24HourClock || width >= MIN_12_HOUR_TITLE_WIDTH;
  const { status, durationMin, seriesId, note } = appointment;
  const { start, end } = getAppointmentInterval(appointment);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="overline" color="accent" style={styles.date}>
          {`${format(start, 'EEEE')}, ${formatLongDate(start)}`}
        </Text>
        <Badge label={STATUS_LABELS[status]} {...STATUS_APPEARANCE[status]} />
      </View>
      <Text variant={fitsTitleSize ? 'title' : 'heading'} isTabular>
        {formatTimeRange(start, end)}
      </Text>
      <Text variant="caption" color="secondaryText">
        {joinDetails(`${durationMin} min`, seriesId !== null && 'Part of a series')}
      </Text>
      {note !== '' && <Text style={styles.note}>{note}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xxs },
  date: { flex: 1 },
  note: { marginTop: spacing.xs },
});
