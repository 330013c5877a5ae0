import type { ReactNode } from 'react';
import { useFormatters } from '../../contexts/SettingsContext';
import { useSchedule } from '../../hooks/useSchedule';
import { formatCount, joinDetails } from '../../lib/domain/labels';
import { formatDateAndTime } from '../../lib/domain/schedule';
import { convertPeriodToInterval, type TimeOffPeriod } from '../../lib/forms/timeOffForm';
import { Banner } from '../ui/Banner';

const MAX_LISTED_COUNT = 3;

/** Names the scheduled appointments within `period`, which time off does not cancel. */
export function AffectedAppointmentsBanner({ period }: { period: TimeOffPeriod }): ReactNode {
  const formatters = useFormatters();
  const { data: schedule } = useSchedule(convertPeriodToInterval(period));
  const appointments = schedule?.appointments.filter(({ status }) => status === 'scheduled') ?? [];
  if (appointments.length === 0) return null;

  const heading = { title: formatCount(appointments.length, 'appointment'), text: 'in this time will stay booked:' };
  const lines = appointments
    .slice(0, MAX_LISTED_COUNT)
    .map(({ clientName, start }) => joinDetails(clientName, formatDateAndTime(new Date(start), formatters)));
  if (appointments.length > lines.length) lines.push(`and ${appointments.length - lines.length} more`);
  return <Banner color="warning" icon="layers" messages={[heading, ...lines.map((text) => ({ text }))]} />;
}
