import { differenceInCalendarDays } from 'date-fns';

/** The last time that a client had a procedure with a repeat interval. */
export interface RepeatableTreatment {
  clientId: string;
  procedureId: string;
  procedureName: string;
  repeatIntervalDays: number;
  performedAt: string;
}

export interface DueBack {
  procedureIds: string[];
  procedureNames: string[];
  /** Of the procedure that fell due first; 0 on its due date. */
  overdueDayCount: number;
}

export type DueBackByClientId = Record<string, DueBack>;

/** A procedure is due from the calendar day on which its interval ends. */
export function collectDueBack(treatments: RepeatableTreatment[], today: Date): DueBackByClientId {
  const dueBackByClientId: DueBackByClientId = {};
  for (const { clientId, procedureId, procedureName, repeatIntervalDays, performedAt } of treatments) {
    const overdueDayCount = differenceInCalendarDays(today, performedAt) - repeatIntervalDays;
    if (overdueDayCount < 0) continue;

    const dueBack = dueBackByClientId[clientId] ?? { procedureIds: [], procedureNames: [], overdueDayCount };
    dueBackByClientId[clientId] = {
      procedureIds: [...dueBack.procedureIds, procedureId],
      procedureNames: [...dueBack.procedureNames, procedureName],
      overdueDayCount: Math.max(dueBack.overdueDayCount, overdueDayCount),
    };
  }
  return dueBackByClientId;
}

/** The most recently due come first, so that clients who left long ago do not hide them. */
export function selectDueClients<Client extends { id: string }>(
  clients: Client[],
  dueBackByClientId: DueBackByClientId,
): Client[] {
  const getOverdueDayCount = ({ id }: Client): number => dueBackByClientId[id]?.overdueDayCount ?? 0;
  return clients
    .filter(({ id }) => id in dueBackByClientId)
    .sort((client, otherClient) => getOverdueDayCount(client) - getOverdueDayCount(otherClient));
}
