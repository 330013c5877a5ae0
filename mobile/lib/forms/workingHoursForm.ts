import { z } from 'zod';
import type { PracticeSettings } from '../../types/records';
import type { WeekdayHours } from '../domain/workingHours';
import { TIME_RANGE_ERROR } from './fieldSchemas';

/** Two "HH:mm" values. */
const timeRangeSchema = z.object({ start: z.string(), end: z.string() });

export type TimeRange = z.infer<typeof timeRangeSchema>;

function isValidRange({ start, end }: TimeRange): boolean {
  return start < end;
}

export const workingHoursFormSchema = z
  .object({
    usualHours: timeRangeSchema.refine(isValidRange, TIME_RANGE_ERROR),
    hasBreak: z.boolean(),
    breakHours: timeRangeSchema,
    weekdayHours: z.custom<WeekdayHours[]>(),
  })
  .refine(({ hasBreak, breakHours }) => !hasBreak || isValidRange(breakHours), {
    path: ['breakHours'],
    error: TIME_RANGE_ERROR,
  })
  .transform(({ usualHours, hasBreak, breakHours, weekdayHours }) => ({
    workStart: usualHours.start,
    workEnd: usualHours.end,
    breakStart: hasBreak ? breakHours.start : null,
    breakEnd: hasBreak ? breakHours.end : null,
    weekdayHours,
  }));

export function buildWorkingHoursInput(settings: PracticeSettings): z.input<typeof workingHoursFormSchema> {
  const { workStart, workEnd, breakStart, breakEnd, weekdayHours } = settings;
  return {
    usualHours: { start: workStart, end: workEnd },
    hasBreak: breakStart !== null && breakEnd !== null,
    breakHours: { start: breakStart ?? '13:00', end: breakEnd ?? '14:00' },
    weekdayHours,
  };
}

export const weekdayFormSchema = z
  .object({ mode: z.enum(['usual', 'custom', 'dayOff']), hours: timeRangeSchema })
  .refine(({ mode, hours }) => mode !== 'custom' || isValidRange(hours), { path: ['hours'], error: TIME_RANGE_ERROR });

export type WeekdayFormValues = z.infer<typeof weekdayFormSchema>;

/** `override` is undefined for a weekday that has the usual hours. */
export function buildWeekdayInput(override: WeekdayHours | undefined, usualHours: TimeRange): WeekdayFormValues {
  if (!override) return { mode: 'usual', hours: usualHours };
  return { mode: override.isDayOff ? 'dayOff' : 'custom', hours: { start: override.workStart, end: override.workEnd } };
}

/** Replaces the entry of `weekday`. A weekday with the usual hours has none, so it follows later changes to them. */
export function applyWeekdayInput(
  weekdayHours: WeekdayHours[],
  weekday: number,
  { mode, hours }: WeekdayFormValues,
): WeekdayHours[] {
  const otherEntries = weekdayHours.filter((entry) => entry.weekday !== weekday);
  if (mode === 'usual') return otherEntries;
  return [...otherEntries, { weekday, isDayOff: mode === 'dayOff', workStart: hours.start, workEnd: hours.end }];
}
