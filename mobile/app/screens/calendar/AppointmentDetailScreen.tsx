import { useState, type ReactNode } from 'react';
import { AppointmentDetails } from '../../../components/appointments/AppointmentDetails';
import { AppointmentEditorSheet } from '../../../components/appointments/AppointmentEditorSheet';
import { EmptyState } from '../../../components/ui/EmptyState';
import { IconButton } from '../../../components/ui/IconButton';
import { QueryFallback } from '../../../components/ui/QueryFallback';
import { Screen } from '../../../components/ui/Screen';
import { StackHeader } from '../../../components/ui/StackHeader';
import { useProcedureCatalog } from '../../../hooks/useCatalog';
import { useRecord } from '../../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/stack';

export function AppointmentDetailScreen({ route, navigation }: ScreenProps<'AppointmentDetail'>): ReactNode {
  const { appointmentId } = route.params;
  const appointmentQuery = useRecord('appointment', appointmentId);
  const appointment = appointmentQuery.data;
  const clientQuery = useRecord('client', appointment?.clientId);
  const catalogQuery = useProcedureCatalog();
  const [isEditing, setIsEditing] = useState(false);
  const isEditable = appointment?.deletedAt === null && appointment.status !== 'completed';

  function renderContent(): ReactNode {
    if (appointment === undefined || clientQuery.data === undefined || !catalogQuery.data) {
      return <QueryFallback queries={[appointmentQuery, clientQuery, catalogQuery]} />;
    }
    if (appointment === null || appointment.deletedAt !== null) {
      return (
        <EmptyState
          icon="calendar-clear-outline"
          title="This appointment was deleted"
          message="It’s no longer in your calendar."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      );
    }
    return <AppointmentDetails appointment={appointment} client={clientQuery.data} catalog={catalogQuery.data} />;
  }

  return (
    <Screen>
      <StackHeader title="Appointment">
        {isEditable && <IconButton icon="create-outline" label="Edit appointment" onPress={() => setIsEditing(true)} />}
      </StackHeader>
      {renderContent()}
      {isEditing && <AppointmentEditorSheet appointmentId={appointmentId} onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}
