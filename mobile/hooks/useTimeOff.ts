import type { UseQueryResult } from '@tanstack/react-query';
import { listAllTimeOff } from '../lib/repositories/timeOff';
import type { TimeOff } from '../types/records';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useTimeOff(currentTime: Date): UseQueryResult<TimeOff[]> {
  return useDatabaseQuery({
    queryKey: ['timeOff', currentTime],
    tables: ['timeOff'],
    runQuery: (database) => listAllTimeOff(database, currentTime),
    keepsPreviousData: true,
  });
}
