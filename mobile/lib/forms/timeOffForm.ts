import { z } from 'zod';
import { convertToCalendarDate, convertToTimeOfDay, parseCalendarDate, setTimeOfDay } from '../domain/dates';
import { getDaysInterval, type TimeInterval } from '../domain/intervals';
import { getLastDay, isAllDayInterval } from '../domain/timeOff';
import { textSchema } from './fieldSchemas';

const DEFAULT_TIMES = { startTime: '12:00', endTime: '13:00' };

/** With `isAllDay`, the times are ignored and `endDate` is the last day off. */
const periodSchema = z.object({
  isAllDay: z.boolean(),
  startDate: z.string(),
  startTime: z.string(),
  endDate: z.string(),
  endTime: z.string(),
});

export type TimeOffPeriod = z.infer<typeof periodSchema>;

export function convertPeriodToInterval(period: TimeOffPeriod): TimeInterval {
  const startDay = parseCalendarDate(period.startDate);
  const endDay = parseCalendarDate(period.endDate);
  if (period.isAllDay) return { start: startDay, end: getDaysInterval(endDay).end };
  return { start: setTimeOfDay(startDay, period.startTime), end: setTimeOfDay(endDay, period.endTime) };
}

export const timeOffFormSchema = z
  .object({
    period: periodSchema
      .transform(convertPeriodToInterval)
      .refine(({ start, end }) => start < end, 'Choose an end after the start'),
    note: textSchema,
  })
  .transform(({ period, note }) => ({ start: period.start.toISOString(), end: period.end.toISOString(), note }));

export function buildTimeOffInput(
  interval: TimeInterval = getDaysInterval(new Date()),
  note = '',
): z.input<typeof timeOffFormSchema> {
  const { start, end } = interval;
  const isAllDay = isAllDayInterval(interval);
  const times = isAllDay ? DEFAULT_TIMES : { startTime: convertToTimeOfDay(start), endTime: convertToTimeOfDay(end) };
  const endDate = convertToCalendarDate(isAllDay ? getLastDay(interval) : end);
  return {
    period: { isAllDay, startDate: convertToCalendarDate(start), endDate, ...times },
    note,
  };
}
