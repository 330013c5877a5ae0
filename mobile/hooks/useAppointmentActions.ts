import { useSession } from '../contexts/SessionContext';
import { useFormatters } from '../contexts/SettingsContext';
import { updateRecord } from '../lib/database/writeRecords';
import { getFirstName } from '../lib/domain/clientLabels';
import { formatDateAndTime, type AppointmentSummary } from '../lib/domain/schedule';
import { changeAppointmentStatus, rescheduleAppointment } from '../lib/repositories/appointments';
import { showToast, showUndoToast } from '../lib/stores/toastStore';
import type { Appointment } from '../types/records';
import { useConflictConfirmation } from './useBookingConflicts';

/** Each action reports its result in a toast. Those that occupy a new time first confirm its conflicts. */
interface AppointmentActions {
  cancelAppointments(ids: string[]): Promise<void>;
  markNoShow(id: string, clientName?: string): Promise<void>;
  /** Returns a cancelled appointment or a no-show to scheduled. */
  rebookAppointment(appointment: Appointment): Promise<void>;
  moveAppointment(appointment: AppointmentSummary, start: Date): Promise<void>;
}

export function useAppointmentActions(): AppointmentActions {
  const { database } = useSession();
  const formatters = useFormatters();
  const confirmConflicts = useConflictConfirmation();

  function confirmStart(
    { id, durationMin }: Pick<Appointment, 'id' | 'durationMin'>,
    start: Date,
    actionLabel: string,
  ): Promise<boolean> {
    return confirmConflicts({ bookingTime: { start, durationMin, recurrence: null }, excludedId: id, actionLabel });
  }

  async function cancelAppointments(ids: string[]): Promise<void> {
    await changeAppointmentStatus(database, ids, 'cancelled');
    const message = ids.length === 1 ? 'Appointment cancelled' : `${ids.length} appointments cancelled`;
    showUndoToast(message, () => changeAppointmentStatus(database, ids, 'scheduled'), 'close-circle-outline');
  }

  async function markNoShow(id: string, clientName = 'Client'): Promise<void> {
    await changeAppointmentStatus(database, [id], 'no_show');
    const undoChange = (): Promise<void> => changeAppointmentStatus(database, [id], 'scheduled');
    showUndoToast(`${getFirstName(clientName)} marked as a no-show`, undoChange, 'person-remove-outline');
  }

  async function rebookAppointment(appointment: Appointment): Promise<void> {
    if (!(await confirmStart(appointment, new Date(appointment.start), 'Rebook'))) return;
    await changeAppointmentStatus(database, [appointment.id], 'scheduled');
    showToast({ message: 'Back in your calendar', icon: 'checkmark-circle-outline' });
  }

  async function moveAppointment(appointment: AppointmentSummary, start: Date): Promise<void> {
    if (!(await confirmStart(appointment, start, 'Move'))) return;
    await rescheduleAppointment(database, appointment.id, start);
    const previousValues = { start: appointment.start, remindedAt: appointment.remindedAt };
    const undoChange = (): Promise<void> => updateRecord(database, 'appointment', appointment.id, previousValues);
    showUndoToast(`Moved to ${formatDateAndTime(start, formatters)}`, undoChange, 'calendar-outline');
  }

  return { cancelAppointments, markNoShow, rebookAppointment, moveAppointment };
}
