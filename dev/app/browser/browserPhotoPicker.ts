import { nativePhotoPicker } from '@dermafolio/mobile/lib/adapters/native/nativePhotoPicker';
import type { PhotoPicker, PickedImage } from '@dermafolio/mobile/lib/adapters/photoPicker';
import { parseExifDate } from '@dermafolio/mobile/lib/domain/photos';

const MAX_EXIF_BYTE_COUNT = 65_536;

/** The picker's web build reads no EXIF data, so this takes the first date in the file's header. */
async function addExifDate({ uri }: PickedImage): Promise<PickedImage> {
  const blob = await (await fetch(uri)).blob();
  const header = await blob.slice(0, MAX_EXIF_BYTE_COUNT).text();
  return { uri, takenAt: parseExifDate(header.match(/\d{4}:\d\d:\d\d \d\d:\d\d:\d\d/)?.[0]) };
}

/** Both sources open a file chooser. Blocking the camera in the browser's site settings denies the permission. */
export const browserPhotoPicker: PhotoPicker = {
  ...nativePhotoPicker,

  async requestCameraPermission() {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    return state !== 'denied';
  },

  async pickFromGallery(maxCount) {
    const result = await nativePhotoPicker.pickFromGallery(maxCount);
    return Array.isArray(result) ? Promise.all(result.map(addExifDate)) : result;
  },
};
