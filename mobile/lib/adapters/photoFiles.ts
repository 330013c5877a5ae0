import type { UploadRequest, UploadResponse } from '../api/fileUploadAdapter';

/**
 * The photo files of one account. Originals were taken on this device and are kept in permanent storage. Cached files
 * can be recreated, and the system may evict them. Names are relative, because iOS moves the app's container.
 */
export interface PhotoFiles {
  /** Moves the temporary file at `sourceUri` into permanent storage. */
  importOriginal(sourceUri: string, fileName: string): Promise<void>;
  findOriginalUri(fileName: string): Promise<string | null>;
  uploadOriginal(fileName: string, request: UploadRequest): Promise<UploadResponse>;
  findCachedUri(fileName: string): Promise<string | null>;
  /** Returns the file's URI. */
  writeCachedFile(fileName: string, content: Uint8Array): Promise<string>;
  /** Reads a file by a URI that this adapter returned. */
  readFile(uri: string): Promise<Uint8Array>;
  /** Lists the originals and the cached files. */
  listFileNames(): Promise<string[]>;
  /** Deletes an original or a cached file, if it exists. */
  deleteFile(fileName: string): Promise<void>;
  /** Deletes the copy that a picker or the camera left in the app's cache. Any other URI is ignored. */
  deleteTemporaryFile(uri: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
}
