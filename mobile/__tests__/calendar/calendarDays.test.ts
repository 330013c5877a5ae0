import { formatBookedTime, formatCalendarHeading, listWeekDays, summarizeDay } from '../../lib/domain/calendarDays';
import { buildAppointment, buildTime } from './scheduleFixtures';

const day = buildTime('00:00');
const nextDay = buildTime('00:00', 18);

describe('summarizeDay', () => {
  test('excludes cancellations and no-shows', () => {
    const appointments = [
      buildAppointment('09:00', 45, { status: 'completed', price: 0.1 }),
      buildAppointment('10:00', 30, { status: 'scheduled', price: 0.2 }),
      buildAppointment('11:00', 60, { status: 'cancelled' }),
      buildAppointment('12:00', 60, { status: 'no_show' }),
    ];

    expect(summarizeDay(appointments, day)).toEqual({ visitCount: 2, bookedMinutes: 75, expectedIncome: 0.3 });
  });

  test('does not count an appointment again after midnight', () => {
    expect(summarizeDay([buildAppointment('23:30', 60)], nextDay).visitCount).toBe(0);
  });
});

test.each([
  [45, '45 min'],
  [300, '5 h'],
  [305, '5 h 05'],
])('%d booked minutes read "%s"', (minutes, expectedText) => {
  expect(formatBookedTime(minutes)).toBe(expectedText);
});

test.each([
  [0, 14],
  [1, 15],
])('a week that starts on weekday %d begins on %d March', (weekStartsOn, expectedDayOfMonth) => {
  expect(listWeekDays(day, weekStartsOn)[0]).toEqual(buildTime('00:00', expectedDayOfMonth));
});

describe('formatCalendarHeading', () => {
  const options = { selectedDay: day, today: day, weekStart: null, isAbbreviated: false };

  test('names both months of a week that spans two', () => {
    expect(formatCalendarHeading({ ...options, weekStart: buildTime('00:00', 29) }).overline).toBe('29 Mar – 4 Apr');
  });

  test('names a year other than the current one', () => {
    expect(formatCalendarHeading({ ...options, selectedDay: new Date(2028, 0, 5) }).title).toBe('Jan 2028');
  });
});
