import type { Database } from '../database/database';
import { findRecord } from '../database/recordRows';
import { getDeviceTimestamp } from '../database/writeRecords';
import { findItems } from '../domain/catalog';
import { applyProcedureChange, type DraftUsage, type ReportDraft, type ReportValues } from '../domain/reportDraft';
import { getProcedureCatalog, getProductCatalog } from './catalog';
import { findDraft, listClientDrafts, storeDraft } from './reportDrafts';
import { extractReportValues, mergeReportValues } from './reportValues';
import { findPreviousVisit, findVisit, type Visit } from './visitReports';

/** Identifies a saved or unfinished report, or the appointment to report on, or with neither a walk-in visit. */
export interface ReportTarget {
  clientId: string;
  appointmentId?: string;
  reportId?: string;
}

/** Equal for the targets that open the same draft. */
export function getTargetId({ clientId, appointmentId, reportId }: ReportTarget): string {
  return reportId ?? appointmentId ?? clientId;
}

/** A walk-in draft keeps the target that began it, which had no `reportId` yet. */
export function getDraftTarget(draft: ReportDraft): ReportTarget {
  const { clientId, reportId } = draft;
  return isWalkInDraft(draft) ? { clientId } : { clientId, reportId };
}

function isWalkInDraft({ isNewReport, appointmentId }: ReportDraft): boolean {
  return isNewReport && appointmentId === null;
}

const UNCHANGED_STATE = { amountText: null, isAwaitingPicker: false };

async function buildNewDraft(database: Database, walkInClientId: string, reportId: string): Promise<ReportDraft> {
  const appointment = await findRecord(database, 'appointment', reportId);
  const clientId = appointment?.clientId ?? walkInClientId;
  const date = appointment?.start ?? getDeviceTimestamp(database);
  const procedureIds = appointment?.procedureIds ?? [];
  const procedureCatalog = await getProcedureCatalog(database);
  const previousVisit = await findPreviousVisit(database, { clientId, beforeDate: date });

  const values: ReportValues = {
    date,
    procedureIds,
    amountPaid: appointment?.price ?? 0,
    paymentMethod: previousVisit?.report.paymentMethod ?? 'card',
    notes: '',
    usages: applyProcedureChange([], {
      previousProcedures: [],
      procedures: findItems(procedureCatalog, procedureIds),
      products: await getProductCatalog(database),
      createId: database.createId,
    }),
    photos: [],
  };
  const appointmentId = appointment?.id ?? null;
  return { reportId, clientId, appointmentId, isNewReport: true, initialValues: values, values, ...UNCHANGED_STATE };
}

function buildEditDraft(visit: Visit): ReportDraft {
  const { id: reportId, clientId, appointmentId } = visit.report;
  const values = extractReportValues(visit);
  return { reportId, clientId, appointmentId, isNewReport: false, initialValues: values, values, ...UNCHANGED_STATE };
}

/** Reapplies the draft's changes to `initialValues`, so that the editor shows what Save will produce. */
async function rebaseDraft(database: Database, draft: ReportDraft, initialValues: ReportValues): Promise<ReportDraft> {
  const values = mergeReportValues(draft.initialValues, draft.values, initialValues);
  const rebasedDraft = { ...draft, initialValues, values };
  await storeDraft(database, rebasedDraft);
  return rebasedDraft;
}

/** The appointment may have been moved or edited since the draft began. No product of the draft is added again. */
async function getCurrentPrefill(database: Database, draft: ReportDraft): Promise<ReportValues> {
  const { values } = await buildNewDraft(database, draft.clientId, draft.reportId);
  const usages = values.usages.flatMap((usage) => {
    const hasSameProduct = ({ productId }: DraftUsage): boolean => productId === usage.productId;
    return draft.initialValues.usages.find(hasSameProduct) ?? (draft.values.usages.some(hasSameProduct) ? [] : usage);
  });
  return { ...values, usages };
}

async function getWalkInReportId(database: Database, clientId: string): Promise<string> {
  const drafts = await listClientDrafts(database, clientId);
  return drafts.find(isWalkInDraft)?.reportId ?? database.createId();
}

/** Resumes the stored draft of `target`, or builds one, which is not stored until it has a change. */
export function openReportDraft(database: Database, target: ReportTarget): Promise<ReportDraft> {
  return database.runTransaction(async (database) => {
    // A report has its appointment's id, so completing one visit on two devices books its income once.
    const reportId = target.reportId ?? target.appointmentId ?? (await getWalkInReportId(database, target.clientId));
    const draft = await findDraft(database, reportId);
    const visit = await findVisit(database, reportId);
    if (!draft) return visit ? buildEditDraft(visit) : buildNewDraft(database, target.clientId, reportId);
    if (visit) return rebaseDraft(database, { ...draft, isNewReport: false }, extractReportValues(visit));

    const appointment = await findRecord(database, 'appointment', reportId);
    if (!appointment) return draft;
    // Sync may have given the appointment to another client.
    const reassignedDraft = { ...draft, clientId: appointment.clientId };
    const initialValues = draft.isNewReport ? await getCurrentPrefill(database, reassignedDraft) : draft.initialValues;
    return rebaseDraft(database, reassignedDraft, initialValues);
  });
}
