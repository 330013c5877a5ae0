import type { UseQueryResult } from '@tanstack/react-query';
import { listClientPhotos } from '../lib/repositories/photos';
import type { Photo } from '../types/records';
import { useDatabaseQuery } from './useDatabaseQuery';

/** The client's non-deleted photos, oldest first. */
export function useClientPhotos(clientId: string): UseQueryResult<Photo[]> {
  return useDatabaseQuery({
    queryKey: ['clientPhotos', clientId],
    tables: ['photos'],
    runQuery: (database) => listClientPhotos(database, clientId),
  });
}
