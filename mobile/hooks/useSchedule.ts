import type { UseQueryResult } from '@tanstack/react-query';
import { addDays, startOfWeek } from 'date-fns';
import { useDeviceLocale } from '../contexts/DeviceLocaleContext';
import { DAYS_PER_WEEK, getMonthGridInterval } from '../lib/domain/calendarDays';
import type { TimeInterval } from '../lib/domain/intervals';
import type { Schedule } from '../lib/domain/schedule';
import { getSchedule } from '../lib/repositories/schedule';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useSchedule(interval: TimeInterval): UseQueryResult<Schedule> {
  return useDatabaseQuery({
    queryKey: ['schedule', interval],
    tables: ['appointments', 'clients', 'timeOff'],
    runQuery: (database) => getSchedule(database, interval),
  });
}

/**
 * A schedule that includes the week of `day`. It covers that week's month, and the calendar and the month picker share
 * it, so changing day or week within a month runs no query.
 */
export function useSurroundingSchedule(day: Date): UseQueryResult<Schedule> {
  const { weekStartsOn } = useDeviceLocale();
  const middleOfWeek = addDays(startOfWeek(day, { weekStartsOn }), Math.floor(DAYS_PER_WEEK / 2));
  return useSchedule(getMonthGridInterval(middleOfWeek, weekStartsOn));
}
