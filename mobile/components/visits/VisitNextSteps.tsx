import { useState, type ReactNode } from 'react';
import { useProcedureCatalog } from '../../hooks/useCatalog';
import { useRecord } from '../../hooks/useRecords';
import { findActiveItems, findItems } from '../../lib/domain/catalog';
import { formatWeekdayDate } from '../../lib/domain/dates';
import { buildAftercareMessage, suggestNextVisit, type NextVisit } from '../../lib/domain/nextSteps';
import type { UpcomingAppointment } from '../../lib/repositories/clientHistory';
import { AppointmentEditorSheet } from '../appointments/AppointmentEditorSheet';
import { MessageSheet } from '../clients/MessageSheet';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';

interface VisitNextStepsProps {
  reportId: string;
  /** In chronological order. */
  upcomingAppointments: UpcomingAppointment[];
}

function describeNextVisit(nextVisit: NextVisit | null, nextAppointment?: UpcomingAppointment): string {
  if (nextAppointment) return `Already booked for ${formatWeekdayDate(new Date(nextAppointment.start))}`;
  return nextVisit ? `Due ${formatWeekdayDate(nextVisit.day)}` : 'Choose a date';
}

function describeAftercare(phone: string | null, message: string): string {
  if (!phone) return 'Add a phone number first';
  return message === '' ? 'Write a message' : 'By SMS or WhatsApp';
}

/** A section that follows up on a report that was just saved, or nothing once that report is deleted. */
export function VisitNextSteps({ reportId, upcomingAppointments }: VisitNextStepsProps): ReactNode {
  const { data: report } = useRecord('visitReport', reportId);
  const { data: client } = useRecord('client', report?.clientId);
  const { data: catalog } = useProcedureCatalog();
  const [openSheet, setOpenSheet] = useState<'booking' | 'aftercare' | null>(null);
  if (!report || report.deletedAt !== null || !client || !catalog) return null;

  const procedures = findItems(catalog, report.procedureIds);
  const bookableProcedures = findActiveItems(catalog, report.procedureIds);
  const nextVisit = suggestNextVisit(new Date(report.date), bookableProcedures);
  const nextAppointment = upcomingAppointments.find(
    ({ id, start }) => id !== report.appointmentId && start > report.date,
  );
  const message = buildAftercareMessage(procedures);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <SectionHeader title="Report saved" />
      <RowGroup>
        <Row
          leading={<IconTile icon="calendar-outline" color="success" />}
          title="Book next visit"
          subtitle={describeNextVisit(nextVisit, nextAppointment)}
          hasChevron
          onPress={() => setOpenSheet('booking')}
        />
        <Row
          leading={<IconTile icon="chatbubble-outline" color="success" />}
          title="Send aftercare"
          subtitle={describeAftercare(client.phone, message)}
          hasChevron
          isDisabled={!client.phone}
          onPress={() => setOpenSheet('aftercare')}
        />
      </RowGroup>
      {openSheet === 'booking' && (
        <AppointmentEditorSheet
          prefill={{ clientId: client.id, procedureIds: bookableProcedures.map(({ id }) => id), ...nextVisit }}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'aftercare' && client.phone !== null && (
        <MessageSheet title="Send aftercare" phone={client.phone} message={message} onClose={closeSheet} />
      )}
    </>
  );
}
