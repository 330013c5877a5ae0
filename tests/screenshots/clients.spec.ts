import { addDays, subDays } from 'date-fns';
import { buildApiRecord } from '../support/apiRecords';
import { getButton, getTextbox, openTab } from '../support/appActions';
import { test } from './fixtures';

const LONG_NAME =
  'Maria Alexandra Wolfeschlegelsteinhausen-Bergerdorff de la Santísima Trinidad y Fernández de Córdoba';

test('client list', async ({ page, account, deviceTime, openApp, captureState }) => {
  await account.seedPractice(deviceTime);
  await openApp();
  await openTab(page, 'Clients');
  await page.getByText('42 clients').waitFor();
  await captureState('clients');

  await page.getByRole('radio', { name: 'Birthdays' }).tap();
  await captureState('clients-birthdays');

  await page.getByRole('radio', { name: 'Due back' }).tap();
  await captureState('clients-due-back');

  await getButton(page, /^Message/)
    .first()
    .tap();
  await captureState('clients-due-back-message');

  await getButton(page, 'Close').tap();
  await page.getByRole('radio', { name: 'All' }).tap();
  await page.getByRole('searchbox').fill('qqqq');
  await captureState('clients-no-results');

  await getButton(page, 'Sort clients').tap();
  await captureState('clients-sort');
});

test('client card', async ({ page, account, deviceTime, openApp, captureState }) => {
  await account.seedPractice(deviceTime);
  await openApp();
  await openTab(page, 'Clients');
  await getButton(page, /^Anna Petrova.*Last visit/).tap();
  await captureState('client-card');

  await page.getByText('Profile').evaluate((heading) => heading.scrollIntoView());
  await captureState('client-card-history');

  await getButton(page, 'All photos').tap();
  await captureState('client-gallery');

  await getButton(page, 'Back').tap();
  await getButton(page, 'Edit client').tap();
  await captureState('client-editor');

  await getButton(page, 'Delete client').tap();
  await captureState('client-delete');
});

test('first client', async ({ page, openApp, captureState }) => {
  await openApp();
  await openTab(page, 'Clients');
  await page.context().setOffline(true);
  await captureState('clients-empty-offline');

  await getButton(page, 'Add client').tap();
  await getTextbox(page, 'Phone').fill('none');
  await getButton(page, 'Save client').tap();
  await captureState('client-editor-invalid');

  await getTextbox(page, 'Name').fill('Ida Berg');
  await getTextbox(page, 'Phone').fill('+1 202 555 0117');
  await getButton(page, 'Save client').tap();
  await captureState('client-card-empty');

  await getButton(page, 'Back').tap();
  await getButton(page, 'Add client').tap();
  await getTextbox(page, 'Name').fill('berg ida');
  await captureState('client-editor-duplicate');
});

test('client with long values', async ({ page, account, deviceTime, openApp, captureState }) => {
  const client = buildApiRecord('client', {
    name: LONG_NAME,
    phone: '+1 202 555 0199',
    birthDate: '1990-03-20',
    skinType: 'combination',
    allergies: 'Lidocaine\nLatex\nSalicylic acid',
    notes: 'Prefers fragrance-free products and a quiet room. '.repeat(10),
  });
  const procedure = buildApiRecord('procedure', { name: LONG_NAME });
  const visitFields = { clientId: client.id, procedureIds: [procedure.id] };
  await account.pushRecords([
    client,
    procedure,
    buildApiRecord('visitReport', {
      ...visitFields,
      date: subDays(deviceTime, 200).toISOString(),
      amountPaid: 1_250_000,
    }),
    ...[7, 14, 21, 28].map((dayCount) =>
      buildApiRecord('appointment', { ...visitFields, start: addDays(deviceTime, dayCount).toISOString() }),
    ),
  ]);
  await openApp();
  await openTab(page, 'Clients');
  await captureState('clients-long');

  await getButton(page, /^Maria.*Last visit/).tap();
  await captureState('client-card-long');

  await page.getByText('Profile').evaluate((heading) => heading.scrollIntoView());
  await captureState('client-card-long-history');
});
