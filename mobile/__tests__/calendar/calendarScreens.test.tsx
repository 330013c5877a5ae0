import { screen, waitFor, within } from '@testing-library/react-native';
import { createSettings, findSettings } from '../../lib/repositories/settings';
import { updatePreferences } from '../../lib/stores/preferencesStore';
import { dismissAllToasts } from '../../lib/stores/toastStore';
import { installDeviceClock } from '../support/deviceClock';
import { renderScreen } from '../support/renderScreen';
import { createTestDatabase, insertRecord } from '../support/testDatabase';
import { buildInstant, buildSettings, buildTime } from './scheduleFixtures';
import { enterText, pickDateTime, pressControl } from './screenActions';

installDeviceClock();

let database;
let anna;

beforeEach(async () => {
  dismissAllToasts();
  updatePreferences({ calendarView: 'day' });
  database = await createTestDatabase();
  anna = await insertRecord(database, 'client', { name: 'Anna Petrova', phone: '07700 900123' });
});

function insertAppointmentOn(dayOfMonth) {
  return insertRecord(database, 'appointment', {
    clientId: anna.id,
    start: buildInstant('10:00', dayOfMonth),
    price: 130,
  });
}

function expectSettings(expectedValues) {
  return waitFor(async () => expect(await findSettings(database)).toMatchObject(expectedValues));
}

describe('calendar', () => {
  test('an empty day says how to book', async () => {
    await renderScreen(database, 'Calendar');

    expect(await screen.findByText('No appointments — tap a slot to book')).toBeOnTheScreen();
  });

  test('the first and last slots of the day can be booked', async () => {
    await renderScreen(database, 'Calendar');

    expect(await screen.findAllByLabelText(/^Book (00:00|23:30)$/)).toHaveLength(2);
  });

  test('selecting a day shows its summary', async () => {
    await insertAppointmentOn(19);
    await renderScreen(database, 'Calendar');

    await pressControl('Friday 19 March, 1 visit');

    expect(await screen.findByLabelText('Expected: €130')).toBeOnTheScreen();
  });

  test('a week that spans two months counts the visits of both', async () => {
    await insertAppointmentOn(29);
    await insertRecord(database, 'appointment', { clientId: anna.id, start: new Date(2027, 3, 4, 10).toISOString() });
    await renderScreen(database, 'Calendar');

    await pressControl(/go to date/);
    await pressControl('+2 weeks');

    const weekStrip = within(screen.getByLabelText('Days of the week', { includeHiddenElements: true }));
    const days = await weekStrip.findAllByLabelText(/, 1 visit$/, { includeHiddenElements: true });
    expect(days).toHaveLength(2);
  });

  test('only today has the current-time line', async () => {
    await renderScreen(database, 'Calendar');
    expect(await screen.findByTestId('current-time-line')).toBeOnTheScreen();

    await pressControl(/^Friday 19 March/);

    expect(screen.queryByTestId('current-time-line')).toBeNull();
  });

  test('Today returns from another day', async () => {
    await renderScreen(database, 'Calendar');
    await pressControl(/^Friday 19 March/);

    await pressControl('Today');

    expect(screen.getByText('Wednesday 17')).toBeOnTheScreen();
  });

  test('a tapped slot can be taken off', async () => {
    await renderScreen(database, 'Calendar');

    await pressControl('Book 15:00');
    await pressControl('Take this time off instead');
    await pressControl('Save time off');

    const timeOff = await database.getAll('SELECT * FROM timeOff');
    expect(timeOff).toMatchObject([{ start: buildInstant('15:00'), end: buildInstant('15:30') }]);
  });

  test('the week view shows the appointments from Monday to Sunday', async () => {
    await Promise.all([14, 15, 21, 22].map(insertAppointmentOn));
    await renderScreen(database, 'Calendar');

    await pressControl('Week');

    expect(await screen.findAllByLabelText(/^Anna Petrova, 10:00/)).toHaveLength(2);
  });

  test('the month picker opens a day of another month', async () => {
    await renderScreen(database, 'Calendar');

    await pressControl('March, go to date');
    await pressControl('Next month');
    await pressControl(/^Tuesday 20 April/);

    expect(await screen.findByText('Tuesday 20')).toBeOnTheScreen();
  });

  test('past appointments that are still scheduled are listed with their income', async () => {
    await Promise.all([10, 16, 17].map(insertAppointmentOn));
    await renderScreen(database, 'Calendar');

    await pressControl('2 need a report');

    expect(await screen.findByText('€260 not in Finance yet')).toBeOnTheScreen();
  });
});

