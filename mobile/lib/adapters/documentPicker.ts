export interface PickedDocument {
  name: string;
  byteCount: number;
  readContent(): Promise<Uint8Array>;
  /** Deletes the app's temporary copy; the user's file is untouched. */
  deleteCopy(): void;
}

export interface DocumentPicker {
  /** Resolves with null on cancellation. */
  pickDocument(): Promise<PickedDocument | null>;
}
