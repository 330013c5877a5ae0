import { randomUUID } from 'node:crypto';
import { buildRecord, editRecord, FIELDS_BY_TYPE, getTimestamp } from '../support/records.js';

export function defineSyncTests(test, expect) {
  test.for(Object.keys(FIELDS_BY_TYPE))('a pushed %s is pulled unchanged', async (recordType, { account }) => {
    const record = buildRecord(recordType);

    await account.pushRecords([record]);

    expect((await account.pullRecords()).records).toMatchObject([record]);
  });

  test('text with quotes, SQL and emoji stays text', async ({ account }) => {
    const notes = `'); DROP TABLE records; -- "$1" \\u0000 Анна 💆`;

    await account.pushRecords([buildRecord('client', { notes })]);

    expect((await account.pullRecords()).records).toMatchObject([{ notes }]);
  });

  test('a push returns the merge of two devices’ edits', async ({ account }) => {
    const client = buildRecord('client');
    await account.pushRecords([editRecord(client, 2, { notes: 'Dry skin' })]);

    const { records } = await account.pushRecords([editRecord(client, 1, { phone: '555', notes: 'Older' })]);

    expect(records).toMatchObject([{ phone: '555', notes: 'Dry skin', updatedAt: getTimestamp(2) }]);
  });

  test('a large pull is compressed', async ({ account }) => {
    await account.pushRecords([buildRecord('client', { notes: 'Dry skin. '.repeat(500) })]);

    const response = await account.request.get('/sync/pull').set('Accept-Encoding', 'gzip');

    expect(response.headers['content-encoding']).toBe('gzip');
  });

  test('a repeated push does not advance the cursor', async ({ account }) => {
    const records = [
      editRecord(buildRecord('client'), 1, { allergies: 'Latex' }, ['allergies:Latex']),
      buildRecord('photo'),
    ];
    await account.pushRecords(records);
    const { cursor } = await account.pullRecords();

    await account.pushRecords(records);

    expect(await account.pullRecords(cursor)).toMatchObject({ records: [], cursor });
  });

  test('pushing pulled records back changes nothing', async ({ account }) => {
    await account.pushRecords(Object.keys(FIELDS_BY_TYPE).map((recordType) => buildRecord(recordType)));
    const { records, cursor } = await account.pullRecords();

    expect((await account.pushRecords(records)).rejectedRecords).toEqual([]);
    expect((await account.pullRecords(cursor)).records).toEqual([]);
  });

  test('the cursor of an empty page finds a later push that has an old updatedAt', async ({ account }) => {
    const { cursor } = await account.pullRecords();

    await account.pushRecords([buildRecord('client', { createdAt: '1960-01-01T00:00:00.000Z' })]);

    expect((await account.pullRecords(cursor)).records).toHaveLength(1);
  });

  test('a pull pages by 1,000 records', async ({ account }) => {
    await account.pushRecords([buildRecord('product')]);
    await account.pushRecords(Array.from({ length: 1000 }, () => buildRecord('client')));

    const firstPage = await account.pullRecords();
    const secondPage = await account.pullRecords(firstPage.cursor);

    expect([firstPage.records.length, firstPage.hasMore]).toEqual([1000, true]);
    expect([secondPage.records.length, secondPage.hasMore]).toEqual([1, false]);
  });

  test('a deletion is pulled as a tombstone', async ({ account }) => {
    const client = buildRecord('client');
    await account.pushRecords([client]);
    const { cursor } = await account.pullRecords();

    await account.pushRecords([editRecord(client, 1, { deletedAt: getTimestamp(1) })]);

    expect((await account.pullRecords(cursor)).records).toMatchObject([{ deletedAt: getTimestamp(1) }]);
  });

  test('records of different types can share an id', async ({ account }) => {
    const id = randomUUID();

    await account.pushRecords([buildRecord('appointment', { id }), buildRecord('visitReport', { id })]);

    expect((await account.pullRecords()).records).toHaveLength(2);
  });

  test('a pushed ownerId and remotePath are ignored', async ({ account }) => {
    await account.pushRecords([buildRecord('photo', { ownerId: randomUUID(), remotePath: '/photos/other' })]);

    expect((await account.pullRecords()).records).toMatchObject([{ ownerId: account.accountId, remotePath: null }]);
  });

  test('device-only fields are not stored', async ({ account }) => {
    await account.pushRecords([buildRecord('photo', { localUri: 'photo.jpg' })]);

    expect((await account.pullRecords()).records[0]).not.toHaveProperty('localUri');
  });

  test('both responses carry the server’s time', async ({ account }) => {
    expect((await account.pushRecords([])).serverTime).toBe(getTimestamp(0));
    expect((await account.pullRecords()).serverTime).toBe(getTimestamp(0));
  });
}
