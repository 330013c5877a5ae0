import type { LocalRecord, Procedure, Product, RecordFields } from '../../types/records';
import type { Database } from '../database/database';
import { findRecord } from '../database/recordRows';
import { createRecord } from '../database/writeRecords';
import { buildCatalog, type Catalog } from '../domain/catalog';

export async function getProcedureCatalog(database: Database): Promise<Catalog<Procedure>> {
  return buildCatalog(await database.getAll<Procedure>('SELECT * FROM procedures'));
}

export async function getProductCatalog(database: Database): Promise<Catalog<Product>> {
  return buildCatalog(await database.getAll<Product>('SELECT * FROM products'));
}

/** Returns the stored row, which a picker needs before the catalog query has rerun. */
export async function createCatalogItem<Type extends 'procedure' | 'product'>(
  database: Database,
  recordType: Type,
  fields: RecordFields<Type>,
): Promise<LocalRecord<Type>> {
  const id = await createRecord(database, recordType, fields);
  const item = await findRecord(database, recordType, id);
  if (!item) throw new Error(`Cannot read ${recordType} ${id} after creating it`);
  return item;
}
