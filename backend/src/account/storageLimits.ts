export interface StorageUsage {
  /** The size of the account's records as JSON, deleted ones included. */
  recordBytes: number;
  /** The size of the account's photo files, without thumbnails. A deleted photo counts until it is purged. */
  photoBytes: number;
}

/** 100,000 typical records take about 40 MB, and 100,000 photos about 70 GB. */
export const STORAGE_LIMITS: StorageUsage = { recordBytes: 250e6, photoBytes: 100e9 };
