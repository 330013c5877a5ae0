// The rules and messages of the inputs that several forms share. Each schema takes the input's text.
import { getLocales } from 'expo-localization';
import { z } from 'zod';
import { hasValidPrecision, parseDecimal } from '../domain/decimalText';
import { formatCount } from '../domain/labels';
import { AMOUNT_UPPER_BOUND, MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '../domain/limits';
import { getDecimalSeparator } from '../domain/locale';

export const TIME_RANGE_ERROR = 'Choose a time after the start';

/** Pasted text can contain NUL characters, which neither database stores. */
function createStringSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replaceAll('\0', ''))
    .trim()
    .max(maxLength, `Use at most ${formatCount(maxLength, 'character')}`);
}

export const textSchema = createStringSchema(MAX_TEXT_LENGTH);
export const labelSchema = createStringSchema(MAX_NAME_LENGTH);
export const nameSchema = labelSchema.min(1, 'Enter a name');

/** Empty text becomes null. */
export const optionalLabelSchema = labelSchema.transform((text) => text || null);

/** Empty text becomes null. */
export const phoneSchema = labelSchema
  .refine((text) => text === '' || /\d/.test(text), 'Enter a phone number, or leave this empty')
  .transform((text) => text || null);

interface DecimalRules {
  maxFractionDigitCount: number;
  isZeroAllowed: boolean;
}

function findDecimalError(value: number | null, { maxFractionDigitCount, isZeroAllowed }: DecimalRules): string | null {
  if (value === null) return 'Enter a number, such as 12.50';
  if (value === 0 && !isZeroAllowed) return 'Enter more than 0';
  if (value >= AMOUNT_UPPER_BOUND) return 'Enter less than 10,000,000,000';
  if (!hasValidPrecision(value, maxFractionDigitCount)) return `Use at most ${maxFractionDigitCount} decimal places`;
  return null;
}

/** Empty text becomes null. */
export function createOptionalDecimalSchema(rules: DecimalRules): z.ZodType<number | null, string> {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    const value = parseDecimal(text, getDecimalSeparator(getLocales()[0]));
    const errorMessage = findDecimalError(value, rules);
    if (errorMessage) context.addIssue(errorMessage);
    return value;
  });
}

function createAmountSchema(isZeroAllowed: boolean): z.ZodType<number, string> {
  return createOptionalDecimalSchema({ maxFractionDigitCount: 2, isZeroAllowed }).pipe(z.number('Enter an amount'));
}

export const amountSchema = createAmountSchema(true);
export const positiveAmountSchema = createAmountSchema(false);

export function createMinutesSchema({ min, max }: { min: number; max: number }): z.ZodType<number, string> {
  const errorMessage = `Enter ${min} to ${max} minutes`;
  const minutesSchema = z.number(errorMessage).min(min, errorMessage).max(max, errorMessage);
  return z.string().trim().regex(/^\d+$/, errorMessage).transform(Number).pipe(minutesSchema);
}
