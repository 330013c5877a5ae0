import type { RecordType } from '../../types/records';
import { capitalizeText, formatCount } from './labels';

/** A record that the server rejected, or a photo whose upload failed. */
export interface FailedItem {
  recordType: RecordType;
  id: string;
  /** The record's name or category, else the name of its client. */
  name: string | null;
  reportId: string | null;
  /** The server's message, "<field>: <reason>"; null for an upload that ran out of retries. */
  syncError: string | null;
}

export interface BackupStatus {
  /** Only the types that have waiting rows. A photo waits until its file is uploaded too. */
  waitingCounts: { recordType: RecordType; count: number }[];
  failedItems: FailedItem[];
  draftCount: number;
}

const RECORD_NOUNS: Record<RecordType, [singular: string, plural?: string]> = {
  settings: ['settings change'],
  client: ['client'],
  procedure: ['procedure'],
  product: ['product'],
  appointment: ['appointment'],
  visitReport: ['visit report'],
  productUsage: ['product used', 'products used'],
  photo: ['photo'],
  transaction: ['transaction'],
  timeOff: ['time off entry', 'time off entries'],
};

/** The fields whose API name is not a word that the user sees. */
const FIELD_LABELS: Record<string, string> = {
  durationMin: 'duration',
  slotMinutes: 'slot length',
  takenAt: 'date',
  repeatIntervalDays: 'repeat interval',
};

/** Ids and timestamps, which no form shows. */
const INTERNAL_FIELD_PATTERN = /^(id|record|recordType)$|Ids?$|At$/;

export function formatRecordCount(recordType: RecordType, count: number): string {
  return formatCount(count, ...RECORD_NOUNS[recordType]);
}

export function countWaitingItems({ waitingCounts }: BackupStatus): number {
  return waitingCounts.reduce((sum, { count }) => sum + count, 0);
}

export function formatFailedItemTitle({ recordType, name }: FailedItem): string {
  const noun = capitalizeText(RECORD_NOUNS[recordType][0]);
  return name ? `${noun}: ${name}` : noun;
}

function findFieldLabel(syncError: string): string | null {
  const fieldName = syncError.match(/^\w+(?=[.:])/)?.[0];
  if (!fieldName) return null;
  if (INTERNAL_FIELD_PATTERN.test(fieldName)) return FIELD_LABELS[fieldName] ?? null;
  return FIELD_LABELS[fieldName] ?? fieldName.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
}

export function isOverStorageLimit({ syncError }: FailedItem): boolean {
  return syncError?.startsWith('storage:') ?? false;
}

export function describeFailureReason(item: FailedItem): string {
  const { syncError } = item;
  if (isOverStorageLimit(item)) return 'Your backup is full, so this is only on this phone.';
  if (syncError === null) return 'The upload didn’t go through after several tries.';
  const fieldLabel = findFieldLabel(syncError);
  return fieldLabel
    ? `The ${fieldLabel} couldn’t be accepted. Tap to correct it.`
    : 'It couldn’t be accepted. It is safe on this phone.';
}

/** "3 changes and 1 unfinished report"; null when the server has everything. */
export function describeLocalOnlyData(status: BackupStatus): string | null {
  const changeCount = countWaitingItems(status) + status.failedItems.length;
  const parts = [
    changeCount > 0 && formatCount(changeCount, 'change'),
    status.draftCount > 0 && formatCount(status.draftCount, 'unfinished report'),
  ];
  return parts.filter(Boolean).join(' and ') || null;
}
