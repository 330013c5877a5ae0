import { screen, waitFor } from '@testing-library/react-native';
import { findRecord } from '../../lib/database/recordRows';
import { dismissAllToasts } from '../../lib/stores/toastStore';
import { installDeviceClock } from '../support/deviceClock';
import { renderScreen } from '../support/renderScreen';
import { createTestDatabase, insertCompletedVisit, insertRecord } from '../support/testDatabase';
import { buildInstant, buildTime } from './scheduleFixtures';
import { enterText, flushQueries, pickDateTime, pressControl } from './screenActions';

installDeviceClock();

let database;
let anna;
let peel;

beforeEach(async () => {
  dismissAllToasts();
  database = await createTestDatabase();
  anna = await insertRecord(database, 'client', { name: 'Anna Petrova', phone: '+44 7700 900123' });
  peel = await insertRecord(database, 'procedure', {
    name: 'Peel',
    durationMin: 45,
    price: 80,
    repeatIntervalDays: 14,
  });
  await insertRecord(database, 'procedure', { name: 'Cleansing', durationMin: 30, price: 50 });
});

function insertAppointment(overrides = {}) {
  const fields = {
    clientId: anna.id,
    procedureIds: [peel.id],
    start: buildInstant('10:00'),
    durationMin: 45,
    price: 80,
  };
  return insertRecord(database, 'appointment', { ...fields, ...overrides });
}

async function listStatuses() {
  const rows = await database.getAll('SELECT status FROM appointments ORDER BY start, rowid');
  return rows.map(({ status }) => status);
}

async function openDetail({ id }) {
  await renderScreen(database, 'AppointmentDetail', { appointmentId: id });
  await screen.findByText('Total');
  await flushQueries();
}

describe('new appointment', () => {
  async function openEditor() {
    await renderScreen(database, 'Calendar');
    await pressControl('New appointment');
  }

  test('starts at the next free time that fits its procedures', async () => {
    await insertAppointment({ start: buildInstant('09:30'), durationMin: 60 });
    await openEditor();
    expect(await screen.findByText('09:00 – 09:30')).toBeOnTheScreen();

    await pressControl('Peel');

    expect(await screen.findByText('10:30 – 11:15')).toBeOnTheScreen();
  });

  test('keeps an edited price while the duration follows the procedures', async () => {
    await openEditor();
    await pressControl('Peel');
    await enterText('Price', '70');

    await pressControl('Cleansing');

    expect(screen.getByLabelText('Price')).toHaveDisplayValue('70');
    expect(screen.getByLabelText('Duration')).toHaveDisplayValue('75');
  });

  test('requires a client and a procedure', async () => {
    await openEditor();

    await pressControl('Save appointment');

    expect(await screen.findByText('Choose a client, or add a new one')).toBeOnTheScreen();
    expect(screen.getByText('Choose at least one procedure')).toBeOnTheScreen();
  });

  test('takes a new client’s name from a search without matches', async () => {
    await openEditor();
    await enterText('Search clients', 'Xiomara Diaz');
    await screen.findByText('No one matches “Xiomara Diaz”');

    await pressControl('New client');

    expect(await screen.findByLabelText('Client name')).toHaveDisplayValue('Xiomara Diaz');
  });

  test('offers the existing client instead of a duplicate', async () => {
    await openEditor();
    await pressControl('New client');
    await enterText('Client name', 'anna petrova');

    await pressControl('Choose Anna Petrova');

    expect(await screen.findByRole('button', { name: 'Change client' })).toBeOnTheScreen();
  });

  test('shows a series’ conflict before saving all of its dates', async () => {
    await insertAppointment({ start: buildInstant('09:00', 31) });
    await openEditor();
    await pressControl('Anna Petrova');
    await pressControl('Peel');

    await pressControl('Repeat');
    expect(await screen.findByText('Overlaps Anna Petrova, 09:00 – 09:45')).toBeOnTheScreen();
    await pressControl('Save appointment');
    await pressControl('Book anyway');

    await waitFor(async () => expect(await listStatuses()).toHaveLength(5));
  });
});

describe('editing', () => {
  test('saves a new start', async () => {
    await openDetail(await insertAppointment());
    await pressControl('Edit appointment');

    await pickDateTime('Start', buildTime('10:15'));
    await pressControl('Save appointment');

    await waitFor(async () => {
      expect(await database.getAll('SELECT start FROM appointments')).toEqual([{ start: buildInstant('10:15') }]);
    });
  });

  test('keeps a price that differs from the Library’s', async () => {
    await openDetail(await insertAppointment({ price: 60 }));
    await pressControl('Edit appointment');

    await pressControl('Cleansing');

    expect(screen.getByLabelText('Price')).toHaveDisplayValue('60');
  });
});

