import type { RecordMetadata } from '../../types/records';
import { LINE_MERGED_FIELDS, listChangedLineKeys } from './lineEdits';

export type FieldValues = Record<string, unknown>;

const PENDING_STATE = { syncState: 'pending', syncError: null } as const;

function addMillisecond(timestamp: string): string {
  return new Date(Date.parse(timestamp) + 1).toISOString();
}

function buildEntries(keys: string[], timestamp: string): Record<string, string> {
  return Object.fromEntries(keys.map((key) => [key, timestamp]));
}

function listLineKeys(previousValues: FieldValues, changes: FieldValues): string[] {
  return LINE_MERGED_FIELDS.filter((fieldName) => fieldName in changes).flatMap((fieldName) =>
    listChangedLineKeys(fieldName, String(previousValues[fieldName] ?? ''), String(changes[fieldName])),
  );
}

/** Fields get no entry: they take `createdAt`, and the empty ones count as never set. */
export function buildNewRow(id: string, fields: FieldValues, timestamp: string): RecordMetadata {
  const fieldUpdatedAt = buildEntries(listLineKeys({}, fields), timestamp);
  return {
    ...fields,
    id,
    createdAt: timestamp,
    updatedAt: timestamp,
    deletedAt: null,
    fieldUpdatedAt,
    ...PENDING_STATE,
  };
}

/** A user's edit is later than the version that it replaces, even when the clock is behind that version. */
export function applyUserEdit(row: RecordMetadata, changes: FieldValues, currentTimestamp: string): RecordMetadata {
  const updatedAt = currentTimestamp > row.updatedAt ? currentTimestamp : addMillisecond(row.updatedAt);
  const changedKeys = [...Object.keys(changes), ...listLineKeys({ ...row }, changes)];
  const fieldUpdatedAt = { ...row.fieldUpdatedAt, ...buildEntries(changedKeys, updatedAt) };
  return { ...row, ...changes, updatedAt, fieldUpdatedAt, ...PENDING_STATE };
}

/** A repair advances each timestamp by 1 ms, so it replaces the inconsistent value but no later edit by a user. */
export function applyRepair(row: RecordMetadata, changes: FieldValues): RecordMetadata {
  const fieldUpdatedAt = { ...row.fieldUpdatedAt };
  for (const fieldName of Object.keys(changes)) {
    fieldUpdatedAt[fieldName] = addMillisecond(fieldUpdatedAt[fieldName] ?? row.createdAt);
  }
  return { ...row, ...changes, updatedAt: addMillisecond(row.updatedAt), fieldUpdatedAt, ...PENDING_STATE };
}
