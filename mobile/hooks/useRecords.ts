import type { UseQueryResult } from '@tanstack/react-query';
import { useSession } from '../contexts/SessionContext';
import { findRecord } from '../lib/database/recordRows';
import { getTableName } from '../lib/database/recordTables';
import { deleteRecords, undoDeletion } from '../lib/repositories/deletion';
import { showUndoToast } from '../lib/stores/toastStore';
import type { LocalRecord, RecordType } from '../types/records';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Includes a deleted record. The data is null when `id` is undefined or unknown. */
export function useRecord<Type extends RecordType>(
  recordType: Type,
  id: string | undefined,
): UseQueryResult<LocalRecord<Type> | null> {
  return useDatabaseQuery({
    queryKey: ['record', recordType, id],
    tables: [getTableName(recordType)],
    runQuery: async (database) => (id ? findRecord(database, recordType, id) : null),
  });
}

interface DeletionRequest {
  recordType: RecordType;
  ids: string[];
  /** The toast's text, such as "Client deleted". */
  message: string;
  isIncomeRetained?: boolean;
}

/** Deletes records with their descendants, and shows the undo toast. */
export function useDeleteWithUndo(): (request: DeletionRequest) => Promise<void> {
  const { database } = useSession();
  return async ({ recordType, ids, message, isIncomeRetained }) => {
    const deletion = await deleteRecords(database, recordType, ids, { isIncomeRetained });
    showUndoToast(message, () => undoDeletion(database, deletion));
  };
}
