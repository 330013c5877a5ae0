import { useEffect, useEffectEvent } from 'react';
import { useAdapters } from '../contexts/AdaptersContext';
import { useSession } from '../contexts/SessionContext';
import { cleanUpPhotoFiles } from '../lib/photos/cleanUpPhotoFiles';
import { getDraftTarget } from '../lib/repositories/openReportDraft';
import { clearPickerTarget } from '../lib/repositories/reportDrafts';
import { reportSaveFailure } from '../lib/stores/toastStore';
import { useOpenReportEditor } from './useOpenReportEditor';
import { usePhotoImport } from './usePhotoImport';

/** Keeps the directory listing out of the app's startup. */
const CLEANUP_DELAY_MS = 30_000;

/**
 * Runs once for each session: returns to the draft whose picker was open when Android terminated the app, with the
 * picker's result, and later deletes the photo files that nothing needs.
 */
export function usePhotoMaintenance(): void {
  const openReportEditor = useOpenReportEditor();
  const session = useSession();
  const { photoPicker } = useAdapters();
  const { startImport } = usePhotoImport();

  const recoverPickerResult = useEffectEvent(async () => {
    const draft = await clearPickerTarget(session.database);
    const images = await photoPicker.recoverImages();
    if (!draft || images.length === 0) return;
    startImport({ draft, images });
    openReportEditor(getDraftTarget(draft));
  });

  useEffect(() => {
    recoverPickerResult().catch(reportSaveFailure);
    const timer = setTimeout(() => {
      cleanUpPhotoFiles(session).catch((error: unknown) => console.error('Photo file cleanup failed', error));
    }, CLEANUP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [session]);
}
