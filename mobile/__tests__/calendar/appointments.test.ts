import { findRecord } from '../../lib/database/recordRows';
import { updateRecord } from '../../lib/database/writeRecords';
import { getDaysInterval } from '../../lib/domain/intervals';
import {
  changeAppointmentStatus,
  createBooking,
  listFollowingAppointmentIds,
  updateBooking,
} from '../../lib/repositories/appointments';
import { listRankedProcedureIds, listRecentClients } from '../../lib/repositories/bookingSuggestions';
import { deleteRecords } from '../../lib/repositories/deletion';
import { openReportDraft } from '../../lib/repositories/openReportDraft';
import { listClientDrafts, storeDraft } from '../../lib/repositories/reportDrafts';
import { checkBooking, getSchedule, listOverdueAppointments } from '../../lib/repositories/schedule';
import { createTestDatabase, insertCompletedVisit, insertRecord } from '../support/testDatabase';
import { buildInstant, buildSettings, buildTime } from './scheduleFixtures';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function buildBooking(overrides = {}) {
  const defaults = { procedureIds: [], durationMin: 60, price: 130, note: '', recurrence: null };
  return { ...defaults, client: { id: 'anna' }, start: buildTime('10:00'), ...overrides };
}

function listAppointments() {
  return database.getAll('SELECT * FROM appointments ORDER BY start');
}

describe('createBooking', () => {
  test('creates a new client with the appointment', async () => {
    await createBooking(database, buildBooking({ client: { name: 'Test A', phone: '0172 000' } }));

    const [appointment] = await listAppointments();
    const client = await findRecord(database, 'client', appointment.clientId);
    expect(client).toMatchObject({ name: 'Test A', phone: '0172 000' });
  });

  test('creates every appointment of a series under one series id', async () => {
    const recurrence = { intervalWeeks: 2, occurrenceCount: 3 };

    await createBooking(database, buildBooking({ start: buildTime('10:00', 3), recurrence }));

    const appointments = await listAppointments();
    expect(appointments.map(({ start }) => start)).toEqual([3, 17, 31].map((day) => buildInstant('10:00', day)));
    expect([...new Set(appointments.map(({ seriesId }) => seriesId))]).toEqual([expect.any(String)]);
  });
});

describe('updateBooking', () => {
  const remindedAt = buildInstant('18:00', 16);

  test.each([
    ['clears the reminder mark when the start changes', { start: buildTime('11:00') }, null],
    ['clears the reminder mark when the client changes', { client: { id: 'maria' } }, null],
    ['keeps the reminder mark when only the note changes', { note: 'Running late' }, remindedAt],
  ])('%s', async (_description, changes, expectedRemindedAt) => {
    const appointment = await insertRecord(database, 'appointment', { clientId: 'anna', remindedAt });

    await updateBooking(database, appointment, buildBooking(changes));

    expect(await listAppointments()).toMatchObject([{ remindedAt: expectedRemindedAt }]);
  });

  test('moves the unfinished report to the new client', async () => {
    const appointment = await insertRecord(database, 'appointment', { clientId: 'anna' });
    const draft = await openReportDraft(database, { clientId: 'anna', appointmentId: appointment.id });
    await storeDraft(database, { ...draft, amountText: '95' });

    await updateBooking(database, appointment, buildBooking({ client: { id: 'maria' } }));

    expect(await listClientDrafts(database, 'maria')).toMatchObject([{ clientId: 'maria', amountText: '95' }]);
  });

  test('keeps a start that sync changed while the form was open', async () => {
    const appointment = await insertRecord(database, 'appointment', { clientId: 'anna' });
    await updateRecord(database, 'appointment', appointment.id, { start: buildInstant('15:00') });

    await updateBooking(database, appointment, buildBooking({ note: 'Running late' }));

    expect(await listAppointments()).toMatchObject([{ start: buildInstant('15:00'), note: 'Running late' }]);
  });
});

test.each([
  ['scheduled', 'cancelled', 'cancelled'],
  ['scheduled', 'no_show', 'no_show'],
  ['cancelled', 'scheduled', 'scheduled'],
  ['no_show', 'scheduled', 'scheduled'],
  ['scheduled', 'completed', 'scheduled'],
  ['cancelled', 'no_show', 'cancelled'],
  ['completed', 'cancelled', 'completed'],
  ['completed', 'scheduled', 'completed'],
])('changing the status from %s to %s results in %s', async (status, requestedStatus, expectedStatus) => {
  const { id } = await insertRecord(database, 'appointment', { status });

  await changeAppointmentStatus(database, [id], requestedStatus);

  expect(await listAppointments()).toMatchObject([{ status: expectedStatus }]);
});

test('an appointment outside a series has no following appointments', async () => {
  const appointment = await insertRecord(database, 'appointment', { start: buildInstant('10:00') });
  await insertRecord(database, 'appointment', { start: buildInstant('10:00', 24) });

  expect(await listFollowingAppointmentIds(database, appointment)).toEqual([]);
});

