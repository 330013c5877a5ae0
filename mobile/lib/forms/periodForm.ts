import { differenceInYears } from 'date-fns';
import { z } from 'zod';
import { MAX_PERIOD_YEAR_COUNT, parsePeriod, type Period } from '../domain/period';

function isWithinLengthLimit(period: Period): boolean {
  const { start, end } = parsePeriod(period);
  return differenceInYears(end, start) < MAX_PERIOD_YEAR_COUNT;
}

export const periodFormSchema = z
  .object({ startDate: z.string(), endDate: z.string() })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    error: 'Choose a day after the start',
  })
  .refine(isWithinLengthLimit, { path: ['endDate'], error: `Choose at most ${MAX_PERIOD_YEAR_COUNT} years` });
