import { useEffect, useRef, useState } from 'react';
import { useAdapters } from '../contexts/AdaptersContext';
import { runUntilAborted, type ExportProgress, type ExportTask, type MissingPhoto } from '../lib/export/exportTask';
import { useAsyncHandler } from './useAsyncHandler';

export interface InteractiveExportTask extends ExportTask {
  /** Resolves at once if `photos` is empty, and otherwise when the user accepts their omission. Rejects on cancellation. */
  confirmMissingPhotos(photos: MissingPhoto[]): Promise<void>;
}

type ExportState =
  | { status: 'idle' | 'failed' }
  | { status: 'running'; progress: ExportProgress }
  | { status: 'incomplete'; missingPhotos: MissingPhoto[]; resumeExport(): void };

interface ExportRunner {
  state: ExportState;
  startExport(): void;
  cancelExport(): void;
}

/** Runs one export at a time, and cancels it on unmount. */
export function useExportRunner(runExport: (task: InteractiveExportTask) => Promise<void>): ExportRunner {
  const { sharing } = useAdapters();
  const controllerRef = useRef<AbortController>(null);
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  useEffect(() => () => controllerRef.current?.abort(), []);

  function showProgress(progress: ExportProgress): void {
    setState({ status: 'running', progress });
  }

  async function confirmMissingPhotos(missingPhotos: MissingPhoto[]): Promise<void> {
    if (missingPhotos.length > 0) {
      await new Promise<void>((resolve) => setState({ status: 'incomplete', missingPhotos, resumeExport: resolve }));
    }
    showProgress({ label: 'Finishing', fraction: 1 });
  }

  function handleError(error: unknown): void {
    // A partial file can take gigabytes. If this fails, the next share deletes it.
    sharing.deleteSharedFiles().catch(() => undefined);
    const isCancelled = controllerRef.current?.signal.aborted;
    if (!isCancelled) console.error('Export failed', error);
    setState({ status: isCancelled ? 'idle' : 'failed' });
  }

  const [startExport] = useAsyncHandler(() => {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    showProgress({ label: 'Preparing', fraction: 0 });
    return runExport({
      signal,
      onProgress: showProgress,
      confirmMissingPhotos: (photos) => runUntilAborted(() => confirmMissingPhotos(photos), signal),
    });
  }, handleError);

  return { state, startExport, cancelExport: () => controllerRef.current?.abort() };
}
