import type { Database } from '../database/database';
import { getDeviceTimestamp } from '../database/writeRecords';
import { hasDraftChanges, type DraftPhoto, type ReportDraft } from '../domain/reportDraft';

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

export function deleteDraft(database: Database, reportId: string): Promise<void> {
  return database.writeTable('reportDrafts', 'DELETE FROM reportDrafts WHERE reportId = ?', [reportId]);
}

/** A draft without changes is not stored. */
export function storeDraft(database: Database, draft: ReportDraft): Promise<void> {
  if (!hasDraftChanges(draft) && !draft.isAwaitingPicker) return deleteDraft(database, draft.reportId);
  const updatedAt = getDeviceTimestamp(database);
  return database.writeTable(
    'reportDrafts',
    `INSERT OR REPLACE INTO reportDrafts (reportId, clientId, appointmentId, content, updatedAt)
     VALUES (?, ?, ?, ?, ?)`,
    [draft.reportId, draft.clientId, draft.appointmentId, JSON.stringify(draft), updatedAt],
  );
}

/** The latest state of a draft that an editor opened. Without a stored row, it has no changes. */
export async function getCurrentDraft(database: Database, openedDraft: ReportDraft): Promise<ReportDraft> {
  const storedDraft = await findDraft(database, openedDraft.reportId);
  return (
    storedDraft ?? { ...openedDraft, values: openedDraft.initialValues, amountText: null, isAwaitingPicker: false }
  );
}

/** Reads and writes in one transaction, because the form and the photo imports change a draft independently. */
export function updateDraft(
  database: Database,
  openedDraft: ReportDraft,
  changeDraft: (draft: ReportDraft) => ReportDraft,
): Promise<void> {
  return database.runTransaction(async (database) => {
    await storeDraft(database, changeDraft(await getCurrentDraft(database, openedDraft)));
  });
}

export function updateDraftPhotos(
  database: Database,
  openedDraft: ReportDraft,
  changePhotos: (photos: DraftPhoto[]) => DraftPhoto[],
): Promise<void> {
  return updateDraft(database, openedDraft, (draft) => ({
    ...draft,
    values: { ...draft.values, photos: changePhotos(draft.values.photos) },
  }));
}

/** Clears `isAwaitingPicker`, and returns the draft that had it. */
export function clearPickerTarget(database: Database): Promise<ReportDraft | null> {
  return database.runTransaction(async (database) => {
    const row = await database.getFirst<DraftRow>(
      `SELECT content
       FROM reportDrafts
       WHERE content ->> 'isAwaitingPicker'`,
    );
    if (!row) return null;
    const draft = { ...parseDraft(row), isAwaitingPicker: false };
    await storeDraft(database, draft);
    return draft;
  });
}

/** Records which draft receives the picker's result if Android terminates the app meanwhile. */
export function setPickerTarget(database: Database, openedDraft: ReportDraft): Promise<void> {
  return database.runTransaction(async (database) => {
    await clearPickerTarget(database);
    await updateDraft(database, openedDraft, (draft) => ({ ...draft, isAwaitingPicker: true }));
  });
}
