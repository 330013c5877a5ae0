import { createFormatters } from '../../lib/domain/locale';
import { buildClientDocument } from '../../lib/export/clientDocument';
import { getClientHistoryExport } from '../../lib/repositories/exports';
import { createTestDatabase, insertCompletedVisit, insertRecord } from '../support/testDatabase';

let history;

beforeAll(async () => {
  const database = await createTestDatabase();
  const client = await insertRecord(database, 'client', { name: '<b>Zoë</b>', allergies: 'Latex' });
  const product = await insertRecord(database, 'product', { name: 'Gel' });
  const report = await insertCompletedVisit(database, { clientId: client.id, notes: 'Slight redness' });
  await insertRecord(database, 'productUsage', { reportId: report.id, productId: product.id, batch: 'L42' });
  await insertRecord(database, 'photo', { reportId: report.id, clientId: client.id });
  await insertRecord(database, 'appointment', { clientId: client.id, status: 'cancelled' });
  await insertCompletedVisit(database, { notes: 'Another client' });
  history = await getClientHistoryExport(database, client);
});

function buildMarkup(sections = {}) {
  return buildClientDocument({
    ...history,
    includesPhotos: true,
    includesNotes: true,
    includesPayments: true,
    photoDataUris: new Map(),
    formatters: createFormatters({ languageTag: 'en-GB', decimalSeparator: '.', uses24HourClock: true }, 'EUR'),
    exportDate: new Date(2027, 2, 20),
    ...sections,
  });
}

test.each(['Latex', 'Gel · Batch L42', '2 ml', 'Cancelled'])('the history includes “%s”', (expectedText) => {
  expect(buildMarkup()).toContain(expectedText);
});

test('the history excludes another client’s visit', () => {
  expect(buildMarkup()).not.toContain('Another client');
});

test('the client’s name stays text', () => {
  expect(buildMarkup()).toContain('<h1>&lt;b&gt;Zoë&lt;/b&gt;</h1>');
});

test.each([
  ['includesNotes', 'Slight redness'],
  ['includesPayments', '€130.00'],
  ['includesPhotos', 'Photo not available'],
])('%s controls “%s”', (sectionName, text) => {
  expect(buildMarkup()).toContain(text);
  expect(buildMarkup({ [sectionName]: false })).not.toContain(text);
});
