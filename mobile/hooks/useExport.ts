import { useEffect, useRef, useState } from 'react';
import { useAdapters } from '../contexts/AdaptersContext';
import { useDeviceLocale } from '../contexts/DeviceLocaleContext';
import { useSession } from '../contexts/SessionContext';
import { useFormatters } from '../contexts/SettingsContext';
import { convertToCalendarDate } from '../lib/domain/dates';
import { buildClientDocument, type ClientDocumentSections } from '../lib/export/clientDocument';
import { embedPhotos } from '../lib/export/embedPhotos';
import { assertNotAborted, type ExportProgress, type ExportTask } from '../lib/export/exportTask';
import { buildFileName } from '../lib/export/fileNames';
import { describeMissingPhotos } from '../lib/export/missingPhotos';
import { writeArchive } from '../lib/export/writeArchive';
import { describePhoto } from '../lib/domain/photos';
import { getClientHistoryExport } from '../lib/repositories/exports';
import { requestConfirmation } from '../lib/stores/confirmationStore';
import type { Client } from '../types/records';
import { useAsyncHandler } from './useAsyncHandler';

export interface InteractiveExportTask extends ExportTask {
  /** Asks before an incomplete file is shared, and rejects if the user declines or has cancelled the export. */
  confirmMissingPhotos(photoDescriptions: string[]): Promise<void>;
}

interface ExportRunner {
  /** Null unless an export is running. */
  progress: ExportProgress | null;
  hasFailed: boolean;
  startExport(): void;
  cancelExport(): void;
}

const INITIAL_PROGRESS: ExportProgress = { label: 'Preparing', fraction: 0 };

/** Runs one export at a time, and cancels it on unmount. */
export function useExportRunner(runExport: (task: InteractiveExportTask) => Promise<void>): ExportRunner {
  const { sharing } = useAdapters();
  const controllerRef = useRef<AbortController>(null);
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function handleError(error: unknown): void {
    // A partial file can take gigabytes. If this fails, the next share deletes it.
    sharing.deleteSharedFiles().catch(() => undefined);
    if (controllerRef.current?.signal.aborted) return;
    console.error('Export failed', error);
    setHasFailed(true);
  }

  const [startExport, isRunning] = useAsyncHandler(() => {
    const controller = new AbortController();
    controllerRef.current = controller;
    setProgress(INITIAL_PROGRESS);
    setHasFailed(false);
    return runExport({
      signal: controller.signal,
      onProgress: setProgress,
      async confirmMissingPhotos(photoDescriptions) {
        assertNotAborted(controller.signal);
        if (photoDescriptions.length === 0) return;
        const confirmation = { ...describeMissingPhotos(photoDescriptions), confirmLabel: 'Share anyway' };
        if (!(await requestConfirmation(confirmation))) controller.abort();
        assertNotAborted(controller.signal);
      },
    });
  }, handleError);

  return {
    progress: isRunning ? progress : null,
    hasFailed,
    startExport,
    cancelExport: () => controllerRef.current?.abort(),
  };
}

/** Returns the function that writes the zip archive and opens the share sheet. */
export function useArchiveExport(): (includesPhotos: boolean, task: InteractiveExportTask) => Promise<void> {
  const session = useSession();
  const { sharing } = useAdapters();
  const { decimalSeparator } = useDeviceLocale();

  return (includesPhotos, task) => {
    const fileName = `dermafolio-${convertToCalendarDate(new Date())}.zip`;
    return sharing.shareContent({ fileName, mimeType: 'application/zip' }, async (appendChunk) => {
      const missingPhotos = await writeArchive(session, { decimalSeparator, includesPhotos }, task, appendChunk);
      await task.confirmMissingPhotos(missingPhotos);
    });
  };
}

/** Returns the function that builds the client's PDF and opens the share sheet. */
export function useClientExport(
  client: Client,
): (sections: ClientDocumentSections, task: InteractiveExportTask) => Promise<void> {
  const session = useSession();
  const { sharing, photoPicker } = useAdapters();
  const formatters = useFormatters();

  return async (sections, task) => {
    const history = await getClientHistoryExport(session.database, client);
    const photos = sections.includesPhotos ? history.visits.flatMap((visit) => visit.photos) : [];
    const photoDataUris = await embedPhotos(session, photoPicker.encodePhoto, photos, task);
    await task.confirmMissingPhotos(photos.filter(({ id }) => !photoDataUris.has(id)).map(describePhoto));

    task.onProgress({ label: 'Creating the PDF', fraction: 1 });
    const exportDate = new Date();
    const fileName = `${buildFileName(client.name, 'history', convertToCalendarDate(exportDate))}.pdf`;
    await sharing.sharePdf(
      fileName,
      buildClientDocument({ ...history, ...sections, photoDataUris, formatters, exportDate }),
    );
  };
}
