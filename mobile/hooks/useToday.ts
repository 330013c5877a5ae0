import { useMemo } from 'react';
import { convertToCalendarDate, parseCalendarDate } from '../lib/domain/dates';
import { useCurrentTime } from './useCurrentTime';

/** The start of the current day. It keeps its identity until midnight. */
export function useToday(): Date {
  const calendarDate = convertToCalendarDate(useCurrentTime());
  return useMemo(() => parseCalendarDate(calendarDate), [calendarDate]);
}
