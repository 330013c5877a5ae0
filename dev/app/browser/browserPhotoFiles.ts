import type { PhotoFiles } from '@dermafolio/mobile/lib/adapters/photoFiles';
import { clear, createStore, del, get, keys, set } from 'idb-keyval';

/** Stores the photos' bytes in IndexedDB. */
export function openBrowserPhotoFiles(storageId: string): PhotoFiles {
  const store = createStore(`photos-${storageId}`, 'files');
  const objectUrls = new Map<string, string>();

  async function readFile(uri: string): Promise<Uint8Array> {
    const response = await fetch(uri);
    return new Uint8Array(await response.arrayBuffer());
  }

  async function findBlob(fileName: string): Promise<Blob | null> {
    const content = await get<Uint8Array<ArrayBuffer>>(fileName, store);
    return content ? new Blob([content], { type: 'image/jpeg' }) : null;
  }

  async function findUri(fileName: string): Promise<string | null> {
    const blob = await findBlob(fileName);
    if (!blob) return null;
    const objectUrl = objectUrls.get(fileName) ?? URL.createObjectURL(blob);
    objectUrls.set(fileName, objectUrl);
    return objectUrl;
  }

  return {
    importOriginal: async (sourceUri, fileName) => set(fileName, await readFile(sourceUri), store),
    findOriginalUri: findUri,
    findCachedUri: findUri,
    readFile,
    listFileNames: () => keys<string>(store),
    deleteFile: (fileName) => del(fileName, store),
    deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
    deleteAllFiles: () => clear(store),

    async uploadOriginal(fileName, { url, headers, signal }) {
      const blob = await findBlob(fileName);
      if (!blob) throw new Error(`Photo file ${fileName} does not exist`);
      const body = new FormData();
      body.append('file', blob, fileName);
      const response = await fetch(url, { method: 'PUT', headers, body, signal });
      return { status: response.status, body: await response.text() };
    },

    async writeCachedFile(fileName, content) {
      await set(fileName, content, store);
      return String(await findUri(fileName));
    },
  };
}
