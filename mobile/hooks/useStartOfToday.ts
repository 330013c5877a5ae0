import { startOfDay } from 'date-fns';
import { useMemo } from 'react';
import { useCurrentTime } from './useCurrentTime';

/** Keeps its identity until the day changes. */
export function useStartOfToday(): Date {
  const startTime = startOfDay(useCurrentTime()).getTime();
  return useMemo(() => new Date(startTime), [startTime]);
}
