import type { Appointment, AppointmentStatus } from '../../types/records';
import { getAppointmentInterval } from './intervals';

export const STATUS_LABELS: Record<AppointmentStatus, string> = {
  scheduled: 'Scheduled',
  completed: 'Completed',
  cancelled: 'Cancelled',
  no_show: 'No-show',
};

/** The changes that the user can make. Only saving or deleting a report enters or leaves `completed`. */
const STATUS_TRANSITIONS: Record<AppointmentStatus, AppointmentStatus[]> = {
  scheduled: ['cancelled', 'no_show'],
  completed: [],
  cancelled: ['scheduled'],
  no_show: ['scheduled'],
};

export function canChangeStatus(status: AppointmentStatus, nextStatus: AppointmentStatus): boolean {
  return STATUS_TRANSITIONS[status].includes(nextStatus);
}

export function isReportOverdue(
  appointment: Pick<Appointment, 'status' | 'start' | 'durationMin'>,
  currentTime: Date,
): boolean {
  return appointment.status === 'scheduled' && getAppointmentInterval(appointment).end <= currentTime;
}
