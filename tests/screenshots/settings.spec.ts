import { getButton, getTextbox } from '../support/appActions';
import { test } from './fixtures';

async function changeSlotLength(page) {
  await getButton(page, /^Slot length/).tap();
  await page.getByRole('radio', { name: '15 min' }).tap();
  await getButton(page, 'Save').tap();
}

test('settings and its sheets', async ({ page, openApp, captureState }) => {
  await openApp();
  await getButton(page, 'Settings').tap();
  await captureState('settings');

  for (const [rowName, stateName] of [
    [/^Slot length/, 'settings-slot-length'],
    [/^Appearance/, 'settings-appearance'],
  ]) {
    await getButton(page, rowName).tap();
    await captureState(stateName);
    await getButton(page, 'Close').tap();
  }

  await getButton(page, /^Currency/).tap();
  await page.getByRole('radio', { name: 'Australian Dollar' }).tap();
  await captureState('settings-currency-dialog');
});

test('offline with waiting changes', async ({ page, openApp, captureState }) => {
  await openApp();
  await page.context().setOffline(true);
  await getButton(page, 'Settings').tap();
  await changeSlotLength(page);
  await getButton(page, 'Sign out').tap();
  await captureState('settings-sign-out-warning');
  await getButton(page, 'Stay signed in').tap();

  await getButton(page, 'Delete account').tap();
  await getTextbox(page, 'Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete everything').tap();
  await captureState('settings-delete-account-offline');
  await getButton(page, 'Cancel').tap();

  await getButton(page, 'Backup details').tap();
  await captureState('backup-waiting');
});

const REJECTIONS = [
  { stateName: 'backup-failed', message: 'slotMinutes: Too big', headline: /not backed up/ },
  { stateName: 'backup-full', message: 'storage: records must total at most 1 bytes', headline: /backup is full/ },
];

for (const { stateName, message, headline } of REJECTIONS) {
  test(`a change rejected with "${message}"`, async ({ page, openApp, captureState }) => {
    const rejectedRecords = [{ index: 0, message }];
    await page.route('**/sync/push', (route) =>
      route.fulfill({ json: { records: [], rejectedRecords, serverTime: new Date() } }),
    );
    await openApp();
    await getButton(page, 'Settings').tap();
    await changeSlotLength(page);
    await getButton(page, headline).tap();
    await captureState(stateName);
  });
}

test('the lock screen', async ({ page, openApp, captureState }) => {
  await openApp();
  await getButton(page, 'Settings').tap();
  page.once('dialog', (dialog) => dialog.accept());
  await page.getByRole('switch', { name: 'App lock' }).tap();
  await page.getByRole('switch', { name: 'App lock', checked: true }).waitFor();
  await page.reload();
  await getButton(page, 'Unlock').waitFor();
  await captureState('app-locked');
});
