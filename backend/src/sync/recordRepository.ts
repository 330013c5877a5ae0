import type pg from 'pg';
import type { StorageUsage } from '../account/storageLimits.js';
import { runTransaction } from '../database/pool.js';
import { HttpError } from '../http/httpError.js';
import { CURSOR_EXPRESSION } from './cursor.js';
import type { RecordKey, StoredRecord } from './storedRecord.js';

export interface RecordChange {
  record: StoredRecord;
  cursor: string;
}

/** The records of one account, while its lock is held. */
interface LockedRecords {
  /** The usage when the lock was acquired. */
  usage: StorageUsage;
  findRecords(keys: RecordKey[]): Promise<StoredRecord[]>;
  /** Inserts or replaces `records`, and assigns each a cursor above every earlier cursor of the account. */
  saveRecords(records: StoredRecord[], nextUsage: StorageUsage): Promise<void>;
}

export interface RecordRepository {
  /** Serializes the writers of one account, so that cursors become visible in ascending order. */
  runWithAccountLock<Result>(ownerId: string, callback: (records: LockedRecords) => Promise<Result>): Promise<Result>;
  findRecords(ownerId: string, keys: RecordKey[]): Promise<StoredRecord[]>;
  /** At most `limit` changes, in cursor order; fewer when the records are large. */
  listChanges(
    ownerId: string,
    afterCursor: string,
    limit: number,
  ): Promise<{ changes: RecordChange[]; hasMore: boolean }>;
  /** Photos of all accounts that were deleted before `deletedBefore` and still have a `remotePath`. */
  listPurgeablePhotos(deletedBefore: string): Promise<{ ownerId: string; id: string }[]>;
  listPhotoIdsByOwner(): Promise<{ ownerId: string; photoIds: string[] }[]>;
}

/** Raised when the account is deleted between a request's authentication and its write. */
export class AccountDeletedError extends HttpError {
  constructor() {
    super('unauthorized', 'accessToken: the account is deleted');
  }
}

interface RecordRow extends RecordKey {
  createdAt: string;
  updatedAt: string;
  deletedAt: string | null;
  fieldUpdatedAt: Record<string, string>;
  fields: Record<string, unknown>;
}

/** A page ends with the record that reaches this size. */
const MAX_PAGE_BYTES = 5_000_000;

const RECORD_COLUMNS = `
  record_type AS "recordType",
  records.id,
  to_char(created_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "createdAt",
  to_char(updated_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "updatedAt",
  to_char(deleted_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "deletedAt",
  field_updated_at AS "fieldUpdatedAt",
  fields`;

function convertToRecord({ fields, ...commonFields }: RecordRow): StoredRecord {
  return { ...commonFields, ...fields };
}

function convertToRow(record: StoredRecord): RecordRow {
  const { recordType, id, createdAt, updatedAt, deletedAt, fieldUpdatedAt, ...fields } = record;
  return { recordType, id, createdAt, updatedAt, deletedAt, fieldUpdatedAt, fields };
}

async function findRecords(
  client: pg.Pool | pg.PoolClient,
  ownerId: string,
  keys: RecordKey[],
): Promise<StoredRecord[]> {
  // LIMIT keeps the planner from flattening the subquery into a join that scans the account.
  const result = await client.query<RecordRow>(
    `SELECT ${RECORD_COLUMNS}
     FROM unnest($2::text[], $3::uuid[]) AS requested (type, id)
     CROSS JOIN LATERAL (
       SELECT *
       FROM records
       WHERE owner_id = $1 AND record_type = requested.type AND records.id = requested.id
       LIMIT 1
     ) AS records`,
    [ownerId, keys.map((key) => key.recordType), keys.map((key) => key.id)],
  );
  return result.rows.map(convertToRecord);
}

