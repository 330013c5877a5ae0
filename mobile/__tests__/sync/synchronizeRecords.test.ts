import { findRecord } from '../../lib/database/recordRows';
import { getSyncMetadata } from '../../lib/database/syncMetadata';
import { createRecords, updateRecord } from '../../lib/database/writeRecords';
import { listPendingRecords, resetSyncState } from '../../lib/sync/pendingRecords';
import { synchronizeRecords } from '../../lib/sync/synchronizeRecords';
import { buildPullResponse, buildPushResponse, createFakeAccountApi } from '../support/fakeAccountApi';
import { buildFields } from '../support/recordFields';
import { createTestDatabase, insertCompletedVisit, insertRecord } from '../support/testDatabase';

const REJECTION = { rejectedRecords: [{ index: 0, message: 'name: too long' }] };

let database;
let api;
let client;

const getClient = () => findRecord(database, 'client', client.id);
const renameClient = (name) => updateRecord(database, 'client', client.id, { name });

beforeEach(async () => {
  database = await createTestDatabase();
  api = createFakeAccountApi();
  client = await insertRecord(database, 'client');
});

describe('push', () => {
  test('sends children before their parents', async () => {
    const report = await insertCompletedVisit(database, { clientId: client.id });
    await insertRecord(database, 'photo', { reportId: report.id });

    const records = await listPendingRecords(database);

    expect(records.map((record) => record.recordType)).toEqual([
      'photo',
      'transaction',
      'visitReport',
      'appointment',
      'client',
    ]);
  });

  test.each(['syncState', 'localUri', 'uploadState'])('does not send %s', async (fieldName) => {
    await insertRecord(database, 'photo');

    const [photo] = await listPendingRecords(database);

    expect(photo).not.toHaveProperty(fieldName);
  });

  test('replaces the row with the winning record', async () => {
    api.pushRecords.mockImplementation(async ([record]) =>
      buildPushResponse({ records: [{ ...record, name: 'Winner' }] }),
    );

    await synchronizeRecords(database, api);

    expect(await getClient()).toMatchObject({ name: 'Winner', syncState: 'synced' });
  });

  test('keeps a row pending that was edited during the request', async () => {
    api.pushRecords.mockImplementation(async (records) => {
      await renameClient('Edited');
      return buildPushResponse({ records });
    });

    await synchronizeRecords(database, api);

    expect(await getClient()).toMatchObject({ name: 'Edited', syncState: 'pending' });
  });

  test('stops at the first failed request and leaves every row pending', async () => {
    await createRecords(database, 'product', Array(1000).fill(buildFields('product')));
    api.pushRecords.mockRejectedValue(new Error('Request failed'));

    await expect(synchronizeRecords(database, api)).rejects.toThrow('Request failed');

    expect(api.pushRecords).toHaveBeenCalledTimes(1);
    expect(await listPendingRecords(database)).toHaveLength(1001);
  });

  test('marks a rejected record with the server’s message', async () => {
    api.pushRecords.mockResolvedValue(buildPushResponse(REJECTION));

    await synchronizeRecords(database, api);

    expect(await getClient()).toMatchObject({ syncState: 'error', syncError: 'name: too long' });
  });

  test('an edit makes a rejected record pending again', async () => {
    api.pushRecords.mockResolvedValue(buildPushResponse(REJECTION));
    await synchronizeRecords(database, api);

    await renameClient('Shorter');

    expect(await getClient()).toMatchObject({ syncState: 'pending', syncError: null });
  });
});

