import { isEqual, isSameDay, startOfDay, subMilliseconds } from 'date-fns';
import { formatWeekdayDate } from './dates';
import type { TimeInterval } from './intervals';
import type { Formatters } from './locale';

export function isAllDayInterval({ start, end }: TimeInterval): boolean {
  return isEqual(start, startOfDay(start)) && isEqual(end, startOfDay(end));
}

/** The last day that the interval covers; its exclusive end can be the next midnight. */
export function getLastDay({ end }: TimeInterval): Date {
  return startOfDay(subMilliseconds(end, 1));
}

/** "Wed, 17 Mar", "Wed, 17 Mar, 14:00 – 15:00" or "Wed, 17 Mar – Fri, 26 Mar". */
export function formatTimeOffPeriod(interval: TimeInterval, { formatTime, formatTimeRange }: Formatters): string {
  const { start, end } = interval;
  const lastDay = getLastDay(interval);
  const isSingleDay = isSameDay(start, lastDay);
  const startDate = formatWeekdayDate(start);
  if (isAllDayInterval(interval)) return isSingleDay ? startDate : `${startDate} – ${formatWeekdayDate(lastDay)}`;
  if (isSingleDay) return `${startDate}, ${formatTimeRange(start, end)}`;
  return `${startDate}, ${formatTime(start)} – ${formatWeekdayDate(end)}, ${formatTime(end)}`;
}

export function getTimeOffTitle({ note }: { note: string }): string {
  return note || 'Time off';
}
