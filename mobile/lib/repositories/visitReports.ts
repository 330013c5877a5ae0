import type { Photo, ProductUsage, VisitReport } from '../../types/records';
import type { Database } from '../database/database';
import { findRecord } from '../database/recordRows';
import { listReportPhotos } from './photos';

export interface Visit {
  report: VisitReport;
  usages: ProductUsage[];
  photos: Photo[];
}

export interface PreviousVisitFilter {
  clientId: string;
  /** An exclusive instant. */
  beforeDate: string;
  /** The report that is being edited, whose saved date can precede `beforeDate`. */
  excludedReportId?: string;
}

function listReportUsages(database: Database, reportId: string): Promise<ProductUsage[]> {
  return database.getAll(
    `SELECT *
     FROM productUsages
     WHERE reportId = ? AND deletedAt IS NULL
     ORDER BY rowid`,
    [reportId],
  );
}

/** Returns null when the report is missing or deleted. */
export async function findVisit(database: Database, reportId: string): Promise<Visit | null> {
  const report = await findRecord(database, 'visitReport', reportId);
  if (!report || report.deletedAt !== null) return null;
  const usages = await listReportUsages(database, reportId);
  const photos = await listReportPhotos(database, reportId);
  return { report, usages, photos };
}

export async function findPreviousVisit(database: Database, filter: PreviousVisitFilter): Promise<Visit | null> {
  const report = await database.getFirst<{ id: string }>(
    `SELECT id
     FROM visitReports
     WHERE clientId = ? AND deletedAt IS NULL AND date < ? AND id IS NOT ?
     ORDER BY date DESC
     LIMIT 1`,
    [filter.clientId, filter.beforeDate, filter.excludedReportId ?? null],
  );
  return report && findVisit(database, report.id);
}
