import { formatCount } from '../domain/labels';
import { ImportError } from './importError';

const MAX_FILE_SIZE_MB = 50;
const MAX_ROW_COUNT = 20_000;

export const LIMITS_DESCRIPTION = `Up to ${formatCount(MAX_ROW_COUNT, 'row')} and ${MAX_FILE_SIZE_MB} MB`;

export function assertFileSize(byteCount: number): void {
  if (byteCount <= MAX_FILE_SIZE_MB * 1024 * 1024) return;
  throw new ImportError(`This file is larger than ${MAX_FILE_SIZE_MB} MB. Split it and import each part.`);
}

export function assertRowCount(rowCount: number, noun: 'row' | 'contact'): void {
  if (rowCount <= MAX_ROW_COUNT) return;
  throw new ImportError(
    `One import takes up to ${formatCount(MAX_ROW_COUNT, noun)}. Split the list and import each part.`,
  );
}
