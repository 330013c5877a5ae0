import type { RefObject } from 'react';
import type { View } from 'react-native';
import { useAdapters } from '../contexts/AdaptersContext';
import { setPhotoConsent } from '../lib/repositories/photos';
import { requestConfirmation } from '../lib/stores/confirmationStore';
import { showErrorToast } from '../lib/stores/toastStore';
import type { Client } from '../types/records';
import { useAsyncHandler, type AsyncHandler } from './useAsyncHandler';
import { useDatabaseAction } from './useDatabaseAction';

/** The recipient sees the file name, so it does not identify the client. */
const SHARED_FILE = { fileName: 'before-after.jpg', mimeType: 'image/jpeg' };

/** iOS does not present the share sheet while the consent dialog is still being dismissed. */
const DIALOG_DISMISSAL_MS = 500;

/** Shares the pixels of `imageRef`. Without a recorded consent it first asks whether the client agreed. */
export function useComparisonShare(imageRef: RefObject<View | null>): AsyncHandler<[client: Client]> {
  const { viewCapture, sharing } = useAdapters();
  const saveConsent = useDatabaseAction(setPhotoConsent);

  async function shareImage(client: Client): Promise<void> {
    if (client.photoConsentAt === null) {
      const hasConsent = await requestConfirmation({
        title: 'Has your client agreed?',
        message: `Share these photos only if ${client.name} agreed to it. We’ll note it on the client card.`,
        confirmLabel: 'Yes, agreed',
        cancelLabel: 'Not yet',
      });
      if (!hasConsent) return;
      await saveConsent(client.id, true);
      await new Promise((resolve) => setTimeout(resolve, DIALOG_DISMISSAL_MS));
    }
    await sharing.shareTemporaryFile(SHARED_FILE, await viewCapture.captureJpeg(imageRef));
  }

  return useAsyncHandler(shareImage, () =>
    showErrorToast('Couldn’t share the image. Check that this phone has free space, then try again.'),
  );
}
