import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSession } from '../contexts/SessionContext';
import type { PhotoSize } from '../lib/api/accountApi';
import { resolvePhotoUri, type PhotoSource } from '../lib/sync/resolvePhotoUri';

const DOWNLOAD_RETRY_INTERVAL_MS = 10_000;

/** The data is null while the device that took the photo has not uploaded it. */
export function usePhotoUri({ id, localUri, remotePath }: PhotoSource, size: PhotoSize): UseQueryResult<string | null> {
  const session = useSession();
  return useQuery({
    queryKey: ['photoUri', id, size, localUri ?? remotePath],
    queryFn: () => resolvePhotoUri(session, { id, localUri, remotePath }, size),
    // The system can evict a cached file, so each mount checks again.
    staleTime: 0,
    refetchInterval: (query) => query.state.status === 'error' && DOWNLOAD_RETRY_INTERVAL_MS,
  });
}
