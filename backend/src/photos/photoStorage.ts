import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { HttpError } from '../http/httpError.js';
import type { PhotoSize } from './photoSchemas.js';

/** Callers hold the account's lock while they write or delete. */
export interface PhotoStorage {
  writePhoto(accountId: string, photoId: string, size: PhotoSize, content: Buffer): Promise<void>;
  /** Returns null when the file does not exist. */
  readPhoto(accountId: string, photoId: string, size: PhotoSize): Promise<Buffer | null>;
  deletePhoto(accountId: string, photoId: string, size: PhotoSize): Promise<void>;
  deleteAccountPhotos(accountId: string): Promise<void>;
}

export function createPhotoStorage(photoDirectory: string): PhotoStorage {
  function getFilePath(accountId: string, photoId: string, size: PhotoSize): string {
    const extension = size === 'thumbnail' ? '.thumbnail.jpg' : '.jpg';
    return path.join(photoDirectory, accountId, photoId + extension);
  }

  return {
    async writePhoto(accountId, photoId, size, content) {
      const filePath = getFilePath(accountId, photoId, size);
      // The name is constant, so the retry of an interrupted upload overwrites its partial file.
      const temporaryPath = `${filePath}.tmp`;
      try {
        await mkdir(path.dirname(filePath), { recursive: true, mode: 0o700 });
        await writeFile(temporaryPath, content, { flush: true, mode: 0o600 });
        await rename(temporaryPath, filePath);
      } catch (cause) {
        throw new HttpError('storage_unavailable', 'The photo directory is not writable', { cause });
      }
    },

    async readPhoto(accountId, photoId, size) {
      try {
        return await readFile(getFilePath(accountId, photoId, size));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },

    deletePhoto: (accountId, photoId, size) => rm(getFilePath(accountId, photoId, size), { force: true }),

    deleteAccountPhotos: (accountId) => rm(path.join(photoDirectory, accountId), { recursive: true, force: true }),
  };
}