describe('appointment detail', () => {
  const ACTIONS_BY_STATUS = {
    scheduled: [
      'Edit appointment',
      'Start visit report',
      'Send reminder',
      'Mark no-show',
      'Cancel appointment',
      'Delete',
    ],
    cancelled: ['Edit appointment', 'Rebook', 'Book again', 'Delete'],
    no_show: ['Edit appointment', 'Return to scheduled', 'Book again', 'Delete'],
    completed: ['View visit report', 'Book again'],
  };

  test.each(Object.entries(ACTIONS_BY_STATUS))(
    'offers only the legal actions when %s',
    async (status, expectedActions) => {
      await openDetail(await insertAppointment({ status }));

      const allActions = [...new Set(Object.values(ACTIONS_BY_STATUS).flat())];
      const offeredActions = allActions.filter((name) => screen.queryByRole('button', { name }));
      expect(new Set(offeredActions)).toEqual(new Set(expectedActions));
    },
  );

  test('marks a no-show', async () => {
    await openDetail(await insertAppointment());

    await pressControl('Mark no-show');

    expect(await screen.findByText('No-show')).toBeOnTheScreen();
  });

  test.each([
    ['Mark no-show', 'No-show'],
    ['Cancel appointment', 'Cancelled'],
  ])('ignores the second tap of a double tap on %s, which targets Delete', async (actionName, statusLabel) => {
    const appointment = await insertAppointment();
    await openDetail(appointment);
    const frozenClock = jest.replaceProperty(globalThis, 'performance', { ...performance, now: () => 0 });

    await pressControl(actionName);
    await screen.findByText(statusLabel);
    await pressControl('Delete');
    frozenClock.restore();

    expect(await findRecord(database, 'appointment', appointment.id)).toMatchObject({ deletedAt: null });
  });

  test('warns before rebooking into a time that has been taken', async () => {
    const cancelledAppointment = await insertAppointment({ status: 'cancelled' });
    await insertAppointment();
    await openDetail(cancelledAppointment);

    await pressControl('Rebook');
    expect(await screen.findByText('Overlaps Anna Petrova, 10:00 – 10:45')).toBeOnTheScreen();
    await pressControl('Rebook anyway');

    expect(await screen.findByText('Scheduled')).toBeOnTheScreen();
  });

  test.each([
    ['Only this one', ['scheduled', 'cancelled', 'scheduled']],
    ['This and following', ['scheduled', 'cancelled', 'cancelled']],
  ])('cancels "%s" within a series', async (scope, expectedStatuses) => {
    await insertAppointment({ seriesId: 'series', start: buildInstant('10:00', 17) });
    await insertAppointment({ seriesId: 'series', start: buildInstant('10:00', 31) });
    await openDetail(await insertAppointment({ seriesId: 'series', start: buildInstant('10:00', 24) }));

    await pressControl('Cancel appointment');
    await pressControl(scope);

    await screen.findByText('Cancelled');
    expect(await listStatuses()).toEqual(expectedStatuses);
  });

  test('restores a deleted appointment on Undo', async () => {
    const appointment = await insertAppointment();
    await openDetail(appointment);
    await pressControl('Delete');
    await screen.findByText('Appointment deleted');

    await pressControl('Undo');

    expect(await findRecord(database, 'appointment', appointment.id)).toMatchObject({ deletedAt: null });
  });

  test('books a completed visit again when its procedure is due', async () => {
    await openDetail(await insertCompletedVisit(database, { clientId: anna.id, procedureIds: [peel.id] }));

    await pressControl('Book again');
    await pressControl('Save appointment');

    expect(await screen.findByText('Booked for Wed, 31 Mar at 09:00')).toBeOnTheScreen();
  });

  test('records when a reminder was opened', async () => {
    await openDetail(await insertAppointment());

    await pressControl('Send reminder');
    await pressControl('SMS');
    await waitFor(() => expect(screen.queryByLabelText('SMS')).not.toBeOnTheScreen());

    expect(await screen.findByText(/^Reminded Wed, 17 Mar/)).toBeOnTheScreen();
  });

  test('explains that an unknown appointment was deleted', async () => {
    await renderScreen(database, 'AppointmentDetail', { appointmentId: 'unknown' });

    expect(await screen.findByText('This appointment was deleted')).toBeOnTheScreen();
  });
});
