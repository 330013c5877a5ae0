import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { HttpError } from '../http/httpError.js';
import { idSchema } from '../sync/fieldSchemas.js';
import type { PhotoSize } from './photoSchemas.js';

/** Callers hold the account's lock while they write or delete a photo. */
export interface PhotoStorage {
  /** Atomic, and durable once it resolves. */
  writePhoto(accountId: string, photoId: string, size: PhotoSize, content: Buffer): Promise<void>;
  /** Returns null when the file does not exist. */
  readPhoto(accountId: string, photoId: string, size: PhotoSize): Promise<Buffer | null>;
  /** Returns 0 when the file does not exist. */
  getByteCount(accountId: string, photoId: string, size: PhotoSize): Promise<number>;
  deletePhoto(accountId: string, photoId: string, size: PhotoSize): Promise<void>;
  deleteAccountPhotos(accountId: string): Promise<void>;
  /** Deletes the temporary files that terminated processes left. */
  deleteStaleTemporaryFiles(): Promise<void>;
}

export class PhotoStorageError extends HttpError {
  constructor(cause: unknown) {
    super('storage_unavailable', 'The photo directory is not accessible', { cause });
  }
}

/** Inside the account's directory, so that deleting the account also deletes its temporary files. */
const TEMPORARY_DIRECTORY_NAME = 'tmp';
/** A newer temporary file may belong to a write in progress on another instance. */
const TEMPORARY_FILE_LIFETIME_MS = 60 * 60 * 1000;

function throwStorageError(cause: unknown): never {
  throw new PhotoStorageError(cause);
}

function ignoreMissingFile(error: NodeJS.ErrnoException): null {
  return error.code === 'ENOENT' ? null : throwStorageError(error);
}

/** Without this, a power failure can undo a rename. Windows cannot flush a directory. */
async function flushDirectory(directory: string): Promise<void> {
  if (process.platform === 'win32') return;
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}

async function writeFileAtomically(filePath: string, content: Buffer): Promise<void> {
  const temporaryDirectory = path.join(path.dirname(filePath), TEMPORARY_DIRECTORY_NAME);
  const temporaryPath = path.join(temporaryDirectory, `${randomUUID()}.tmp`);
  await mkdir(temporaryDirectory, { recursive: true, mode: 0o700 });
  try {
    await writeFile(temporaryPath, content, { flush: true, mode: 0o600 });
    await rename(temporaryPath, filePath);
  } catch (error) {
    await rm(temporaryPath, { force: true });
    throw error;
  }
  await flushDirectory(path.dirname(filePath));
}

async function deleteStaleFiles(temporaryDirectory: string): Promise<void> {
  for (const fileName of (await readdir(temporaryDirectory).catch(ignoreMissingFile)) ?? []) {
    const filePath = path.join(temporaryDirectory, fileName);
    const stats = await stat(filePath).catch(ignoreMissingFile);
    if (stats && Date.now() - stats.mtimeMs > TEMPORARY_FILE_LIFETIME_MS) await rm(filePath, { force: true });
  }
}

export function createPhotoStorage(photoDirectory: string): PhotoStorage {
  function getFilePath(accountId: string, photoId: string, size: PhotoSize): string {
    const extension = size === 'thumbnail' ? '.thumbnail.jpg' : '.jpg';
    return path.join(photoDirectory, accountId, photoId + extension);
  }

  return {
    writePhoto: (accountId, photoId, size, content) =>
      writeFileAtomically(getFilePath(accountId, photoId, size), content).catch(throwStorageError),

    readPhoto: (accountId, photoId, size) => readFile(getFilePath(accountId, photoId, size)).catch(ignoreMissingFile),

    async getByteCount(accountId, photoId, size) {
      const stats = await stat(getFilePath(accountId, photoId, size)).catch(ignoreMissingFile);
      return stats?.size ?? 0;
    },

    deletePhoto: (accountId, photoId, size) =>
      rm(getFilePath(accountId, photoId, size), { force: true }).catch(throwStorageError),

    deleteAccountPhotos: (accountId) =>
      rm(path.join(photoDirectory, accountId), { recursive: true, force: true }).catch(throwStorageError),

    async deleteStaleTemporaryFiles() {
      const entryNames = (await readdir(photoDirectory).catch(ignoreMissingFile)) ?? [];
      // The root of a volume also has entries such as lost+found.
      const accountIds = entryNames.filter((entryName) => idSchema.safeParse(entryName).success);
      for (const accountId of accountIds) {
        await deleteStaleFiles(path.join(photoDirectory, accountId, TEMPORARY_DIRECTORY_NAME));
      }
    },
  };
}
