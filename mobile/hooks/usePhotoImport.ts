import { useAdapters } from '../contexts/AdaptersContext';
import { useSession } from '../contexts/SessionContext';
import type { PickerResult } from '../lib/adapters/photoPicker';
import { formatCount } from '../lib/domain/labels';
import { MAX_PHOTOS_PER_REPORT } from '../lib/domain/photos';
import { importImages, type ImportOutcome, type ImportRequest } from '../lib/photos/importImages';
import { clearPickerTarget, getCurrentDraft, setPickerTarget } from '../lib/repositories/reportDrafts';
import { requestConfirmation } from '../lib/stores/confirmationStore';
import { showErrorToast } from '../lib/stores/toastStore';

type PickerSource = 'camera' | 'gallery';

type PickerRequest = Omit<ImportRequest, 'images'>;

/** Each function explains a denied permission or a failed image to the user. */
interface PhotoImport {
  /** Queues the images; the import continues after the screen closes. */
  startImport(request: ImportRequest): void;
  requestCameraAccess(): Promise<boolean>;
  /** Opens the system camera or gallery, and resolves once its result is queued. */
  importFromPicker(source: PickerSource, request: PickerRequest): Promise<void>;
}

const PERMISSION_EXPLANATIONS = {
  camera: {
    title: 'Camera access is off',
    message: 'To take visit photos, allow camera access in your phone’s settings. You can still use the gallery.',
  },
  gallery: {
    title: 'Photo access is off',
    message: 'To choose visit photos, allow photo access in your phone’s settings. You can still use the camera.',
  },
};

const PICKER_FAILURE_MESSAGES: Record<PickerSource, string> = {
  camera: 'Couldn’t take a photo. Check that this phone has free space, or use the gallery.',
  gallery: 'Couldn’t open that image. Try another, or check that this phone has free space.',
};

const RESTART_MESSAGE = 'Close Dermafolio and open it again to add more photos. Your draft is saved.';

const IMPORT_FAILURE_REASONS: Record<Exclude<ImportOutcome, 'imported'>, string> = {
  unreadable: 'The image couldn’t be read.',
  storageFailure: 'Check that this phone has free space.',
  limitReached: `A report holds up to ${MAX_PHOTOS_PER_REPORT} photos.`,
};

function reportImportFailures(outcomes: ImportOutcome[]): void {
  const reasons = outcomes.flatMap((outcome) => (outcome === 'imported' ? [] : IMPORT_FAILURE_REASONS[outcome]));
  if (reasons.length === 0) return;
  showErrorToast([`${formatCount(reasons.length, 'photo')} not added.`, ...new Set(reasons)].join(' '));
}

export function reportPickerFailure(source: PickerSource): void {
  showErrorToast(PICKER_FAILURE_MESSAGES[source]);
}

export function usePhotoImport(): PhotoImport {
  const { database, photoFiles } = useSession();
  const { photoPicker, links } = useAdapters();

  function startImport(request: ImportRequest): void {
    void importImages({ database, photoFiles, photoPicker }, request).then(reportImportFailures);
  }

  async function explainDeniedPermission(source: PickerSource): Promise<void> {
    const labels = { confirmLabel: 'Open Settings', cancelLabel: 'Not now' };
    if (!(await requestConfirmation({ ...PERMISSION_EXPLANATIONS[source], ...labels }))) return;
    await links.openSystemSettings().catch(() => showErrorToast('Couldn’t open this phone’s settings.'));
  }

  async function requestCameraAccess(): Promise<boolean> {
    const isGranted = await photoPicker.requestCameraPermission();
    if (!isGranted) await explainDeniedPermission('camera');
    return isGranted;
  }

  function launchPicker(source: PickerSource, maxCount: number): Promise<PickerResult> {
    const result = source === 'camera' ? photoPicker.takePhoto() : photoPicker.pickFromGallery(maxCount);
    return result.catch(() => {
      reportPickerFailure(source);
      return [];
    });
  }

  async function importFromPicker(source: PickerSource, request: PickerRequest): Promise<void> {
    const { values } = await getCurrentDraft(database, request.draft);
    await setPickerTarget(database, request.draft);
    const result = await launchPicker(source, MAX_PHOTOS_PER_REPORT - values.photos.length);
    if (Array.isArray(result)) startImport({ ...request, images: result });
    await clearPickerTarget(database);
    if (result === 'denied') await explainDeniedPermission(source);
    if (result === 'requiresRestart') showErrorToast(RESTART_MESSAGE);
  }

  return { startImport, requestCameraAccess, importFromPicker };
}
