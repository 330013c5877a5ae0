import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { create } from 'zustand';
import { useAdapters } from '../contexts/AdaptersContext';
import { useSession } from '../contexts/SessionContext';
import type { PickedDocument } from '../lib/adapters/documentPicker';
import { getTableName } from '../lib/database/recordTables';
import { formatCount } from '../lib/domain/labels';
import { assertFileSize, ImportError } from '../lib/import/importError';
import type { ImportPlan } from '../lib/import/importPlan';
import type { ImportOptions, ImportRecord, ImportSource, ImportType } from '../lib/import/importTypes';
import { readImportFile } from '../lib/import/readImportFile';
import { importRecords, planImport, undoImport, type CompletedImport } from '../lib/repositories/imports';
import { requestConfirmation } from '../lib/stores/confirmationStore';
import { showToast } from '../lib/stores/toastStore';
import type { ProgressListener } from '../utils/chunks';
import { useAsyncHandler, type AsyncHandler } from './useAsyncHandler';
import { useDatabaseQuery } from './useDatabaseQuery';

export interface LoadedSource {
  /** Unique for each load, also of the same file. */
  id: string;
  title: string;
  recordType: ImportType;
  source: ImportSource;
}

type SourceReader = () => Promise<Omit<LoadedSource, 'id'> | null>;

interface SourceLoader {
  loadedSource: LoadedSource | null;
  errorMessage: string | null;
  isLoading: boolean;
  loadSource(): void;
  clearSource(): void;
}

const READ_FAILURE_MESSAGE = 'Couldn’t open this file. If it’s in cloud storage, download it to this phone first.';

/** The latest import of each account id. It can be undone until the app is closed. */
const useLastImports = create<Record<string, CompletedImport | undefined>>(() => ({}));

/** `readSource` resolves with null on cancellation. */
export function useSourceLoader(readSource: SourceReader): SourceLoader {
  const { database } = useSession();
  const [loadedSource, setLoadedSource] = useState<LoadedSource | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function clearSource(): void {
    setLoadedSource(null);
    setErrorMessage(null);
  }

  const [loadSource, isLoading] = useAsyncHandler(
    async () => {
      clearSource();
      const result = await readSource();
      if (result) setLoadedSource({ ...result, id: database.createId() });
    },
    (error) => setErrorMessage(error instanceof ImportError ? error.message : READ_FAILURE_MESSAGE),
  );
  return { loadedSource, errorMessage, isLoading, loadSource, clearSource };
}

async function readDocument(pickedDocument: PickedDocument, recordType: ImportType): Promise<ImportSource> {
  try {
    assertFileSize(pickedDocument.byteCount);
    return await readImportFile(await pickedDocument.readContent(), recordType);
  } finally {
    pickedDocument.deleteCopy();
  }
}

export function useFileLoader(recordType: ImportType): SourceLoader {
  const { documentPicker } = useAdapters();
  return useSourceLoader(async () => {
    const pickedDocument = await documentPicker.pickDocument();
    if (!pickedDocument) return null;
    return { title: pickedDocument.name, recordType, source: await readDocument(pickedDocument, recordType) };
  });
}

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
