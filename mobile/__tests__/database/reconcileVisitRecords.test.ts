import { findRecord } from '../../lib/database/recordRows';
import { updateRecord } from '../../lib/database/writeRecords';
import { deleteRecords, undoDeletion } from '../../lib/repositories/deletion';
import { reconcileVisitRecords } from '../../lib/repositories/reconcileVisitRecords';
import { restoreDeletedParents } from '../../lib/repositories/recordHierarchy';
import { createTestDatabase, insertCompletedVisit, insertRecord } from '../support/testDatabase';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

test('the income has the report’s id, amount, method and incomeDate', async () => {
  const { id } = await insertCompletedVisit(database, {
    amountPaid: 130,
    paymentMethod: 'cash',
    incomeDate: '2027-02-01',
  });

  expect(await findRecord(database, 'transaction', id)).toMatchObject({
    type: 'income',
    category: 'Services',
    amount: 130,
    method: 'cash',
    date: '2027-02-01',
    reportId: id,
  });
});

test('consistent rows cause no write', async () => {
  await insertCompletedVisit(database);
  await insertCompletedVisit(database, { amountPaid: 0 });
  await deleteRecords(database, 'visitReport', [(await insertCompletedVisit(database)).id], { isIncomeRetained: true });
  const listener = jest.fn();
  database.subscribeToCommits(listener);

  await reconcileVisitRecords(database, 'all');

  expect(listener).not.toHaveBeenCalled();
});

test('a cancelled appointment that has a report becomes completed', async () => {
  const { id } = await insertCompletedVisit(database);
  await updateRecord(database, 'appointment', id, { status: 'cancelled' });

  await reconcileVisitRecords(database, 'all');

  expect((await findRecord(database, 'appointment', id)).status).toBe('completed');
});

test('a later plain deletion does not retain income that an undone deletion retained', async () => {
  const { id, clientId } = await insertCompletedVisit(database);
  await undoDeletion(database, await deleteRecords(database, 'client', [clientId], { isIncomeRetained: true }));

  await deleteRecords(database, 'visitReport', [id]);

  expect((await findRecord(database, 'transaction', id)).deletedAt).not.toBeNull();
});

test('a non-deleted photo restores its report, appointment and client', async () => {
  const { id, clientId } = await insertCompletedVisit(database);
  await deleteRecords(database, 'client', [clientId]);
  await insertRecord(database, 'photo', { reportId: id, clientId });

  await restoreDeletedParents(database);

  expect((await findRecord(database, 'visitReport', id)).deletedAt).toBeNull();
  expect((await findRecord(database, 'appointment', id)).deletedAt).toBeNull();
  expect((await findRecord(database, 'client', clientId)).deletedAt).toBeNull();
});
