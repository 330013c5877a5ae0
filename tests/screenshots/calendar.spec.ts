import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { RecordFields } from '../../mobile/types/records';
import { buildApiRecord } from '../support/apiRecords';
import { getButton, getTextbox } from '../support/appActions';
import { emulateAmericanCalendar, getBlock, getDay, getSlot } from '../support/calendarActions';
import { test } from './fixtures';

const LONG_NAME =
  'Maria-Alexandra Konstantinopoulou von Hohenzollern-Sigmaringen de la Cruz y Fernández de Córdoba Jr.';

const cleansing = buildApiRecord('procedure', { name: 'Ultrasonic cleansing', durationMin: 30, price: 50 });
const peel = buildApiRecord('procedure', { name: 'Glycolic peel', durationMin: 45, price: 80 });
const anna = buildApiRecord('client', {
  name: 'Anna Petrova',
  phone: '+1 202 555 0142',
  allergies: 'Lidocaine, salicylic acid',
  contraindications: 'Isotretinoin until May',
});
const sofia = buildApiRecord('client', { name: 'Sofia Rossi', phone: '+1 202 555 0177' });
const zoe = buildApiRecord('client', { name: 'Zoë Hart' });
const longNamedClient = buildApiRecord('client', { name: LONG_NAME, phone: '+1 202 555 0199' });

function buildAppointment(client: { id: string }, start: string, fields: Partial<RecordFields<'appointment'>> = {}) {
  const defaults = { clientId: client.id, procedureIds: [peel.id], price: 80 };
  return buildApiRecord('appointment', { ...defaults, start: new Date(`2027-03-${start}`).toISOString(), ...fields });
}

/** Every status, an overlap, a series, a 5-minute block, the longest name and a large price. */
function buildCrowdedWeek() {
  const seriesId = randomUUID();
  const completed = buildAppointment(sofia, '17T09:00', { status: 'completed', durationMin: 45 });
  const { id, clientId, start: date, procedureIds } = completed;
  const holiday = { start: new Date(2027, 2, 19).toISOString(), end: new Date(2027, 2, 21).toISOString() };
  return [
    ...[cleansing, peel, anna, sofia, zoe, longNamedClient, completed],
    buildApiRecord('visitReport', { id, appointmentId: id, clientId, date, procedureIds }),
    buildApiRecord('timeOff', { ...holiday, note: 'Training in Milan' }),
    buildAppointment(zoe, '17T09:45', { status: 'no_show', durationMin: 30 }),
    buildAppointment(longNamedClient, '17T10:30', { durationMin: 5, price: 1_250_000 }),
    buildAppointment(sofia, '17T11:00', { status: 'cancelled' }),
    buildAppointment(anna, '17T12:00', {
      procedureIds: [cleansing.id, peel.id],
      durationMin: 75,
      price: 130,
      note: 'Prefers a fragrance-free mask',
      seriesId,
    }),
    buildAppointment(zoe, '17T12:30'),
    buildAppointment(anna, '31T12:00', { seriesId }),
    buildAppointment(anna, '15T14:00'),
    buildAppointment(sofia, '18T09:30', { remindedAt: date }),
    buildAppointment(longNamedClient, '18T11:00'),
    buildAppointment(zoe, '18T15:00'),
  ];
}

function selectView(page: Page, name: 'Day' | 'Week') {
  return page.getByRole('radio', { name, exact: true }).tap();
}

test.use({ deviceTime: new Date(2027, 2, 17, 11, 29) });

test('filled calendar', async ({ page, account, deviceTime, openApp, captureState }) => {
  await account.seedPractice(deviceTime);
  await openApp();
  await getButton(page, /^Remind \d/).waitFor();
  await captureState('calendar-day');

  await selectView(page, 'Week');
  await captureState('calendar-week');

  await getButton(page, 'March, go to date').tap();
  await captureState('calendar-month-picker');

  await getButton(page, '+2 weeks').tap();
  await getButton(page, 'New appointment').tap();
  await captureState('appointment-editor');

  await page.getByRole('searchbox').fill('an');
  await captureState('appointment-editor-search');

  await page.getByRole('searchbox').fill('Xiomara');
  await captureState('appointment-editor-no-results');
});

test('empty calendar', async ({ page, openApp, captureState }) => {
  await openApp();
  await captureState('calendar-empty');

  await page.context().setOffline(true);
  await page.getByRole('status').getByText('Offline.').waitFor();
  await captureState('calendar-offline');

  await getSlot(page, '12:00').tap();
  await captureState('appointment-editor-empty');

  await getButton(page, 'New client').tap();
  await getTextbox(page, 'Duration').fill('0');
  await getButton(page, 'Save appointment').tap();
  await captureState('appointment-editor-invalid');
});

