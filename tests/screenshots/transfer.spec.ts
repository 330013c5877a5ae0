import { buildApiRecord } from '../support/apiRecords';
import { getButton, openTab } from '../support/appActions';
import { chooseImportFile, openImport } from '../support/transferActions';
import { test } from './fixtures';

const LONG_NAME = 'Maria-Alexandra Wolfeschlegelsteinhausen '.repeat(3).slice(0, 100);

const CLIENTS_CSV = `Client list 2027
Name;Mobile;Date of birth;Notes;Email
Ingrid Moen;+47 400 00 001;14/03/1980;Allergic to shellfish;ingrid@example.com
Zoë Hart;+44 7700 900123;03/04/1975;;
Anna Petrova;;;;
Lucía Vega;+34 600 000 002;spring;;
${LONG_NAME};;;;
;+44 7700 900456;;;`;

test('importing clients', async ({ page, account, openApp, captureState }) => {
  await account.pushRecords([buildApiRecord('client')]);
  await openApp();
  await openImport(page);
  await captureState('import');
  await chooseImportFile(page, CLIENTS_CSV, 'Clients 2027.csv');
  await captureState('import-review');
  await page.getByRole('radio', { name: 'Existing' }).tap();
  await getButton(page, 'Copy').tap();
  await captureState('import-review-existing');
  await page.getByRole('radio', { name: 'Skipped' }).tap();
  await captureState('import-review-skipped');
  await getButton(page, 'Import 4 clients').tap();
  await captureState('import-result');
  await getButton(page, 'Back').tap();
  await getButton(page, 'Import').tap();
  await chooseImportFile(page, Buffer.from('Name\nZoë', 'latin1'));
  await captureState('import-invalid-file');
});

test('an existing client with new health details', async ({ page, account, openApp, captureState }) => {
  await account.pushRecords([buildApiRecord('client')]);
  await openApp();
  await openImport(page);
  await chooseImportFile(page, 'Name,Allergies,Contraindications\nAnna Petrova,Lidocaine,Warfarin\nZoë Hart,None,');
  await captureState('import-review-health');
  await getButton(page, 'Show').tap();
  await captureState('import-review-health-existing');
});

test('matching columns and answering a question', async ({ page, openApp, captureState }) => {
  await openApp();
  await openTab(page, 'Library');
  await getButton(page, 'Import procedures').tap();
  await chooseImportFile(page, `What I do;Time;Price\nFacial;1 h 15;1,250\n${LONG_NAME};;1250000`);
  await captureState('import-columns');
  await getButton(page, /^What I do/).tap();
  await captureState('import-column-sheet');
  await page.getByRole('radio', { name: 'Name' }).tap();
  await getButton(page, 'Continue').tap();
  await captureState('import-question');
  await page.getByRole('radio', { name: 'Thousands' }).tap();
  await captureState('import-question-answered');
});

test('choosing contacts', async ({ page, openApp, captureState }) => {
  await openApp();
  await openImport(page);
  await page.evaluate(() => localStorage.setItem('contactAccess', 'denied'));
  await getButton(page, /^From your contacts/).tap();
  await captureState('import-contacts-denied');
  await getButton(page, 'Back').tap();
  await page.evaluate(() => localStorage.setItem('contactAccess', 'limited'));
  await getButton(page, /^From your contacts/).tap();
  await captureState('import-contacts-limited');
  await getButton(page, 'Share more').tap();
  await page.getByRole('checkbox', { name: 'Beatriz' }).tap();
  await captureState('import-contacts');
});

test('exporting', async ({ page, account, deviceTime, openApp, captureState }) => {
  await account.seedPractice(deviceTime);
  await openApp();
  await getButton(page, 'Settings').tap();
  await getButton(page, 'Export everything').tap();
  await captureState('export');

  const pendingDownloads = [];
  await page.route('**/photos/**', (route) => pendingDownloads.push(route));
  await getButton(page, 'Share zip').tap();
  await page.getByText(/^Adding 1 of/).waitFor();
  await captureState('export-progress');
  await page.route('**/photos/**', (route) => route.abort());
  await Promise.all(pendingDownloads.map((route) => route.abort()));
  await getButton(page, 'Share anyway').waitFor();
  await captureState('export-missing-photos');
  await getButton(page, 'Share anyway').tap();

  await getButton(page, 'Back').tap();
  await openTab(page, 'Clients');
  await getButton(page, /Last visit/)
    .first()
    .tap();
  await getButton(page, 'Export history').tap();
  await captureState('export-client');
});
