// Each action calls the repositories as its screen does, and records in `model` what must hold after convergence.
import { buildFields } from '../../../mobile/__tests__/support/recordFields';
import { createRecord, updateRecord } from '../../../mobile/lib/database/writeRecords';
import { deleteRecords, undoDeletion } from '../../../mobile/lib/repositories/deletion';
import { openReportDraft } from '../../../mobile/lib/repositories/openReportDraft';
import { updateDraftPhotos } from '../../../mobile/lib/repositories/reportDrafts';
import { saveVisitReport } from '../../../mobile/lib/repositories/saveVisitReport';
import { setIncomeRetained } from '../../../mobile/lib/repositories/transactions';

export function createModel() {
  return {
    /** The client id of each allergy line that was typed and not removed. */
    clientIdsByAllergy: new Map(),
    /** Keys have the form "<recordType>/<id>". */
    createdKeys: new Set(),
    deletedKeys: new Set(),
  };
}

async function addRecord({ database, model }, recordType, overrides = {}) {
  const id = await createRecord(database, recordType, buildFields(recordType, overrides));
  model.createdKeys.add(`${recordType}/${id}`);
}

async function deleteRecord({ database, device, model }, recordType, id, options = {}) {
  device.lastDeletion = await deleteRecords(database, recordType, [id], options);
  for (const [deletedType, deletedIds] of device.lastDeletion) {
    for (const deletedId of deletedIds) model.deletedKeys.add(`${deletedType}/${deletedId}`);
  }
}

async function addAllergy({ database, model, waitInForm }, client) {
  const allergy = `Allergy ${database.createId()}`;
  await waitInForm();
  await updateRecord(database, 'client', client.id, { allergies: `${client.allergies}\n${allergy}`.trim() }, client);
  model.clientIdsByAllergy.set(allergy, client.id);
}

async function removeAllergy({ database, model, waitInForm }, client) {
  const [removedLine, ...remainingLines] = client.allergies.split('\n');
  await waitInForm();
  await updateRecord(database, 'client', client.id, { allergies: remainingLines.join('\n') }, client);
  model.clientIdsByAllergy.delete(removedLine);
}

async function editPhone({ database, waitInForm }, client) {
  const formValues = { allergies: client.allergies, phone: database.createId() };
  await waitInForm();
  await updateRecord(database, 'client', client.id, formValues, client);
}

async function saveReport({ database, model, waitInForm, amountPaid, hasPhoto }, target) {
  const draft = await openReportDraft(database, target);
  if (hasPhoto) {
    const id = database.createId();
    const photo = { id, kind: 'before', zone: null, takenAt: null, width: 8, height: 8, localUri: `${id}.jpg` };
    await updateDraftPhotos(database, draft, (photos) => [...photos, photo]);
    model.createdKeys.add(`photo/${id}`);
  }
  await waitInForm();
  await saveVisitReport(database, draft, { ...draft.values, amountPaid });
  model.createdKeys.add(`visitReport/${draft.reportId}`);
}

async function undoLastDeletion({ database, device }) {
  if (device.lastDeletion) await undoDeletion(database, device.lastDeletion);
  device.lastDeletion = null;
}

const CLIENT_QUERY = 'SELECT * FROM clients WHERE deletedAt IS NULL';
const APPOINTMENT_QUERY = 'SELECT * FROM appointments WHERE deletedAt IS NULL';

/** `targetQuery` selects the rows for which the app offers the action. */
export const USER_ACTIONS = {
  addClient: { runAction: (context) => addRecord(context, 'client') },
  addAllergy: { targetQuery: CLIENT_QUERY, runAction: addAllergy },
  removeAllergy: { targetQuery: `${CLIENT_QUERY} AND allergies != ''`, runAction: removeAllergy },
  editPhone: { targetQuery: CLIENT_QUERY, runAction: editPhone },
  bookAppointment: {
    targetQuery: CLIENT_QUERY,
    runAction: (context, { id }) => addRecord(context, 'appointment', { clientId: id }),
  },
  cancelAppointment: {
    targetQuery: `${APPOINTMENT_QUERY} AND status = 'scheduled'`,
    runAction: ({ database }, { id }) => updateRecord(database, 'appointment', id, { status: 'cancelled' }),
  },
  completeVisit: {
    targetQuery: `${APPOINTMENT_QUERY} AND status != 'cancelled'`,
    runAction: (context, { id, clientId }) => saveReport(context, { clientId, appointmentId: id }),
  },
  recordWalkIn: { targetQuery: CLIENT_QUERY, runAction: (context, { id }) => saveReport(context, { clientId: id }) },
  deleteClient: {
    targetQuery: CLIENT_QUERY,
    runAction: (context, { id }) => deleteRecord(context, 'client', id, { isIncomeRetained: context.isIncomeRetained }),
  },
  deleteAppointment: {
    targetQuery: `${APPOINTMENT_QUERY} AND status != 'completed'`,
    runAction: (context, { id }) => deleteRecord(context, 'appointment', id),
  },
  deleteReport: {
    targetQuery: 'SELECT * FROM visitReports WHERE deletedAt IS NULL',
    runAction: (context, { id }) => deleteRecord(context, 'visitReport', id),
  },
  deletePhoto: {
    targetQuery: 'SELECT * FROM photos WHERE deletedAt IS NULL',
    runAction: (context, { id }) => deleteRecord(context, 'photo', id),
  },
  deleteRetainedIncome: {
    targetQuery: 'SELECT * FROM visitReports WHERE deletedAt IS NOT NULL AND isIncomeRetained',
    runAction: ({ database }, { id }) => setIncomeRetained(database, id, false),
  },
  undoLastDeletion: { runAction: undoLastDeletion },
};

/** Does nothing when the device has no row that the action applies to. */
export async function runUserAction(device, model, { actionName, targetIndex = 0, hasSyncInForm = false, ...options }) {
  const { database } = device;
  const { targetQuery, runAction } = USER_ACTIONS[actionName];
  const waitInForm = () => (hasSyncInForm ? device.runSyncCycle() : undefined);
  const context = { ...options, database, device, model, waitInForm };
  if (!targetQuery) return runAction(context);

  const targets = await database.getAll(`${targetQuery} ORDER BY id`);
  if (targets.length > 0) await runAction(context, targets[targetIndex % targets.length]);
}
