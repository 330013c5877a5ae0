import { formatCount } from '../domain/labels';

export interface ExportProgress {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export interface ExportTask {
  signal: AbortSignal;
  onProgress(progress: ExportProgress): void;
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('The export was aborted');
}

export function formatPhotoProgress(photoIndex: number, photoCount: number): string {
  return `Adding ${(photoIndex + 1).toLocaleString()} of ${formatCount(photoCount, 'photo')}`;
}
