import { processInChunks, type ProgressListener } from '../../utils/chunks';
import type { Database } from '../database/database';
import { getTableName } from '../database/recordTables';
import { createRecords, editRecords, getCurrentTimestamp } from '../database/writeRecords';
import { normalizeText } from '../domain/search';
import { buildImportPlan, type ImportPlan } from '../import/importPlan';
import type { ImportOptions, ImportRecord, ImportSource, ImportType } from '../import/importTypes';
import { parseSource } from '../import/parseSource';
import { getProductCatalog } from './catalog';

/** What one import added. */
export interface CompletedImport {
  recordType: ImportType;
  ids: string[];
}

interface UndoResult {
  removedCount: number;
  keptCount: number;
}

const DRAFT_VALUES_QUERY = `SELECT node.atom FROM reportDrafts, json_tree(content) AS node WHERE node.type = 'text'`;

const REFERENCED_IDS_QUERIES: Record<ImportType, string> = {
  client: `
    SELECT clientId FROM appointments WHERE deletedAt IS NULL
    UNION SELECT clientId FROM visitReports WHERE deletedAt IS NULL
    UNION SELECT clientId FROM reportDrafts`,
  procedure: `
    SELECT value FROM appointments, json_each(procedureIds) WHERE deletedAt IS NULL
    UNION SELECT value FROM visitReports, json_each(procedureIds) WHERE deletedAt IS NULL
    UNION ${DRAFT_VALUES_QUERY}`,
  product: `
    SELECT productId FROM productUsages WHERE deletedAt IS NULL
    UNION SELECT value FROM procedures, json_each(productIds) WHERE deletedAt IS NULL
    UNION ${DRAFT_VALUES_QUERY}`,
};

async function listStoredRecords(database: Database, recordType: ImportType): Promise<ImportRecord[]> {
  const rows = await database.getAll<ImportRecord['fields']>(
    `SELECT *
     FROM ${getTableName(recordType)}
     WHERE deletedAt IS NULL`,
  );
  return rows.map((fields) => ({ recordType, fields }) as ImportRecord);
}

export async function planImport(
  database: Database,
  source: ImportSource,
  options: ImportOptions,
): Promise<ImportPlan> {
  const products = await getProductCatalog(database);
  const parsedSource = await parseSource(source, options, {
    today: new Date(database.getDeviceTime()),
    productIdsByName: new Map(products.items.map(({ id, name }) => [normalizeText(name), id])),
  });
  return buildImportPlan(parsedSource, await listStoredRecords(database, options.recordType));
}

/** Adds all of `records` or, on a failure, none. */
export function importRecords(
  database: Database,
  recordType: ImportType,
  records: ImportRecord[],
  onProgress: ProgressListener,
): Promise<CompletedImport> {
  return database.runTransaction(async (database) => {
    const createdAt = await getCurrentTimestamp(database);
    const ids: string[] = [];
    await processInChunks(records, async (chunk) => {
      const newRecords = chunk.map((record) => record.fields);
      ids.push(...(await createRecords(database, recordType, newRecords, createdAt)));
      onProgress(ids.length);
    });
    return { recordType, ids };
  });
}

/** Deletes the imported records, except those that have since been edited, booked or used. */
export function undoImport(database: Database, { recordType, ids }: CompletedImport): Promise<UndoResult> {
  return database.runTransaction(async (database) => {
    // In rowid order, each chunk modifies adjacent pages instead of pages all over the table.
    const rows = await database.getAll<{ id: string; isInUse: boolean }>(
      `SELECT id, updatedAt != createdAt OR id IN (${REFERENCED_IDS_QUERIES[recordType]}) AS isInUse
       FROM ${getTableName(recordType)}
       WHERE id IN (SELECT value FROM json_each(?)) AND deletedAt IS NULL
       ORDER BY rowid`,
      [JSON.stringify(ids)],
    );
    const unusedIds = rows.filter((row) => !row.isInUse).map((row) => row.id);
    const changes = { deletedAt: await getCurrentTimestamp(database) };
    const edits = unusedIds.map((id) => ({ id, changes }));
    await processInChunks(edits, (chunk) => editRecords(database, recordType, chunk));
    return { removedCount: unusedIds.length, keptCount: rows.length - unusedIds.length };
  });
}
