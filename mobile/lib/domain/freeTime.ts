import { addDays, max } from 'date-fns';
import type { PracticeSettings } from '../../types/records';
import { selectDaySchedule } from './calendarDays';
import { findConflicts } from './conflicts';
import { getAppointmentInterval } from './intervals';
import type { Schedule } from './schedule';
import { roundUpToSlot } from './slots';
import { getWorkingInterval } from './workingHours';

export const FREE_TIME_SEARCH_DAY_COUNT = 56;

interface FreeTimeSearch {
  earliestStart: Date;
  durationMin: number;
  schedule: Schedule;
  settings: PracticeSettings;
}

function findFreeStartOnDay(
  day: Date,
  { earliestStart, durationMin, schedule, settings }: FreeTimeSearch,
): Date | null {
  const workingInterval = getWorkingInterval(settings, day);
  if (!workingInterval) return null;

  const daySchedule = selectDaySchedule(schedule, day);
  let start = roundUpToSlot(max([workingInterval.start, earliestStart]), settings);
  while (start < workingInterval.end) {
    const conflicts = findConflicts(getAppointmentInterval({ start, durationMin }), daySchedule, settings);
    if (conflicts.length === 0) return start;
    const conflictEnd = max(conflicts.map(({ interval }) => interval.end));
    // Rounding drops seconds and resolves a repeated hour to its first occurrence; neither may move the search back.
    start = max([conflictEnd, roundUpToSlot(conflictEnd, settings)]);
  }
  return null;
}

/** The first slot that fits without a conflict, or the first slot from `earliestStart` when none does. */
export function findNextFreeStart(search: FreeTimeSearch): Date {
  for (let dayOffset = 0; dayOffset < FREE_TIME_SEARCH_DAY_COUNT; dayOffset += 1) {
    const start = findFreeStartOnDay(addDays(search.earliestStart, dayOffset), search);
    if (start) return start;
  }
  return roundUpToSlot(search.earliestStart, search.settings);
}
