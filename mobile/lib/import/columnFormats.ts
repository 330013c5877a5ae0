import { formatFullDate, parseCalendarDate } from '../domain/dates';
import type { DecimalSeparator } from '../domain/decimalText';
import { detectDecimalSeparator, parseAmountText } from './amounts';
import { detectDateOrder, parseBirthday, type DateOrder } from './birthDates';
import type { FormatQuestion, ImportOptions, TableRow } from './importTypes';
import type { TableColumns } from './tableColumns';

interface ColumnFormats {
  dateOrder: DateOrder | null;
  decimalSeparator: DecimalSeparator;
  /** Set if the file does not determine a format, also once the options answer it. */
  question: FormatQuestion | null;
}

interface Cell {
  rowNumber: number;
  text: string;
}

/** `format` is set if the cells prove exactly one. Otherwise `ambiguousCells` lists those that depend on it. */
function detectColumnFormat<Format>(
  cells: Cell[],
  detectFormat: (text: string) => Format | 'ambiguous' | null,
): { format?: Format; ambiguousCells: Cell[] } {
  const provenFormats = new Set<Format>();
  const ambiguousCells: Cell[] = [];
  for (const cell of cells) {
    const format = detectFormat(cell.text);
    if (format === 'ambiguous') ambiguousCells.push(cell);
    else if (format !== null) provenFormats.add(format);
  }
  return provenFormats.size === 1 ? { format: [...provenFormats][0], ambiguousCells: [] } : { ambiguousCells };
}

function buildDateQuestion({ rowNumber, text }: Cell, today: Date): FormatQuestion {
  function describeDate(order: DateOrder): string {
    const birthday = parseBirthday(text, order, today);
    if (!birthday) return 'not a birth date';
    return 'birthDate' in birthday ? formatFullDate(parseCalendarDate(birthday.birthDate)) : birthday.dayAndMonth;
  }
  return {
    optionName: 'dateOrder',
    text: `Which date is “${text}” in row ${rowNumber}?`,
    answers: {
      'day-first': `Day first: ${describeDate('day-first')}`,
      'month-first': `Month first: ${describeDate('month-first')}`,
    },
  };
}

function buildAmountQuestion({ rowNumber, text }: Cell): FormatQuestion {
  const [fractionSeparator, otherSeparator] = text.includes(',') ? ([',', '.'] as const) : (['.', ','] as const);
  return {
    optionName: 'decimalSeparator',
    text: `Which amount is “${text}” in row ${rowNumber}?`,
    answers: {
      [otherSeparator]: `Thousands: ${parseAmountText(text, otherSeparator)}`,
      [fractionSeparator]: `Decimals: ${parseAmountText(text, fractionSeparator)}`,
    },
  };
}

/** Determines the day/month order and the decimal separator, each from its whole column. */
export function resolveColumnFormats(
  rows: TableRow[],
  columns: TableColumns,
  options: ImportOptions,
  today: Date,
): ColumnFormats {
  const listCells = (role: 'birthDate' | 'price'): Cell[] =>
    rows.map(({ rowNumber, cells }) => ({ rowNumber, text: columns.readText(cells, role) }));
  const dates = detectColumnFormat<DateOrder>(listCells('birthDate'), detectDateOrder);
  const amounts = detectColumnFormat<DecimalSeparator>(listCells('price'), detectDecimalSeparator);
  const [ambiguousDate] = dates.ambiguousCells;
  const [ambiguousAmount] = amounts.ambiguousCells;
  const dateQuestion = ambiguousDate && buildDateQuestion(ambiguousDate, today);
  const amountQuestion = ambiguousAmount && buildAmountQuestion(ambiguousAmount);

  return {
    dateOrder: dates.format ?? options.dateOrder ?? null,
    // Without a proof or a question, both separators give the same amounts.
    decimalSeparator: amounts.format ?? options.decimalSeparator ?? '.',
    question: dateQuestion ?? amountQuestion ?? null,
  };
}
