import type { ReactNode } from 'react';
import { useUploadRetry } from '../../hooks/usePhotos';
import { formatCount } from '../../lib/domain/labels';
import type { Photo } from '../../types/records';
import { Banner } from '../ui/Banner';

/** Renders nothing unless one of `photos` has used up its automatic retries. */
export function UploadFailureBanner({ photos }: { photos: Photo[] }): ReactNode {
  const retryUploads = useUploadRetry();
  const failedIds = photos.filter(({ uploadState }) => uploadState === 'failed').map(({ id }) => id);
  if (failedIds.length === 0) return null;

  const text = `${formatCount(failedIds.length, 'photo is', 'photos are')} only on this phone.`;
  return (
    <Banner
      color="warning"
      icon="cloud-offline-outline"
      messages={[{ title: 'Couldn’t back up.', text }]}
      action={{ label: 'Retry', onPress: () => retryUploads(failedIds) }}
    />
  );
}
