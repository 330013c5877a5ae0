import type { ReactNode } from 'react';
import { ReminderRow } from '../../../components/appointments/ReminderRow';
import { ListIntroduction } from '../../../components/appointments/ListIntroduction';
import { CardList } from '../../../components/ui/CardList';
import { EmptyState } from '../../../components/ui/EmptyState';
import { IconButton } from '../../../components/ui/IconButton';
import { QueryFallback } from '../../../components/ui/QueryFallback';
import { Screen } from '../../../components/ui/Screen';
import { StackHeader } from '../../../components/ui/StackHeader';
import { useProcedureCatalog } from '../../../hooks/useCatalog';
import { useTomorrowAppointments } from '../../../hooks/useReminders';
import { formatItemNames } from '../../../lib/domain/catalog';
import type { ScreenProps } from '../../navigation/stack';

export function RemindersScreen({ navigation }: ScreenProps<'Reminders'>): ReactNode {
  const appointmentsQuery = useTomorrowAppointments();
  const catalogQuery = useProcedureCatalog();
  const appointments = appointmentsQuery.data;
  const catalog = catalogQuery.data;

  function renderContent(): ReactNode {
    if (!appointments || !catalog) return <QueryFallback queries={[appointmentsQuery, catalogQuery]} />;
    if (appointments.length === 0) {
      return (
        <EmptyState
          icon="chatbubbles-outline"
          title="No one to remind"
          message="Tomorrow’s clients are listed here once you book them."
          action={{ label: 'Back to calendar', onPress: navigation.goBack }}
        />
      );
    }

    const remindedCount = appointments.filter(({ remindedAt }) => remindedAt !== null).length;
    return (
      <CardList
        items={appointments}
        ListHeaderComponent={
          <ListIntroduction
            title={`${remindedCount} of ${appointments.length} reminded`}
            message="Each message opens ready to send from your own number."
          />
        }
        renderRow={(appointment) => (
          <ReminderRow
            appointment={appointment}
            procedureNames={formatItemNames(catalog, appointment.procedureIds)}
            onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: appointment.id })}
            onAddPhone={() => navigation.navigate('ClientEditor', { clientId: appointment.clientId })}
          />
        )}
      />
    );
  }

  return (
    <Screen>
      <StackHeader title="Tomorrow’s clients">
        <IconButton
          icon="create-outline"
          label="Edit reminder message"
          onPress={() => navigation.navigate('ReminderTemplate')}
        />
      </StackHeader>
      {renderContent()}
    </Screen>
  );
}
