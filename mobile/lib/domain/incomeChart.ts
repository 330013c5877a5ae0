import {
  differenceInCalendarDays,
  eachDayOfInterval,
  eachMonthOfInterval,
  eachWeekOfInterval,
  eachYearOfInterval,
  format,
  max,
  subDays,
  type Day,
} from 'date-fns';
import { sumAmounts } from './money';
import { containsDate, createPeriod, isSingleMonth, parsePeriod, type Period } from './period';

export type Granularity = 'day' | 'week' | 'month' | 'year';

export interface DailyIncome {
  date: string;
  amount: number;
}

export interface IncomeBar {
  /** Clipped to the chart's period. */
  period: Period;
  axisLabel: string;
  amount: number;
}

const MAX_BAR_COUNT = 62;

const AXIS_LABEL_PATTERNS: Record<Granularity, string> = {
  day: 'd MMM',
  week: 'd MMM',
  month: 'MMM ’yy',
  year: 'yyyy',
};

/** The two finest granularities whose bars fit a phone's width. */
export function listGranularities(period: Period): [Granularity, ...Granularity[]] {
  const { start, end } = parsePeriod(period);
  const daysPerBar = (differenceInCalendarDays(end, start) + 1) / MAX_BAR_COUNT;
  if (daysPerBar <= 1) return ['day', 'week'];
  if (daysPerBar <= 7) return ['week', 'month'];
  return daysPerBar <= 30 ? ['month', 'year'] : ['year'];
}

function listBarStarts(period: Period, granularity: Granularity, weekStartsOn: Day): Date[] {
  const interval = parsePeriod(period);
  switch (granularity) {
    case 'day':
      return eachDayOfInterval(interval);
    case 'week':
      return eachWeekOfInterval(interval, { weekStartsOn });
    case 'month':
      return eachMonthOfInterval(interval);
    case 'year':
      return eachYearOfInterval(interval);
  }
}

/** The bars partition `period`, so their amounts add up to its income. */
export function buildIncomeBars(
  period: Period,
  dailyIncome: DailyIncome[],
  granularity: Granularity,
  weekStartsOn: Day,
): IncomeBar[] {
  const { start, end } = parsePeriod(period);
  const barStarts = listBarStarts(period, granularity, weekStartsOn).map((barStart) => max([barStart, start]));
  const labelPattern = granularity === 'day' && isSingleMonth(period) ? 'd' : AXIS_LABEL_PATTERNS[granularity];

  return barStarts.map((barStart, index) => {
    const nextBarStart = barStarts[index + 1];
    const barPeriod = createPeriod(barStart, nextBarStart ? subDays(nextBarStart, 1) : end);
    const amounts = dailyIncome.filter(({ date }) => containsDate(barPeriod, date)).map(({ amount }) => amount);
    return { period: barPeriod, axisLabel: format(barStart, labelPattern), amount: sumAmounts(amounts) };
  });
}

const AXIS_MULTIPLIERS = [1, 1.2, 1.6, 2, 3, 4, 5, 6, 8];
const MIN_AXIS_MAXIMUM = 10;

/** The smallest round number that is at least `amount` and whose half is round too. */
export function getAxisMaximum(amount: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(amount, MIN_AXIS_MAXIMUM)));
  const candidates = AXIS_MULTIPLIERS.map((multiplier) => Math.round(multiplier * magnitude));
  return candidates.find((candidate) => candidate >= amount) ?? 10 * magnitude;
}

const AXIS_UNITS = [
  { size: 1e9, suffix: 'B' },
  { size: 1e6, suffix: 'M' },
  { size: 1e3, suffix: 'k' },
];

/** "600", "1.5k", "2M". Hermes on iOS has no compact number notation. */
export function formatAxisValue(value: number, formatDecimal: (value: number) => string): string {
  const unit = AXIS_UNITS.find(({ size }) => value >= size);
  return unit ? formatDecimal(value / unit.size) + unit.suffix : formatDecimal(value);
}
