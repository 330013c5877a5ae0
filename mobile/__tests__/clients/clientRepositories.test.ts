import { findRecord } from '../../lib/database/recordRows';
import { getClientDeletionSummary, getClientHistory } from '../../lib/repositories/clientHistory';
import { listClientSummaries } from '../../lib/repositories/clientSummaries';
import { deleteRecords, undoDeletion } from '../../lib/repositories/deletion';
import { createTestDatabase, insertCompletedVisit, insertRecord } from '../support/testDatabase';

const TODAY = new Date(2027, 2, 17, 12);
const JANUARY_DATE = '2027-01-10T10:00:00.000Z';
const MARCH_DATE = '2027-03-10T10:00:00.000Z';

let database;
let clientId;

beforeEach(async () => {
  database = await createTestDatabase();
  clientId = (await insertRecord(database, 'client', { name: 'Anna' })).id;
});

describe('listClientSummaries', () => {
  test('returns the last visit and the visit count', async () => {
    await insertCompletedVisit(database, { clientId, date: MARCH_DATE });
    await insertCompletedVisit(database, { clientId, date: JANUARY_DATE });

    expect(await listClientSummaries(database)).toMatchObject([{ lastVisitAt: MARCH_DATE, visitCount: 2 }]);
  });

  test('does not count a deleted report', async () => {
    const report = await insertCompletedVisit(database, { clientId });
    await deleteRecords(database, 'visitReport', [report.id]);

    expect(await listClientSummaries(database)).toMatchObject([{ lastVisitAt: null, visitCount: 0 }]);
  });

  test.each(['allergies', 'contraindications'])('flags a client with %s', async (fieldName) => {
    await insertRecord(database, 'client', { name: 'Zoë', [fieldName]: 'Latex' });

    expect(await listClientSummaries(database)).toMatchObject([
      { name: 'Anna', hasHealthWarning: false },
      { name: 'Zoë', hasHealthWarning: true },
    ]);
  });
});

describe('getClientHistory', () => {
  test('lists only the visits of the client, latest first', async () => {
    await insertCompletedVisit(database, { clientId, date: JANUARY_DATE });
    await insertCompletedVisit(database, { clientId, date: MARCH_DATE });
    await insertCompletedVisit(database);

    const { visits } = await getClientHistory(database, clientId, TODAY);

    expect(visits.map((visit) => visit.date)).toEqual([MARCH_DATE, JANUARY_DATE]);
  });

  test('sums the payments in cents', async () => {
    await insertCompletedVisit(database, { clientId, amountPaid: 0.1 });
    await insertCompletedVisit(database, { clientId, amountPaid: 0.2 });

    expect(await getClientHistory(database, clientId, TODAY)).toMatchObject({ totalSpent: 0.3 });
  });

  test('counts no-shows but not cancellations', async () => {
    await insertRecord(database, 'appointment', { clientId, start: JANUARY_DATE, status: 'no_show' });
    await insertRecord(database, 'appointment', { clientId, start: MARCH_DATE, status: 'cancelled' });

    expect(await getClientHistory(database, clientId, TODAY)).toMatchObject({ noShowCount: 1 });
  });

  test('lists the scheduled appointments from the start of today', async () => {
    const [yesterday, thisMorning, tomorrow] = [16, 17, 18].map((day) => new Date(2027, 2, day, 9).toISOString());
    for (const start of [tomorrow, yesterday, thisMorning])
      await insertRecord(database, 'appointment', { clientId, start });

    const { upcomingAppointments } = await getClientHistory(database, clientId, TODAY);

    expect(upcomingAppointments.map(({ start }) => start)).toEqual([thisMorning, tomorrow]);
  });
});

describe('deleting a client', () => {
  const INITIAL_SUMMARY = { appointmentCount: 2, reportCount: 1, photoCount: 1, totalSpent: 130 };
  let report;

  beforeEach(async () => {
    report = await insertCompletedVisit(database, { clientId, amountPaid: 130 });
    await insertRecord(database, 'appointment', { clientId });
    await insertRecord(database, 'photo', { clientId, reportId: report.id });
  });

  test('is preceded by a summary of what it removes', async () => {
    expect(await getClientDeletionSummary(database, clientId)).toEqual(INITIAL_SUMMARY);
  });

  test.each(['clients', 'appointments', 'visitReports', 'productUsages', 'photos'])(
    'removes the rows in %s',
    async (tableName) => {
      await insertRecord(database, 'productUsage', { reportId: report.id });

      await deleteRecords(database, 'client', [clientId]);

      expect(await database.getAll(`SELECT id FROM ${tableName} WHERE deletedAt IS NULL`)).toEqual([]);
    },
  );

  test('is undone without restoring a photo that was deleted earlier', async () => {
    const earlierPhoto = await insertRecord(database, 'photo', { clientId, reportId: report.id });
    await deleteRecords(database, 'photo', [earlierPhoto.id]);

    await undoDeletion(database, await deleteRecords(database, 'client', [clientId]));

    expect(await getClientDeletionSummary(database, clientId)).toEqual(INITIAL_SUMMARY);
  });

  test('is undone with the retained payment attached to its report again', async () => {
    await undoDeletion(database, await deleteRecords(database, 'client', [clientId], { isIncomeRetained: true }));

    expect(await findRecord(database, 'transaction', report.id)).toMatchObject({
      reportId: report.id,
      deletedAt: null,
    });
  });
});
