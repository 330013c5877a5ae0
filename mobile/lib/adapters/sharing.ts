export interface SharedFile {
  fileName: string;
  mimeType: string;
}

/** Produces a file's content in order, so that the whole file is never in memory. */
type ContentWriter = (appendChunk: (chunk: Uint8Array) => void) => Promise<void> | void;

/** Each method opens the share sheet. It also resolves on cancellation, so success never implies delivery. */
export interface Sharing {
  shareContent(file: SharedFile, writeContent: ContentWriter): Promise<void>;
  /** Takes ownership of the temporary file at `sourceUri`. */
  shareTemporaryFile(file: SharedFile, sourceUri: string): Promise<void>;
  /** `html` must embed its images as data URIs. */
  sharePdf(fileName: string, html: string): Promise<void>;
  /** Deletes the copy that the last share left on the device. */
  deleteSharedFiles(): Promise<void>;
}
