import type { ReactNode } from 'react';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import type { PhotoPair } from '../../lib/domain/comparison';
import { Banner } from '../ui/Banner';

const DOWNLOAD_MESSAGE = { text: 'Connect to the internet to see both photos in full detail.' };
const UPLOAD_MESSAGE = { text: 'A photo appears here once the phone that took it has backed it up.' };

/** Explains why a compared photo is missing or shown as its thumbnail. Renders nothing otherwise. */
export function PairDownloadBanner({ pair }: { pair: PhotoPair }): ReactNode {
  const queries = [usePhotoUri(pair.before, 'full'), usePhotoUri(pair.after, 'full')];
  const isAwaitingUpload = queries.some((query) => query.data === null);
  // `isError` is false during each retry, which would make the banner flicker.
  const hasDownloadFailed = queries.some((query) => query.data === undefined && query.errorUpdateCount > 0);
  if (!isAwaitingUpload && !hasDownloadFailed) return null;

  const message = hasDownloadFailed ? DOWNLOAD_MESSAGE : UPLOAD_MESSAGE;
  return <Banner color="info" icon="cloud-offline-outline" messages={[message]} />;
}
