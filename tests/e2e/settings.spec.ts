import { buildApiRecord } from '../support/apiRecords';
import { getButton, getTextbox, openTab } from '../support/appActions';
import { expect, test } from './fixtures';

async function confirmAccountDeletion(page) {
  await getButton(page, 'Delete account').tap();
  await getTextbox(page, 'Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete everything').tap();
}

test.beforeEach(async ({ page, account, openApp }) => {
  await account.pushRecords([buildApiRecord('transaction', { type: 'expense', amount: 120 })]);
  await openApp();
  await getButton(page, 'Settings').tap();
});

test('a currency change relabels amounts after a confirmation', async ({ page }) => {
  await getButton(page, /^Currency/).tap();
  await page.getByRole('searchbox').fill('gbp');
  await page.getByRole('radio', { name: 'GBP' }).tap();
  await expect(page.getByText('relabelled, not converted')).toBeVisible();
  await getButton(page, 'Change currency').tap();

  await getButton(page, 'Back').tap();
  await openTab(page, 'Finance');

  await expect(page.getByRole('group', { name: 'Expenses: £120.00' })).toBeVisible();
});

test('the slot length reaches the server', async ({ page, account }) => {
  await getButton(page, /^Slot length/).tap();
  await page.getByRole('radio', { name: '15 min' }).tap();
  await getButton(page, 'Save').tap();

  await expect.poll(() => account.pullRecords()).toContainEqual(expect.objectContaining({ slotMinutes: 15 }));
});

test('the appearance survives a restart', async ({ page }) => {
  await getButton(page, /^Appearance/).tap();
  await page.getByRole('radio', { name: 'Light' }).tap();

  await page.reload();
  await getButton(page, 'Settings').tap();

  await expect(getButton(page, 'Appearance Light')).toBeVisible();
});

test('deleting the account returns to sign-in and revokes other devices', async ({ page, account }) => {
  await confirmAccountDeletion(page);

  await expect(getTextbox(page, 'Email')).toBeVisible();
  await expect(account.pullRecords()).rejects.toThrow('401');
});

test('deleting the account offline fails clearly and deletes nothing', async ({ page, account }) => {
  await page.context().setOffline(true);

  await confirmAccountDeletion(page);

  await expect(page.getByRole('alert')).toContainText('your account wasn’t deleted');
  expect(await account.pullRecords()).toHaveLength(2);
});
