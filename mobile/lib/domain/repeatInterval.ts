import { formatCount } from './labels';

export const MAX_REPEAT_INTERVAL_DAYS = 3650;
export const DAYS_PER_UNIT = { day: 1, week: 7, month: 30 };

export type IntervalUnit = keyof typeof DAYS_PER_UNIT;

const UNITS_LONGEST_FIRST: IntervalUnit[] = ['month', 'week'];

/** Expresses `dayCount` in the longest unit that divides it. */
export function splitInterval(dayCount: number): { count: number; unit: IntervalUnit } {
  const unit = UNITS_LONGEST_FIRST.find((candidate) => dayCount % DAYS_PER_UNIT[candidate] === 0) ?? 'day';
  return { count: dayCount / DAYS_PER_UNIT[unit], unit };
}

/** "every week", "every 10 days" */
export function formatRepeatInterval(dayCount: number): string {
  const { count, unit } = splitInterval(dayCount);
  return `every ${count === 1 ? unit : formatCount(count, unit)}`;
}
