import { deleteRecords } from '../../lib/repositories/deletion';
import { listBatchClients, listProductBatches } from '../../lib/repositories/productBatches';
import { createTestDatabase, insertCompletedVisit, insertRecord } from '../support/testDatabase';

const JANUARY_DATE = '2027-01-10T10:00:00.000Z';
const MARCH_DATE = '2027-03-10T10:00:00.000Z';

let database;
let productId;

beforeEach(async () => {
  database = await createTestDatabase();
  productId = (await insertRecord(database, 'product', { unit: 'ml' })).id;
});

async function insertUsage(usageFields, reportFields = {}) {
  const report = await insertCompletedVisit(database, reportFields);
  return insertRecord(database, 'productUsage', { reportId: report.id, productId, ...usageFields });
}

describe('listProductBatches', () => {
  test('lists the most recently used batch first', async () => {
    await insertUsage({ batch: 'A1' }, { date: JANUARY_DATE });
    await insertUsage({ batch: 'B2' }, { date: MARCH_DATE });

    expect(await listProductBatches(database, productId)).toMatchObject([
      { batch: 'B2', lastUsedAt: MARCH_DATE },
      { batch: 'A1', lastUsedAt: JANUARY_DATE },
    ]);
  });

  test('merges batch numbers that differ in case, spaces or dashes', async () => {
    await insertUsage({ batch: 'gl 2291' }, { date: JANUARY_DATE });
    await insertUsage({ batch: 'GL-2291' }, { date: MARCH_DATE });

    expect(await listProductBatches(database, productId)).toMatchObject([{ batch: 'GL-2291', clientCount: 2 }]);
  });

  test('counts a returning client once', async () => {
    const client = await insertRecord(database, 'client');
    await insertUsage({ batch: 'A1' }, { clientId: client.id });
    await insertUsage({ batch: 'A1' }, { clientId: client.id });

    expect(await listProductBatches(database, productId)).toMatchObject([{ clientCount: 1 }]);
  });

  test('groups the usages without a batch number', async () => {
    await insertUsage({ batch: null });

    expect(await listProductBatches(database, productId)).toMatchObject([{ id: '', batch: null, clientCount: 1 }]);
  });

  test('omits a deleted usage', async () => {
    const usage = await insertUsage({ batch: 'A1' });
    await deleteRecords(database, 'productUsage', [usage.id]);

    expect(await listProductBatches(database, productId)).toEqual([]);
  });
});

describe('listBatchClients', () => {
  test('returns the client, date and quantity', async () => {
    const client = await insertRecord(database, 'client', { name: 'Ida Berg', phone: '555 0117' });
    await insertUsage({ batch: 'a-1', quantity: 1.5 }, { clientId: client.id, date: MARCH_DATE });

    expect(await listBatchClients(database, productId, 'A1')).toMatchObject([
      { name: 'Ida Berg', phone: '555 0117', usages: [{ date: MARCH_DATE, quantity: 1.5, unit: 'ml' }] },
    ]);
  });

  test('lists a returning client once, with each date', async () => {
    const client = await insertRecord(database, 'client');
    await insertUsage({ batch: 'A1' }, { clientId: client.id, date: JANUARY_DATE });
    await insertUsage({ batch: 'A1' }, { clientId: client.id, date: MARCH_DATE });

    expect(await listBatchClients(database, productId, 'A1')).toMatchObject([
      { usages: [{ date: MARCH_DATE }, { date: JANUARY_DATE }] },
    ]);
  });

  test('omits other batches and other products', async () => {
    const otherProduct = await insertRecord(database, 'product');
    await insertUsage({ batch: 'B2' });
    await insertUsage({ batch: 'A1', productId: otherProduct.id });

    expect(await listBatchClients(database, productId, 'A1')).toEqual([]);
  });

  test('keeps the unit that the usage was recorded in', async () => {
    await insertUsage({ batch: 'A1', unit: 'ampoule' });

    expect(await listBatchClients(database, productId, 'A1')).toMatchObject([{ usages: [{ unit: 'ampoule' }] }]);
  });

  test('includes a usage whose client has not been synced', async () => {
    await insertUsage({ batch: 'A1' }, { clientId: database.createId() });

    expect(await listBatchClients(database, productId, 'A1')).toMatchObject([{ name: null }]);
  });
});
