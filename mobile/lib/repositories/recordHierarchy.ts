import type { RecordType } from '../../types/records';
import type { Database } from '../database/database';
import { getTableName } from '../database/recordTables';
import { editRecords } from '../database/writeRecords';

interface ParentLink {
  parentType: RecordType;
  childType: RecordType;
  parentIdColumn: string;
}

export type RecordIdsByType = Map<RecordType, string[]>;

/** Ordered from the root to the leaves. */
const PARENT_LINKS: ParentLink[] = [
  { parentType: 'client', childType: 'appointment', parentIdColumn: 'clientId' },
  { parentType: 'client', childType: 'visitReport', parentIdColumn: 'clientId' },
  { parentType: 'appointment', childType: 'visitReport', parentIdColumn: 'appointmentId' },
  { parentType: 'visitReport', childType: 'photo', parentIdColumn: 'reportId' },
  { parentType: 'visitReport', childType: 'productUsage', parentIdColumn: 'reportId' },
];

async function listNonDeletedIds(
  database: Database,
  recordType: RecordType,
  column: string,
  values: string[],
): Promise<string[]> {
  if (values.length === 0) return [];
  const rows = await database.getAll<{ id: string }>(
    `SELECT id
     FROM ${getTableName(recordType)}
     WHERE ${column} IN (SELECT value FROM json_each(?)) AND deletedAt IS NULL`,
    [JSON.stringify(values)],
  );
  return rows.map((row) => row.id);
}

/** The non-deleted records among `ids`, and their non-deleted descendants. */
export async function collectSubtrees(
  database: Database,
  recordType: RecordType,
  ids: string[],
): Promise<RecordIdsByType> {
  const idsByType: RecordIdsByType = new Map([[recordType, await listNonDeletedIds(database, recordType, 'id', ids)]]);
  for (const { parentType, childType, parentIdColumn } of PARENT_LINKS) {
    const childIds = await listNonDeletedIds(database, childType, parentIdColumn, idsByType.get(parentType) ?? []);
    const collectedIds = idsByType.get(childType) ?? [];
    idsByType.set(childType, [...new Set([...collectedIds, ...childIds])]);
  }
  return idsByType;
}

/** Restores the deleted ancestors of every non-deleted record. A parent that has not arrived is left alone. */
export async function restoreDeletedParents(database: Database): Promise<void> {
  for (const { parentType, childType, parentIdColumn } of [...PARENT_LINKS].reverse()) {
    const parents = await database.getAll<{ id: string }>(
      `SELECT id
       FROM ${getTableName(parentType)} AS parent
       WHERE deletedAt IS NOT NULL
         AND EXISTS (
           SELECT 1
           FROM ${getTableName(childType)} AS child
           WHERE child.${parentIdColumn} = parent.id AND child.deletedAt IS NULL
         )`,
    );
    const edits = parents.map(({ id }) => ({ id, changes: { deletedAt: null } }));
    await editRecords(database, parentType, edits, 'repair');
  }
}
