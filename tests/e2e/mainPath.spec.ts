import { getPortraitPath } from '../../dev/practice/generateVisits';
import { getButton, getTextbox, openTab, setDeviceTime, signIn } from '../support/appActions';
import { getBlock, getSlot } from '../support/calendarActions';
import { fillTextboxes } from '../support/textboxes';
import { choosePhotos } from '../support/visitActions';
import { expect, test } from './fixtures';

test('a new account’s first visit shows as income on a second device', async ({
  page,
  account,
  deviceTime,
  openSecondDevice,
}) => {
  await test.step('sign in and answer the first-run prompt', async () => {
    await setDeviceTime(page, deviceTime);
    await signIn(page, account.email);
    await getButton(page, 'Get started').tap();
  });

  await test.step('add a procedure', async () => {
    await openTab(page, 'Library');
    await getButton(page, 'Add your first procedure').tap();
    await fillTextboxes(page, { 'Procedure name': 'Facial', 'Default duration': '60', 'Default price': '130' });
    await getButton(page, 'Save procedure').tap();
  });

  await test.step('book a new client in a slot', async () => {
    await openTab(page, 'Calendar');
    await getSlot(page, '10:00').tap();
    await getButton(page, 'New client').tap();
    await getTextbox(page, 'Client name').fill('Test A');
    await page.getByRole('checkbox', { name: 'Facial' }).tap();
    await getButton(page, 'Save appointment').tap();
  });

  await test.step('record the visit with photos', async () => {
    await getBlock(page, 'Test A').tap();
    await getButton(page, 'Start visit report').tap();
    await choosePhotos(page, 'Gallery', [getPortraitPath('a', 'before'), getPortraitPath('a', 'after')]);
    await getButton(page, 'Save report').tap();
    await getButton(page, 'Compare photos').waitFor();
  });

  await expect.poll(() => account.pullRecords()).toContainEqual(expect.objectContaining({ type: 'income' }));
  const secondDevice = await openSecondDevice();
  await openTab(secondDevice, 'Finance');
  await expect(secondDevice.getByRole('group', { name: 'Income: £130.00' })).toBeVisible();
});
