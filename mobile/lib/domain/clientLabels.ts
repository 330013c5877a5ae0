import type { SkinType } from '../../types/records';
import type { Birthday } from './birthdays';
import { formatShortDate, formatWeekdayDate } from './dates';
import type { DueBack } from './dueBack';
import { formatCount, joinDetails } from './labels';
import { DAYS_PER_UNIT } from './repeatInterval';

export const SKIN_TYPE_LABELS: Record<SkinType, string> = {
  normal: 'Normal',
  dry: 'Dry',
  oily: 'Oily',
  combination: 'Combination',
  sensitive: 'Sensitive',
};

/** The accessible name of the warning icon beside a client's name. */
export const HEALTH_WARNING_LABEL = 'Has allergies or contraindications';

const RELATIVE_DAY_LABELS = ['Today', 'Tomorrow'];

export function describeVisits(lastVisitAt: string | null, visitCount: number): string {
  if (lastVisitAt === null) return 'No visits yet';
  return joinDetails(`Last visit ${formatShortDate(new Date(lastVisitAt))}`, formatCount(visitCount, 'visit'));
}

export function describeBirthday({ date, remainingDayCount, age }: Birthday): string {
  return joinDetails(RELATIVE_DAY_LABELS[remainingDayCount] ?? formatWeekdayDate(date), `turns ${age}`);
}

/** Rounds down to the longest unit that `overdueDayCount` contains at least twice. */
export function describeOverduePeriod(overdueDayCount: number): string {
  if (overdueDayCount === 0) return 'Due today';
  const unit = (['month', 'week'] as const).find((name) => overdueDayCount >= 2 * DAYS_PER_UNIT[name]) ?? 'day';
  return `Due ${formatCount(Math.floor(overdueDayCount / DAYS_PER_UNIT[unit]), unit)} ago`;
}

const TITLE_PATTERN = /^(dr|prof|mr|mrs|ms|miss|mx)\.?$/i;
/** One word before the comma, unlike in "Anna Lee, MD". */
const LEADING_SURNAME_PATTERN = /^[^\s,]+,\s*(?=\S)/;

/** "Anna" for "Anna Lee", "Lee, Anna" and "Dr. Anna Lee". */
export function getFirstName(name: string): string {
  const words = name
    .trim()
    .replace(LEADING_SURNAME_PATTERN, '')
    .split(/[\s,]+/);
  return words.find((word) => !TITLE_PATTERN.test(word)) ?? name;
}

export function buildDueBackMessage(clientName: string, { procedureNames }: DueBack): string {
  const procedures = procedureNames.join(' and ');
  return `Hi ${getFirstName(clientName)}, it’s time for your next ${procedures}. Would you like me to book you in?`;
}

export function buildBirthdayMessage(clientName: string): string {
  return `Happy birthday, ${getFirstName(clientName)}! Wishing you a wonderful year.`;
}
