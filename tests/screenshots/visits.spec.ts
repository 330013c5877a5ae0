import type { Page } from '@playwright/test';
import { getPortraitPath } from '../../dev/practice/generateVisits';
import type { ApiAccount } from '../support/apiAccount';
import { buildApiRecord } from '../support/apiRecords';
import { getButton, getTextbox } from '../support/appActions';
import {
  buildJpegFile,
  choosePhotos,
  denyCameraPermission,
  openAppointment,
  openClientCard,
  pushVisitWithPhotos,
} from '../support/visitActions';
import { test } from './fixtures';

const BEFORE_PATH = getPortraitPath('a', 'before');
const MIDWAY_PATH = getPortraitPath('a', 'midway');
const AFTER_PATH = getPortraitPath('a', 'after');
const LONG_NAME = 'Maximiliana Alexandrina Wolfeschlegelsteinhausen '.repeat(3).slice(0, 100);

/** A client with two photographed visits and an appointment today. */
async function pushTreatmentCourse(account: ApiAccount) {
  const client = buildApiRecord('client', {
    phone: '+1 202 555 0142',
    allergies: 'Lidocaine, salicylic acid',
    contraindications: 'Isotretinoin until May',
  });
  const solution = buildApiRecord('product', { name: 'Glycolic solution 30%' });
  const cream = buildApiRecord('product', { name: 'Numbing cream', ingredients: 'Lidocaine 2.5%, prilocaine 2.5%' });
  const cleansing = buildApiRecord('procedure', { name: 'Ultrasonic cleansing', price: 50 });
  const peel = buildApiRecord('procedure', {
    productIds: [solution.id],
    repeatIntervalDays: 28,
    aftercare: 'Use SPF 50 every day, and no scrubs or retinol for a week.',
  });
  const visit = { clientId: client.id, procedureIds: [cleansing.id, peel.id] };
  await account.pushRecords([client, solution, cream, cleansing, peel, buildApiRecord('appointment', visit)]);

  await pushVisitWithPhotos(account, { ...visit, date: new Date(2027, 0, 16, 10).toISOString() }, [
    { kind: 'before', zone: 'Cheeks', filePath: BEFORE_PATH },
    { kind: 'before', zone: 'Forehead', filePath: BEFORE_PATH },
    { kind: 'after', zone: 'Cheeks', filePath: MIDWAY_PATH },
  ]);
  const notes = 'Tolerated well. Slight redness, gone within 20 minutes.';
  const report = await pushVisitWithPhotos(
    account,
    { ...visit, notes, date: new Date(2027, 1, 15, 10).toISOString() },
    [
      { kind: 'before', zone: 'Cheeks', filePath: MIDWAY_PATH },
      { kind: 'after', zone: 'Cheeks', filePath: AFTER_PATH },
    ],
  );
  await account.pushRecords([
    buildApiRecord('productUsage', { reportId: report.id, productId: solution.id, batch: 'GL-2291' }),
  ]);
}

