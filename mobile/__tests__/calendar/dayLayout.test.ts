import { layOutBlocks } from '../../lib/domain/blockLayout';
import { formatBookedTime, formatCalendarHeading, listWeekDays, summarizeDay } from '../../lib/domain/calendarDays';
import { getRelevantMinute } from '../../lib/domain/relevantMinute';
import { buildAppointment, buildSettings, buildTime } from './scheduleFixtures';

const day = buildTime('00:00');
const nextDay = buildTime('00:00', 18);

describe('layOutBlocks', () => {
  test('gives consecutive appointments the full width', () => {
    const blocks = layOutBlocks([buildAppointment('10:00', 60), buildAppointment('11:00', 60)], day);

    expect(blocks).toMatchObject([{ width: 1 }, { width: 1 }]);
  });

  test('puts overlapping appointments side by side, reusing a column once it is free', () => {
    const appointments = [buildAppointment('10:00', 60), buildAppointment('10:30', 60), buildAppointment('11:00', 60)];

    expect(layOutBlocks(appointments, day)).toMatchObject([
      { left: 0, width: 0.5 },
      { left: 0.5, width: 0.5 },
      { left: 0, width: 0.5 },
    ]);
  });

  test('draws a 5-minute appointment as long as 30 minutes', () => {
    expect(layOutBlocks([buildAppointment('10:00', 5)], day)).toMatchObject([{ startMinute: 600, endMinute: 630 }]);
  });

  test('does not let an enlarged block cover the next one', () => {
    const blocks = layOutBlocks([buildAppointment('10:00', 5), buildAppointment('10:05', 5)], day);

    expect(blocks).toMatchObject([{ left: 0 }, { left: 0.5 }]);
  });

  test('keeps an enlarged block within the day', () => {
    expect(layOutBlocks([buildAppointment('23:55', 5)], day)).toMatchObject([{ startMinute: 1410, endMinute: 1440 }]);
  });

  test('leaves most of a cancelled appointment’s slot uncovered', () => {
    const blocks = layOutBlocks([buildAppointment('10:00', 60, { status: 'cancelled' })], day);

    expect(blocks).toMatchObject([{ left: 0.6, width: 0.4 }]);
  });

  test('splits an hour from 23:30 across both days', () => {
    const appointments = [buildAppointment('23:30', 60)];

    expect(layOutBlocks(appointments, day)).toMatchObject([{ startMinute: 1410, endMinute: 1440 }]);
    expect(layOutBlocks(appointments, nextDay)).toMatchObject([{ startMinute: 0, endMinute: 30 }]);
  });
});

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

describe('getRelevantMinute, with five hours in view', () => {
  function getTopHour(currentTime, appointments = []) {
    const viewport = { days: [day], visibleMinutes: 300, appointments, settings: buildSettings(), currentTime };
    return getRelevantMinute(viewport) / 60;
  }

  test('opens another day at the start of work', () => {
    expect(getTopHour(buildTime('14:00', 10))).toBe(9);
  });

  test('opens at an appointment that precedes the start of work', () => {
    expect(getTopHour(buildTime('14:00', 10), [buildAppointment('07:00', 60)])).toBe(7);
  });

  test('opens today two hours before the current time', () => {
    expect(getTopHour(buildTime('14:00'))).toBe(12);
  });

  test('shows the end of the working day late in the evening', () => {
    expect(getTopHour(buildTime('23:00'))).toBe(13);
  });
});
