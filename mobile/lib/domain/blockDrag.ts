import { MINUTES_PER_DAY } from './slots';

const QUARTER_HOUR_MINUTES = 15;

/** A start time in the grid. `dayIndex` counts the visible days. */
export interface GridPosition {
  dayIndex: number;
  minute: number;
}

export interface SnapGrid {
  dayWidth: number;
  minuteHeight: number;
  stepMinutes: number;
  /** For each visible day, a minute that its steps are aligned to. */
  firstSlotMinutes: number[];
}

/** Slots of whole quarter hours snap to each quarter, so that a block can directly follow a 45-minute one. */
export function getDragStepMinutes(slotMinutes: number): number {
  return slotMinutes % QUARTER_HOUR_MINUTES === 0 ? QUARTER_HOUR_MINUTES : slotMinutes;
}

/**
 * The position of a block that is dragged from `origin`. Within half a step it keeps its minute, even one off the
 * grid. It runs on the UI thread.
 */
export function snapDragPosition(
  origin: GridPosition,
  distance: { x: number; y: number },
  grid: SnapGrid,
): GridPosition {
  'worklet';
  const { dayWidth, minuteHeight, stepMinutes, firstSlotMinutes } = grid;
  const unclampedDayIndex = origin.dayIndex + Math.round(distance.x / dayWidth);
  const dayIndex = Math.min(Math.max(unclampedDayIndex, 0), firstSlotMinutes.length - 1);
  const minuteOffset = distance.y / minuteHeight;
  if (Math.abs(minuteOffset) < stepMinutes / 2) return { dayIndex, minute: origin.minute };

  const firstMinute = (firstSlotMinutes[dayIndex] ?? 0) % stepMinutes;
  const lastStepIndex = Math.floor((MINUTES_PER_DAY - 1 - firstMinute) / stepMinutes);
  const stepIndex = Math.round((origin.minute + minuteOffset - firstMinute) / stepMinutes);
  return { dayIndex, minute: firstMinute + Math.min(Math.max(stepIndex, 0), lastStepIndex) * stepMinutes };
}
