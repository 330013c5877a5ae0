import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAppointmentActions } from '../../hooks/useAppointmentActions';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useDeleteWithUndo } from '../../hooks/useRecords';
import { canChangeStatus } from '../../lib/domain/appointmentStatus';
import type { Appointment, Client } from '../../types/records';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Text } from '../ui/Text';
import { CancelAppointmentRow } from './CancelAppointmentRow';
import { SendReminderRow } from './SendReminderRow';

interface AppointmentActionListProps {
  appointment: Appointment;
  client: Client | null;
  onBookAgain(): void;
}

export function AppointmentActionList({ appointment, client, onBookAgain }: AppointmentActionListProps): ReactNode {
  const { id, status, clientId } = appointment;
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  const deleteWithUndo = useDeleteWithUndo();
  const actions = useAppointmentActions();
  // The status change moves the "Delete" row to the position of "Mark no-show" or "Cancel appointment".
  const doubleTapGuard = useDoubleTapGuard();
  const [markNoShow] = useAsyncHandler(async () => {
    if (doubleTapGuard.isSecondTap()) return;
    doubleTapGuard.recordFirstTap();
    await actions.markNoShow(id, client?.name);
  });
  const [deleteAppointment] = useAsyncHandler(async () => {
    if (doubleTapGuard.isSecondTap()) return;
    await deleteWithUndo({ recordType: 'appointment', ids: [id], message: 'Appointment deleted' });
    navigation.goBack();
  });
  const isUpcoming = status === 'scheduled' && new Date(appointment.start) > currentTime;

  return (
    <>
      <RowGroup>
        {isUpcoming && client && (
          <SendReminderRow
            appointment={appointment}
            client={client}
            onAddPhone={() => navigation.navigate('ClientEditor', { clientId })}
          />
        )}
        {status !== 'scheduled' && <Row icon="calendar-outline" title="Book again" hasChevron onPress={onBookAgain} />}
        {canChangeStatus(status, 'no_show') && (
          <Row icon="person-remove-outline" title="Mark no-show" onPress={markNoShow} />
        )}
        {canChangeStatus(status, 'cancelled') && (
          <CancelAppointmentRow appointment={appointment} doubleTapGuard={doubleTapGuard} />
        )}
        {status !== 'completed' && (
          <Row icon="trash-outline" title="Delete" titleColor="danger" onPress={deleteAppointment} />
        )}
      </RowGroup>
      {status === 'completed' && (
        <Text variant="caption" color="mutedText" isCentered>
          To delete this appointment, delete its visit report first.
        </Text>
      )}
    </>
  );
}
