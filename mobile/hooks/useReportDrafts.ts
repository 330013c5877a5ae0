import type { UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import type { ReportDraft } from '../lib/domain/reportDraft';
import { openReportDraft, type ReportTarget } from '../lib/repositories/openReportDraft';
import { findDraft, getCurrentDraft, listClientDrafts } from '../lib/repositories/reportDrafts';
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

/** The draft that an editor starts from. It loads once for each mounted editor, so it lists no tables. */
export function useOpenedDraft(target: ReportTarget): UseQueryResult<ReportDraft> {
  return useDatabaseQuery({
    queryKey: ['openedDraft', useId(), target],
    tables: [],
    runQuery: (database) => openReportDraft(database, target),
  });
}

/** Follows the stored draft. `isFrozen` keeps the last state, for an editor that is closing after its deletion. */
export function useCurrentDraft(openedDraft: ReportDraft, isFrozen = false): ReportDraft {
  const { data: draft = openedDraft } = useDatabaseQuery({
    queryKey: ['currentDraft', useId()],
    tables: ['reportDrafts'],
    runQuery: (database) => getCurrentDraft(database, openedDraft),
    isEnabled: !isFrozen,
  });
  return draft;
}
