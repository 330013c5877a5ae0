import { formatCount, formatInteger } from '../domain/labels';

const ABORT_MESSAGE = 'The export was aborted';

export interface ExportProgress {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export interface ExportTask {
  signal: AbortSignal;
  onProgress(progress: ExportProgress): void;
}

export interface MissingPhoto {
  clientName: string;
  description: string;
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error(ABORT_MESSAGE);
}

/** Rejects as soon as `signal` aborts, without waiting for `runAction`, which cannot be interrupted. */
export function runUntilAborted<Result>(runAction: () => Promise<Result>, signal: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    assertNotAborted(signal);
    const handleAbort = (): void => reject(new Error(ABORT_MESSAGE));
    signal.addEventListener('abort', handleAbort);
    runAction()
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', handleAbort));
  });
}

export function formatPhotoProgress(photoIndex: number, photoCount: number): string {
  return `Adding ${formatInteger(photoIndex + 1)} of ${formatCount(photoCount, 'photo')}`;
}
