import type { AppointmentStatus, PaymentMethod, RecordFields } from '../../types/records';
import { pickChangedFields } from '../database/changedFields';
import type { Database, SqlValue } from '../database/database';
import { findRecordsById } from '../database/recordRows';
import {
  createRecords,
  editRecords,
  getCurrentTimestamp,
  type RecordEdit,
  type WriteOrigin,
} from '../database/writeRecords';

export const REPORT_INCOME_CATEGORY = 'Services';

/** SQL over visitReports. Without `incomeDate` the UTC date applies, because every device must derive one value. */
export const INCOME_DATE_EXPRESSION = 'coalesce(incomeDate, substr(date, 1, 10))';

interface ReconcileScope {
  reportCondition: string;
  appointmentCondition: string;
  parameters: SqlValue[];
  origin: WriteOrigin;
}

interface ExpectedIncome {
  id: string;
  reportCreatedAt: string;
  hasIncome: boolean;
  amount: number;
  date: string;
  method: PaymentMethod;
  reportId: string | null;
}

/** Excludes rejected reports: other devices lack that version, so they would revert each repair indefinitely. */
const REPAIR_SCOPE: ReconcileScope = {
  reportCondition: `report.syncState != 'error'`,
  appointmentCondition: `appointment.id NOT IN (
    SELECT appointmentId FROM visitReports WHERE syncState = 'error' AND appointmentId IS NOT NULL
  )`,
  parameters: [],
  origin: 'repair',
};

function buildScope(reportIds: string[] | 'all'): ReconcileScope {
  if (reportIds === 'all') return REPAIR_SCOPE;
  const reportCondition = 'report.id IN (SELECT value FROM json_each(?))';
  return {
    reportCondition,
    appointmentCondition: `appointment.id IN (SELECT appointmentId FROM visitReports AS report WHERE ${reportCondition})`,
    parameters: [JSON.stringify(reportIds)],
    origin: 'user',
  };
}

async function reconcileAppointmentStatuses(database: Database, scope: ReconcileScope): Promise<void> {
  const mismatches = await database.getAll<{ id: string; expectedStatus: AppointmentStatus }>(
    `SELECT id, iif(status = 'completed', 'scheduled', 'completed') AS expectedStatus
     FROM appointments AS appointment
     WHERE ${scope.appointmentCondition}
       AND (status = 'completed') != EXISTS (
         SELECT 1 FROM visitReports WHERE appointmentId = appointment.id AND deletedAt IS NULL
       )`,
    scope.parameters,
  );
  const edits = mismatches.map(({ id, expectedStatus }) => ({ id, changes: { status: expectedStatus } }));
  await editRecords(database, 'appointment', edits, scope.origin);
}

function listIncomeMismatches(database: Database, scope: ReconcileScope): Promise<ExpectedIncome[]> {
  return database.getAll(
    `WITH expected AS (
       SELECT
         id,
         createdAt AS reportCreatedAt,
         amountPaid > 0 AND (deletedAt IS NULL OR isIncomeRetained) AS hasIncome,
         amountPaid AS amount,
         ${INCOME_DATE_EXPRESSION} AS date,
         paymentMethod AS method,
         iif(deletedAt IS NULL, id, NULL) AS reportId
       FROM visitReports AS report
       WHERE ${scope.reportCondition}
     )
     SELECT expected.*
     FROM expected
     LEFT JOIN transactions AS income ON income.id = expected.id AND income.deletedAt IS NULL
     WHERE iif(
       expected.hasIncome,
       (income.amount, income.date, income.method, income.reportId)
         IS NOT (expected.amount, expected.date, expected.method, expected.reportId),
       income.id IS NOT NULL
     )`,
    scope.parameters,
  );
}

function buildIncomeFields({ amount, date, method, reportId }: ExpectedIncome): RecordFields<'transaction'> {
  return { type: 'income', amount, date, category: REPORT_INCOME_CATEGORY, method, note: '', reportId };
}

async function reconcileIncome(database: Database, scope: ReconcileScope): Promise<void> {
  const mismatches = await listIncomeMismatches(database, scope);
  if (mismatches.length === 0) return;

  const deletedAt = await getCurrentTimestamp(database);
  const mismatchedIds = mismatches.map((expected) => expected.id);
  const incomeById = await findRecordsById(database, 'transaction', mismatchedIds);
  const edits: RecordEdit<'transaction'>[] = [];

  for (const expected of mismatches) {
    const { id } = expected;
    const fields = buildIncomeFields(expected);
    const income = incomeById.get(id);
    if (income) {
      const changes = expected.hasIncome
        ? pickChangedFields({ ...fields, deletedAt: null }, { ...income })
        : { deletedAt };
      edits.push({ id, changes });
    } else {
      // A repair is backdated, so that it never outranks the income that the report's own device wrote.
      const createdAt = scope.origin === 'repair' ? expected.reportCreatedAt : undefined;
      await createRecords(database, 'transaction', [{ id, ...fields }], createdAt);
    }
  }
  await editRecords(database, 'transaction', edits, scope.origin);
}

/**
 * The only writer of a report's income and of the completed status; it writes only where rows disagree.
 * - An appointment is completed exactly when it has a non-deleted report.
 * - The income transaction has its report's id, and exists when `amountPaid > 0` and the report is non-deleted or has
 *   `isIncomeRetained`. Retained income has no `reportId`.
 *
 * Save, delete and undo pass the ids of their reports. Sync passes 'all', whose writes are repairs.
 */
export function reconcileVisitRecords(database: Database, reportIds: string[] | 'all'): Promise<void> {
  const scope = buildScope(reportIds);
  return database.runTransaction(async (database) => {
    await reconcileAppointmentStatuses(database, scope);
    await reconcileIncome(database, scope);
  });
}