test('an occurrence that was given to another client does not follow in the series', async () => {
  const appointment = await insertRecord(database, 'appointment', {
    clientId: 'anna',
    seriesId: 'series',
    start: buildInstant('10:00'),
  });
  await insertRecord(database, 'appointment', {
    clientId: 'maria',
    seriesId: 'series',
    start: buildInstant('10:00', 24),
  });

  expect(await listFollowingAppointmentIds(database, appointment)).toEqual([]);
});

describe('getSchedule', () => {
  async function listAppointmentsOn(dayOfMonth) {
    return (await getSchedule(database, getDaysInterval(buildTime('00:00', dayOfMonth)))).appointments;
  }

  test.each([
    [60, 1],
    [30, 0],
  ])('%d minutes from 23:30 appear %d times on the next day', async (durationMin, expectedCount) => {
    await insertRecord(database, 'appointment', { start: buildInstant('23:30'), durationMin });

    expect(await listAppointmentsOn(18)).toHaveLength(expectedCount);
  });

  test('includes an appointment whose client has not been downloaded', async () => {
    await insertRecord(database, 'appointment', { clientId: 'unknown' });

    expect(await listAppointmentsOn(17)).toMatchObject([{ clientName: 'Not downloaded yet' }]);
  });

  test('excludes a deleted appointment', async () => {
    const { id } = await insertRecord(database, 'appointment');
    await deleteRecords(database, 'appointment', [id]);

    expect(await listAppointmentsOn(17)).toEqual([]);
  });

  test('excludes merged time off that ends before it starts', async () => {
    await insertRecord(database, 'timeOff', { start: buildInstant('15:00'), end: buildInstant('12:00') });

    expect((await getSchedule(database, getDaysInterval(buildTime('00:00')))).timeOff).toEqual([]);
  });
});

describe('checkBooking', () => {
  test('an hour from 23:30 overlaps 00:00 of the next day', async () => {
    await insertRecord(database, 'appointment', { start: buildInstant('23:30'), durationMin: 60 });

    const [{ conflicts }] = await checkBooking(
      database,
      buildBooking({ start: buildTime('00:00', 18) }),
      buildSettings(),
    );

    expect(conflicts).toContainEqual(expect.objectContaining({ kind: 'overlap' }));
  });

  test('checks each date of a series', async () => {
    await insertRecord(database, 'appointment', { start: buildInstant('10:30', 24) });
    const booking = buildBooking({ recurrence: { intervalWeeks: 1, occurrenceCount: 3 } });

    const occurrences = await checkBooking(database, booking, buildSettings());

    expect(occurrences.map(({ conflicts }) => conflicts.length)).toEqual([0, 1, 0]);
  });
});

test('only scheduled appointments that have ended need a report', async () => {
  const endedAppointment = await insertRecord(database, 'appointment', {
    start: buildInstant('09:00'),
    durationMin: 60,
  });
  await insertRecord(database, 'appointment', { start: buildInstant('09:30'), durationMin: 60 });
  await insertRecord(database, 'appointment', { start: buildInstant('08:00'), status: 'no_show' });
  await insertCompletedVisit(database, { date: buildInstant('07:00') });

  expect(await listOverdueAppointments(database, buildTime('10:00'))).toMatchObject([{ id: endedAppointment.id }]);
});

test('recent clients are ordered by their last past appointment', async () => {
  for (const [name, dayOfMonth] of Object.entries({ 'Last week': 10, Yesterday: 16, 'Next week': 24 })) {
    const { id } = await insertRecord(database, 'client', { name });
    await insertRecord(database, 'appointment', { clientId: id, start: buildInstant('10:00', dayOfMonth) });
  }

  const clients = await listRecentClients(database, buildTime('10:00'));

  expect(clients.map(({ name }) => name)).toEqual(['Yesterday', 'Last week', 'Next week']);
});

test('one client’s many appointments do not displace the other recent clients', async () => {
  const [frequentClient, earlierClient] = [
    await insertRecord(database, 'client'),
    await insertRecord(database, 'client'),
  ];
  await insertRecord(database, 'appointment', { clientId: earlierClient.id, start: buildInstant('10:00', 1) });
  for (let dayOfMonth = 2; dayOfMonth <= 10; dayOfMonth += 1) {
    await insertRecord(database, 'appointment', {
      clientId: frequentClient.id,
      start: buildInstant('10:00', dayOfMonth),
    });
    await insertRecord(database, 'client');
  }

  const clients = await listRecentClients(database, buildTime('10:00'));

  expect(clients.slice(0, 2)).toMatchObject([{ id: frequentClient.id }, { id: earlierClient.id }]);
});

test('the procedures of a client’s last visit rank above the most booked ones', async () => {
  await insertCompletedVisit(database, { clientId: 'anna', date: buildInstant('10:00', 1), procedureIds: ['peel'] });
  await insertCompletedVisit(database, { clientId: 'anna', date: buildInstant('10:00', 8), procedureIds: ['mask'] });
  await insertRecord(database, 'appointment', { clientId: 'maria', procedureIds: ['led', 'peel'] });

  expect(await listRankedProcedureIds(database, 'anna')).toEqual(['mask', 'peel', 'led']);
});
