import { DEMO_PRACTICE_SIZE } from '../../dev/practice/generatePractice';
import { buildApiRecord } from '../support/apiRecords';
import { getButton, getTextbox, openTab } from '../support/appActions';
import { readSharedFile } from '../support/transferActions';
import { test } from './fixtures';

function scrollToHeading(page, name) {
  return page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

test('a month of the demo practice', async ({ page, account, deviceTime, openApp, captureState }) => {
  await account.seedPractice(deviceTime);
  await openApp();
  await openTab(page, 'Finance');
  await getButton(page, 'Show all: By procedure').waitFor();
  await captureState('finance');

  await getButton(page, 'Show all: By procedure').tap();
  await captureState('finance-breakdown');
  await getButton(page, 'Close').tap();

  await scrollToHeading(page, 'Expenses by category');
  await captureState('finance-transactions');

  await getButton(page, 'Export').tap();
  await captureState('finance-export');
  const markup = String(await readSharedFile(page, 'Share PDF'));
  const documentPage = await page.context().newPage();
  await documentPage.setContent(markup);
  await documentPage.pdf({ path: 'screenshots/finance.pdf', preferCSSPageSize: true });
});

test('five years', async ({ page, account, deviceTime, openApp, captureState }) => {
  await account.seedPractice(deviceTime, { ...DEMO_PRACTICE_SIZE, pastDayCount: 1830 });
  await openApp();
  await openTab(page, 'Finance');
  await getButton(page, /^Period/).tap();
  await page.getByLabel('From', { exact: true }).fill('2028-01-01');
  await getButton(page, 'Show this range').tap();
  await captureState('finance-period-invalid');

  await page.getByLabel('From', { exact: true }).fill('2022-04-01');
  await getButton(page, 'Show this range').tap();
  await page.getByText('Downloading your practice').last().waitFor({ state: 'hidden', timeout: 120_000 });
  await captureState('finance-five-years');
});

test('an empty month and the editor', async ({ page, openApp, captureState }) => {
  await openApp();
  await openTab(page, 'Finance');
  await captureState('finance-empty');

  await getButton(page, 'Add transaction').tap();
  await captureState('transaction-editor');
  await getTextbox(page, 'Amount').fill('12.505');
  await getButton(page, 'Save transaction').tap();
  await captureState('transaction-editor-invalid');
  await getButton(page, 'Back').tap();
  await captureState('discard-dialog');
});

test('a loss with large amounts, and retained income', async ({ page, account, openApp, captureState }) => {
  const report = buildApiRecord('visitReport', { amountPaid: 1_250_000, isIncomeRetained: true });
  await account.pushRecords([
    { ...report, deletedAt: report.createdAt },
    buildApiRecord('transaction', { amount: 2_500_000, category: 'Laser equipment lease '.repeat(5).slice(0, 100) }),
    buildApiRecord('transaction', { type: 'income', amount: 900_000, date: '2027-02-03' }),
  ]);
  await openApp();
  await openTab(page, 'Finance');
  await page.getByRole('radio', { name: 'Week' }).tap();
  await captureState('finance-loss');

  await scrollToHeading(page, 'Transactions');
  await captureState('finance-transactions-long');
  await getButton(page, /^Services/).tap();
  await captureState('finance-kept-payment');
});
