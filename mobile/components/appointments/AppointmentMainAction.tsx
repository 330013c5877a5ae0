import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAppointmentActions } from '../../hooks/useAppointmentActions';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useOpenReportEditor } from '../../hooks/useOpenReportEditor';
import { useHasReportDraft } from '../../hooks/useReportDrafts';
import type { Appointment } from '../../types/records';
import { Button } from '../ui/Button';

export function AppointmentMainAction({ appointment }: { appointment: Appointment }): ReactNode {
  const { id, clientId, status } = appointment;
  const navigation = useNavigation();
  const openReportEditor = useOpenReportEditor();
  const hasReportDraft = useHasReportDraft(id);
  const [rebookAppointment] = useAsyncHandler(useAppointmentActions().rebookAppointment);

  switch (status) {
    case 'scheduled':
      return (
        <Button
          label={hasReportDraft ? 'Continue report' : 'Start visit report'}
          icon="document-text-outline"
          onPress={() => openReportEditor({ clientId, appointmentId: id })}
        />
      );
    case 'completed':
      return (
        <Button
          label="View visit report"
          icon="document-text-outline"
          onPress={() => navigation.navigate('VisitReport', { reportId: id })}
        />
      );
    case 'cancelled':
      return <Button label="Rebook" icon="refresh" onPress={() => rebookAppointment(appointment)} />;
    case 'no_show':
      return (
        <Button
          label="Return to scheduled"
          icon="arrow-undo-outline"
          variant="secondary"
          onPress={() => rebookAppointment(appointment)}
        />
      );
  }
}
