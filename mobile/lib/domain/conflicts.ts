import { format } from 'date-fns';
import type { PracticeSettings } from '../../types/records';
import {
  getAppointmentInterval,
  getDaysInterval,
  getTimeOffInterval,
  hasOverlap,
  type TimeInterval,
} from './intervals';
import type { Formatters } from './locale';
import type { Schedule } from './schedule';
import { formatTimeOffPeriod } from './timeOff';
import { getBreakInterval, getWorkingInterval } from './workingHours';

/** A reason to warn about a booking. `interval` is the time that it collides with, or the hours that it exceeds. */
export type Conflict =
  | { kind: 'overlap'; interval: TimeInterval; clientName: string }
  | { kind: 'timeOff'; interval: TimeInterval; note: string }
  | { kind: 'break' | 'dayOff' | 'outsideHours'; interval: TimeInterval };

function findWorkingHoursConflicts(booking: TimeInterval, settings: PracticeSettings): Conflict[] {
  const workingInterval = getWorkingInterval(settings, booking.start);
  if (!workingInterval) return [{ kind: 'dayOff', interval: getDaysInterval(booking.start) }];

  const conflicts: Conflict[] = [];
  if (booking.start < workingInterval.start || booking.end > workingInterval.end) {
    conflicts.push({ kind: 'outsideHours', interval: workingInterval });
  }
  const breakInterval = getBreakInterval(settings, booking.start);
  if (breakInterval && hasOverlap(booking, breakInterval)) conflicts.push({ kind: 'break', interval: breakInterval });
  return conflicts;
}

/** Only scheduled appointments occupy their time. `excludedId` is the appointment that is being edited. */
export function findConflicts(
  booking: TimeInterval,
  schedule: Schedule,
  settings: PracticeSettings,
  excludedId?: string,
): Conflict[] {
  const appointments = schedule.appointments.filter(({ id, status }) => status === 'scheduled' && id !== excludedId);
  const occupiedTimes = [
    ...appointments.map((appointment): Conflict => {
      return { kind: 'overlap', interval: getAppointmentInterval(appointment), clientName: appointment.clientName };
    }),
    ...schedule.timeOff.map((timeOff): Conflict => {
      return { kind: 'timeOff', interval: getTimeOffInterval(timeOff), note: timeOff.note };
    }),
  ];
  return [
    ...occupiedTimes.filter(({ interval }) => hasOverlap(booking, interval)),
    ...findWorkingHoursConflicts(booking, settings),
  ];
}

/** `title` and `text` read as one line. */
export function describeConflict(conflict: Conflict, formatters: Formatters): { title: string; text: string } {
  const timeRange = formatters.formatTimeRange(conflict.interval.start, conflict.interval.end);
  switch (conflict.kind) {
    case 'overlap':
      return { title: 'Overlaps', text: `${conflict.clientName}, ${timeRange}` };
    case 'timeOff': {
      const period = formatTimeOffPeriod(conflict.interval, formatters);
      return { title: 'During time off', text: conflict.note ? `${period} (${conflict.note})` : period };
    }
    case 'break':
      return { title: 'During your break', text: timeRange };
    case 'dayOff':
      return { title: 'On your day off', text: `(${format(conflict.interval.start, 'EEEE')})` };
    case 'outsideHours':
      return { title: 'Outside working hours', text: timeRange };
  }
}

export function formatConflict(conflict: Conflict, formatters: Formatters): string {
  const { title, text } = describeConflict(conflict, formatters);
  return `${title} ${text}`;
}
