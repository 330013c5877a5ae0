import { getDragStepMinutes, snapDragPosition } from '../../lib/domain/blockDrag';
import { findNextFreeStart, listSlotMinutes, roundDownToSlot } from '../../lib/domain/slots';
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

  test('waits for the start of work', () => {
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

describe('roundDownToSlot', () => {
  test('returns the start of the touched slot', () => {
    expect(roundDownToSlot(629, buildSettings({ slotMinutes: 15 }), buildTime('00:00'))).toBe(615);
  });

  test('aligns slots to the start of work', () => {
    expect(roundDownToSlot(600, buildSettings({ workStart: '09:00', slotMinutes: 120 }), buildTime('00:00'))).toBe(540);
  });
});

test('listSlotMinutes thins out short slots to a multiple of their length', () => {
  expect(listSlotMinutes({ startMinute: 540, endMinute: 660 }, 20, 30)).toEqual([540, 580, 620]);
});

describe('dragging', () => {
  const grid = { dayWidth: 50, minuteHeight: 1, stepMinutes: 15, firstSlotMinutes: [0, 0, 0, 0, 0, 0, 0] };
  const origin = { dayIndex: 2, minute: 605 };

  test('snaps to the nearest day and step', () => {
    expect(snapDragPosition(origin, { x: 80, y: 64 }, grid)).toEqual({ dayIndex: 4, minute: 675 });
  });

  test('keeps a start that is off the grid when the finger barely moves', () => {
    expect(snapDragPosition(origin, { x: 3, y: 4 }, grid)).toEqual(origin);
  });

  test.each([
    [-5000, { dayIndex: 0, minute: 0 }],
    [5000, { dayIndex: 6, minute: 1425 }],
  ])('stays within the grid after %d points', (distance, expectedPosition) => {
    expect(snapDragPosition(origin, { x: distance, y: distance }, grid)).toEqual(expectedPosition);
  });

  test.each([
    [60, 15],
    [20, 20],
    [5, 5],
  ])('slots of %d minutes snap every %d', (slotMinutes, expectedStep) => {
    expect(getDragStepMinutes(slotMinutes)).toBe(expectedStep);
  });
});
