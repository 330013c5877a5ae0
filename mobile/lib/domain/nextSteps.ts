import { addDays } from 'date-fns';
import type { Procedure } from '../../types/records';

export interface NextVisit {
  day: Date;
  procedureIds: string[];
}

/** The procedures with the shortest repeat interval are due first. Returns null when none has an interval. */
export function suggestNextVisit(visitDate: Date, procedures: Procedure[]): NextVisit | null {
  const intervals = procedures.flatMap(({ repeatIntervalDays }) => repeatIntervalDays ?? []);
  if (intervals.length === 0) return null;
  const shortestInterval = Math.min(...intervals);
  const dueProcedures = procedures.filter(({ repeatIntervalDays }) => repeatIntervalDays === shortestInterval);
  return { day: addDays(visitDate, shortestInterval), procedureIds: dueProcedures.map(({ id }) => id) };
}

/** Empty when no procedure has aftercare text. */
export function buildAftercareMessage(procedures: Procedure[]): string {
  return procedures
    .filter(({ aftercare }) => aftercare !== '')
    .map(({ name, aftercare }) => `Aftercare for ${name}:\n${aftercare}`)
    .join('\n\n');
}
