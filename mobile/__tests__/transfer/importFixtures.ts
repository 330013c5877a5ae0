import { suggestOptions } from '../../lib/import/parseSource';
import { readImportFile } from '../../lib/import/readImportFile';
import { importRecords, planImport } from '../../lib/repositories/imports';
import { createTestDatabase } from '../support/testDatabase';

const DEVICE_TIME = new Date(2027, 2, 17).getTime();

export async function planFile(recordType, content, options = {}, database = undefined) {
  const source = await readImportFile(Buffer.from(content), recordType);
  const targetDatabase = database ?? (await createTestDatabase({ getDeviceTime: () => DEVICE_TIME }));
  return planImport(targetDatabase, source, { ...suggestOptions(source, recordType), ...options });
}

/** The fields of the new records, in the file's order. */
export async function parseFile(recordType, content, options = {}) {
  const { newRows } = await planFile(recordType, content, options);
  return newRows.sort((row, otherRow) => row.rowNumber - otherRow.rowNumber).map((row) => row.record.fields);
}

export async function importFile(database, recordType, content) {
  const { newRows } = await planFile(recordType, content, {}, database);
  const records = newRows.map((row) => row.record);
  return importRecords(database, recordType, records, () => {});
}

export function listActiveRows(database, tableName) {
  return database.getAll(`SELECT * FROM ${tableName} WHERE deletedAt IS NULL ORDER BY name`);
}

export function buildClientsCsv(rowCount) {
  return ['Name', ...Array.from({ length: rowCount }, (_, index) => `Client ${index}`)].join('\n');
}
