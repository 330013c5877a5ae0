import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { getPortraitPath } from '../../dev/practice/generateVisits';
import type { ApiAccount } from '../support/apiAccount';
import { buildApiRecord } from '../support/apiRecords';
import { getButton, getTextbox, openTab } from '../support/appActions';
import {
  buildJpegFile,
  choosePhotos,
  createSolidImage,
  denyCameraPermission,
  openAppointment,
  openClientCard,
} from '../support/visitActions';
import { expect, test } from './fixtures';

const BEFORE_PATH = getPortraitPath('a', 'before');
const AFTER_PATH = getPortraitPath('a', 'after');

async function pushAppointment(account: ApiAccount) {
  const client = buildApiRecord('client');
  const procedure = buildApiRecord('procedure', { repeatIntervalDays: 28 });
  const appointment = buildApiRecord('appointment', { clientId: client.id, procedureIds: [procedure.id], price: 130 });
  await account.pushRecords([client, procedure, appointment]);
}

async function startReport(page: Page) {
  await openAppointment(page);
  await getButton(page, 'Start visit report').tap();
}

async function saveReport(page: Page) {
  await getButton(page, 'Save report').tap();
  await getButton(page, /^Book next visit/).waitFor();
}

function getIncome(page: Page, amount: string) {
  return page.getByRole('group', { name: `Income: ${amount}` });
}

/** Saves a report with one photo, and returns the metadata of the file that the server stores. */
async function uploadThroughReport(page: Page, account: ApiAccount, image: Buffer) {
  await startReport(page);
  await choosePhotos(page, 'Gallery', [buildJpegFile(image)]);
  const upload = page.waitForResponse((response) => response.request().method() === 'PUT' && response.ok());
  await saveReport(page);
  const photoId = String((await upload).url().split('/').at(-1));
  return sharp(await account.downloadPhoto(photoId)).metadata();
}

