// Positions within a day are wall-clock minutes since midnight, so a clock change shifts neither slots nor blocks.
import { set } from 'date-fns';
import type { PracticeSettings } from '../../types/records';
import { getDaysInterval, type TimeInterval } from './intervals';
import { getWorkingInterval } from './workingHours';

export const MINUTES_PER_DAY = 1440;

export interface MinuteRange {
  startMinute: number;
  endMinute: number;
}

export function getMinuteOfDay(date: Date): number {
  return date.getHours() * 60 + date.getMinutes();
}

export function setMinuteOfDay(day: Date, minuteOfDay: number): Date {
  return set(day, { hours: Math.floor(minuteOfDay / 60), minutes: minuteOfDay % 60, seconds: 0, milliseconds: 0 });
}

/** The part of `interval` that lies on `day`. */
export function getMinuteRange({ start, end }: TimeInterval, day: Date): MinuteRange {
  const dayInterval = getDaysInterval(day);
  return {
    startMinute: start < dayInterval.start ? 0 : getMinuteOfDay(start),
    endMinute: end >= dayInterval.end ? MINUTES_PER_DAY : getMinuteOfDay(end),
  };
}

/** Slots are aligned to the start of the working day, so that its first slot starts on time. */
export function getFirstSlotMinute(settings: PracticeSettings, day: Date): number {
  const workingInterval = getWorkingInterval(settings, day);
  return workingInterval ? getMinuteOfDay(workingInterval.start) % settings.slotMinutes : 0;
}

/** The start of the slot that contains `minuteOfDay`. */
export function roundDownToSlot(minuteOfDay: number, settings: PracticeSettings, day: Date): number {
  const firstSlotMinute = getFirstSlotMinute(settings, day);
  const slotIndex = Math.floor((Math.min(minuteOfDay, MINUTES_PER_DAY - 1) - firstSlotMinute) / settings.slotMinutes);
  return Math.max(0, firstSlotMinute + slotIndex * settings.slotMinutes);
}

/** The slot starts from `startMinute` until `endMinute`, spaced at least `minSpacingMinutes` apart. */
export function listSlotMinutes(
  { startMinute, endMinute }: MinuteRange,
  slotMinutes: number,
  minSpacingMinutes: number,
): number[] {
  const spacingMinutes = Math.ceil(minSpacingMinutes / slotMinutes) * slotMinutes;
  const slotCount = Math.ceil((endMinute - startMinute) / spacingMinutes);
  return Array.from({ length: slotCount }, (_, index) => startMinute + index * spacingMinutes);
}

export function roundUpToSlot(date: Date, settings: PracticeSettings): Date {
  const firstSlotMinute = getFirstSlotMinute(settings, date);
  const slotIndex = Math.ceil((getMinuteOfDay(date) - firstSlotMinute) / settings.slotMinutes);
  return setMinuteOfDay(date, firstSlotMinute + slotIndex * settings.slotMinutes);
}
