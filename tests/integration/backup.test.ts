import { describe, expect } from 'vitest';
import { buildFields } from '../../mobile/__tests__/support/recordFields';
import { insertCompletedVisit, insertRecord } from '../../mobile/__tests__/support/testDatabase';
import { createRecords, updateRecord } from '../../mobile/lib/database/writeRecords';
import { describeFailureReason } from '../../mobile/lib/domain/backup';
import { getBackupStatus, requeueFailedItems } from '../../mobile/lib/repositories/backupStatus';
import { getBackupHeadline } from '../../mobile/lib/sync/backupSummary';
import { buildApiRecord } from '../support/apiRecords';
import { createPhone, test } from './support/phone';

const OVERLONG_TEXT = 'a'.repeat(10_001);

async function getHeadlineTitle({ database, syncEngine }) {
  return getBackupHeadline(await getBackupStatus(database), syncEngine.statusStore.getState()).title;
}

async function listClientsOnNewPhone(server) {
  const { database, syncEngine } = await createPhone(server).signIn();
  await syncEngine.requestSync();
  return database.getAll('SELECT name FROM clients ORDER BY name');
}

test.for([
  ['1,000 records', 2100, ''],
  ['5 MB', 200, '語'.repeat(10_000)],
])('a backlog above %s drains in one cycle', async ([, recordCount, notes], { server, session }) => {
  await createRecords(session.database, 'client', Array(recordCount).fill(buildFields('client', { notes })));

  await session.syncEngine.requestSync();

  expect(await listClientsOnNewPhone(server)).toHaveLength(recordCount);
});

describe('a rejected record', () => {
  test('it blocks no other record', async ({ server, session }) => {
    await insertRecord(session.database, 'client', { name: 'Anna' });
    await insertRecord(session.database, 'client', { name: 'Bella', notes: OVERLONG_TEXT });
    await insertRecord(session.database, 'client', { name: 'Clara' });

    await session.syncEngine.requestSync();

    expect(await listClientsOnNewPhone(server)).toEqual([{ name: 'Anna' }, { name: 'Clara' }]);
    expect((await getBackupStatus(session.database)).failedItems).toMatchObject([{ name: 'Bella' }]);
  });

  test('it does not make two devices revert each other’s repairs', async ({ server, session }) => {
    const otherSession = await createPhone(server).signIn();
    async function runSyncRounds(roundCount) {
      for (const { syncEngine } of Array(roundCount).fill([session, otherSession]).flat())
        await syncEngine.requestSync();
    }
    const { id } = await insertCompletedVisit(session.database);
    await runSyncRounds(1);
    await updateRecord(session.database, 'visitReport', id, { amountPaid: 90, notes: OVERLONG_TEXT });
    await insertCompletedVisit(session.database, { notes: OVERLONG_TEXT });
    await runSyncRounds(4);
    const { cursor } = await session.api.pullRecords(null);

    await runSyncRounds(4);

    expect((await session.api.pullRecords(cursor)).records).toEqual([]);
  });
});

describe.for(['recordBytes', 'photoBytes'])('the storage limit %s', (limitName) => {
  async function exceedLimit(server, { database, syncEngine }) {
    server.dependencies.storageLimits[limitName] = 1;
    await insertRecord(database, 'photo');
    await database.writeTable('photos', `UPDATE photos SET localUri = 'photo.jpg'`);
    await syncEngine.requestSync();
    await expect.poll(async () => (await getBackupStatus(database)).failedItems).toHaveLength(1);
    return (await getBackupStatus(database)).failedItems;
  }

  test('it is reported as a full backup', async ({ server, session }) => {
    const [failedItem] = await exceedLimit(server, session);

    expect(await getHeadlineTitle(session)).toBe('Your backup is full');
    expect(describeFailureReason(failedItem)).toBe('Your backup is full, so this is only on this phone.');
  });

  test('Retry succeeds after it is raised', async ({ server, session }) => {
    const failedItems = await exceedLimit(server, session);
    server.dependencies.storageLimits[limitName] = 1e6;

    await requeueFailedItems(session.database, failedItems);
    await session.syncEngine.requestSync();

    await expect.poll(() => getHeadlineTitle(session)).toBe('Everything is backed up');
  });
});

test('a record type that only a newer app knows blocks no other record', async ({ server, session }) => {
  const records = [{ ...buildApiRecord('client'), recordType: 'giftCard' }, buildApiRecord('client', { name: 'Anna' })];
  await server.dependencies.repositories.records.runWithAccountLock(session.accountId, ({ usage, saveRecords }) =>
    saveRecords(records, usage),
  );

  expect(await listClientsOnNewPhone(server)).toEqual([{ name: 'Anna' }]);
});

test('a captive portal’s page does not count as a successful upload', async ({ session }) => {
  const upload = session.api.uploadPhoto(crypto.randomUUID(), async () => ({ status: 200, body: '<html></html>' }));

  await expect(upload).rejects.toMatchObject({ code: 'unexpected_response' });
});

test('a failed photo download has the server’s error code', async ({ session }) => {
  await expect(session.api.downloadPhoto(crypto.randomUUID(), 'full')).rejects.toMatchObject({ code: 'not_found' });
});
