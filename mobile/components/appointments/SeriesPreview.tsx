import type { ReactNode } from 'react';
import { useFormatters } from '../../contexts/SettingsContext';
import { useBookingTime, type AppointmentForm } from '../../hooks/useAppointmentForm';
import { useOccurrences } from '../../hooks/useBookingConflicts';
import { formatConflict } from '../../lib/domain/conflicts';
import { formatWeekdayDate } from '../../lib/domain/dates';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';

/** Every date of the entered series, with its conflicts. */
export function SeriesPreview({ form }: { form: AppointmentForm }): ReactNode {
  const formatters = useFormatters();
  const occurrences = useOccurrences(useBookingTime(form));
  if (occurrences.length < 2) return null;

  return (
    <RowGroup>
      {occurrences.map(({ start, conflicts }) => (
        <Row
          key={start.getTime()}
          title={formatWeekdayDate(start)}
          subtitle={conflicts.map((conflict) => formatConflict(conflict, formatters)).join('\n')}
          maxLineCount={0}
          trailing={
            conflicts.length === 0 ? (
              <Badge label="Free" color="success" icon="checkmark-circle" />
            ) : (
              <Badge label="Clash" color="warning" icon="layers" />
            )
          }
        />
      ))}
    </RowGroup>
  );
}
