import { MIGRATIONS } from '../../lib/database/migrations';
import { openDatabase } from '../../lib/database/openDatabase';
import { listProductBatches } from '../../lib/repositories/productBatches';
import { createTestConnection, createTestDatabase, insertRecord } from '../support/testDatabase';

function runFailingTransaction(database) {
  return database.runTransaction(async (database) => {
    await insertRecord(database, 'client', { name: 'Rolled back' });
    throw new Error('Expected failure');
  });
}

test('a failed transaction rolls back its writes, but not a concurrent write', async () => {
  const database = await createTestDatabase();

  await Promise.allSettled([runFailingTransaction(database), insertRecord(database, 'client', { name: 'Committed' })]);

  expect(await database.getAll('SELECT name FROM clients')).toEqual([{ name: 'Committed' }]);
});

test('a commit notifies listeners once, with every changed table', async () => {
  const database = await createTestDatabase();
  const listener = jest.fn();
  database.subscribeToCommits(listener);

  await database.runTransaction(async (database) => {
    await insertRecord(database, 'client');
    await insertRecord(database, 'product');
  });

  expect(listener.mock.calls).toEqual([[new Set(['clients', 'products'])]]);
});

test('a rollback notifies no listener', async () => {
  const database = await createTestDatabase();
  const listener = jest.fn();
  database.subscribeToCommits(listener);

  await expect(runFailingTransaction(database)).rejects.toThrow('Expected failure');

  expect(listener).not.toHaveBeenCalled();
});

describe('migrations', () => {
  const context = { accountId: 'account', createId: () => 'client', getDeviceTime: Date.now };

  test('a later migration runs on existing data', async () => {
    const connection = await createTestConnection();
    await insertRecord(await openDatabase(connection, context), 'client', { name: 'Anna' });

    const database = await openDatabase(connection, context, [...MIGRATIONS, 'ALTER TABLE clients ADD nickname TEXT']);

    expect(await database.getAll('SELECT name, nickname FROM clients')).toEqual([{ name: 'Anna', nickname: null }]);
  });

  test('a database of schema 1 lists its batches after the upgrade', async () => {
    const connection = await createTestConnection();
    const oldDatabase = await openDatabase(connection, context, MIGRATIONS.slice(0, 1));
    const report = await insertRecord(oldDatabase, 'visitReport');
    await insertRecord(oldDatabase, 'productUsage', { reportId: report.id, productId: 'peel', batch: 'GL-1' });

    const database = await openDatabase(connection, context);

    expect(await listProductBatches(database, 'peel')).toMatchObject([{ batch: 'GL-1', clientCount: 1 }]);
  });

  test('a database from a newer app version is refused', async () => {
    const connection = await createTestConnection();
    await connection.executeScript('PRAGMA user_version = 1000');

    await expect(openDatabase(connection, context)).rejects.toThrow('received 1000');
  });
});
