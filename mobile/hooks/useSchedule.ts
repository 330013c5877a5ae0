import type { UseQueryResult } from '@tanstack/react-query';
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
