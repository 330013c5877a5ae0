import * as ImagePicker from 'expo-image-picker';
import { parseExifDate } from '../../domain/photos';
import { runExternalActivity } from '../externalActivity';
import type { PhotoPicker, PickedImage, PickerResult } from '../photoPicker';
import { encodePhoto } from './encodePhoto';

/** Full quality, because `encodePhoto` compresses afterwards. */
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], exif: true, quality: 1 };

/** A launch never settles when Android destroys the app's Activity, and the library then cancels every later one. */
let unsettledLaunchCount = 0;

function listImages({ assets }: ImagePicker.ImagePickerResult): PickedImage[] {
  return (assets ?? []).map(({ uri, exif }) => ({ uri, takenAt: parseExifDate(exif?.DateTimeOriginal) }));
}

/** Matches ERR_MISSING_CAMERA_PERMISSION on iOS and ERR_USER_REJECTED_PERMISSIONS on Android. */
function isPermissionError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && String(error.code).includes('PERMISSION');
}

async function recoverImages(): Promise<PickedImage[]> {
  const result = await ImagePicker.getPendingResultAsync().catch(() => null);
  return result && 'assets' in result ? listImages(result) : [];
}

async function runPicker(launchPicker: () => Promise<ImagePicker.ImagePickerResult>): Promise<PickerResult> {
  // Discards a result that arrived too late for the last recovery: the next one would assign it to this report.
  await recoverImages();
  unsettledLaunchCount += 1;
  try {
    const result = await runExternalActivity(launchPicker);
    return result.canceled && unsettledLaunchCount > 1 ? 'requiresRestart' : listImages(result);
  } catch (error) {
    if (isPermissionError(error)) return 'denied';
    throw error;
  } finally {
    unsettledLaunchCount -= 1;
  }
}

export const nativePhotoPicker: PhotoPicker = {
  async requestCameraPermission() {
    const { granted } = await runExternalActivity(ImagePicker.requestCameraPermissionsAsync);
    return granted;
  },

  takePhoto: () => runPicker(() => ImagePicker.launchCameraAsync(PICKER_OPTIONS)),

  // The system gallery picker needs no permission, so none is requested.
  pickFromGallery: (maxCount) =>
    runPicker(() =>
      ImagePicker.launchImageLibraryAsync({
        ...PICKER_OPTIONS,
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: maxCount,
      }),
    ),

  recoverImages,
  encodePhoto,
};
