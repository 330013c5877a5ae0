import type { PhotoStorage } from '../../../backend/src/photos/photoStorage';

export function createMemoryPhotoStorage(): PhotoStorage {
  const files = new Map<string, Buffer>();

  return {
    writePhoto: async (accountId, photoId, size, content) => void files.set(`${accountId}/${photoId}/${size}`, content),
    readPhoto: async (accountId, photoId, size) => files.get(`${accountId}/${photoId}/${size}`) ?? null,
    deletePhoto: async (accountId, photoId, size) => void files.delete(`${accountId}/${photoId}/${size}`),

    async deleteAccountPhotos(accountId) {
      for (const key of files.keys()) {
        if (key.startsWith(accountId)) files.delete(key);
      }
    },
  };
}
