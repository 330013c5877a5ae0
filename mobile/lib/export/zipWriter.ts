import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { yieldToEventLoop } from '../../utils/chunks';

const SLICE_BYTE_COUNT = 256 * 1024;

interface ZipWriter {
  /** Compresses the concatenation of `texts`. */
  addTextFile(path: string, texts: string[]): Promise<void>;
  /** Stores `content` as it is; JPEG data does not compress. */
  addBinaryFile(path: string, content: Uint8Array): void;
  finishArchive(): void;
}

/**
 * Passes each entry to `appendChunk` as it is added, and retains only its directory record. Add one entry at a time.
 * fflate switches to Zip64 past 4 GB or 65,535 entries.
 */
export function createZipWriter(appendChunk: (chunk: Uint8Array) => void): ZipWriter {
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    appendChunk(chunk);
  });

  return {
    async addTextFile(path, texts) {
      const entry = new ZipDeflate(path, { level: 1 });
      zip.add(entry);
      for (const text of texts) {
        const content = new TextEncoder().encode(text);
        for (let offset = 0; offset < content.length; offset += SLICE_BYTE_COUNT) {
          entry.push(content.subarray(offset, offset + SLICE_BYTE_COUNT));
          await yieldToEventLoop();
        }
      }
      entry.push(new Uint8Array(), true);
    },

    addBinaryFile(path, content) {
      const entry = new ZipPassThrough(path);
      zip.add(entry);
      entry.push(content, true);
    },

    finishArchive: () => zip.end(),
  };
}
