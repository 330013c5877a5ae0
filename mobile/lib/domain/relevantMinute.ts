import { isSameDay } from 'date-fns';
import type { PracticeSettings } from '../../types/records';
import { selectDaySchedule } from './calendarDays';
import { parseTimeOfDay } from './dates';
import { getAppointmentInterval } from './intervals';
import type { AppointmentSummary } from './schedule';
import { getMinuteOfDay, getMinuteRange, type MinuteRange } from './slots';
import { getWorkingInterval } from './workingHours';

/** The fraction of the viewport that lies above the current time. */
const ELAPSED_VIEWPORT_FRACTION = 0.4;

interface CalendarViewport {
  days: Date[];
  visibleMinutes: number;
  appointments: AppointmentSummary[];
  settings: PracticeSettings;
  currentTime: Date;
}

/** The working hours of `day`, and the appointments that start on it. */
function listActiveRanges(day: Date, appointments: AppointmentSummary[], settings: PracticeSettings): MinuteRange[] {
  const daySchedule = selectDaySchedule({ appointments, timeOff: [] }, day);
  const intervals = daySchedule.appointments.map(getAppointmentInterval).filter(({ start }) => isSameDay(start, day));
  return intervals.concat(getWorkingInterval(settings, day) ?? []).map((interval) => getMinuteRange(interval, day));
}

/**
 * The minute of the day to show at the top: the start of work or of an earlier appointment. When today is visible it
 * follows the current time, until the end of the last working hour or appointment is in view.
 */
export function getRelevantMinute(viewport: CalendarViewport): number {
  const { days, visibleMinutes, appointments, settings, currentTime } = viewport;
  const ranges = days.flatMap((day) => listActiveRanges(day, appointments, settings));
  if (ranges.length === 0) return getMinuteOfDay(parseTimeOfDay(settings.workStart));

  const firstMinute = Math.min(...ranges.map(({ startMinute }) => startMinute));
  if (!days.some((day) => isSameDay(day, currentTime))) return firstMinute;

  const lastMinute = Math.max(...ranges.map(({ endMinute }) => endMinute));
  const followingMinute = getMinuteOfDay(currentTime) - visibleMinutes * ELAPSED_VIEWPORT_FRACTION;
  return Math.max(firstMinute, Math.min(followingMinute, lastMinute - visibleMinutes));
}
