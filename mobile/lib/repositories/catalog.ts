import type { Procedure, Product } from '../../types/records';
import type { Database } from '../database/database';
import { buildCatalog, type Catalog } from '../domain/catalog';

export async function getProcedureCatalog(database: Database): Promise<Catalog<Procedure>> {
  return buildCatalog(await database.getAll<Procedure>('SELECT * FROM procedures'));
}

export async function getProductCatalog(database: Database): Promise<Catalog<Product>> {
  return buildCatalog(await database.getAll<Product>('SELECT * FROM products'));
}
