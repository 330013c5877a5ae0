import type { Page } from '@playwright/test';
import { buildApiRecord } from '../support/apiRecords';
import { getButton, openTab, signIn } from '../support/appActions';
import { chooseImportFile, openImport } from '../support/transferActions';
import { test } from './fixtures';

/** Excludes the sync engine's queries, which name `syncState`. */
const SCREEN_QUERY_PATTERN = /^(?!.*syncState).*FROM (appointments|transactions)\b/s;

/** Makes the SQLite worker's matching statements fail or stay pending until `restoreQueries`. */
function interceptQueries(page: Page, outcome: 'error' | 'pending', sqlPattern = SCREEN_QUERY_PATTERN) {
  return page.evaluate(
    ({ outcome, sqlPattern }) => {
      const { postMessage } = Worker.prototype;
      Worker.prototype.postMessage = function (message) {
        const sql = message.type === 'prepare' ? message.data.source : '';
        if (!sqlPattern.test(sql)) {
          postMessage.call(this, message);
        } else if (outcome === 'error') {
          this.dispatchEvent(new MessageEvent('message', { data: { id: message.id, error: 'disk I/O error' } }));
        }
      };
      addEventListener('restoreQueries', () => (Worker.prototype.postMessage = postMessage));
    },
    { outcome, sqlPattern },
  );
}

function restoreQueries(page: Page) {
  return page.evaluate(() => dispatchEvent(new Event('restoreQueries')));
}

test('loading', async ({ page, openApp, captureState }) => {
  await openApp();
  await interceptQueries(page, 'pending');

  await openTab(page, 'Finance');
  await getButton(page, /^Previous/).tap();
  await page.getByRole('progressbar', { name: 'Loading' }).last().waitFor();
  await captureState('finance-loading');
});

test('an import in progress', async ({ page, openApp, captureState }) => {
  await openApp();
  await openImport(page);
  await chooseImportFile(page, 'Name\nIngrid Moen');
  await interceptQueries(page, 'pending', /INSERT INTO clients/);

  await getButton(page, 'Import 1 client').tap();
  await captureState('import-progress');
});

test('error with retry', async ({ page, account, openApp, captureState }) => {
  await account.pushRecords([buildApiRecord('client', { name: 'Anna Petrova' })]);
  await openApp();
  await openTab(page, 'Clients');
  await getButton(page, /^Anna Petrova/).waitFor();
  await interceptQueries(page, 'error');

  await getButton(page, /^Anna Petrova/).tap();
  await getButton(page, 'Try again').waitFor();
  await captureState('client-card-error');

  await restoreQueries(page);
  await getButton(page, 'Try again').tap();
  await page.getByText('Visit history').waitFor();
});

test('first download, before the first page', async ({ page, account, captureState }) => {
  await page.route('**/sync/pull*', () => undefined);
  await signIn(page, account.email);
  await page.getByText('Opening your practice').waitFor();
  await captureState('first-sync');
});

test('first download, interrupted', async ({ page, account, deviceTime, openApp, captureState }) => {
  await account.seedPractice(deviceTime);
  // Only the request for the first page has no cursor.
  await page.route(/sync\/pull\?since=/, (route) => route.abort());
  await openApp();
  await page.getByText('Download paused.').first().waitFor();
  await captureState('first-sync-interrupted');
});
