import type { UseQueryResult } from '@tanstack/react-query';
import type { ReportDraft } from '../lib/domain/reportDraft';
import { findDraft, listClientDrafts } from '../lib/repositories/reportDrafts';
import { useDatabaseQuery } from './useDatabaseQuery';

/** The report of an appointment has the appointment's id. */
export function useHasReportDraft(reportId: string): boolean {
  const { data: hasDraft = false } = useDatabaseQuery({
    queryKey: ['hasReportDraft', reportId],
    tables: ['reportDrafts'],
    runQuery: async (database) => (await findDraft(database, reportId)) !== null,
  });
  return hasDraft;
}

export function useClientDrafts(clientId: string): UseQueryResult<ReportDraft[]> {
  return useDatabaseQuery({
    queryKey: ['clientDrafts', clientId],
    tables: ['reportDrafts'],
    runQuery: (database) => listClientDrafts(database, clientId),
  });
}
