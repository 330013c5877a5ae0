import { z } from 'zod';

const MAX_NAME_LENGTH = 100;
const MAX_TEXT_LENGTH = 10_000;
/** A line merge concatenates the text of several devices, and its result must stay valid to push. */
const MAX_MERGED_TEXT_LENGTH = 200_000;
const DECIMAL_UPPER_BOUND = 1e10;

/** PostgreSQL's jsonb type rejects both. */
const UNSTORABLE_CHARACTER_PATTERN = /[\0\p{Surrogate}]/u;

export const stringSchema = z
  .string()
  .refine((text) => !UNSTORABLE_CHARACTER_PATTERN.test(text), 'must not contain a NUL character or a lone surrogate');

export const labelSchema = stringSchema.max(MAX_NAME_LENGTH);
export const nameSchema = labelSchema.min(1);
export const textSchema = stringSchema.max(MAX_TEXT_LENGTH);
export const mergedTextSchema = stringSchema.max(MAX_MERGED_TEXT_LENGTH);

export const idSchema = z.guid().toLowerCase();
export const idListSchema = z.array(idSchema).max(1000);

/** PostgreSQL has no year 0000. */
export const yearCheck = z.refine<string>((value) => !value.startsWith('0000'), 'year must be at least 0001');

/** Normalized to millisecond precision, so that string comparison equals chronological comparison. */
export const instantSchema = z.iso
  .datetime({ abort: true })
  .check(yearCheck)
  .overwrite((instant) => new Date(instant).toISOString());

export const calendarDateSchema = z.iso.date().check(yearCheck);
export const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must have the format HH:mm');

export function createDecimalSchema(fractionDigitCount: number): z.ZodNumber {
  return z
    .number()
    .nonnegative()
    .lt(DECIMAL_UPPER_BOUND)
    .refine(
      (value) => Number(value.toFixed(fractionDigitCount)) === value,
      `must have at most ${fractionDigitCount} decimal places`,
    );
}

export const moneySchema = createDecimalSchema(2);
