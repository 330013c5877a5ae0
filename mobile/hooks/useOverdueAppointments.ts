import type { UseQueryResult } from '@tanstack/react-query';
import type { AppointmentSummary } from '../lib/domain/schedule';
import { countOverdueAppointments, listOverdueAppointments } from '../lib/repositories/schedule';
import { useCurrentTime } from './useCurrentTime';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useOverdueAppointments(): UseQueryResult<AppointmentSummary[]> {
  const currentTime = useCurrentTime();
  return useDatabaseQuery({
    queryKey: ['overdueAppointments', currentTime],
    tables: ['appointments', 'clients'],
    runQuery: (database) => listOverdueAppointments(database, currentTime),
    keepsPreviousData: true,
  });
}

export function useOverdueAppointmentCount(): UseQueryResult<number> {
  const currentTime = useCurrentTime();
  return useDatabaseQuery({
    queryKey: ['overdueAppointmentCount', currentTime],
    tables: ['appointments'],
    runQuery: (database) => countOverdueAppointments(database, currentTime),
    keepsPreviousData: true,
  });
}
