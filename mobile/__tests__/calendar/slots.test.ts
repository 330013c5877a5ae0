import { listSlotMinutes, roundDownToSlot } from '../../lib/domain/slots';
import { buildSettings, buildTime } from './scheduleFixtures';

describe('roundDownToSlot', () => {
  test('returns the start of the touched slot', () => {
    expect(roundDownToSlot(629, buildSettings({ slotMinutes: 15 }), buildTime('00:00'))).toBe(615);
  });

  test('aligns slots to the start of work', () => {
    expect(roundDownToSlot(600, buildSettings({ workStart: '09:00', slotMinutes: 120 }), buildTime('00:00'))).toBe(540);
  });
});

test('listSlotMinutes spaces short slots at a multiple of their length', () => {
  expect(listSlotMinutes({ startMinute: 540, endMinute: 660 }, 20, 30)).toEqual([540, 580, 620]);
});
