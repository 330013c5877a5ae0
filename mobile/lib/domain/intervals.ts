import { addDays, addMinutes, startOfDay } from 'date-fns';

/** Half-open: it includes `start` and excludes `end`. */
export interface TimeInterval {
  start: Date;
  end: Date;
}

/** An appointment ending at 11:00 does not overlap one starting at 11:00. */
export function hasOverlap(interval: TimeInterval, otherInterval: TimeInterval): boolean {
  return interval.start < otherInterval.end && otherInterval.start < interval.end;
}

export function getAppointmentInterval(appointment: { start: Date | string; durationMin: number }): TimeInterval {
  const start = new Date(appointment.start);
  return { start, end: addMinutes(start, appointment.durationMin) };
}

export function getTimeOffInterval(timeOff: { start: string; end: string }): TimeInterval {
  return { start: new Date(timeOff.start), end: new Date(timeOff.end) };
}

/** `dayCount` whole local days, starting with the day of `date`. */
export function getDaysInterval(date: Date, dayCount = 1): TimeInterval {
  return { start: startOfDay(date), end: startOfDay(addDays(date, dayCount)) };
}