test.describe('with a scheduled appointment', () => {
  test.beforeEach(async ({ account, openApp }) => {
    await pushAppointment(account);
    await openApp();
  });

  test(
    'saving a report completes it, books the income and shows the photos',
    { tag: '@acceptance-04' },
    async ({ page }) => {
      await startReport(page);
      await expect(getTextbox(page, 'Price paid')).toHaveValue('130');
      await choosePhotos(page, 'Gallery', [BEFORE_PATH, AFTER_PATH]);
      await saveReport(page);

      await expect(page.getByRole('img', { name: /^Before photo/ })).toBeVisible();
      await expect(page.getByRole('img', { name: /^After photo/ })).toBeVisible();
      await getButton(page, 'Back').tap();
      await expect(getButton(page, 'View visit report')).toBeVisible();
      await getButton(page, 'Back').tap();
      await expect(getButton(page, /^Anna Petrova.*Completed/)).toBeVisible();
      await openTab(page, 'Finance');
      await expect(getIncome(page, '€130.00')).toBeVisible();
    },
  );

  test('a denied camera explains itself, and the gallery still works', { tag: '@acceptance-07' }, async ({ page }) => {
    await denyCameraPermission(page);
    await startReport(page);

    await getButton(page, 'Camera').tap();
    await expect(page.getByRole('heading', { name: 'Camera access is off' })).toBeVisible();
    await expect(getButton(page, 'Open Settings')).toBeVisible();

    await getButton(page, 'Not now').tap();
    await choosePhotos(page, 'Gallery', [BEFORE_PATH]);
    await expect(getButton(page, /^Before photo/)).toBeVisible();
  });

  test(
    'deleting its report reverts status and income, and Undo restores both',
    { tag: '@acceptance-10' },
    async ({ page }) => {
      async function deleteReportFromFinance() {
        await openTab(page, 'Finance');
        await page.getByRole('button', { name: 'Anna Petrova' }).last().tap();
        await getButton(page, 'Delete report').tap();
        await expect(getIncome(page, '€0.00')).toBeVisible();
      }
      await startReport(page);
      await saveReport(page);
      await getButton(page, 'Back').tap();
      await getButton(page, 'Back').tap();

      await deleteReportFromFinance();
      await getButton(page, 'Undo').tap();
      await expect(getIncome(page, '€130.00')).toBeVisible();
      await openTab(page, 'Calendar');
      await expect(getButton(page, /^Anna Petrova.*Completed/)).toBeVisible();

      await deleteReportFromFinance();
      await openTab(page, 'Calendar');
      await expect(getButton(page, /^Anna Petrova.*Scheduled/)).toBeVisible();
    },
  );

  test('the next visit is offered at the repeat interval', async ({ page }) => {
    await startReport(page);
    await saveReport(page);

    await getButton(page, /^Book next visit/).tap();

    await expect(page.getByRole('dialog').getByLabel('Date', { exact: true })).toHaveValue('2027-04-14');
  });

  test('the offer of a next visit shows that it has been booked', async ({ page }) => {
    await startReport(page);
    await saveReport(page);

    await getButton(page, /^Book next visit/).tap();
    await getButton(page, 'Save appointment').tap();

    await expect(page.getByText('Already booked for Wed, 14 Apr')).toBeVisible();
  });

  test('a draft with a photo survives a reload and books no income', async ({ page }) => {
    await startReport(page);
    await getTextbox(page, 'Notes').fill('Slight redness');
    await getTextbox(page, 'Price paid').fill('120');
    await choosePhotos(page, 'Camera', [BEFORE_PATH]);
    await getButton(page, /^Before photo/).waitFor();

    await page.reload();
    await openTab(page, 'Finance');
    await expect(getIncome(page, '€0.00')).toBeVisible();
    await openTab(page, 'Calendar');
    await openAppointment(page);
    await getButton(page, 'Continue report').tap();

    await expect(getTextbox(page, 'Notes')).toHaveValue('Slight redness');
    await expect(getTextbox(page, 'Price paid')).toHaveValue('120');
    await expect(page.getByRole('img', { name: /^Before photo/ })).toHaveJSProperty('naturalWidth', 900);
  });

  test('a rotated photo with a location is stored upright, at 2048 px and without EXIF', async ({ page, account }) => {
    const image = await createSolidImage('tan', 4000, 3000)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
      .withMetadata({ orientation: 6 })
      .toBuffer();

    const { format, width, height, exif } = await uploadThroughReport(page, account, image);

    expect({ format, width, height, exif }).toEqual({ format: 'jpeg', width: 1536, height: 2048, exif: undefined });
  });

  test('a small photo is not enlarged', async ({ page, account }) => {
    const image = await createSolidImage('tan', 640, 480).toBuffer();

    expect(await uploadThroughReport(page, account, image)).toMatchObject({ width: 640, height: 480 });
  });

  test('an upload that a restart interrupted resumes', async ({ page, account }) => {
    await page.route('**/photos/*', () => {});
    await startReport(page);
    await choosePhotos(page, 'Gallery', [BEFORE_PATH]);
    const stalledUpload = page.waitForRequest('**/photos/*');
    await saveReport(page);
    await stalledUpload;

    await page.goto('about:blank');
    await page.unrouteAll();
    await page.goto('/');

    await expect
      .poll(() => account.pullRecords())
      .toContainEqual(expect.objectContaining({ recordType: 'photo', remotePath: expect.any(String) }));
  });
});

test(
  'a report written offline is backed up on reconnection',
  { tag: '@acceptance-06' },
  async ({ page, openApp, openSecondDevice }) => {
    await openApp();
    await page.context().setOffline(true);
    await openTab(page, 'Clients');
    await getButton(page, 'Add client').first().tap();
    await getTextbox(page, 'Name').fill('Test A');
    await getButton(page, 'Save client').tap();
    await getButton(page, 'New report').tap();
    await choosePhotos(page, 'Gallery', [BEFORE_PATH]);
    await saveReport(page);
    await expect(page.getByText('Not backed up')).toBeVisible();

    await page.context().setOffline(false);
    await expect(page.getByText('Not backed up')).toBeHidden({ timeout: 60_000 });

    const secondDevice = await openSecondDevice();
    await openClientCard(secondDevice, 'Test A');
    await expect(secondDevice.getByRole('img', { name: /^Before photo/ })).toHaveJSProperty('naturalHeight', 400);
  },
);
