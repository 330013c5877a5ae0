import { createTaskQueue } from '../../utils/createTaskQueue';
import type { PhotoFiles } from '../adapters/photoFiles';
import type { Database } from '../database/database';

export interface PhotoStorage {
  database: Database;
  photoFiles: PhotoFiles;
}

/**
 * Runs imports, saves, discards and file cleanup one at a time. Thus only one full-size image is in memory, a save
 * includes the photos that were still being imported, and cleanup never sees a file before its draft references it.
 */
export const enqueuePhotoTask = createTaskQueue();
