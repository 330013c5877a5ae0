import { deleteRecords } from '../../lib/repositories/deletion';
import { getFinanceSummary, getProfitChange } from '../../lib/repositories/financeSummary';
import { listCategorySuggestions, listTransactions, setIncomeRetained } from '../../lib/repositories/transactions';
import { createTestDatabase, insertCompletedVisit, insertRecord } from '../support/testDatabase';

const MARCH = { startDate: '2027-03-01', endDate: '2027-03-31' };

let database;

const insertTransaction = (fields) => insertRecord(database, 'transaction', fields);
const getSummary = () => getFinanceSummary(database, MARCH);

beforeEach(async () => {
  database = await createTestDatabase();
});

test.each([
  ['2027-02-28', 0],
  ['2027-03-01', 120],
  ['2027-03-31', 120],
  ['2027-04-01', 0],
])('an expense of 120 on %s adds %i to March', async (date, expectedExpenses) => {
  await insertTransaction({ type: 'expense', amount: 120, date });

  expect((await getSummary()).expenses).toBe(expectedExpenses);
});

test('100.00 across three procedures is 33.34, 33.33 and 33.33', async () => {
  const procedures = await Promise.all(
    ['Peel', 'Mask', 'LED'].map((name) => insertRecord(database, 'procedure', { name })),
  );

  await insertCompletedVisit(database, { amountPaid: 100, procedureIds: procedures.map(({ id }) => id) });

  expect((await getSummary()).incomeByProcedure).toMatchObject([
    { label: 'Peel', amount: 33.34 },
    { label: 'Mask', amount: 33.33 },
    { label: 'LED', amount: 33.33 },
  ]);
});

test('manual income and a visit without procedures are Other income', async () => {
  await insertTransaction({ type: 'income', amount: 20 });
  await insertCompletedVisit(database, { amountPaid: 50, procedureIds: [] });

  expect((await getSummary()).incomeByProcedure).toMatchObject([{ label: 'Other income', amount: 70 }]);
});

test('expense categories that differ in letter case are one entry', async () => {
  await insertTransaction({ category: 'Аренда', amount: 100 });
  await insertTransaction({ category: 'аренда', amount: 50 });

  expect((await getSummary()).expensesByCategory).toMatchObject([{ label: 'Аренда', amount: 150 }]);
});

test('the average visit excludes free visits and manual income', async () => {
  for (const amountPaid of [100, 51, 0]) await insertCompletedVisit(database, { amountPaid });
  await insertTransaction({ type: 'income', amount: 999 });

  expect(await getSummary()).toMatchObject({ paidVisitCount: 2, averageVisitIncome: 75.5 });
});

test('the cost of products used is not subtracted from the profit', async () => {
  const report = await insertCompletedVisit(database, { amountPaid: 130 });
  await insertRecord(database, 'productUsage', { reportId: report.id, quantity: 2.5, unitCost: 1.4 });
  await insertRecord(database, 'productUsage', { reportId: report.id, quantity: 1, unitCost: null });

  expect(await getSummary()).toMatchObject({ productCost: 3.5, profit: 130 });
});

test('the change on 17 March ignores February after the 17th', async () => {
  await insertTransaction({ type: 'income', amount: 100, date: '2027-02-17' });
  await insertTransaction({ type: 'income', amount: 900, date: '2027-02-18' });
  await insertTransaction({ type: 'income', amount: 112, date: '2027-03-10' });

  expect((await getProfitChange(database, MARCH, '2027-03-17')).percentage).toBe(12);
});

test('a smaller loss is a positive change', async () => {
  await insertTransaction({ type: 'expense', amount: 200, date: '2027-02-10' });
  await insertTransaction({ type: 'expense', amount: 100, date: '2027-03-10' });

  expect((await getProfitChange(database, MARCH, '2027-03-17')).percentage).toBe(50);
});

test('the category of retained income is not suggested', async () => {
  const { clientId } = await insertCompletedVisit(database);
  await deleteRecords(database, 'client', [clientId], { isIncomeRetained: true });

  expect(await listCategorySuggestions(database, 'income')).not.toContain('Services');
});

test('the user’s categories are suggested first, without repeating a default', async () => {
  for (const category of ['Laundry', 'Laundry', 'rent']) await insertTransaction({ type: 'expense', category });

  expect(await listCategorySuggestions(database, 'expense')).toEqual([
    'Laundry',
    'rent',
    'Supplies',
    'Equipment',
    'Training',
    'Marketing',
  ]);
});

describe('retained income', () => {
  let report;

  beforeEach(async () => {
    report = await insertCompletedVisit(database, { amountPaid: 130 });
    await deleteRecords(database, 'client', [report.clientId], { isIncomeRetained: true });
  });

  test('is listed without a name or a report', async () => {
    expect(await listTransactions(database, MARCH)).toMatchObject([
      { amount: 130, clientName: null, reportId: null, isRetainedIncome: true },
    ]);
  });

  test('can be deleted', async () => {
    await setIncomeRetained(database, report.id, false);

    expect((await getSummary()).income).toBe(0);
  });
});
