import { format, isSameYear, parseISO, set } from 'date-fns';

// A calendar date is "yyyy-MM-dd" and a time of day is "HH:mm". Both are in the phone's zone and never pass
// through UTC.

export function convertToCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** Returns local midnight; `new Date(calendarDate)` would return UTC midnight. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}

export function convertToTimeOfDay(date: Date): string {
  return format(date, 'HH:mm');
}

export function setTimeOfDay(date: Date, timeOfDay: string): Date {
  const [hours, minutes] = timeOfDay.split(':').map(Number);
  return set(date, { hours, minutes, seconds: 0, milliseconds: 0 });
}

/** Returns that time on a fixed day that has no clock change, for pickers and formatting. */
export function parseTimeOfDay(timeOfDay: string): Date {
  return setTimeOfDay(new Date(2020, 0, 15), timeOfDay);
}

function formatWithOptionalYear(date: Date, pattern: string): string {
  return format(date, isSameYear(date, new Date()) ? pattern : `${pattern} yyyy`);
}

/** "17 Mar", with the year unless it is the current one. */
export function formatShortDate(date: Date): string {
  return formatWithOptionalYear(date, 'd MMM');
}

/** "17 March", with the year unless it is the current one. */
export function formatLongDate(date: Date): string {
  return formatWithOptionalYear(date, 'd MMMM');
}

/** "Wed, 17 Mar", with the year unless it is the current one. */
export function formatWeekdayDate(date: Date): string {
  return formatWithOptionalYear(date, 'EEE, d MMM');
}

/** "17 Mar 2027" */
export function formatFullDate(date: Date): string {
  return format(date, 'd MMM yyyy');
}
