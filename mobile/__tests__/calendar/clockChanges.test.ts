/**
 * The clocks go forward on 14 March 2027 and back on 7 November 2027.
 *
 * @jest-environment ./__tests__/support/timeZoneEnvironment.js
 * @timeZone America/New_York
 */
import { findRecord } from '../../lib/database/recordRows';
import { layOutBlocks } from '../../lib/domain/blockLayout';
import { listOccurrenceStarts } from '../../lib/domain/booking';
import { getDaysInterval } from '../../lib/domain/intervals';
import { setMinuteOfDay } from '../../lib/domain/slots';
import { appointmentFormSchema } from '../../lib/forms/appointmentForm';
import { updateBooking } from '../../lib/repositories/appointments';
import { getSchedule } from '../../lib/repositories/schedule';
import { createTestDatabase, insertRecord } from '../support/testDatabase';

jest.mock('expo-localization', () => ({}));

test('the form reads 8 November 10:00 in that day’s offset', () => {
  const start = appointmentFormSchema.shape.start.parse({ date: '2027-11-08', time: '10:00' });

  expect(start).toEqual(new Date('2027-11-08T10:00:00-05:00'));
});

test('a weekly series keeps its wall-clock time', () => {
  const starts = listOccurrenceStarts(new Date('2027-11-01T10:00:00-04:00'), { intervalWeeks: 1, occurrenceCount: 2 });

  expect(starts[1]).toEqual(new Date('2027-11-08T10:00:00-05:00'));
});

describe.each([
  ['forward', new Date(2027, 2, 14), new Date('2027-03-14T10:00:00-04:00')],
  ['back', new Date(2027, 10, 7), new Date('2027-11-07T10:00:00-05:00')],
])('on the day the clocks go %s', (_direction, day, expectedStart) => {
  test('a block is positioned at its wall-clock hour', () => {
    const blocks = layOutBlocks([{ start: expectedStart.toISOString(), durationMin: 60 }], day);

    expect(blocks).toMatchObject([{ startMinute: 600, endMinute: 660 }]);
  });

  test('the 10:00 slot starts at 10:00', () => {
    expect(setMinuteOfDay(day, 600)).toEqual(expectedStart);
  });
});

test('the 25-hour day includes its last hour', async () => {
  const database = await createTestDatabase();
  await insertRecord(database, 'appointment', { start: new Date('2027-11-07T23:30:00-05:00').toISOString() });

  const { appointments } = await getSchedule(database, getDaysInterval(new Date(2027, 10, 7)));

  expect(appointments).toHaveLength(1);
});

test('editing the note of an appointment in the repeated hour does not move it', async () => {
  const database = await createTestDatabase();
  const start = new Date('2027-11-07T01:30:00-05:00').toISOString();
  const appointment = await insertRecord(database, 'appointment', { start });
  const formStart = appointmentFormSchema.shape.start.parse({ date: '2027-11-07', time: '01:30' });

  const booking = { ...appointment, client: { id: appointment.clientId }, start: formStart, note: 'Late' };
  await updateBooking(database, appointment, booking);

  expect(await findRecord(database, 'appointment', appointment.id)).toMatchObject({ start, note: 'Late' });
});
