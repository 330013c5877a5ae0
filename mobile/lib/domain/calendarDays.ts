import {
  addDays,
  format,
  isSameMonth,
  isSameYear,
  startOfDay,
  startOfMonth,
  startOfWeek,
  subMinutes,
  type Day,
} from 'date-fns';
import {
  getAppointmentInterval,
  getDaysInterval,
  getTimeOffInterval,
  hasOverlap,
  type TimeInterval,
} from './intervals';
import { MAX_APPOINTMENT_DURATION_MIN } from './limits';
import { sumAmounts } from './money';
import type { AppointmentSummary, Schedule } from './schedule';

export const DAYS_PER_WEEK = 7;
/** Enough for any month, so that the month picker keeps its height. */
export const WEEKS_PER_MONTH_GRID = 6;

export function listDays(firstDay: Date, dayCount: number): Date[] {
  return Array.from({ length: dayCount }, (_, dayOffset) => startOfDay(addDays(firstDay, dayOffset)));
}

export function listWeekDays(day: Date, weekStartsOn: Day): Date[] {
  return listDays(startOfWeek(day, { weekStartsOn }), DAYS_PER_WEEK);
}

/** The whole weeks that the month picker shows for the month of `day`. */
export function getMonthGridInterval(day: Date, weekStartsOn: Day): TimeInterval {
  return getDaysInterval(startOfWeek(startOfMonth(day), { weekStartsOn }), WEEKS_PER_MONTH_GRID * DAYS_PER_WEEK);
}

/** "15 – 21 March" or "29 Mar – 4 Apr" */
function formatWeekRange(firstDay: Date, monthPattern: 'MMM' | 'MMMM'): string {
  const lastDay = addDays(firstDay, DAYS_PER_WEEK - 1);
  if (isSameMonth(firstDay, lastDay)) return `${format(firstDay, 'd')} – ${format(lastDay, `d ${monthPattern}`)}`;
  return `${format(firstDay, 'd MMM')} – ${format(lastDay, 'd MMM')}`;
}

interface HeadingOptions {
  selectedDay: Date;
  today: Date;
  /** Null in the day view. */
  weekStart: Date | null;
  isAbbreviated: boolean;
}

/** The title names the year unless it is the current one. */
export function formatCalendarHeading(options: HeadingOptions): { overline: string; title: string } {
  const { selectedDay, today, weekStart, isAbbreviated } = options;
  const monthPattern = isAbbreviated ? 'MMM' : 'MMMM';
  const monthAndYearPattern = isAbbreviated ? 'MMM ’yy' : 'MMM yyyy';
  return {
    overline: weekStart ? formatWeekRange(weekStart, monthPattern) : format(selectedDay, 'EEEE d'),
    title: format(selectedDay, isSameYear(selectedDay, today) ? monthPattern : monthAndYearPattern),
  };
}

/** The part of `schedule` that intersects `day`. An appointment that passes midnight belongs to both days. */
export function selectDaySchedule(schedule: Schedule, day: Date): Schedule {
  const dayInterval = getDaysInterval(day);
  // Comparing the text first avoids parsing the dates of other days.
  const earliestStart = subMinutes(dayInterval.start, MAX_APPOINTMENT_DURATION_MIN).toISOString();
  const dayEnd = dayInterval.end.toISOString();
  return {
    appointments: schedule.appointments
      .filter(({ start }) => start >= earliestStart && start < dayEnd)
      .filter((item) => hasOverlap(getAppointmentInterval(item), dayInterval)),
    timeOff: schedule.timeOff.filter((item) => hasOverlap(getTimeOffInterval(item), dayInterval)),
  };
}

interface DaySummary {
  visitCount: number;
  bookedMinutes: number;
  expectedIncome: number;
}

/** Counts the scheduled and completed appointments that start on `day`, so none counts on two days. */
export function summarizeDay(appointments: AppointmentSummary[], day: Date): DaySummary {
  const dayInterval = getDaysInterval(day);
  const dayStart = dayInterval.start.toISOString();
  const dayEnd = dayInterval.end.toISOString();
  const visits = appointments.filter(
    ({ start, status }) => start >= dayStart && start < dayEnd && (status === 'scheduled' || status === 'completed'),
  );
  return {
    visitCount: visits.length,
    bookedMinutes: visits.reduce((sum, visit) => sum + visit.durationMin, 0),
    expectedIncome: sumAmounts(visits.map((visit) => visit.price)),
  };
}

/** "45 min", "5 h" or "5 h 15" */
export function formatBookedTime(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (minutes === 0) return `${hours} h`;
  return hours === 0 ? `${minutes} min` : `${hours} h ${String(minutes).padStart(2, '0')}`;
}
