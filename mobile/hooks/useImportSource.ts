import { useState } from 'react';
import { useAdapters } from '../contexts/AdaptersContext';
import { useSession } from '../contexts/SessionContext';
import type { PickedDocument } from '../lib/adapters/documentPicker';
import { ImportError } from '../lib/import/importError';
import { assertFileSize } from '../lib/import/importLimits';
import type { ImportSource, ImportType } from '../lib/import/importTypes';
import { readImportFile } from '../lib/import/readImportFile';
import { useAsyncHandler } from './useAsyncHandler';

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
