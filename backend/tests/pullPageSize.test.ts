import { expect } from 'vitest';
import { test } from './support/deployment.js';
import { buildRecord } from './support/records.js';

test('a page of 400 KB records ends with the one that reaches 5 MB', async ({ account }) => {
  const text = 'a'.repeat(200_000);
  for (let index = 0; index < 15; index += 1) {
    await account.pushRecords([buildRecord('client', { allergies: text, contraindications: text })]);
  }

  const firstPage = await account.pullRecords();
  const secondPage = await account.pullRecords(firstPage.cursor);

  expect([firstPage.records.length, firstPage.hasMore]).toEqual([13, true]);
  expect([secondPage.records.length, secondPage.hasMore]).toEqual([2, false]);
});
