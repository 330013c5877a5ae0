import { generateEmail } from '../support/apiAccount';
import { getButton, getTextbox, requestCode, signIn } from '../support/appActions';
import { readSignInCode } from '../support/mailbox';
import { expect, test } from './fixtures';

function buildInvalidCode(email, offset = 1) {
  return String((Number(readSignInCode(email)) + offset) % 1_000_000).padStart(6, '0');
}

async function openCodeScreen(page) {
  const email = generateEmail();
  await page.goto('/');
  await requestCode(page, email);
  return email;
}

test('the first-run prompt suggests the currency of the locale', async ({ page }) => {
  await signIn(page, generateEmail());

  await expect(getButton(page, /^Currency/)).toContainText('GBP');
});

test('the first-run answers reach the server', async ({ page, account }) => {
  await signIn(page, account.email);

  await getButton(page, /^Currency/).tap();
  await page.getByRole('searchbox').fill('swiss');
  await page.getByRole('radio', { name: 'Swiss Franc' }).tap();
  await page.getByLabel('Day starts').fill('10:00');
  await getButton(page, 'Get started').tap();

  await expect
    .poll(() => account.pullRecords())
    .toMatchObject([{ currency: 'CHF', workStart: '10:00', workEnd: '18:00' }]);
});

test('a restart without the server opens the calendar', async ({ page, openApp }) => {
  await openApp();
  await page.route('**/sync/**', (route) => route.abort());

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Calendar' })).toBeVisible();
  await expect(page.getByRole('status').getByText('Changes are saved on this phone.')).toBeVisible();
});

test('a pasted code may contain spaces', async ({ page }) => {
  const email = await openCodeScreen(page);

  await page.keyboard.insertText(readSignInCode(email).replace(/\d{3}/, ' $& '));

  await expect(page.getByRole('heading', { name: 'Set up your practice' })).toBeVisible();
});

test('the valid code can be typed over an invalid one', async ({ page }) => {
  const email = await openCodeScreen(page);
  await page.keyboard.type(buildInvalidCode(email));
  await expect(page.getByRole('alert')).toContainText('That code isn’t right');

  await page.keyboard.type(readSignInCode(email));

  await expect(page.getByRole('heading', { name: 'Set up your practice' })).toBeVisible();
});

test('a resent code works after too many attempts', async ({ page }) => {
  const email = await openCodeScreen(page);
  for (let attempt = 1; attempt <= 6; attempt += 1) {
    await getTextbox(page, 'Six-digit code').fill(buildInvalidCode(email, attempt));
    await page.getByRole('alert').waitFor();
  }
  await expect(page.getByRole('alert')).toContainText('Too many attempts');

  await getButton(page, 'Resend code').tap();
  await page.getByText('A new code is on its way').waitFor();
  await getTextbox(page, 'Six-digit code').fill(readSignInCode(email));

  await expect(page.getByRole('heading', { name: 'Set up your practice' })).toBeVisible();
});

test('Change email returns to the typed address', async ({ page }) => {
  const email = await openCodeScreen(page);

  await getButton(page, 'Change email').tap();

  await expect(getTextbox(page, 'Email')).toHaveValue(email);
});

test('an unreachable server shows an error', async ({ page }) => {
  await page.route('**/auth/request-code', (route) => route.abort());
  await page.goto('/');

  await getTextbox(page, 'Email').fill(generateEmail());
  await getButton(page, 'Send code').tap();

  await expect(page.getByRole('alert')).toContainText('We can’t reach Dermafolio');
});

test('Retry repeats a request that timed out after 15 s', async ({ page }) => {
  await page.route('**/auth/request-code', () => undefined);
  await page.goto('/');
  await getTextbox(page, 'Email').fill(generateEmail());
  await getButton(page, 'Send code').tap();
  await expect(page.getByRole('alert')).toContainText('This is taking too long', { timeout: 30_000 });
  await page.unrouteAll({ behavior: 'ignoreErrors' });

  await getButton(page, 'Retry').tap();

  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
});
