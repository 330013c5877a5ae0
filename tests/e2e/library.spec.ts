import type { Page } from '@playwright/test';
import { buildApiRecord } from '../support/apiRecords';
import { getButton, openTab } from '../support/appActions';
import { expectTextboxValues, fillTextboxes } from '../support/textboxes';
import { expect, test } from './fixtures';

async function openProducts(page: Page) {
  await openTab(page, 'Library');
  await page.getByRole('radio', { name: 'Products' }).tap();
}

test('every procedure field reaches a second device', async ({ page, account, openApp, openSecondDevice }) => {
  const valuesByLabel = {
    'Procedure name': 'Enzyme peel',
    'Default duration': '45',
    'Default price': '80.50',
    Description: 'Two layers',
    'Repeat every': '3',
    Aftercare: 'Wear SPF 50',
  };
  await account.pushRecords([buildApiRecord('product', { name: 'Papain gel' })]);
  await openApp();
  await openTab(page, 'Library');
  await getButton(page, 'Add your first procedure').tap();
  await fillTextboxes(page, valuesByLabel);
  await page.getByRole('radio', { name: 'Months' }).tap();
  await getButton(page, 'Add products').tap();
  await page.getByRole('checkbox', { name: 'Papain gel' }).tap();
  await getButton(page, 'Done').tap();
  await getButton(page, 'Save procedure').tap();
  await expect.poll(account.pullRecords).toContainEqual(expect.objectContaining({ name: 'Enzyme peel' }));

  const secondDevice = await openSecondDevice();
  await openTab(secondDevice, 'Library');
  await getButton(secondDevice, /^Enzyme peel/).tap();

  await expectTextboxValues(secondDevice, valuesByLabel);
  await expect(secondDevice.getByRole('radio', { name: 'Months' })).toBeChecked();
  await expect(getButton(secondDevice, 'Remove Papain gel')).toBeVisible();
});

test('every product field reaches a second device', async ({ page, account, openApp, openSecondDevice }) => {
  const valuesByLabel = {
    'Product name': 'Vitamin cocktail',
    Manufacturer: 'Nordmed',
    Category: 'Mesotherapy',
    'Unit cost': '0.0125',
    'Active ingredients': 'Biotin, peptides',
    Notes: 'Keep cold',
  };
  await openApp();
  await openProducts(page);
  await getButton(page, 'Add your first product').tap();
  await fillTextboxes(page, valuesByLabel);
  await page.getByRole('combobox', { name: 'Unit' }).selectOption('ampoule');
  await getButton(page, 'Save product').tap();
  await expect.poll(account.pullRecords).toContainEqual(expect.objectContaining({ name: 'Vitamin cocktail' }));

  const secondDevice = await openSecondDevice();
  await openProducts(secondDevice);
  await getButton(secondDevice, /^Vitamin cocktail/).tap();

  await expectTextboxValues(secondDevice, valuesByLabel);
  await expect(secondDevice.getByRole('combobox', { name: 'Unit' })).toHaveValue('ampoule');
});

test('a product that is created in the picker is selected', async ({ page, openApp }) => {
  await openApp();
  await openTab(page, 'Library');
  await getButton(page, 'Add your first procedure').tap();
  await getButton(page, 'Add products').tap();

  await page.getByRole('searchbox').fill('Papain gel');
  await getButton(page, 'New product').tap();
  await getButton(page, 'Save product').tap();

  await expect(page.getByRole('checkbox', { name: 'Papain gel' })).toBeChecked();
});

test.describe('a deleted procedure', () => {
  test.beforeEach(async ({ page, account, openApp }) => {
    const client = buildApiRecord('client', { name: 'Ida Berg' });
    const peel = buildApiRecord('procedure', { name: 'Glycolic peel' });
    await account.pushRecords([
      client,
      peel,
      buildApiRecord('visitReport', { clientId: client.id, procedureIds: [peel.id] }),
    ]);
    await openApp();
    await openTab(page, 'Library');
    await getButton(page, /^Glycolic peel/).tap();
    await getButton(page, 'Delete procedure').tap();
    await page.getByText('No procedures yet').waitFor();
  });

  test('stays in the visit history as "(deleted) name"', async ({ page }) => {
    await openTab(page, 'Clients');
    await getButton(page, /^Ida Berg/).tap();

    await expect(getButton(page, /\(deleted\) Glycolic peel/)).toBeVisible();
  });

  test('returns to the list on undo', async ({ page }) => {
    await getButton(page, 'Undo').tap();

    await expect(getButton(page, /^Glycolic peel/)).toBeVisible();
  });
});