describe('pull', () => {
  const buildRemotePage = () => buildPullResponse({ records: [{ ...client, recordType: 'client', name: 'Remote' }] });

  test('replaces a synced row even when updatedAt is unchanged', async () => {
    api.pullRecords.mockResolvedValue(buildRemotePage());

    await synchronizeRecords(database, api);

    expect((await getClient()).name).toBe('Remote');
  });

  test('replaces a synced row when only a field’s timestamp differs', async () => {
    const fieldUpdatedAt = { name: client.updatedAt };
    api.pullRecords.mockResolvedValue(
      buildPullResponse({ records: [{ ...client, recordType: 'client', fieldUpdatedAt }] }),
    );

    await synchronizeRecords(database, api);

    expect((await getClient()).fieldUpdatedAt).toEqual(fieldUpdatedAt);
  });

  test('skips a pending row', async () => {
    api.pullRecords.mockImplementation(() => renameClient('Local').then(buildRemotePage));

    await synchronizeRecords(database, api);

    expect((await getClient()).name).toBe('Local');
  });

  test('skips a rejected row', async () => {
    api.pushRecords.mockResolvedValue(buildPushResponse(REJECTION));
    api.pullRecords.mockResolvedValue(buildRemotePage());

    await synchronizeRecords(database, api);

    expect((await getClient()).name).toBe(client.name);
  });

  test('resumes after the last stored page', async () => {
    api.pullRecords.mockResolvedValueOnce(buildPullResponse({ cursor: 'first-cursor', hasMore: true }));
    api.pullRecords.mockRejectedValueOnce(new Error('Request failed'));
    await expect(synchronizeRecords(database, api)).rejects.toThrow();

    await synchronizeRecords(database, api);

    expect(api.pullRecords).toHaveBeenLastCalledWith('first-cursor');
  });

  test('stores the difference between the server’s and the device’s clock', async () => {
    const skewedDatabase = await createTestDatabase({ getDeviceTime: () => Date.parse('2027-03-01T10:00Z') });
    api.pullRecords.mockResolvedValue(buildPullResponse({ serverTime: '2027-03-01T09:00:00.000Z' }));

    await synchronizeRecords(skewedDatabase, api);

    expect((await getSyncMetadata(skewedDatabase)).serverOffsetMs).toBe(-3_600_000);
  });
});

describe('a record that equals its row', () => {
  async function listChangedTables() {
    const listener = jest.fn();
    database.subscribeToCommits(listener);
    await synchronizeRecords(database, api);
    return listener.mock.calls.flatMap(([changedTables]) => [...changedTables]);
  }

  test('marks the pushed row as synced', async () => {
    await synchronizeRecords(database, api);

    expect(await getClient()).toEqual({ ...client, syncState: 'synced' });
  });

  test('reports only a change of sync state after a push', async () => {
    expect(new Set(await listChangedTables())).toEqual(new Set(['syncState', 'syncMetadata']));
  });

  test('reports no change of its table after a pull', async () => {
    await synchronizeRecords(database, api);
    api.pullRecords.mockResolvedValue(buildPullResponse({ records: [{ ...client, recordType: 'client' }] }));

    expect(await listChangedTables()).not.toContain('clients');
  });
});

describe('repair', () => {
  async function buildPageWithDeletedParent() {
    await insertRecord(database, 'appointment', { clientId: client.id });
    return buildPullResponse({ records: [{ ...client, recordType: 'client', deletedAt: client.createdAt }] });
  }

  test('restores a pulled deletion of a client who has an appointment', async () => {
    api.pullRecords.mockResolvedValue(await buildPageWithDeletedParent());

    await synchronizeRecords(database, api);

    expect(await getClient()).toMatchObject({ deletedAt: null, syncState: 'pending' });
  });

  test('is deferred to the next cycle while a row is pending', async () => {
    api.pullRecords.mockImplementationOnce(buildPageWithDeletedParent);

    await synchronizeRecords(database, api);
    expect((await getClient()).deletedAt).not.toBeNull();

    await synchronizeRecords(database, api);
    expect((await getClient()).deletedAt).toBeNull();
  });
});

test('after sign-in, a sync pushes every row unchanged and pulls from the start', async () => {
  await synchronizeRecords(database, api);

  await resetSyncState(database);
  await synchronizeRecords(database, api);

  expect(api.pushRecords.mock.calls[1]).toEqual(api.pushRecords.mock.calls[0]);
  expect(api.pullRecords).toHaveBeenLastCalledWith(null);
});
