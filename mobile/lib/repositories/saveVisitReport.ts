import type { RecordFields } from '../../types/records';
import type { Database } from '../database/database';
import { findRecord } from '../database/recordRows';
import { createRecord, createRecords, editRecords, updateRecord } from '../database/writeRecords';
import { convertToCalendarDate } from '../domain/dates';
import type { DraftPhoto, ReportDraft, ReportValues } from '../domain/reportDraft';
import { deleteRecords } from './deletion';
import { reconcileVisitRecords } from './reconcileVisitRecords';
import { deleteDraft, getCurrentDraft } from './reportDrafts';
import { extractReportValues, mergeReportValues } from './reportValues';
import { findVisit } from './visitReports';

/** Creates, updates and deletes rows until `savedRows` match `records`. */
async function saveChildRecords<Type extends 'photo' | 'productUsage'>(
  database: Database,
  recordType: Type,
  records: (RecordFields<Type> & { id: string })[],
  savedRows: { id: string }[] = [],
): Promise<void> {
  const savedIds = savedRows.map(({ id }) => id);
  const addedRecords = records.filter(({ id }) => !savedIds.includes(id));
  const keptRecords = records.filter(({ id }) => savedIds.includes(id));
  const removedIds = savedIds.filter((savedId) => !records.some(({ id }) => id === savedId));

  if (addedRecords.length > 0) await createRecords(database, recordType, addedRecords);
  for (const record of keptRecords) await updateRecord(database, recordType, record.id, record);
  if (removedIds.length > 0) await deleteRecords(database, recordType, removedIds);
}

/** Sync restores the deleted parents of a report too; doing it on save keeps the report reachable offline. */
async function restoreDeletedRecord(
  database: Database,
  recordType: 'client' | 'appointment',
  id: string,
): Promise<void> {
  const record = await findRecord(database, recordType, id);
  if (record?.deletedAt) await editRecords(database, recordType, [{ id, changes: { deletedAt: null } }]);
}

/** A photo with a `localUri` enters the upload queue. */
function attachPhotoFiles(database: Database, photos: DraftPhoto[]): Promise<void> {
  return database.writeTable(
    'photos',
    `UPDATE photos
     SET localUri = draftPhoto.value ->> 'localUri'
     FROM json_each(?) AS draftPhoto
     WHERE photos.id = draftPhoto.value ->> 'id'`,
    [JSON.stringify(photos.filter(({ localUri }) => localUri !== null))],
  );
}

/**
 * In one transaction, turns a draft into a report with its usages and photos, completes the appointment and books the
 * income. A saved report receives only what changed since the draft began. Usages without a quantity are dropped.
 */
export function saveVisitReport(
  database: Database,
  openedDraft: ReportDraft,
  formValues: Omit<ReportValues, 'photos'>,
): Promise<void> {
  return database.runTransaction(async (database) => {
    const { reportId, clientId, appointmentId, initialValues, values } = await getCurrentDraft(database, openedDraft);
    const editedValues = { ...formValues, photos: values.photos };
    const visit = await findVisit(database, reportId);
    const { usages, photos, ...fields } = visit
      ? mergeReportValues(initialValues, editedValues, extractReportValues(visit))
      : editedValues;

    const datedFields = { ...fields, incomeDate: convertToCalendarDate(new Date(fields.date)) };
    if (visit) {
      // Recomputing incomeDate for an unchanged date would move the income when the phone is in another time zone.
      await updateRecord(database, 'visitReport', reportId, fields.date === visit.report.date ? fields : datedFields);
    } else {
      await createRecord(database, 'visitReport', { ...datedFields, id: reportId, clientId, appointmentId });
    }

    const usageRecords = usages.flatMap(({ quantity, ...usage }) =>
      quantity === null ? [] : [{ ...usage, reportId, quantity }],
    );
    const photoRecords = photos.map(({ id, kind, zone, takenAt, width, height }) => {
      return { id, reportId, clientId, kind, zone, takenAt: takenAt ?? fields.date, width, height };
    });
    await saveChildRecords(database, 'productUsage', usageRecords, visit?.usages);
    await saveChildRecords(database, 'photo', photoRecords, visit?.photos);
    await attachPhotoFiles(database, photos);
    await restoreDeletedRecord(database, 'client', clientId);
    if (appointmentId) await restoreDeletedRecord(database, 'appointment', appointmentId);
    await reconcileVisitRecords(database, [reportId]);
    await deleteDraft(database, reportId);
  });
}
