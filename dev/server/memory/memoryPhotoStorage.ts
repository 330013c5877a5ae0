import type { PhotoStorage } from '../../../backend/src/photos/photoStorage';

export function createMemoryPhotoStorage(): PhotoStorage {
  const files = new Map<string, Buffer>();

  return {
    writePhoto: async (accountId, photoId, size, content) => void files.set(`${accountId}/${photoId}/${size}`, content),
    readPhoto: async (accountId, photoId, size) => files.get(`${accountId}/${photoId}/${size}`) ?? null,
    getByteCount: async (accountId, photoId, size) => files.get(`${accountId}/${photoId}/${size}`)?.length ?? 0,
    deletePhoto: async (accountId, photoId, size) => void files.delete(`${accountId}/${photoId}/${size}`),
    deleteStaleTemporaryFiles: async () => undefined,

    async deleteAccountPhotos(accountId) {
      for (const key of files.keys()) {
        if (key.startsWith(accountId)) files.delete(key);
      }
    },
  };
}
