import type { UseQueryResult } from '@tanstack/react-query';
import { startOfWeek } from 'date-fns';
import { useDeviceLocale } from '../contexts/DeviceLocaleContext';
import { DAYS_PER_WEEK } from '../lib/domain/calendarDays';
import { getDaysInterval, type TimeInterval } from '../lib/domain/intervals';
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

/** The schedule of the week that contains `day`. All parts of the calendar share it, so changing day runs no query. */
export function useWeekSchedule(day: Date): UseQueryResult<Schedule> {
  const { weekStartsOn } = useDeviceLocale();
  return useSchedule(getDaysInterval(startOfWeek(day, { weekStartsOn }), DAYS_PER_WEEK));
}