test('working hours', async ({ page, openApp, captureState }) => {
  await openApp();
  await getButton(page, 'Settings').tap();
  await getButton(page, /^Working hours/).tap();
  await page.getByRole('switch', { name: 'Daily break' }).tap();
  await getButton(page, /^Sunday/).tap();
  await page.getByRole('radio', { name: 'Day off' }).tap();
  await getButton(page, 'Done').tap();
  await getButton(page, /^Saturday/).tap();
  await page.getByRole('radio', { name: 'Own hours' }).tap();
  await page.getByLabel('Saturday ends').fill('08:00');
  await getButton(page, 'Done').tap();
  await captureState('working-hours-weekday-invalid');

  await page.getByLabel('Saturday ends').fill('14:00');
  await getButton(page, 'Done').tap();
  await captureState('working-hours');
});

test.describe('crowded week', () => {
  // Requesting captureState here installs its theme preference before the app loads.
  test.beforeEach(async ({ page, account, openApp, captureState: _captureState }) => {
    await account.pushRecords(buildCrowdedWeek());
    await openApp();
    await getBlock(page, 'Anna Petrova').waitFor();
  });

  test('calendar', async ({ page, captureState }) => {
    await captureState('calendar-day-crowded');

    await getDay(page, 'Friday 19 March').tap();
    await captureState('calendar-day-time-off');

    await selectView(page, 'Week');
    await captureState('calendar-week-crowded');
  });

  test('12-hour clock and Sunday-first week', async ({ page, captureState }) => {
    await emulateAmericanCalendar(page);
    await page.reload();
    await selectView(page, 'Week');
    await captureState('calendar-week-12-hour');

    await getBlock(page, 'Anna Petrova, 12:00 PM').tap();
    await captureState('appointment-12-hour');

    await getButton(page, 'Edit appointment').tap();
    await captureState('appointment-editor-12-hour');
  });

  test('time off', async ({ page, captureState }) => {
    await getButton(page, 'Settings').tap();
    await getButton(page, /^Time off/).tap();
    await captureState('time-off');

    await getButton(page, 'Add time off').tap();
    await page.getByRole('switch', { name: 'All day' }).tap();
    await captureState('time-off-editor');

    await getButton(page, 'Close').tap();
    await getButton(page, 'Discard').tap();
    await getButton(page, /^Training in Milan/).tap();
    await getButton(page, 'Delete time off').tap();
    await captureState('time-off-empty');
  });

  test('editor', async ({ page, captureState }) => {
    await getSlot(page, '11:30').tap();
    await getButton(page, 'Anna Petrova').tap();
    await page.getByRole('checkbox', { name: 'Ultrasonic cleansing' }).tap();
    await page.getByRole('checkbox', { name: 'Glycolic peel' }).tap();
    await captureState('appointment-editor-overlap');

    await page.getByRole('switch', { name: 'Repeat' }).tap();
    await page.getByText('Wed, 28 Apr').scrollIntoViewIfNeeded();
    await captureState('appointment-editor-series');

    await getButton(page, 'Save appointment').tap();
    await captureState('appointment-conflict-dialog');
  });

  test('scheduled appointment', async ({ page, captureState }) => {
    await getBlock(page, 'Anna Petrova').tap();
    await captureState('appointment-scheduled');

    await getButton(page, 'Send reminder').tap();
    await captureState('appointment-reminder');

    await getButton(page, 'Close').tap();
    await getButton(page, 'Cancel appointment').tap();
    await captureState('appointment-cancel-series');
  });

  for (const status of ['Completed', 'Cancelled', 'No-show', 'Needs a report']) {
    test(`appointment with the status ${status}`, async ({ page, captureState }) => {
      await getBlock(page, `.*, ${status},`).tap();
      await captureState(`appointment-${status.toLowerCase().replaceAll(' ', '-')}`);
    });
  }

  test('overdue reports', async ({ page, captureState }) => {
    await getButton(page, '2 need a report').tap();
    await captureState('overdue-reports');

    for (const clientName of [/^Anna Petrova/, /^Maria-Alexandra/]) {
      await getButton(page, clientName).tap();
      await getButton(page, 'Mark no-show').tap();
      await getButton(page, 'Back').tap();
    }
    await captureState('overdue-reports-empty');
  });

  test('reminders', async ({ page, captureState }) => {
    await getButton(page, 'Remind 2 for tomorrow').tap();
    await captureState('reminders');

    await getButton(page, 'Edit reminder message').tap();
    await captureState('reminder-template');

    await getTextbox(page, 'Message').fill('See you at {hour}');
    await getButton(page, 'Save message').tap();
    await captureState('reminder-template-invalid');
  });
});
