import type { UseQueryResult } from '@tanstack/react-query';
import { addDays } from 'date-fns';
import { useFormatters, useSettings } from '../contexts/SettingsContext';
import { findItems } from '../lib/domain/catalog';
import { getDaysInterval } from '../lib/domain/intervals';
import { fillReminderTemplate } from '../lib/domain/reminders';
import type { AppointmentSummary } from '../lib/domain/schedule';
import { markAppointmentReminded } from '../lib/repositories/appointments';
import { listScheduledAppointments } from '../lib/repositories/schedule';
import type { Appointment } from '../types/records';
import { useAsyncHandler } from './useAsyncHandler';
import { useProcedureCatalog } from './useCatalog';
import { useDatabaseAction } from './useDatabaseAction';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useStartOfToday } from './useStartOfToday';

export function useTomorrowAppointments(): UseQueryResult<AppointmentSummary[]> {
  const tomorrow = getDaysInterval(addDays(useStartOfToday(), 1));
  return useDatabaseQuery({
    queryKey: ['scheduledAppointments', tomorrow],
    tables: ['appointments', 'clients'],
    runQuery: (database) => listScheduledAppointments(database, tomorrow),
  });
}

interface Reminder {
  message: string;
  markReminded(): void;
}

export function useReminder(
  appointment: Pick<Appointment, 'id' | 'start' | 'procedureIds'>,
  clientName: string,
): Reminder {
  const { reminderTemplate } = useSettings();
  const { formatTime } = useFormatters();
  const { data: catalog } = useProcedureCatalog();
  const [markReminded] = useAsyncHandler(useDatabaseAction(markAppointmentReminded));

  const procedures = catalog ? findItems(catalog, appointment.procedureIds) : [];
  const details = {
    clientName,
    start: new Date(appointment.start),
    procedureNames: procedures.map(({ name }) => name),
  };
  return {
    message: fillReminderTemplate(reminderTemplate, details, formatTime),
    markReminded: () => markReminded(appointment.id),
  };
}
