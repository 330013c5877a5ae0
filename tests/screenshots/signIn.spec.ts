import { getButton, getTextbox, requestCode, signIn } from '../support/appActions';
import { readSignInCode } from '../support/mailbox';
import { test } from './fixtures';

test('email entry', async ({ page, captureState }) => {
  await page.goto('/');
  await getTextbox(page, 'Email').waitFor();
  await captureState('sign-in-email');

  await getButton(page, 'Send code').tap();
  await captureState('sign-in-email-invalid');

  await page.context().setOffline(true);
  await getTextbox(page, 'Email').fill('you@example.com');
  await getButton(page, 'Send code').tap();
  await captureState('sign-in-offline');
});

test('code entry', async ({ page, account, captureState }) => {
  await page.goto('/');
  await requestCode(page, account.email);
  await page.keyboard.type('482');
  await captureState('sign-in-code');

  await getTextbox(page, 'Six-digit code').fill(readSignInCode(account.email) === '482913' ? '482914' : '482913');
  await page.getByRole('alert').waitFor();
  await captureState('sign-in-code-invalid');
});

test('first run', async ({ page, account, captureState }) => {
  await page.route('**/sync/**', (route) => route.abort());
  await signIn(page, account.email);
  await getButton(page, 'Retry').waitFor();
  await captureState('first-sync-offline');

  await page.unrouteAll();
  await getButton(page, 'Retry').tap();
  await getButton(page, 'Get started').waitFor();
  await captureState('first-run');

  await getButton(page, /^Currency/).tap();
  await captureState('currency-picker');
});

test('an account that the server no longer has', async ({ page, account, openApp, captureState }) => {
  await openApp();
  await account.deleteAccount();
  await page.reload();
  await page.getByText('Please sign in again.').waitFor();
  await captureState('sign-in-expired');

  await requestCode(page, account.email);
  await getTextbox(page, 'Six-digit code').fill(readSignInCode(account.email));
  await getButton(page, 'Restore from this phone').waitFor();
  await captureState('sign-in-restore');

  await getButton(page, 'Restore from this phone').tap();
  await page.getByRole('tab', { name: 'Calendar' }).waitFor();
});
