import type { PracticeSettings } from '../../types/records';
import { setTimeOfDay } from './dates';
import { getDaysInterval, hasOverlap, type TimeInterval } from './intervals';

export type WeekdayHours = PracticeSettings['weekdayHours'][number];

/**
 * Returns null on a day off. Sync merges `workStart` and `workEnd` independently, so the end can precede the start;
 * such a day lasts until midnight.
 */
export function getWorkingInterval(settings: PracticeSettings, day: Date): TimeInterval | null {
  const weekdayHours = settings.weekdayHours.find(({ weekday }) => weekday === day.getDay());
  if (weekdayHours?.isDayOff) return null;
  const { workStart, workEnd } = weekdayHours ?? settings;
  const end = workStart < workEnd ? setTimeOfDay(day, workEnd) : getDaysInterval(day).end;
  return { start: setTimeOfDay(day, workStart), end };
}

/** Returns null unless the break is a valid range that intersects the working hours of `day`. */
export function getBreakInterval(settings: PracticeSettings, day: Date): TimeInterval | null {
  const { breakStart, breakEnd } = settings;
  if (breakStart === null || breakEnd === null || breakStart >= breakEnd) return null;
  const breakInterval = { start: setTimeOfDay(day, breakStart), end: setTimeOfDay(day, breakEnd) };
  const workingInterval = getWorkingInterval(settings, day);
  return workingInterval && hasOverlap(breakInterval, workingInterval) ? breakInterval : null;
}
