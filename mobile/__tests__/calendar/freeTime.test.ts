import { findNextFreeStart } from '../../lib/domain/freeTime';
import { buildAppointment, buildInstant, buildSettings, buildTime, buildWeekdayHours } from './scheduleFixtures';

describe('findNextFreeStart', () => {
  function findFreeHour(earliestTime, { appointments = [], timeOff = [], settings = {} } = {}) {
    return findNextFreeStart({
      earliestStart: buildTime(earliestTime),
      durationMin: 60,
      schedule: { appointments, timeOff },
      settings: buildSettings(settings),
    });
  }

  test('starts no earlier than the working hours', () => {
    expect(findFreeHour('06:10')).toEqual(buildTime('09:00'));
  });

  test('rounds up to the next slot', () => {
    expect(findFreeHour('11:01')).toEqual(buildTime('11:30'));
  });

  test('skips a gap that is too short', () => {
    const appointments = [buildAppointment('09:00', 60), buildAppointment('10:30', 45)];

    expect(findFreeHour('08:00', { appointments })).toEqual(buildTime('11:30'));
  });

  test('skips the break', () => {
    const settings = { breakStart: '13:30', breakEnd: '14:00' };

    expect(findFreeHour('13:00', { settings })).toEqual(buildTime('14:00'));
  });

  test('continues on the next working day', () => {
    const settings = { weekdayHours: [buildWeekdayHours(4, { isDayOff: true })] };

    expect(findFreeHour('17:10', { settings })).toEqual(buildTime('09:00', 19));
  });

  test('continues after a holiday', () => {
    const timeOff = [{ start: buildInstant('00:00'), end: buildInstant('00:00', 24), note: '' }];

    expect(findFreeHour('08:00', { timeOff })).toEqual(buildTime('09:00', 24));
  });

  test('returns the next slot when every day is off', () => {
    const weekdayHours = [0, 1, 2, 3, 4, 5, 6].map((weekday) => buildWeekdayHours(weekday, { isDayOff: true }));

    expect(findFreeHour('11:10', { settings: { weekdayHours } })).toEqual(buildTime('11:30'));
  });
});
