import type { Page } from '@playwright/test';
import { buildApiRecord } from '../support/apiRecords';
import { getButton, getTextbox, openTab } from '../support/appActions';
import { getBlock, getSlot, measureTopDistance } from '../support/calendarActions';
import { getBox } from '../support/touchGestures';
import { expect, test } from './fixtures';

const anna = buildApiRecord('client', { name: 'Anna Petrova' });
const cleansing = buildApiRecord('procedure', { name: 'Cleansing', durationMin: 30, price: 50 });
const peel = buildApiRecord('procedure', { name: 'Peel', durationMin: 45, price: 80 });

function selectProcedure(page: Page, name: string) {
  return page.getByRole('checkbox', { name, exact: true }).tap();
}

test('a fresh account books a new client in a tapped slot', { tag: '@acceptance-01' }, async ({ page, openApp }) => {
  await openApp();
  await expect(page.getByText('No appointments — tap a slot to book')).toBeVisible();

  await getSlot(page, '10:00').tap();
  await getButton(page, 'New client').tap();
  await getTextbox(page, 'Client name').fill('Test A');
  await getButton(page, 'New procedure').tap();
  await getTextbox(page, 'Procedure name').fill('Facial');
  await getTextbox(page, 'Default duration').fill('60');
  await getTextbox(page, 'Default price').fill('70');
  await getButton(page, 'Save procedure').tap();
  await getButton(page, 'Save appointment').tap();

  const block = getBlock(page, 'Test A, 10:00 – 11:00, Facial');
  await expect(block).toBeVisible();
  expect(await measureTopDistance(block, getSlot(page, '10:00'))).toBeLessThan(2);
  const { y, height } = await getBox(block);
  expect(Math.abs(y + height - (await getBox(getSlot(page, '11:00'))).y)).toBeLessThan(2);
  await openTab(page, 'Clients');
  await expect(getButton(page, /Test A.*No visits/)).toBeVisible();
});

test('confirming an overlap keeps both appointments', { tag: '@acceptance-02' }, async ({ page, account, openApp }) => {
  const start = new Date(2027, 2, 17, 10).toISOString();
  const appointment = buildApiRecord('appointment', { clientId: anna.id, start, durationMin: 60 });
  await account.pushRecords([anna, buildApiRecord('client', { name: 'Maria Keller' }), peel, appointment]);
  await openApp();

  await getButton(page, 'New appointment').tap();
  await getButton(page, 'Maria Keller').tap();
  await selectProcedure(page, 'Peel');
  await page.getByLabel('Start', { exact: true }).fill('10:30');
  await expect(page.getByRole('alert')).toHaveText(/Overlaps Anna Petrova, 10:00 – 11:00/);
  await getButton(page, 'Save appointment').tap();
  await getButton(page, 'Book anyway').tap();

  await expect(getBlock(page, 'Maria Keller, 10:30 – 11:15')).toBeVisible();
  await expect(getBlock(page, 'Anna Petrova, 10:00 – 11:00')).toBeVisible();
});

test(
  'two procedures add up their durations and prices',
  { tag: '@acceptance-03' },
  async ({ page, account, openApp }) => {
    await account.pushRecords([cleansing, peel]);
    await openApp();

    await getSlot(page, '10:00').tap();
    await selectProcedure(page, 'Cleansing');
    await selectProcedure(page, 'Peel');

    await expect(getTextbox(page, 'Duration')).toHaveValue('75');
    await expect(getTextbox(page, 'Price')).toHaveValue('130');
  },
);

test('the editor warns about allergies', { tag: '@acceptance-09' }, async ({ page, account, openApp }) => {
  await account.pushRecords([buildApiRecord('client', { name: 'Úrsula Vega', allergies: 'Lidocaine' })]);
  await openApp();

  await getSlot(page, '10:00').tap();
  await page.getByRole('searchbox', { name: 'Search clients' }).fill('ursula');
  await getButton(page, 'Úrsula Vega').tap();

  await expect(page.getByRole('alert')).toHaveText(/Allergies Lidocaine/);
});

test('a returning client is booked in four taps', async ({ page, account, openApp }) => {
  const otherClients = Array.from({ length: 20 }, (_, index) => buildApiRecord('client', { name: `Ada ${index}` }));
  const otherProcedures = Array.from({ length: 20 }, (_, index) => buildApiRecord('procedure', { name: `A${index}` }));
  const date = new Date(2027, 1, 17, 10).toISOString();
  const lastVisit = buildApiRecord('visitReport', { clientId: anna.id, date, procedureIds: [peel.id] });
  await account.pushRecords([...otherClients, ...otherProcedures, anna, peel, lastVisit]);
  await openApp();

  await getSlot(page, '11:30').tap();
  await getButton(page, 'Anna Petrova').tap();
  await selectProcedure(page, 'Peel');
  await getButton(page, 'Save appointment').tap();

  await expect(getBlock(page, 'Anna Petrova, 11:30 – 12:15, Peel')).toBeVisible();
});

test('a tap between two hours snaps to the slot length', async ({ page, account, openApp }) => {
  await account.pushRecords([buildApiRecord('settings', { id: account.accountId, slotMinutes: 15 })]);
  await openApp();
  await expect(getSlot(page, '10:00')).toBeInViewport();
  const slot = await getBox(getSlot(page, '10:00'));

  await page.touchscreen.tap(slot.x + 100, slot.y + 1.5 * slot.height);

  await expect(page.getByLabel('Start', { exact: true })).toHaveValue('10:15');
});
