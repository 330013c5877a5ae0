import fc from 'fast-check';
import Papa from 'papaparse';
import { convertToCalendarDate } from '../../lib/domain/dates';
import { buildIncomeBars } from '../../lib/domain/incomeChart';
import { createMoneyFormatters } from '../../lib/domain/moneyFormatters';
import { buildFinanceCsv } from '../../lib/export/financeCsv';
import { buildFinanceDocument } from '../../lib/export/financeDocument';
import { deleteRecords } from '../../lib/repositories/deletion';
import { getFinanceStatement } from '../../lib/repositories/financeStatement';
import { createTestDatabase, insertCompletedVisit, insertRecord } from '../support/testDatabase';

const dateArbitrary = fc
  .integer({ min: 0, max: 500 })
  .map((dayIndex) => convertToCalendarDate(new Date(2026, 9, 1 + dayIndex)));

const entryArbitrary = fc.record({
  kind: fc.constantFrom('visit', 'visit', 'retainedVisit', 'deletedVisit', 'income', 'expense'),
  cents: fc.oneof(fc.integer({ min: 1, max: 50_000 }), fc.integer({ min: 1, max: 1e12 - 1 })),
  date: dateArbitrary,
  method: fc.constantFrom('cash', 'card', 'transfer'),
  category: fc.constantFrom('Rent', 'rent', 'Supplies; "misc", etc.'),
  procedureIds: fc.shuffledSubarray(['peel', 'mask', 'led']),
});

const scenarioArbitrary = fc.record({
  entries: fc.array(entryArbitrary, { minLength: 5, maxLength: 25 }),
  period: fc.tuple(dateArbitrary, dateArbitrary).map((pair) => ({ startDate: pair.sort()[0], endDate: pair[1] })),
});

async function insertEntry(database, { kind, cents, date, method, category, procedureIds }) {
  const amount = cents / 100;
  if (kind === 'income' || kind === 'expense') {
    return insertRecord(database, 'transaction', { type: kind, amount, date, method, category });
  }
  const { clientId } = await insertCompletedVisit(database, {
    amountPaid: amount,
    incomeDate: date,
    paymentMethod: method,
    procedureIds,
  });
  if (kind !== 'visit')
    await deleteRecords(database, 'client', [clientId], { isIncomeRetained: kind === 'retainedVisit' });
}

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);
const sumCents = (items) => sumValues(items.map(({ amount }) => Math.round(amount * 100)));

/** The scenario's statement, with totals that are computed independently of the app. */
async function runScenario({ entries, period }) {
  const database = await createTestDatabase();
  for (const entry of entries) await insertEntry(database, entry);
  const statement = await getFinanceStatement(database, period, { includesClientNames: true });
  await database.close();

  const periodEntries = entries.filter(({ date }) => period.startDate <= date && date <= period.endDate);
  const sumKinds = (...kinds) =>
    sumValues(periodEntries.filter(({ kind }) => kinds.includes(kind)).map(({ cents }) => cents));
  return { ...statement, incomeCents: sumKinds('visit', 'retainedVisit', 'income'), expenseCents: sumKinds('expense') };
}

let statements;

beforeAll(async () => {
  statements = await Promise.all(fc.sample(scenarioArbitrary, { seed: 20_270_317, numRuns: 60 }).map(runScenario));
});

test('the totals are the sums of the period’s transactions', () =>
  statements.forEach(({ summary, incomeCents, expenseCents }) => {
    expect(summary).toMatchObject({
      income: incomeCents / 100,
      expenses: expenseCents / 100,
      profit: (incomeCents - expenseCents) / 100,
    });
  }));

test.each(['day', 'week', 'month', 'year'])('the bars by %s add up to the income', (granularity) =>
  statements.forEach(({ summary, incomeCents }) => {
    expect(sumCents(buildIncomeBars(summary.period, summary.dailyIncome, granularity, 1))).toBe(incomeCents);
  }),
);

test.each([
  ['incomeByProcedure', 'incomeCents'],
  ['incomeByMethod', 'incomeCents'],
  ['expensesByCategory', 'expenseCents'],
])('%s adds up to %s', (breakdownName, totalName) =>
  statements.forEach((statement) => {
    expect(sumCents(statement.summary[breakdownName])).toBe(statement[totalName]);
  }),
);

test('the list adds up to the totals', () =>
  statements.forEach(({ transactions, incomeCents, expenseCents }) => {
    expect(sumCents(transactions.filter(({ type }) => type === 'income'))).toBe(incomeCents);
    expect(sumCents(transactions.filter(({ type }) => type === 'expense'))).toBe(expenseCents);
  }));

test.each(['.', ','])('the CSV columns with the decimal separator "%s" add up to the totals', (decimalSeparator) =>
  statements.forEach(({ transactions, incomeCents, expenseCents }) => {
    const { data } = Papa.parse(buildFinanceCsv(transactions, 'EUR', decimalSeparator), {
      header: true,
      skipEmptyLines: true,
    });
    const sumColumn = (columnName) =>
      sumCents(data.map((row) => ({ amount: Number(row[columnName].replace(',', '.')) })));

    expect([sumColumn('Income'), sumColumn('Expense')]).toEqual([incomeCents, expenseCents]);
  }),
);

test('each table of the PDF adds up to its total', () =>
  statements.forEach(({ summary, transactions, incomeCents, expenseCents }) => {
    const markup = buildFinanceDocument(summary, transactions, 'EUR', createMoneyFormatters('en-GB', 'EUR'));
    function sumTable(title) {
      const section = markup.split('<h2>').find((part) => part.startsWith(title)) ?? '';
      const amountTexts = section.match(/−?€[\d,.]+/g) ?? [];
      return sumValues(amountTexts.map((text) => Number(text.replace('−', '-').replace(/[€,.]/g, ''))));
    }

    expect(sumTable('Income by procedure')).toBe(incomeCents);
    expect(sumTable('Income by payment method')).toBe(incomeCents);
    expect(sumTable('Expenses by category')).toBe(expenseCents);
    expect(sumTable('Transactions')).toBe(incomeCents - expenseCents);
  }));
