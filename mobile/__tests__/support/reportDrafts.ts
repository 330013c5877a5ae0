import { importImages } from '../../lib/photos/importImages';
import { openReportDraft } from '../../lib/repositories/openReportDraft';
import { getCurrentDraft } from '../../lib/repositories/reportDrafts';
import { saveVisitReport } from '../../lib/repositories/saveVisitReport';
import { createTestDatabase, insertRecord } from './testDatabase';
import { createTestPhotoFiles, createTestPhotoPicker } from './testPhotoAdapters';

export const PICKED_IMAGE = { uri: 'file:///cache/picked.heic', takenAt: null };

/** The draft of a scheduled appointment, by default a new client's. */
export async function openAppointmentDraft(database, appointmentOverrides = {}) {
  const clientId = appointmentOverrides.clientId ?? (await insertRecord(database, 'client')).id;
  const appointment = await insertRecord(database, 'appointment', { clientId, ...appointmentOverrides });
  return openReportDraft(database, { clientId, appointmentId: appointment.id });
}

/** Saves as the editor does, with `changes` applied to the values that the draft was opened with. */
export function saveDraft(database, draft, changes = {}) {
  return saveVisitReport(database, draft, { ...draft.values, ...changes });
}

export async function createPhotoContext() {
  const database = await createTestDatabase();
  const draft = await openAppointmentDraft(database);
  return { database, draft, photoFiles: createTestPhotoFiles(), photoPicker: createTestPhotoPicker() };
}

export async function listDraftPhotos({ database, draft }) {
  return (await getCurrentDraft(database, draft)).values.photos;
}

export async function importPhoto(context) {
  await importImages(context, { draft: context.draft, images: [PICKED_IMAGE] });
  return (await listDraftPhotos(context)).at(-1);
}

/** Makes every insert into the table fail, as a full disk does. */
export function failInserts(database, tableName) {
  return database.getAll(
    `CREATE TRIGGER fullDisk BEFORE INSERT ON ${tableName} BEGIN SELECT raise(ABORT, 'disk is full'); END`,
  );
}
