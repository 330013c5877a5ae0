import { createApiAccount } from '../support/apiAccount';
import { buildApiRecord } from '../support/apiRecords';
import { getButton, getTextbox, openTab, requestCode } from '../support/appActions';
import { readSignInCode } from '../support/mailbox';
import { API_URL, PREVIEW_URL } from '../support/stackAddresses';
import { expect, test } from './fixtures';

/** Leaves pushes blocked, so that the client exists only on this phone. */
async function addUnsyncedClient(page, name) {
  await page.route('**/sync/push', (route) => route.abort());
  await openTab(page, 'Clients');
  await getButton(page, 'Add client').tap();
  await getTextbox(page, 'Name').fill(name);
  await getButton(page, 'Save client').tap();
  await getButton(page, 'Edit client').waitFor();
}

async function signInWithoutRestart(page, email) {
  await requestCode(page, email);
  await page.unrouteAll();
  await getTextbox(page, 'Six-digit code').fill(readSignInCode(email));
}

test('a refused session returns to sign-in, and signing in backs up the unsynced client', async ({
  page,
  account,
  openApp,
}) => {
  await openApp();
  await addUnsyncedClient(page, 'Zoë Hart');
  await page.route('**/auth/refresh', (route) => route.continue({ postData: { refreshToken: 'expired' } }));
  await page.route('**/sync/**', (route) =>
    route.continue({ headers: { ...route.request().headers(), authorization: 'Bearer expired' } }),
  );

  await page.reload();
  await expect(getTextbox(page, 'Email')).toHaveValue(account.email);
  await signInWithoutRestart(page, account.email);

  await expect.poll(account.pullRecords).toContainEqual(expect.objectContaining({ name: 'Zoë Hart' }));
});

test('a second account on the phone neither sees nor backs up the first account’s client', async ({
  page,
  openApp,
}) => {
  const otherAccount = await createApiAccount();
  await otherAccount.pushRecords([buildApiRecord('settings', { id: otherAccount.accountId })]);
  await openApp();
  await addUnsyncedClient(page, 'Zoë Hart');
  await getButton(page, 'Back').tap();
  await getButton(page, 'Settings').tap();
  await getButton(page, 'Sign out').tap();
  await getButton(page, 'Sign out anyway').tap();

  await signInWithoutRestart(page, otherAccount.email);
  await openTab(page, 'Clients');

  await expect(page.getByText('No clients yet')).toBeVisible();
  expect(await otherAccount.pullRecords()).toMatchObject([{ recordType: 'settings' }]);
});

test('the app contacts only its own server', async ({ page, openApp }) => {
  const origins = new Set();
  page.context().on('request', (request) => origins.add(new URL(request.url()).origin));

  await openApp();
  for (const tabName of ['Clients', 'Library', 'Finance']) await openTab(page, tabName);

  expect(origins).toEqual(new Set([PREVIEW_URL, API_URL]));
});
