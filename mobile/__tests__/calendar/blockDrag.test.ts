import { getDragStepMinutes, snapDragPosition } from '../../lib/domain/blockDrag';

describe('dragging', () => {
  const grid = { dayWidth: 50, minuteHeight: 1, stepMinutes: 15, firstSlotMinutes: [0, 0, 0, 0, 0, 0, 0] };
  const origin = { dayIndex: 2, minute: 605 };

  test('snaps to the nearest day and step', () => {
    expect(snapDragPosition(origin, { x: 80, y: 64 }, grid)).toEqual({ dayIndex: 4, minute: 675 });
  });

  test('keeps a start that is off the grid when the distance is below half a step', () => {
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