describe('reminders', () => {
  test('WhatsApp opens with the custom template filled in, and the client is marked', async () => {
    await createSettings(database, buildSettings({ reminderTemplate: '{first name} {time}' }));
    await Promise.all([17, 18, 19].map(insertAppointmentOn));
    const { adapters } = await renderScreen(database, 'Reminders');

    await pressControl('Remind Anna Petrova by WhatsApp');

    expect(await screen.findByText('1 of 1 reminded')).toBeOnTheScreen();
    expect(adapters.links.openUrl).toHaveBeenCalledWith('https://wa.me/447700900123?text=Anna%2010%3A00');
  });

  test('the client is not marked when the messaging app fails to open', async () => {
    await insertAppointmentOn(18);
    const { adapters } = await renderScreen(database, 'Reminders');
    adapters.links.openUrl.mockRejectedValue(new Error('No handler for the URL'));

    await pressControl('Remind Anna Petrova by SMS');

    await screen.findByText('Couldn’t open Messages on this device.');
    expect(await database.getAll('SELECT remindedAt FROM appointments')).toEqual([{ remindedAt: null }]);
  });

  test('the template is saved with an inserted detail', async () => {
    await renderScreen(database, 'ReminderTemplate');

    await enterText('Message', 'See you at');
    await pressControl('Insert time');
    await pressControl('Save message');

    await expectSettings({ reminderTemplate: 'See you at {time}' });
  });

  test('a template with an unknown detail is refused', async () => {
    await renderScreen(database, 'ReminderTemplate');

    await enterText('Message', 'See you at {hour}');
    await pressControl('Save message');

    expect(await screen.findByText(/^\{hour\} can’t be filled in/)).toBeOnTheScreen();
  });
});

describe('working hours', () => {
  beforeEach(() => renderScreen(database, 'WorkingHours'));

  test('a weekday becomes a day off', async () => {
    await pressControl(/^Sunday/);
    await pressControl('Day off');
    await pressControl('Done');
    await pressControl('Save hours');

    await expectSettings({ weekdayHours: [{ weekday: 0, isDayOff: true }] });
  });

  test('a weekday gets its own hours', async () => {
    await pressControl(/^Saturday/);
    await pressControl('Own hours');
    await pickDateTime('Saturday ends', buildTime('14:00'));
    await pressControl('Done');
    await pressControl('Save hours');

    await expectSettings({ workEnd: '18:00', weekdayHours: [{ weekday: 6, isDayOff: false, workEnd: '14:00' }] });
  });

  test('a daily break is saved', async () => {
    await pressControl('Daily break');
    await pickDateTime('Break starts', buildTime('13:30'));
    await pressControl('Save hours');

    await expectSettings({ breakStart: '13:30', breakEnd: '14:00' });
  });

  test('an end before the start is refused', async () => {
    await pickDateTime('Day ends', buildTime('08:00'));
    await pressControl('Save hours');

    expect(await screen.findByText('Choose a time after the start')).toBeOnTheScreen();
  });
});

describe('time off', () => {
  async function openEditor() {
    await renderScreen(database, 'TimeOff');
    await pressControl('Add time off');
  }

  test('a holiday includes its last day', async () => {
    await openEditor();

    await pickDateTime('First day', buildTime('00:00', 22));
    await pickDateTime('Last day', buildTime('00:00', 26));
    await pressControl('Save time off');

    expect(await screen.findByText('Mon, 22 Mar – Fri, 26 Mar')).toBeOnTheScreen();
    expect(await database.getAll('SELECT * FROM timeOff')).toMatchObject([{ end: buildInstant('00:00', 27) }]);
  });

  test('part of a day is saved with its times', async () => {
    await openEditor();

    await pressControl('All day');
    await pickDateTime('Until', buildTime('14:00'));
    await pressControl('Save time off');

    expect(await screen.findByText('Wed, 17 Mar, 12:00 – 14:00')).toBeOnTheScreen();
  });

  test('an end before the start is refused', async () => {
    await openEditor();

    await pressControl('All day');
    await pickDateTime('Until', buildTime('11:00'));
    await pressControl('Save time off');

    expect(await screen.findByText('Choose an end after the start')).toBeOnTheScreen();
  });

  test('the appointments that are already booked in it are named', async () => {
    await insertAppointmentOn(17);

    await openEditor();

    expect(await screen.findByText('Anna Petrova · Wed, 17 Mar at 10:00')).toBeOnTheScreen();
  });

  test('it can be deleted', async () => {
    await insertRecord(database, 'timeOff', { note: 'Dentist' });
    await renderScreen(database, 'TimeOff');

    await pressControl(/^Dentist/);
    await pressControl('Delete time off');

    expect(await screen.findByText('No time off planned')).toBeOnTheScreen();
  });
});
