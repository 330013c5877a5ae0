import type { ReactNode } from 'react';
import { useFormatters } from '../../contexts/SettingsContext';
import { useBookingTime, type AppointmentForm } from '../../hooks/useAppointmentForm';
import { useOccurrences } from '../../hooks/useBookingConflicts';
import { describeConflict } from '../../lib/domain/conflicts';
import { Banner } from '../ui/Banner';

/** The conflicts of the entered time. Those of a series' later dates are listed by `SeriesPreview`. */
export function ConflictBanner({ form, excludedId }: { form: AppointmentForm; excludedId?: string }): ReactNode {
  const formatters = useFormatters();
  const [firstOccurrence] = useOccurrences(useBookingTime(form), excludedId);
  const messages = firstOccurrence?.conflicts.map((conflict) => describeConflict(conflict, formatters)) ?? [];
  if (messages.length === 0) return null;
  return <Banner color="warning" icon="layers" messages={messages} />;
}
