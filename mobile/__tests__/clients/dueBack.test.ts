import { addDays, subDays } from 'date-fns';
import { selectDueClients } from '../../lib/domain/dueBack';
import { deleteRecords } from '../../lib/repositories/deletion';
import { getDueBack, setDueBackDismissed } from '../../lib/repositories/dueBack';
import { createTestDatabase, insertCompletedVisit, insertRecord } from '../support/testDatabase';

const TODAY = new Date(2027, 2, 17, 12);

let database;
let client;
let peel;

beforeEach(async () => {
  database = await createTestDatabase({ getDeviceTime: () => TODAY.getTime() });
  client = await insertRecord(database, 'client');
  peel = await insertRecord(database, 'procedure', { name: 'Peel', repeatIntervalDays: 28 });
});

function insertVisit(procedure, date) {
  return insertCompletedVisit(database, {
    clientId: client.id,
    procedureIds: [procedure.id],
    date: date.toISOString(),
  });
}

async function findDueBack(today = TODAY) {
  return (await getDueBack(database, today))[client.id];
}

test('a client is due on the day that the interval ends', async () => {
  await insertVisit(peel, subDays(TODAY, 28));

  expect(await findDueBack()).toEqual({ procedureIds: [peel.id], procedureNames: ['Peel'], overdueDayCount: 0 });
});

test('a client is not due a day earlier', async () => {
  await insertVisit(peel, subDays(TODAY, 27));

  expect(await findDueBack()).toBeUndefined();
});

test('a procedure without an interval never falls due', async () => {
  await insertVisit(await insertRecord(database, 'procedure'), subDays(TODAY, 400));

  expect(await findDueBack()).toBeUndefined();
});

describe('a client whose 28-day peel was 40 days ago', () => {
  beforeEach(() => insertVisit(peel, subDays(TODAY, 40)));

  test('is not due after an early repeat', async () => {
    await insertVisit(peel, subDays(TODAY, 20));

    expect(await findDueBack()).toBeUndefined();
  });

  test('stays due after another procedure within the interval', async () => {
    await insertVisit(await insertRecord(database, 'procedure'), subDays(TODAY, 20));

    expect(await findDueBack()).toMatchObject({ overdueDayCount: 12 });
  });

  test('is not due after choosing another procedure past the interval', async () => {
    await insertVisit(await insertRecord(database, 'procedure'), subDays(TODAY, 5));

    expect(await findDueBack()).toBeUndefined();
  });

  test('is not due with a scheduled appointment', async () => {
    await insertRecord(database, 'appointment', { clientId: client.id, start: addDays(TODAY, 3).toISOString() });

    expect(await findDueBack()).toBeUndefined();
  });

  test('is not due while yesterday’s appointment awaits its report', async () => {
    await insertRecord(database, 'appointment', { clientId: client.id, start: subDays(TODAY, 1).toISOString() });

    expect(await findDueBack()).toBeUndefined();
  });

  test('stays due with an unreported appointment from before that peel', async () => {
    await insertRecord(database, 'appointment', { clientId: client.id, start: subDays(TODAY, 90).toISOString() });

    expect(await findDueBack()).toMatchObject({ overdueDayCount: 12 });
  });

  test('stays due with a cancelled appointment', async () => {
    const start = addDays(TODAY, 3).toISOString();
    await insertRecord(database, 'appointment', { clientId: client.id, start, status: 'cancelled' });

    expect(await findDueBack()).toMatchObject({ overdueDayCount: 12 });
  });

  test('is not due once the procedure is deleted', async () => {
    await deleteRecords(database, 'procedure', [peel.id]);

    expect(await findDueBack()).toBeUndefined();
  });

  test('is not due once dismissed', async () => {
    await setDueBackDismissed(database, client.id, true);

    expect(await findDueBack(addDays(TODAY, 365))).toBeUndefined();
  });

  test('falls due again after the visit that follows a dismissal', async () => {
    await setDueBackDismissed(database, client.id, true);
    await insertVisit(peel, addDays(TODAY, 2));

    expect(await findDueBack(addDays(TODAY, 30))).toMatchObject({ overdueDayCount: 0 });
  });
});

test('lists the most recently due client first', () => {
  const clients = [{ id: 'anna' }, { id: 'elena' }, { id: 'zoe' }];

  const dueClients = selectDueClients(clients, { anna: { overdueDayCount: 90 }, zoe: { overdueDayCount: 2 } });

  expect(dueClients).toEqual([{ id: 'zoe' }, { id: 'anna' }]);
});