async function confirmSheet(page: Page) {
  await getButton(page, 'Done').tap();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

test('report editor', async ({ page, account, openApp, captureState }) => {
  await pushTreatmentCourse(account);
  await openApp();
  await openAppointment(page);
  await getButton(page, 'Start visit report').tap();
  await captureState('report-editor-prefilled');

  await getButton(page, 'Camera').tap();
  await captureState('framing-camera');
  await choosePhotos(page, 'Take photo', [BEFORE_PATH]);
  await choosePhotos(page, 'Gallery', [AFTER_PATH]);
  await getButton(page, /^After photo/).tap();
  await captureState('report-photo-details');
  await confirmSheet(page);

  await getButton(page, /Add quantity/).tap();
  await getButton(page, 'Last time: 2 ml').tap();
  await getButton(page, 'Last batch: GL-2291').tap();
  await captureState('report-product');
  await confirmSheet(page);
  await page.getByText('Draft saved').scrollIntoViewIfNeeded();
  await captureState('report-editor');

  await getButton(page, 'Add product').tap();
  await page.getByRole('checkbox', { name: 'Numbing cream' }).tap();
  await confirmSheet(page);
  await page.getByText('Check Numbing cream.').evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureState('report-editor-warning');
  await getButton(page, /^15 February/).evaluate((element) => element.scrollIntoView());
  await captureState('report-editor-previous-visit');

  await getButton(page, 'Save report').tap();
  await captureState('report-missing-quantity');
  await getButton(page, 'Save anyway').tap();
  await getButton(page, /^Book next visit/).waitFor();
  await captureState('report-next-steps');
  await getButton(page, /^Send aftercare/).tap();
  await captureState('report-aftercare');
});

test('report editor failures', async ({ page, account, openApp, captureState }) => {
  await account.pushRecords([buildApiRecord('client')]);
  await openApp();
  await openClientCard(page);
  await getButton(page, 'New report').tap();
  await captureState('report-editor-empty');

  await denyCameraPermission(page);
  await getButton(page, 'Camera').tap();
  await captureState('report-camera-denied');
  await getButton(page, 'Not now').tap();

  await getTextbox(page, 'Price paid').fill('abc');
  await getButton(page, 'Save report').tap();
  await choosePhotos(page, 'Gallery', [buildJpegFile(Buffer.from('not an image'))]);
  await captureState('report-editor-invalid');

  await getButton(page, 'Discard draft').tap();
  await captureState('report-discard');
  await getButton(page, 'Keep editing').tap();
  await getButton(page, 'Back').tap();
  await captureState('report-unfinished');
});

test('long values', async ({ page, account, openApp, captureState }) => {
  const client = buildApiRecord('client', { name: LONG_NAME });
  const procedure = buildApiRecord('procedure', { name: LONG_NAME });
  const product = buildApiRecord('product', { name: LONG_NAME, unit: 'ampoule' });
  const photo = { zone: LONG_NAME, filePath: BEFORE_PATH, takenAt: new Date(2023, 10, 28).toISOString() };
  const report = await pushVisitWithPhotos(
    account,
    { clientId: client.id, procedureIds: [procedure.id], amountPaid: 1_250_000.5 },
    [photo],
  );
  const usage = buildApiRecord('productUsage', { reportId: report.id, productId: product.id, batch: LONG_NAME });
  await account.pushRecords([client, procedure, product, usage]);
  await openApp();
  await page.route('**/photos/**', (route) => route.abort());
  await openClientCard(page, LONG_NAME);
  await getButton(page, 'Compare photos').tap();
  await captureState('comparison-single-photo');

  await page.context().setOffline(true);
  await getButton(page, 'Add photos').tap();
  await choosePhotos(page, 'Gallery', Array(19).fill(AFTER_PATH));
  await page.getByText('Photos · 20 of 20').waitFor();
  await captureState('report-editor-long');

  await getButton(page, 'Save report').tap();
  await getButton(page, /^17 March/).tap();
  await captureState('report-long');
  await getButton(page, 'Compare').tap();
  await captureState('comparison-offline');
  await getButton(page, 'Share comparison').tap();
  await captureState('comparison-share-offline');
});

test('saved report and viewer', async ({ page, account, openApp, captureState }) => {
  await pushTreatmentCourse(account);
  await openApp();
  await openClientCard(page);
  await getButton(page, /^15 February/).tap();
  await getButton(page, 'Edit report').waitFor();
  await captureState('report');

  await getButton(page, /^Before photo/).tap();
  await captureState('photo-viewer');
  await getButton(page, 'Edit photo details').tap();
  await captureState('photo-details');
});

test('failed upload', async ({ page, account, openApp, captureState }) => {
  await account.pushRecords([buildApiRecord('client')]);
  await openApp();
  await page.route('**/photos/*', (route) => route.fulfill({ status: 500 }));
  await openClientCard(page);
  await getButton(page, 'New report').tap();
  await choosePhotos(page, 'Gallery', [BEFORE_PATH]);
  await getButton(page, 'Save report').tap();
  await getButton(page, /^17 March/).tap();
  await getButton(page, 'Retry').waitFor({ timeout: 120_000 });
  await captureState('report-upload-failed');

  await getButton(page, /^Before photo/).tap();
  await captureState('photo-viewer-upload-failed');
  await getButton(page, 'Delete photo').tap();
  await captureState('photo-viewer-empty');
});

test('comparison', async ({ page, account, openApp, captureState }) => {
  await pushTreatmentCourse(account);
  await openApp();
  await openClientCard(page);
  await getButton(page, 'Compare photos').tap();
  await captureState('comparison-slider');

  await page.getByRole('radio', { name: 'Side by side' }).tap();
  await captureState('comparison-side-by-side');

  await getButton(page, 'Share comparison').tap();
  await captureState('comparison-share');
  await getButton(page, 'Share image').tap();
  await captureState('comparison-consent');
});
