/**
 * Mornings here fall on the previous UTC date.
 *
 * @jest-environment ./__tests__/support/timeZoneEnvironment.js
 * @timeZone Australia/Melbourne
 */
import { summarizeDay } from '../../lib/domain/calendarDays';
import { timeOffFormSchema } from '../../lib/forms/timeOffForm';
import { buildAppointment } from './scheduleFixtures';

jest.mock('expo-localization', () => ({}));

test('a visit on 1 February at 09:00 counts on 1 February', () => {
  const appointment = buildAppointment('09:00', 60, { start: '2027-01-31T22:00:00.000Z' });

  expect(summarizeDay([appointment], new Date(2027, 1, 1)).visitCount).toBe(1);
});

test('a day off runs from local midnight to local midnight', () => {
  const period = { isAllDay: true, startDate: '2027-02-01', endDate: '2027-02-01', startTime: '', endTime: '' };

  const timeOff = timeOffFormSchema.parse({ period, note: '' });

  expect(timeOff).toMatchObject({ start: '2027-01-31T13:00:00.000Z', end: '2027-02-01T13:00:00.000Z' });
});
