import type { UseQueryResult } from '@tanstack/react-query';
import { create } from 'zustand';
import { useSession } from '../contexts/SessionContext';
import { getTableName } from '../lib/database/recordTables';
import { formatCount } from '../lib/domain/labels';
import type { ImportPlan } from '../lib/import/importPlan';
import type { ImportOptions, ImportRecord, ImportType } from '../lib/import/importTypes';
import { importRecords, planImport, undoImport, type CompletedImport } from '../lib/repositories/imports';
import { requestConfirmation } from '../lib/stores/confirmationStore';
import { showToast } from '../lib/stores/toastStore';
import type { ProgressListener } from '../utils/chunks';
import { useAsyncHandler, type AsyncHandler } from './useAsyncHandler';
import { useDatabaseQuery } from './useDatabaseQuery';
import type { LoadedSource } from './useImportSource';

/** The latest import of each account id. It can be undone until the app is closed. */
const useLastImports = create<Record<string, CompletedImport | undefined>>(() => ({}));

export function useImportPlan({ id, source }: LoadedSource, options: ImportOptions): UseQueryResult<ImportPlan> {
  return useDatabaseQuery({
    queryKey: ['importPlan', id, options],
    tables: [getTableName(options.recordType), 'products'],
    runQuery: (database) => planImport(database, source, options),
    keepsPreviousData: true,
  });
}

export function useImportAction(
  recordType: ImportType,
): (records: ImportRecord[], onProgress: ProgressListener) => Promise<CompletedImport> {
  const { database, accountId } = useSession();
  return async (records, onProgress) => {
    const completedImport = await importRecords(database, recordType, records, onProgress);
    useLastImports.setState({ [accountId]: completedImport });
    return completedImport;
  };
}

export function useLastImport(): CompletedImport | undefined {
  const { accountId } = useSession();
  return useLastImports((lastImports) => lastImports[accountId]);
}

export function useImportUndo(completedImport: CompletedImport, onUndone?: () => void): AsyncHandler {
  const { database, accountId } = useSession();
  const { recordType, ids } = completedImport;
  return useAsyncHandler(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Undo this import?',
      message: `This removes the ${formatCount(ids.length, recordType)} it added, except any you’ve edited, booked or used since.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { removedCount, keptCount } = await undoImport(database, completedImport);
    useLastImports.setState({ [accountId]: undefined });
    const keptText = keptCount > 0 ? `, ${formatCount(keptCount, recordType)} in use kept` : '';
    showToast({ message: `${formatCount(removedCount, recordType)} removed${keptText}`, icon: 'arrow-undo-outline' });
    onUndone?.();
  });
}
