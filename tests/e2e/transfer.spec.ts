import { strFromU8, unzipSync } from 'fflate';
import { getPortraitPath } from '../../dev/practice/generateVisits';
import { buildApiRecord } from '../support/apiRecords';
import { getButton, openTab } from '../support/appActions';
import { chooseImportFile, openImport, readSharedFile } from '../support/transferActions';
import { expect, test } from './fixtures';

const PHOTO_PATH = getPortraitPath('a', 'before');

async function pullActiveRecords(account, recordType) {
  const records = await account.pullRecords();
  return records.filter((record) => record.recordType === recordType && record.deletedAt === null);
}

async function pushVisitWithPhoto(account) {
  const client = buildApiRecord('client', { name: 'Zoë Hart' });
  const report = buildApiRecord('visitReport', { clientId: client.id });
  const photo = buildApiRecord('photo', { clientId: client.id, reportId: report.id, zone: 'Cheeks' });
  await account.pushRecords([client, report, photo]);
  await account.uploadPhoto(photo.id, PHOTO_PATH);
  return photo;
}

async function openArchiveExport(page) {
  await getButton(page, 'Settings').tap();
  await getButton(page, 'Export everything').tap();
}

test('the empty Clients screen imports a vCard file offline', async ({ page, openApp }) => {
  await openApp();
  await page.context().setOffline(true);

  await openTab(page, 'Clients');
  await getButton(page, 'Import clients').tap();
  await chooseImportFile(page, 'BEGIN:VCARD\r\nVERSION:3.0\r\nFN:Zoë Hart\r\nEND:VCARD\r\n', 'contacts.vcf');
  await getButton(page, 'Import 1 client').tap();
  await getButton(page, 'Open Clients').tap();

  await expect(getButton(page, /Zoë Hart/)).toBeVisible();
});

test('an imported price list is backed up', async ({ page, account, openApp }) => {
  await openApp();

  await openTab(page, 'Library');
  await getButton(page, 'Import procedures').tap();
  await chooseImportFile(page, 'Name;Price\nPe\0el;12,50');
  await getButton(page, 'Import 1 procedure').tap();

  await expect.poll(() => pullActiveRecords(account, 'procedure')).toMatchObject([{ name: 'Peel', price: 12.5 }]);
});

test('undo removes an import that is already backed up', async ({ page, account, openApp }) => {
  await account.pushRecords([buildApiRecord('client', { name: 'Anna Petrova' })]);
  await openApp();
  await openImport(page);
  await chooseImportFile(page, 'Name,Allergies\nAnna Petrova,\nZoë Hart,Latex');
  await getButton(page, 'Import 1 client').tap();
  await expect.poll(() => pullActiveRecords(account, 'client')).toHaveLength(2);

  await getButton(page, 'Undo import').tap();
  await getButton(page, 'Remove').tap();

  await expect.poll(() => pullActiveRecords(account, 'client')).toMatchObject([{ name: 'Anna Petrova' }]);
});

test('changing a column changes the preview', async ({ page, openApp }) => {
  await openApp();
  await openImport(page);
  await chooseImportFile(page, 'Name,Reach at\nZoë Hart,0172 5550101');

  await getButton(page, 'Edit columns').tap();
  await getButton(page, /^Reach at/).tap();
  await page.getByRole('radio', { name: 'Phone' }).tap();
  await getButton(page, 'Continue').tap();

  await expect(page.getByRole('checkbox', { name: 'Zoë Hart' })).toContainText('0172 5550101');
});

test('the zip holds a photo that only the server has', async ({ page, account, openApp }) => {
  const photo = await pushVisitWithPhoto(account);
  await openApp();
  await openArchiveExport(page);

  const files = unzipSync(await readSharedFile(page, 'Share zip'));

  const [{ file: photoPath }] = JSON.parse(strFromU8(files['json/photos.json']));
  expect(Buffer.from(files[photoPath]).equals(await account.downloadPhoto(photo.id))).toBe(true);
});

test('an offline export names the photo that it lacks', async ({ page, account, openApp }) => {
  await pushVisitWithPhoto(account);
  await openApp();
  await page.context().setOffline(true);
  await openArchiveExport(page);

  await getButton(page, 'Share zip').tap();
  await expect(page.getByText('Before photo, Cheeks')).toBeVisible();
  const files = unzipSync(await readSharedFile(page, 'Share anyway'));

  expect(strFromU8(files['missing-photos.txt'])).toBe('Zoë Hart · Before photo, Cheeks, 17 Mar 2027');
});

test('an export can be cancelled during a stalled download', async ({ page, account, openApp }) => {
  await pushVisitWithPhoto(account);
  await openApp();
  await page.route('**/photos/**', () => {});
  await openArchiveExport(page);
  await getButton(page, 'Share zip').tap();
  await page.getByText('Adding 1 of 1 photo').waitFor();

  await getButton(page, 'Cancel export').tap();

  await expect(getButton(page, 'Share zip')).toBeVisible();
});

test('a client’s history embeds the visit photo', async ({ page, account, openApp }) => {
  await pushVisitWithPhoto(account);
  await openApp();
  await openTab(page, 'Clients');
  await getButton(page, /Zoë Hart/).tap();
  await getButton(page, 'Export history').tap();

  const markup = String(await readSharedFile(page, 'Share PDF'));
  const documentPage = await page.context().newPage();
  await documentPage.setContent(markup);

  await expect(documentPage.locator('figure img')).toHaveJSProperty('naturalHeight', 900);
});
