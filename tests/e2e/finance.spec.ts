import { buildApiRecord } from '../support/apiRecords';
import { getButton, getTextbox, openTab } from '../support/appActions';
import { readSharedFile } from '../support/transferActions';
import { expect, test as baseTest } from './fixtures';

const test = baseTest.extend({
  async openFinance({ page, account, openApp }, provideFixture) {
    await provideFixture(async (...transactions) => {
      await account.pushRecords(transactions.map((fields) => buildApiRecord('transaction', fields)));
      await openApp();
      await openTab(page, 'Finance');
    });
  },
});

const INCOME = { type: 'income', amount: 500, date: '2027-03-01', category: 'Gift vouchers' };
const EXPENSE = { type: 'expense', amount: 120, date: '2027-03-16', category: 'Rent' };

const getFigure = (page, name) => page.getByRole('group', { name });

test(
  'income of 500 and an expense of 120 make a profit of 380',
  { tag: '@acceptance-08' },
  async ({ page, openFinance }) => {
    await openFinance(INCOME);

    await getButton(page, 'Add transaction').tap();
    await getTextbox(page, 'Amount').fill('120');
    await page.getByRole('radio', { name: 'Supplies' }).tap();
    await getButton(page, 'Save transaction').tap();

    await expect(getFigure(page, 'Income: €500.00')).toBeVisible();
    await expect(getFigure(page, 'Expenses: €120.00')).toBeVisible();
    await expect(getFigure(page, 'Profit: €380.00')).toBeVisible();
  },
);

test('every edited field of a transaction reaches the server', async ({ page, account, openFinance }) => {
  await openFinance(EXPENSE);

  await getButton(page, /^Rent/).tap();
  await page.getByRole('radio', { name: 'Income' }).tap();
  await getTextbox(page, 'Amount').fill('1 200,50');
  await getTextbox(page, 'Date').fill('2027-03-02');
  await getTextbox(page, 'Category').fill('Workshop');
  await page.getByRole('radio', { name: 'Transfer' }).tap();
  await getTextbox(page, 'Note').fill('Spring class');
  await getButton(page, 'Save transaction').tap();

  const expectedFields = {
    type: 'income',
    amount: 1200.5,
    date: '2027-03-02',
    category: 'Workshop',
    method: 'transfer',
    note: 'Spring class',
  };
  await expect.poll(() => account.pullRecords()).toContainEqual(expect.objectContaining(expectedFields));
});

test('Undo restores a deleted transaction', async ({ page, openFinance }) => {
  await openFinance(EXPENSE);
  await getButton(page, /^Rent/).tap();
  await getButton(page, 'Delete transaction').tap();
  await expect(getFigure(page, 'Expenses: €0.00')).toBeVisible();

  await getButton(page, 'Undo').tap();

  await expect(getFigure(page, 'Expenses: €120.00')).toBeVisible();
});

test('the Expenses filter hides income', async ({ page, openFinance }) => {
  await openFinance(INCOME, EXPENSE);

  await page.getByRole('radio', { name: 'Expenses' }).tap();

  await expect(getButton(page, /€/)).toHaveText([/Rent/]);
});

test('a tap on a bar shows its amount', async ({ page, openFinance }) => {
  await openFinance(INCOME);

  await page.getByRole('slider', { name: 'Income chart' }).tap({ position: { x: 38, y: 60 } });

  await expect(page.getByRole('status')).toHaveText('1 Mar 2027€500.00');
});

test('a custom range includes both of its ends', async ({ page, openFinance }) => {
  await openFinance(INCOME, { ...INCOME, date: '2022-03-02' }, { ...INCOME, date: '2022-03-01' });

  await getButton(page, /^Period/).tap();
  await page.getByLabel('From', { exact: true }).fill('2022-03-02');
  await page.getByLabel('To', { exact: true }).fill('2027-03-01');
  await getButton(page, 'Show this range').tap();

  await expect(getFigure(page, 'Income: €1,000.00')).toBeVisible();
});

test('the CSV export works offline', async ({ page, openFinance }) => {
  await openFinance({ ...EXPENSE, category: 'Zoë', note: '=1+1' });
  await page.context().setOffline(true);

  await getButton(page, 'Export').tap();
  await page.getByRole('radio', { name: 'CSV' }).tap();
  const csvText = String(await readSharedFile(page, 'Share CSV'));

  expect(csvText).toContain(`2027-03-16,Expense,Zoë,,"'=1+1",Card,,120,EUR`);
});
