import { findConflicts, formatConflict } from '../../lib/domain/conflicts';
import { getAppointmentInterval } from '../../lib/domain/intervals';
import { installDeviceClock } from '../support/deviceClock';
import { buildAppointment, buildInstant, buildSettings, buildWeekdayHours, formatters } from './scheduleFixtures';

installDeviceClock();

const WEDNESDAY = 3;

function listWarnings(booking, { appointments = [], timeOff = [], settings = {} } = {}) {
  const interval = getAppointmentInterval(booking);
  const conflicts = findConflicts(interval, { appointments, timeOff }, buildSettings(settings), booking.id);
  return conflicts.map((conflict) => formatConflict(conflict, formatters));
}

describe('with an appointment from 11:00 to 12:00', () => {
  const appointment = buildAppointment('11:00', 60);

  test.each([
    ['crosses its start', '10:30', 31],
    ['crosses its end', '11:59', 30],
    ['lies within it', '11:15', 15],
    ['contains it', '10:00', 180],
    ['equals it', '11:00', 60],
  ])('a booking that %s overlaps', (_description, start, durationMin) => {
    const warnings = listWarnings(buildAppointment(start, durationMin), { appointments: [appointment] });

    expect(warnings).toEqual(['Overlaps Anna Petrova, 11:00 – 12:00']);
  });

  test.each([
    ['ends at its start', '10:30'],
    ['starts at its end', '12:00'],
  ])('a booking that %s has no conflict', (_description, start) => {
    expect(listWarnings(buildAppointment(start, 30), { appointments: [appointment] })).toEqual([]);
  });

  test('it does not conflict with itself', () => {
    expect(listWarnings(appointment, { appointments: [appointment] })).toEqual([]);
  });

  test.each(['cancelled', 'no_show', 'completed'])('its time is free once it is %s', (status) => {
    expect(listWarnings(buildAppointment('11:00', 60), { appointments: [{ ...appointment, status }] })).toEqual([]);
  });
});

describe('working hours', () => {
  test('a booking may fill them exactly', () => {
    expect(listWarnings(buildAppointment('09:00', 540))).toEqual([]);
  });

  test.each(['08:59', '17:01'])('an hour from %s exceeds them', (start) => {
    expect(listWarnings(buildAppointment(start, 60))).toEqual(['Outside working hours 09:00 – 18:00']);
  });

  test('a weekday’s own hours replace the usual ones', () => {
    const settings = { weekdayHours: [buildWeekdayHours(WEDNESDAY, { workStart: '12:00', workEnd: '20:00' })] };

    expect(listWarnings(buildAppointment('10:00', 60), { settings })).toEqual(['Outside working hours 12:00 – 20:00']);
  });

  test('a booking on a day off warns', () => {
    const settings = { weekdayHours: [buildWeekdayHours(WEDNESDAY, { isDayOff: true })] };

    expect(listWarnings(buildAppointment('10:00', 60), { settings })).toEqual(['On your day off (Wednesday)']);
  });

  test('merged hours that end before they start last until midnight', () => {
    const settings = { workStart: '14:00', workEnd: '12:00' };

    expect(listWarnings(buildAppointment('23:00', 60), { settings })).toEqual([]);
  });
});

describe('daily break', () => {
  test('a booking that runs into it warns', () => {
    const settings = { breakStart: '13:30', breakEnd: '14:00' };

    expect(listWarnings(buildAppointment('13:00', 45), { settings })).toEqual(['During your break 13:30 – 14:00']);
  });

  test.each([
    ['14:00', '13:30'],
    ['13:30', null],
  ])('a merged break from %s to %s is ignored', (breakStart, breakEnd) => {
    expect(listWarnings(buildAppointment('13:00', 120), { settings: { breakStart, breakEnd } })).toEqual([]);
  });
});

describe('time off', () => {
  test('an hour off is named with its times', () => {
    const timeOff = [{ start: buildInstant('10:00'), end: buildInstant('11:00'), note: 'Dentist' }];

    const warnings = listWarnings(buildAppointment('10:30', 60), { timeOff });

    expect(warnings).toEqual(['During time off Wed, 17 Mar, 10:00 – 11:00 (Dentist)']);
  });

  test('a holiday is named with its first and last day', () => {
    const timeOff = [{ start: buildInstant('00:00', 15), end: buildInstant('00:00', 20), note: '' }];

    const warnings = listWarnings(buildAppointment('10:30', 60), { timeOff });

    expect(warnings).toEqual(['During time off Mon, 15 Mar – Fri, 19 Mar']);
  });
});
