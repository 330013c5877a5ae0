import type { Database } from '../database/database';
import type { ReportDraft } from '../domain/reportDraft';

interface DraftRow {
  content: string;
}

function parseDraft({ content }: DraftRow): ReportDraft {
  return JSON.parse(content) as ReportDraft;
}

export async function findDraft(database: Database, reportId: string): Promise<ReportDraft | null> {
  const row = await database.getFirst<DraftRow>('SELECT content FROM reportDrafts WHERE reportId = ?', [reportId]);
  return row && parseDraft(row);
}

/** Most recently changed first. */
export async function listClientDrafts(database: Database, clientId: string): Promise<ReportDraft[]> {
  const rows = await database.getAll<DraftRow>(
    `SELECT content
     FROM reportDrafts
     WHERE clientId = ?
     ORDER BY updatedAt DESC`,
    [clientId],
  );
  return rows.map(parseDraft);
}
