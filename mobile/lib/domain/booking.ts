import { addDays, addWeeks } from 'date-fns';
import type { Procedure } from '../../types/records';
import { findActiveItems, type Catalog } from './catalog';
import { sumAmounts } from './money';
import { suggestNextVisit } from './nextSteps';

const SUGGESTED_PROCEDURE_COUNT = 5;
const DEFAULT_REPEAT_INTERVAL_DAYS = 28;

interface Recurrence {
  intervalWeeks: number;
  /** Includes the first appointment. */
  occurrenceCount: number;
}

export interface Booking {
  client: { id: string } | { name: string; phone: string | null };
  procedureIds: string[];
  start: Date;
  durationMin: number;
  price: number;
  note: string;
  recurrence: Recurrence | null;
}

export type BookingTime = Pick<Booking, 'start' | 'durationMin' | 'recurrence'>;

/** Every occurrence keeps the wall-clock time of `start` across clock changes. */
export function listOccurrenceStarts(start: Date, recurrence: Recurrence | null): Date[] {
  if (!recurrence) return [start];
  const { intervalWeeks, occurrenceCount } = recurrence;
  return Array.from({ length: occurrenceCount }, (_, index) => addWeeks(start, index * intervalWeeks));
}

export function sumProcedures(procedures: Procedure[]): { durationMin: number; price: number } {
  return {
    durationMin: procedures.reduce((sum, procedure) => sum + procedure.durationMin, 0),
    price: sumAmounts(procedures.map((procedure) => procedure.price)),
  };
}

/** The first few of `rankedIds` and the Library, then any other selected ones. Selecting never reorders them. */
export function listSuggestedProcedureIds(
  catalog: Catalog<Procedure>,
  rankedIds: string[],
  selectedIds: string[],
): string[] {
  const candidateIds = new Set([...findActiveItems(catalog, rankedIds), ...catalog.items].map(({ id }) => id));
  return [...new Set([...[...candidateIds].slice(0, SUGGESTED_PROCEDURE_COUNT), ...selectedIds])];
}

/** The day on which the first of `procedures` is due again, or four weeks later when none has a repeat interval. */
export function getNextVisitDay(visitStart: Date, procedures: Procedure[]): Date {
  return suggestNextVisit(visitStart, procedures)?.day ?? addDays(visitStart, DEFAULT_REPEAT_INTERVAL_DAYS);
}
