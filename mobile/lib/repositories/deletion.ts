import type { RecordType } from '../../types/records';
import type { Database } from '../database/database';
import { editRecords, getCurrentTimestamp } from '../database/writeRecords';
import { reconcileVisitRecords } from './reconcileVisitRecords';
import { collectSubtrees, type RecordIdsByType } from './recordHierarchy';

/** The exact rows that one deletion tombstoned. */
type Deletion = RecordIdsByType;

interface DeletionOptions {
  /** Keeps the income of the deleted reports in Finance. */
  isIncomeRetained?: boolean;
}

/** Tombstones the records and their non-deleted descendants. */
export function deleteRecords(
  database: Database,
  recordType: RecordType,
  ids: string[],
  { isIncomeRetained = false }: DeletionOptions = {},
): Promise<Deletion> {
  return database.runTransaction(async (database) => {
    const deletedAt = await getCurrentTimestamp(database);
    const deletion = await collectSubtrees(database, recordType, ids);
    for (const [deletedType, deletedIds] of deletion) {
      const changes = deletedType === 'visitReport' ? { deletedAt, isIncomeRetained } : { deletedAt };
      const edits = deletedIds.map((id) => ({ id, changes }));
      await editRecords(database, deletedType, edits);
    }
    await reconcileVisitRecords(database, deletion.get('visitReport') ?? []);
    return deletion;
  });
}

export function undoDeletion(database: Database, deletion: Deletion): Promise<void> {
  return database.runTransaction(async (database) => {
    for (const [deletedType, deletedIds] of deletion) {
      const edits = deletedIds.map((id) => ({ id, changes: { deletedAt: null } }));
      await editRecords(database, deletedType, edits);
    }
    await reconcileVisitRecords(database, deletion.get('visitReport') ?? []);
  });
}
