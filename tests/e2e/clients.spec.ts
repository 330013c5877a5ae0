import type { Page } from '@playwright/test';
import { subDays } from 'date-fns';
import { buildApiRecord } from '../support/apiRecords';
import { getButton, getTextbox, openTab } from '../support/appActions';
import { expectTextboxValues, fillTextboxes } from '../support/textboxes';
import { DEVICE_TIME, expect, test } from './fixtures';

function getClientRows(page: Page) {
  return getButton(page, /Last visit|No visits yet/);
}

function buildVisit(clientId: string, elapsedDayCount: number, procedureIds: string[] = []) {
  return buildApiRecord('visitReport', {
    clientId,
    procedureIds,
    date: subDays(DEVICE_TIME, elapsedDayCount).toISOString(),
  });
}

async function openFirstClient(page: Page) {
  await openTab(page, 'Clients');
  await getClientRows(page).first().tap();
}

test('every client field reaches a second device', async ({ page, account, openApp, openSecondDevice }) => {
  const valuesByLabel = {
    Name: 'Zoë Hart',
    Phone: '+49 172 0000000',
    'Birth date': '1992-02-29',
    Allergies: 'Latex\nNickel',
    Contraindications: 'Isotretinoin',
    Notes: 'Prefers mornings',
  };
  await openApp();
  await openTab(page, 'Clients');
  await getButton(page, 'Add client').tap();
  await fillTextboxes(page, valuesByLabel);
  await page.getByLabel('Skin type').selectOption('sensitive');
  await getButton(page, 'Save client').tap();
  await expect.poll(account.pullRecords).toContainEqual(expect.objectContaining({ name: 'Zoë Hart' }));

  const secondDevice = await openSecondDevice();
  await openFirstClient(secondDevice);
  await getButton(secondDevice, 'Edit client').tap();

  await expectTextboxValues(secondDevice, valuesByLabel);
  await expect(secondDevice.getByLabel('Skin type')).toHaveValue('sensitive');
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('the birth date 1990-03-15 stays 15 March', async ({ page, account, openApp }) => {
    await account.pushRecords([buildApiRecord('client')]);
    await openApp();
    await openFirstClient(page);

    await getButton(page, 'Edit client').tap();
    await getTextbox(page, 'Birth date').fill('1990-03-15');
    await getButton(page, 'Save client').tap();

    await expect(getButton(page, 'Save client')).toBeHidden();
    await expect(page.getByText('15 Mar 1990')).toBeVisible();
    await expect.poll(account.pullRecords).toContainEqual(expect.objectContaining({ birthDate: '1990-03-15' }));
  });
});

test.describe('with two clients', () => {
  test.beforeEach(async ({ page, account, openApp }) => {
    const anna = buildApiRecord('client', { name: 'Anna Petrova' });
    const ursula = buildApiRecord('client', { name: 'Úrsula Vidal', phone: '+49 172 0000000' });
    await account.pushRecords([anna, ursula, buildVisit(anna.id, 30), buildVisit(ursula.id, 3)]);
    await openApp();
    await openTab(page, 'Clients');
  });

  test('a national prefix finds an international number', async ({ page }) => {
    await page.getByRole('searchbox').fill('0172');

    await expect(getClientRows(page)).toHaveText([/Úrsula Vidal/]);
  });

  test('sorting by last visit survives a restart', async ({ page }) => {
    await getButton(page, 'Sort clients').tap();
    await page.getByRole('radio', { name: 'Last visit' }).tap();

    await page.reload();
    await openTab(page, 'Clients');

    await expect(getClientRows(page)).toHaveText([/Úrsula Vidal/, /Anna Petrova/]);
  });

  test('a new client with a known phone number offers the existing one', async ({ page }) => {
    await getButton(page, 'Add client').tap();
    await getTextbox(page, 'Phone').fill('0049 172 000-0000');

    await getButton(page, 'Open Úrsula Vidal').tap();

    await expect(page.getByRole('heading', { name: 'Úrsula Vidal' })).toBeVisible();
  });

  test('leaving the editor with typed text asks first', async ({ page }) => {
    await getButton(page, 'Add client').tap();
    await getTextbox(page, 'Name').fill('Ida');

    await getButton(page, 'Back').tap();
    await getButton(page, 'Keep editing').tap();

    await expect(getTextbox(page, 'Name')).toHaveValue('Ida');
  });

  test('deleting a client with unsaved changes returns to the list', async ({ page }) => {
    await getClientRows(page).first().tap();
    await getButton(page, 'Edit client').tap();
    await getTextbox(page, 'Notes').fill('Moved away');

    await getButton(page, 'Delete client').tap();
    await getButton(page, 'Delete').tap();

    await expect(getClientRows(page)).toHaveText([/Úrsula Vidal/]);
  });

  test('undo restores a deleted client with the visit', async ({ page }) => {
    await getClientRows(page).first().tap();
    await getButton(page, 'Edit client').tap();
    await getButton(page, 'Delete client').tap();
    await expect(page.getByRole('dialog')).toContainText('1 visit report');
    await getButton(page, 'Delete').tap();
    await expect(getClientRows(page)).toHaveCount(1);

    await getButton(page, 'Undo').tap();

    await expect(getButton(page, /^Anna Petrova.*1 visit/)).toBeVisible();
  });
});

test.describe('a client who is due back', () => {
  test.beforeEach(async ({ page, account, openApp }) => {
    const client = buildApiRecord('client', { name: 'Ida Berg', phone: '+1 202 555 0117' });
    const peel = buildApiRecord('procedure', { name: 'Glycolic peel', repeatIntervalDays: 28 });
    await account.pushRecords([client, peel, buildVisit(client.id, 40, [peel.id])]);
    await openApp();
    await openTab(page, 'Clients');
    await page.getByRole('radio', { name: 'Due back · 1' }).tap();
  });

  test('leaves the list once booked', async ({ page }) => {
    await getButton(page, 'Book Ida Berg').tap();
    await getButton(page, 'Save appointment').tap();

    await expect(page.getByText('No one is due back')).toBeVisible();
  });

  test('leaves the list once dismissed', async ({ page }) => {
    await getButton(page, 'Dismiss Ida Berg').tap();

    await expect(page.getByText('No one is due back')).toBeVisible();
  });

  test('gets a message that names the procedure', async ({ page }) => {
    await getButton(page, 'Message Ida Berg').tap();

    await expect(page.getByRole('dialog')).toContainText('Hi Ida, it’s time for your next Glycolic peel.');
  });
});
