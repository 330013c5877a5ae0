import { useState, type ReactNode } from 'react';
import { useFormatters } from '../../contexts/SettingsContext';
import { formatItemNames, type Catalog } from '../../lib/domain/catalog';
import { formatWeekdayDate } from '../../lib/domain/dates';
import { joinDetails } from '../../lib/domain/labels';
import type { UpcomingAppointment } from '../../lib/repositories/clientHistory';
import type { Procedure } from '../../types/records';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';

const COLLAPSED_ROW_COUNT = 3;

interface UpcomingAppointmentsProps {
  appointments: UpcomingAppointment[];
  procedures: Catalog<Procedure>;
  onOpen(appointmentId: string): void;
}

export function UpcomingAppointments({ appointments, procedures, onOpen }: UpcomingAppointmentsProps): ReactNode {
  const { formatTime } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleAppointments = isExpanded ? appointments : appointments.slice(0, COLLAPSED_ROW_COUNT);
  const toggleAction = {
    label: isExpanded ? 'Show fewer' : `Show all ${appointments.length}`,
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <>
      <SectionHeader title="Upcoming" action={appointments.length > COLLAPSED_ROW_COUNT ? toggleAction : undefined} />
      <RowGroup>
        {appointments.length === 0 && (
          <Row icon="calendar-clear-outline" title="Nothing booked" titleColor="secondaryText" />
        )}
        {visibleAppointments.map(({ id, start, procedureIds }) => (
          <Row
            key={id}
            leading={<IconTile icon="calendar-outline" />}
            title={joinDetails(formatWeekdayDate(new Date(start)), formatTime(new Date(start)))}
            subtitle={formatItemNames(procedures, procedureIds)}
            hasChevron
            onPress={() => onOpen(id)}
          />
        ))}
      </RowGroup>
    </>
  );
}
