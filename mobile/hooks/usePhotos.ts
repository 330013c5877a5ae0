import type { UseQueryResult } from '@tanstack/react-query';
import { useSession } from '../contexts/SessionContext';
import { listClientPhotos } from '../lib/repositories/photos';
import { retryPhotoUploads } from '../lib/repositories/photoUploads';
import type { Photo } from '../types/records';
import { useAsyncHandler } from './useAsyncHandler';
import { useDatabaseQuery } from './useDatabaseQuery';

/** The client's non-deleted photos, oldest first. */
export function useClientPhotos(clientId: string): UseQueryResult<Photo[]> {
  return useDatabaseQuery({
    queryKey: ['clientPhotos', clientId],
    tables: ['photos'],
    runQuery: (database) => listClientPhotos(database, clientId),
  });
}

/** Returns the handler that puts failed uploads back in the queue. */
export function useUploadRetry(): (photoIds: string[]) => void {
  const { database, syncEngine } = useSession();
  const [retryUploads] = useAsyncHandler(async (photoIds: string[]) => {
    await retryPhotoUploads(database, photoIds);
    await syncEngine.requestSync();
  });
  return retryUploads;
}
