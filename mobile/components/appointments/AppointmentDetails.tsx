import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useFormatters } from '../../contexts/SettingsContext';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { isReportOverdue } from '../../lib/domain/appointmentStatus';
import { getNextVisitDay } from '../../lib/domain/booking';
import { findActiveItems, type Catalog } from '../../lib/domain/catalog';
import { formatDateAndTime } from '../../lib/domain/schedule';
import { showToast } from '../../lib/stores/toastStore';
import type { Appointment, Client, Procedure } from '../../types/records';
import { Banner } from '../ui/Banner';
import { PinnedFooter } from '../ui/PinnedFooter';
import { ScrollContent } from '../ui/ScrollContent';
import { PreviousVisitCard } from '../visits/PreviousVisitCard';
import { AppointmentActionList } from './AppointmentActionList';
import { AppointmentClientCard } from './AppointmentClientCard';
import { AppointmentEditorSheet } from './AppointmentEditorSheet';
import { AppointmentMainAction } from './AppointmentMainAction';
import { AppointmentTimeCard } from './AppointmentTimeCard';
import { BookedProceduresCard } from './BookedProceduresCard';

const OVERDUE_MESSAGE = { title: 'Needs a report.', text: 'The payment reaches Finance once you save one.' };

interface AppointmentDetailsProps {
  appointment: Appointment;
  /** Null while sync has not delivered the client. */
  client: Client | null;
  catalog: Catalog<Procedure>;
}

export function AppointmentDetails({ appointment, client, catalog }: AppointmentDetailsProps): ReactNode {
  const { clientId, procedureIds, start, status } = appointment;
  const navigation = useNavigation();
  const formatters = useFormatters();
  const currentTime = useCurrentTime();
  const [isBookingAgain, setIsBookingAgain] = useState(false);
  const nextVisitDay = getNextVisitDay(new Date(start), findActiveItems(catalog, procedureIds));

  function announceBooking(bookedStart: Date): void {
    showToast({ message: `Booked for ${formatDateAndTime(bookedStart, formatters)}`, icon: 'calendar-outline' });
  }

  return (
    <>
      <ScrollContent>
        <AppointmentTimeCard appointment={appointment} />
        {isReportOverdue(appointment, currentTime) && (
          <Banner color="warning" icon="document-text" messages={[OVERDUE_MESSAGE]} />
        )}
        <AppointmentClientCard
          client={client}
          subtitle={client?.phone ?? undefined}
          hasChevron
          onPress={() => navigation.navigate('ClientCard', { clientId })}
        />
        <BookedProceduresCard appointment={appointment} catalog={catalog} />
        <AppointmentActionList appointment={appointment} client={client} onBookAgain={() => setIsBookingAgain(true)} />
        <PreviousVisitCard clientId={clientId} beforeDate={start} />
      </ScrollContent>
      <PinnedFooter>
        <AppointmentMainAction appointment={appointment} />
      </PinnedFooter>
      {isBookingAgain && (
        <AppointmentEditorSheet
          prefill={{ clientId, procedureIds, day: status === 'completed' ? nextVisitDay : undefined }}
          onSaved={announceBooking}
          onClose={() => setIsBookingAgain(false)}
        />
      )}
    </>
  );
}
