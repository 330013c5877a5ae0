import { PROCEDURE_DURATION_RANGE } from '../domain/limits';
import { DAYS_PER_UNIT, MAX_REPEAT_INTERVAL_DAYS, type IntervalUnit } from '../domain/repeatInterval';
import { buildExcerpt } from './cellText';
import { ImportError } from './importError';

const NUMBER = '(\\d+(?:\\.\\d+)?)';
const HOUR_UNIT = '(?:h|hrs?|hours?|std|stunden?|heures?|horas?|godz|ч|часа?|год)\\.?';
const MINUTE_UNIT = "(?:m|mins?|minut[a-z]*|мин|минуты?|хв|['’′])\\.?";
const HOURS_AND_MINUTES_PATTERN = new RegExp(`^(?:${NUMBER}${HOUR_UNIT})?(?:${NUMBER}(?:${MINUTE_UNIT})?)?$`);
const CLOCK_PATTERN = /^(\d\d?):([0-5]\d)(?::00)?$/;
const HOURS_HEADER_PATTERN = /hours|\b(h|hrs?|std)\b/i;

/** Reads "90", "90 min", "1 h 30", "1,5 h" and "1:30". A bare number is minutes, unless `header` says hours. */
export function parseDuration(text: string, header: string): number {
  const compactText = text.toLowerCase().replace(/\s/g, '').replace(',', '.');
  const isBareHours = /^[\d.]+$/.test(compactText) && HOURS_HEADER_PATTERN.test(header);
  const durationText = isBareHours ? `${compactText}h` : compactText;
  const [, hours = 0, minutes = 0] =
    CLOCK_PATTERN.exec(durationText) ?? HOURS_AND_MINUTES_PATTERN.exec(durationText) ?? [];

  const durationMin = Math.round(Number(hours) * 60) + Number(minutes);
  const { min, max } = PROCEDURE_DURATION_RANGE;
  if (Number.isInteger(durationMin) && durationMin >= min && durationMin <= max) return durationMin;
  throw new ImportError(`Duration “${buildExcerpt(text)}” must be ${min} to ${max} whole minutes`);
}

/** Reads "28" and "4 weeks" as days, or returns null. A bare number has the unit that `header` names, else days. */
export function parseRepeatInterval(text: string, header: string): number | null {
  const count = /^(?:every )?(\d+)(?:[.,]0+)? ?(?:days?|weeks?|months?)?$/i.exec(text)?.[1];
  const unit = /day|week|month/.exec(`${text} ${header}`.toLowerCase())?.[0] ?? 'day';
  const dayCount = Number(count) * DAYS_PER_UNIT[unit as IntervalUnit];
  return dayCount >= 1 && dayCount <= MAX_REPEAT_INTERVAL_DAYS ? dayCount : null;
}
