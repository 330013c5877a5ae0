import type { StorageUsage } from '../../../backend/src/account/storageLimits';
import {
  AccountDeletedError,
  type RecordChange,
  type RecordRepository,
} from '../../../backend/src/sync/recordRepository';
import { formatRecordKey, type RecordKey, type StoredRecord } from '../../../backend/src/sync/storedRecord';

/** Keyed by `formatRecordKey`, in ascending cursor order. */
export type AccountRecords = Map<string, RecordChange>;

/** Pads the fraction to microseconds, so that cursors compare as strings. */
function normalizeCursor(cursor: string): string {
  const [wholeSeconds, fraction = ''] = cursor.slice(0, -1).split('.');
  return `${wholeSeconds}.${fraction.padEnd(6, '0')}Z`;
}

export function createMemoryRecordRepository(recordsByAccountId: Map<string, AccountRecords>): RecordRepository {
  const usageByAccountId = new Map<string, StorageUsage>();
  let lastMicrosecond = 0;
  let lockQueue: Promise<unknown> = Promise.resolve();

  function createCursor(): string {
    lastMicrosecond = Math.max(lastMicrosecond, Date.now() * 1000) + 1;
    const microsecondDigits = String(lastMicrosecond % 1000).padStart(3, '0');
    return new Date(Math.floor(lastMicrosecond / 1000)).toISOString().replace('Z', `${microsecondDigits}Z`);
  }

  async function findRecords(ownerId: string, keys: RecordKey[]): Promise<StoredRecord[]> {
    return keys.flatMap((key) => recordsByAccountId.get(ownerId)?.get(formatRecordKey(key))?.record ?? []);
  }

  async function saveRecords(accountRecords: AccountRecords, records: StoredRecord[]): Promise<void> {
    for (const record of records) {
      accountRecords.delete(formatRecordKey(record));
      accountRecords.set(formatRecordKey(record), { record, cursor: createCursor() });
    }
  }

  return {
    // One lock serves all accounts.
    runWithAccountLock(ownerId, callback) {
      const result = lockQueue.then(() => {
        const accountRecords = recordsByAccountId.get(ownerId);
        if (!accountRecords) throw new AccountDeletedError();
        return callback({
          usage: usageByAccountId.get(ownerId) ?? { recordBytes: 0, photoBytes: 0 },
          findRecords: (keys) => findRecords(ownerId, keys),
          saveRecords(records, nextUsage) {
            usageByAccountId.set(ownerId, nextUsage);
            return saveRecords(accountRecords, records);
          },
        });
      });
      lockQueue = result.catch(() => undefined);
      return result;
    },

    findRecords,

    async listChanges(ownerId, afterCursor, limit) {
      const normalizedCursor = normalizeCursor(afterCursor);
      const changes = [...(recordsByAccountId.get(ownerId)?.values() ?? [])];
      const laterChanges = changes.filter((change) => change.cursor > normalizedCursor);
      return { changes: laterChanges.slice(0, limit), hasMore: laterChanges.length > limit };
    },

    async listPurgeablePhotos(deletedBefore) {
      return [...recordsByAccountId].flatMap(([ownerId, accountRecords]) =>
        [...accountRecords.values()]
          .filter(({ record }) => record.remotePath && record.deletedAt && record.deletedAt < deletedBefore)
          .map(({ record }) => ({ ownerId, id: record.id })),
      );
    },

    async listPhotoIdsByOwner() {
      return [...recordsByAccountId].map(([ownerId, accountRecords]) => {
        const photoChanges = [...accountRecords.values()].filter(({ record }) => record.recordType === 'photo');
        return { ownerId, photoIds: photoChanges.map(({ record }) => record.id) };
      });
    },
  };
}
