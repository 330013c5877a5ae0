import type { Page } from '@playwright/test';
import { subMonths } from 'date-fns';
import { buildApiRecord } from '../support/apiRecords';
import { getButton, getTextbox, openTab } from '../support/appActions';
import { test } from './fixtures';

const LONG_NAME = 'Fractional radiofrequency microneedling with exosome serum for the face, the neck and the décolleté';

function waitForDownload(page: Page) {
  return page.getByText('Downloading your practice').last().waitFor({ state: 'detached' });
}

test('procedures', async ({ page, account, deviceTime, openApp, captureState }) => {
  await account.seedPractice(deviceTime);
  await openApp();
  await openTab(page, 'Library');
  await page.getByText('8 procedures').waitFor();
  await waitForDownload(page);
  await captureState('library-procedures');

  await page.getByRole('searchbox').fill('qqqq');
  await captureState('library-no-results');

  await getButton(page, 'Clear search').tap();
  await getButton(page, /^Glycolic peel/).tap();
  await captureState('procedure-editor');

  await getButton(page, 'Add products').tap();
  await captureState('product-picker');

  await getButton(page, 'New product').tap();
  await captureState('product-picker-new');
});

test('products', async ({ page, account, deviceTime, openApp, captureState }) => {
  await account.seedPractice(deviceTime);
  await openApp();
  await openTab(page, 'Library');
  await page.getByRole('radio', { name: 'Products' }).tap();
  await page.getByText('9 products').waitFor();
  await waitForDownload(page);
  await captureState('library-products');

  await getButton(page, /^Numbing cream/).tap();
  await captureState('product-editor');

  await getButton(page, /^Batch/)
    .first()
    .tap();
  await captureState('batch-clients');
});

test('empty library', async ({ page, openApp, captureState }) => {
  await openApp();
  await openTab(page, 'Library');
  await page.getByRole('radio', { name: 'Products' }).tap();
  await captureState('library-products-empty');

  await page.getByRole('radio', { name: 'Procedures' }).tap();
  await captureState('library-procedures-empty');

  await getButton(page, 'Add your first procedure').tap();
  await getTextbox(page, 'Default duration').fill('2');
  await getTextbox(page, 'Repeat every').fill('0');
  await getButton(page, 'Save procedure').tap();
  await captureState('procedure-editor-invalid');
});

test('library with long values', async ({ page, account, deviceTime, openApp, captureState }) => {
  const client = buildApiRecord('client');
  const product = buildApiRecord('product', { name: LONG_NAME, unit: 'syringe', unitCost: 1_250_000 });
  const visitRecords = ['GL-2291', 'GL-2290', null, 'GL-2104', 'GL-2017'].flatMap((batch, index) => {
    const report = buildApiRecord('visitReport', {
      clientId: client.id,
      date: subMonths(deviceTime, index).toISOString(),
    });
    return [report, buildApiRecord('productUsage', { reportId: report.id, productId: product.id, batch })];
  });
  await account.pushRecords([
    client,
    product,
    ...visitRecords,
    buildApiRecord('product', { category: 'Peels' }),
    buildApiRecord('procedure', { name: LONG_NAME, price: 1_250_000, repeatIntervalDays: 90 }),
  ]);
  await openApp();
  await openTab(page, 'Library');
  await captureState('library-long');

  await page.getByRole('radio', { name: 'Products' }).tap();
  await getButton(page, /^Fractional/).tap();
  await captureState('product-editor-long');

  await getButton(page, 'Show all 5').tap();
  await captureState('product-batches');
});
