import type { Appointment, TimeOff } from '../../types/records';
import { formatWeekdayDate } from './dates';
import type { Formatters } from './locale';

/** An appointment with the client fields that the calendar and the appointment lists show. */
export interface AppointmentSummary extends Pick<
  Appointment,
  'id' | 'clientId' | 'procedureIds' | 'start' | 'durationMin' | 'price' | 'status' | 'remindedAt'
> {
  clientName: string;
  clientPhone: string | null;
  hasHealthWarning: boolean;
}

/** The appointments, of every status, and the time off that intersect an interval. Both are sorted by start. */
export interface Schedule {
  appointments: AppointmentSummary[];
  timeOff: TimeOff[];
}

/** "Wed, 17 Mar at 14:30" */
export function formatDateAndTime(date: Date, { formatTime }: Formatters): string {
  return `${formatWeekdayDate(date)} at ${formatTime(date)}`;
}
