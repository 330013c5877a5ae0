import {
  addDays,
  addMonths,
  differenceInCalendarDays,
  differenceInCalendarMonths,
  endOfMonth,
  format,
  isFirstDayOfMonth,
  isLastDayOfMonth,
  isSameMonth,
  isSameYear,
  startOfMonth,
} from 'date-fns';
import { convertToCalendarDate, formatFullDate, parseCalendarDate } from './dates';

/** Calendar dates; both ends are inclusive. */
export interface Period {
  startDate: string;
  endDate: string;
}

interface PeriodComparison {
  current: Period;
  previous: Period;
}

export const MAX_PERIOD_YEAR_COUNT = 50;

export function createPeriod(start: Date, end: Date): Period {
  return { startDate: convertToCalendarDate(start), endDate: convertToCalendarDate(end) };
}

export function parsePeriod({ startDate, endDate }: Period): { start: Date; end: Date } {
  return { start: parseCalendarDate(startDate), end: parseCalendarDate(endDate) };
}

export function getMonthPeriod(date: Date): Period {
  return createPeriod(startOfMonth(date), endOfMonth(date));
}

export function containsDate({ startDate, endDate }: Period, calendarDate: string): boolean {
  return startDate <= calendarDate && calendarDate <= endDate;
}

/** Null unless the period consists of whole calendar months. */
function countWholeMonths(period: Period): number | null {
  const { start, end } = parsePeriod(period);
  return isFirstDayOfMonth(start) && isLastDayOfMonth(end) ? differenceInCalendarMonths(end, start) + 1 : null;
}

export function isSingleMonth(period: Period): boolean {
  return countWholeMonths(period) === 1;
}

/** Moves `date` by the length of `period`: in months if it consists of whole months, else in days. */
function shiftDate(date: Date, period: Period, direction: 1 | -1): Date {
  const monthCount = countWholeMonths(period);
  if (monthCount !== null) return addMonths(date, direction * monthCount);
  const { start, end } = parsePeriod(period);
  return addDays(date, direction * (differenceInCalendarDays(end, start) + 1));
}

/** The adjacent period of the same length. */
export function shiftPeriod(period: Period, direction: 1 | -1): Period {
  const { start, end } = parsePeriod(period);
  const exclusiveEnd = shiftDate(addDays(end, 1), period, direction);
  return createPeriod(shiftDate(start, period, direction), addDays(exclusiveEnd, -1));
}

/** A period in progress is compared up to the same day: 1–17 March with 1–17 February. A future one returns null. */
export function getPeriodComparison(period: Period, today: string): PeriodComparison | null {
  if (today < period.startDate) return null;
  const previous = shiftPeriod(period, -1);
  if (today >= period.endDate) return { current: period, previous };

  const previousEndDate = convertToCalendarDate(shiftDate(parseCalendarDate(today), period, -1));
  return { current: { ...period, endDate: today }, previous: { ...previous, endDate: previousEndDate } };
}

/** "March 2027", "2027", "17 Mar 2027", "1 – 17 Mar 2027" or "1 Dec 2026 – 17 Mar 2027". */
export function formatPeriod(period: Period): string {
  const { start, end } = parsePeriod(period);
  if (isSingleMonth(period)) return format(start, 'MMMM yyyy');
  if (countWholeMonths(period) === 12 && isSameYear(start, end)) return format(start, 'yyyy');
  if (period.startDate === period.endDate) return formatFullDate(start);
  if (isSameMonth(start, end)) return `${format(start, 'd')} – ${formatFullDate(end)}`;
  if (isSameYear(start, end)) return `${format(start, 'd MMM')} – ${formatFullDate(end)}`;
  return `${formatFullDate(start)} – ${formatFullDate(end)}`;
}