async function saveRecords(
  client: pg.PoolClient,
  ownerId: string,
  records: StoredRecord[],
  { recordBytes, photoBytes }: StorageUsage,
): Promise<void> {
  await client.query(
    `WITH account AS (
       UPDATE accounts
       SET sync_cursor = greatest(sync_cursor, clock_timestamp()) + $3::integer * interval '1 microsecond',
           record_bytes = $4,
           photo_bytes = $5
       WHERE id = $1
       RETURNING sync_cursor - $3::integer * interval '1 microsecond' AS base_cursor
     )
     INSERT INTO records (
       owner_id, record_type, id, created_at, updated_at, deleted_at, field_updated_at, fields, sync_cursor
     )
     SELECT
       $1,
       item ->> 'recordType',
       (item ->> 'id')::uuid,
       (item ->> 'createdAt')::timestamptz,
       (item ->> 'updatedAt')::timestamptz,
       (item ->> 'deletedAt')::timestamptz,
       item -> 'fieldUpdatedAt',
       item -> 'fields',
       account.base_cursor + item_number * interval '1 microsecond'
     FROM account
     CROSS JOIN jsonb_array_elements($2) WITH ORDINALITY AS items (item, item_number)
     ON CONFLICT (owner_id, record_type, id) DO UPDATE
     SET updated_at = excluded.updated_at,
         deleted_at = excluded.deleted_at,
         field_updated_at = excluded.field_updated_at,
         fields = excluded.fields,
         sync_cursor = excluded.sync_cursor`,
    [ownerId, JSON.stringify(records.map(convertToRow)), records.length, recordBytes, photoBytes],
  );
}

export function createRecordRepository(pool: pg.Pool): RecordRepository {
  return {
    runWithAccountLock(ownerId, callback) {
      return runTransaction(pool, async (client) => {
        // pg returns a bigint as a string.
        const result = await client.query<StorageUsage>(
          `SELECT record_bytes::float8 AS "recordBytes", photo_bytes::float8 AS "photoBytes"
           FROM accounts
           WHERE id = $1
           FOR NO KEY UPDATE`,
          [ownerId],
        );
        const [usage] = result.rows;
        if (!usage) throw new AccountDeletedError();
        return callback({
          usage,
          findRecords: (keys) => findRecords(client, ownerId, keys),
          saveRecords: (records, nextUsage) => saveRecords(client, ownerId, records, nextUsage),
        });
      });
    },

    findRecords: (ownerId, keys) => findRecords(pool, ownerId, keys),

    async listChanges(ownerId, afterCursor, limit) {
      // The subquery hides the limit from the planner, which for an underestimated account would otherwise sort
      // all remaining rows for every page.
      const result = await pool.query<RecordRow & { cursor: string; candidateCount: number }>({
        text: `WITH candidates AS (
                 SELECT *
                 FROM records
                 WHERE owner_id = $1 AND sync_cursor > $2
                 ORDER BY sync_cursor
                 LIMIT (SELECT $3::integer + 1)
               ), records AS (
                 SELECT *, sum(byte_count) OVER (ORDER BY sync_cursor) - byte_count AS preceding_bytes
                 FROM candidates
               )
               SELECT ${RECORD_COLUMNS},
                 ${CURSOR_EXPRESSION} AS cursor,
                 (SELECT count(*)::integer FROM candidates) AS "candidateCount"
               FROM records
               WHERE preceding_bytes < $4
               ORDER BY sync_cursor
               LIMIT $3`,
        values: [ownerId, afterCursor, limit, MAX_PAGE_BYTES],
      });
      const changes = result.rows.map(({ cursor, candidateCount, ...row }) => ({
        record: convertToRecord(row),
        cursor,
      }));
      return { changes, hasMore: (result.rows[0]?.candidateCount ?? 0) > changes.length };
    },

    async listPurgeablePhotos(deletedBefore) {
      const result = await pool.query<{ ownerId: string; id: string }>(
        `SELECT owner_id AS "ownerId", id
         FROM records
         WHERE record_type = 'photo' AND deleted_at < $1 AND fields ->> 'remotePath' IS NOT NULL`,
        [deletedBefore],
      );
      return result.rows;
    },

    async listPhotoIdsByOwner() {
      const result = await pool.query<{ ownerId: string; photoIds: string[] }>(
        `SELECT owner_id AS "ownerId", array_agg(id) AS "photoIds"
         FROM records
         WHERE record_type = 'photo'
         GROUP BY owner_id`,
      );
      return result.rows;
    },
  };
}
