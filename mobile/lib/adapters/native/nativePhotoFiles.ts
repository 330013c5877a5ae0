import { Directory, File, Paths, UploadType } from 'expo-file-system';
import type { PhotoFiles } from '../photoFiles';

function findFileUri(directory: Directory, fileName: string): string | null {
  const file = new File(directory, fileName);
  return file.exists ? file.uri : null;
}

function deleteEntryIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function openNativePhotoFiles(storageId: string): PhotoFiles {
  const originalDirectory = new Directory(Paths.document, 'photos', storageId);
  const cacheDirectory = new Directory(Paths.cache, 'photos', storageId);
  const directories = [originalDirectory, cacheDirectory];

  return {
    async importOriginal(sourceUri, fileName) {
      originalDirectory.create({ intermediates: true, idempotent: true });
      await new File(sourceUri).move(new File(originalDirectory, fileName));
    },

    findOriginalUri: async (fileName) => findFileUri(originalDirectory, fileName),

    uploadOriginal(fileName, { url, headers, signal }) {
      return new File(originalDirectory, fileName).upload(url, {
        httpMethod: 'PUT',
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        mimeType: 'image/jpeg',
        // A background session would retry indefinitely while offline.
        sessionType: 'foreground',
        headers,
        signal,
      });
    },

    findCachedUri: async (fileName) => findFileUri(cacheDirectory, fileName),

    async writeCachedFile(fileName, content) {
      cacheDirectory.create({ intermediates: true, idempotent: true });
      // An interrupted write must not leave a partial file under the final name.
      const temporaryFile = new File(cacheDirectory, `${fileName}.tmp`);
      temporaryFile.write(content);
      const file = new File(cacheDirectory, fileName);
      await temporaryFile.move(file, { overwrite: true });
      return file.uri;
    },

    readFile: (uri) => new File(uri).bytes(),

    listFileNames: async () =>
      directories.flatMap((directory) => (directory.exists ? directory.list() : [])).map((file) => file.name),

    deleteFile: async (fileName) =>
      directories.forEach((directory) => deleteEntryIfExists(new File(directory, fileName))),

    async deleteTemporaryFile(uri) {
      if (uri.startsWith(Paths.cache.uri)) deleteEntryIfExists(new File(uri));
    },

    deleteAllFiles: async () => directories.forEach(deleteEntryIfExists),
  };
}
