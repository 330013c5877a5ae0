import { format, type Day } from 'date-fns';
import type { ProductUnit } from '../../types/records';
import { parseTimeOfDay } from './dates';
import { formatAmountInput, formatDecimalInput, type DecimalSeparator } from './decimalText';
import { formatUnit } from './labels';
import { createMoneyFormatters, type MoneyFormatters } from './moneyFormatters';

export interface DeviceLocale {
  languageTag: string;
  regionCode: string | null;
  decimalSeparator: DecimalSeparator;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  weekStartsOn: Day;
}

export interface Formatters extends MoneyFormatters {
  /** "14:30" or "2:30 PM" */
  formatTime(date: Date): string;
  /** "14:30 – 15:45" */
  formatTimeRange(start: Date, end: Date): string;
  /** Like `formatTime`, for an "HH:mm" value. */
  formatTimeOfDay(timeOfDay: string): string;
  /** A quantity without grouping, for display and as the initial text of an input. */
  formatDecimal(value: number | null): string;
  /** "1.5 ml" or "2 syringes" */
  formatQuantity(quantity: number, unit: ProductUnit): string;
  /** The initial text of an amount input. */
  formatAmountInput(amount: number | null): string;
}

export function getDecimalSeparator(locale: { decimalSeparator: string | null }): DecimalSeparator {
  return locale.decimalSeparator === ',' ? ',' : '.';
}

export function createFormatters(locale: DeviceLocale, currency: string): Formatters {
  const formatTime = (date: Date): string => format(date, locale.uses24HourClock ? 'HH:mm' : 'h:mm a');
  const formatDecimal = (value: number | null): string => formatDecimalInput(value, locale.decimalSeparator);
  return {
    ...createMoneyFormatters(locale.languageTag, currency),
    formatTime,
    formatTimeRange: (start, end) => `${formatTime(start)} – ${formatTime(end)}`,
    formatTimeOfDay: (timeOfDay) => formatTime(parseTimeOfDay(timeOfDay)),
    formatDecimal,
    formatQuantity: (quantity, unit) => `${formatDecimal(quantity)} ${formatUnit(unit, quantity)}`,
    formatAmountInput: (amount) => formatAmountInput(amount, locale.decimalSeparator),
  };
}
