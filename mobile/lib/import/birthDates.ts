import { format, isExists } from 'date-fns';
import { convertToCalendarDate } from '../domain/dates';
import { findNamedMonth } from './monthNames';

export type DateOrder = 'day-first' | 'month-first';

/** `dayAndMonth` is display text, such as "9 July". */
type Birthday = { birthDate: string } | { dayAndMonth: string };

interface DateParts {
  yearText: string | undefined;
  month: number;
  day: number;
}

const MIN_YEAR = 1900;
const LEAP_YEAR = 2000;
/** What address books store for a birthday without a year; 1604 is Apple's. */
const PLACEHOLDER_YEARS = ['0000', '0001', '1604'];

const TIME_SUFFIX_PATTERN = /(?:T\d\d|,?\s\d\d?:\d\d)[\d:.]*\s?(?:[ap]m)?\s?(?:Z|UTC|GMT)?(?:[+-][\d:]+)?$/i;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.\s]+(\d\d?)[-/.\s]+(\d\d?)\.?$/;
/** vCard's "19900315", "--0315" and "--03-15". */
const COMPACT_PATTERN = /^(?:(\d{4})|--)(\d\d)-?(\d\d)$/;
const YEAR_LAST_PATTERN = /^([0-3]?\d)[-/.\s]+([0-3]?\d)(?:[-/.\s]+(\d{4}|\d\d))?\.?$/;
/** A date cell that lost its format holds the days since 30 December 1899. */
const SERIAL_NUMBER_PATTERN = /^\d{5}(\.0+)?$/;

function removeTime(text: string): string {
  return text.replace(TIME_SUFFIX_PATTERN, '').trim();
}

/** Returns the order that `text` proves, 'ambiguous' if the order changes its meaning, and otherwise null. */
export function detectDateOrder(text: string): DateOrder | 'ambiguous' | null {
  const [, firstNumber, secondNumber] = YEAR_LAST_PATTERN.exec(removeTime(text))?.map(Number) ?? [];
  if (!firstNumber || !secondNumber || firstNumber === secondNumber) return null;
  if (firstNumber > 12) return secondNumber > 12 ? null : 'day-first';
  return secondNumber > 12 ? 'month-first' : 'ambiguous';
}

function splitDateWithMonthName(text: string): DateParts | null {
  const month = findNamedMonth(text);
  const [firstNumber, secondNumber, ...otherNumbers] = text.match(/\d+/g) ?? [];
  if (month === null || firstNumber === undefined || otherNumbers.length > 0) return null;
  if (firstNumber.length === 4) return { yearText: firstNumber, month, day: Number(secondNumber) };
  return { yearText: secondNumber, month, day: Number(firstNumber) };
}

function splitDate(text: string, columnOrder: DateOrder | null): DateParts | null {
  const yearFirstMatch = YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text);
  if (yearFirstMatch) {
    const [, yearText, month, day] = yearFirstMatch;
    return { yearText, month: Number(month), day: Number(day) };
  }

  const yearLastMatch = YEAR_LAST_PATTERN.exec(text);
  if (yearLastMatch) {
    const [, firstNumber, secondNumber, yearText] = yearLastMatch;
    const detectedOrder = detectDateOrder(text);
    if (detectedOrder === 'ambiguous' && columnOrder === null) return null;
    const order = detectedOrder === 'ambiguous' ? columnOrder : detectedOrder;
    const [month, day] = order === 'month-first' ? [firstNumber, secondNumber] : [secondNumber, firstNumber];
    return { yearText, month: Number(month), day: Number(day) };
  }

  if (!SERIAL_NUMBER_PATTERN.test(text)) return splitDateWithMonthName(text);
  const date = new Date(1899, 11, 30 + Number(text));
  return { yearText: String(date.getFullYear()), month: date.getMonth() + 1, day: date.getDate() };
}

/** Returns null unless `text` is a date from 1900 to `today`. A two-digit year is the latest one that is past. */
export function parseBirthday(text: string, columnOrder: DateOrder | null, today: Date): Birthday | null {
  const parts = splitDate(removeTime(text), columnOrder);
  if (!parts) return null;
  const { yearText, day } = parts;
  const monthIndex = parts.month - 1;

  if (yearText === undefined || PLACEHOLDER_YEARS.includes(yearText)) {
    if (!isExists(LEAP_YEAR, monthIndex, day)) return null;
    return { dayAndMonth: format(new Date(LEAP_YEAR, monthIndex, day), 'd MMMM') };
  }

  let year = Number(yearText);
  if (yearText.length === 2) year += new Date(2000 + year, monthIndex, day) > today ? 1900 : 2000;
  const date = new Date(year, monthIndex, day);
  if (year < MIN_YEAR || date > today || !isExists(year, monthIndex, day)) return null;
  return { birthDate: convertToCalendarDate(date) };
}
