import type { ProductUnit } from '../../types/records';
import type { Database } from '../database/database';

export interface ProductBatch {
  /** The normalized batch number; empty for the usages that have none. */
  id: string;
  /** As it was last typed. */
  batch: string | null;
  clientCount: number;
  lastUsedAt: string;
}

interface BatchUsage {
  date: string;
  quantity: number;
  unit: ProductUnit;
}

export interface BatchClient {
  id: string;
  /** Null while sync has not delivered the client. */
  name: string | null;
  phone: string | null;
  /** Latest first. */
  usages: BatchUsage[];
}

/** A recall must find "GL-2291" also where it was typed as "gl 2291". */
const BATCH_ID_EXPRESSION = `upper(replace(replace(coalesce(usage.batch, ''), ' ', ''), '-', ''))`;

/** The most recently used batch comes first. */
export function listProductBatches(database: Database, productId: string): Promise<ProductBatch[]> {
  // SQLite takes the ungrouped usage.batch from the row that has max(report.date).
  return database.getAll(
    `SELECT
       ${BATCH_ID_EXPRESSION} AS id,
       usage.batch,
       count(DISTINCT report.clientId) AS clientCount,
       max(report.date) AS lastUsedAt
     FROM productUsages AS usage
     JOIN visitReports AS report INDEXED BY visitReportsById ON report.id = usage.reportId AND report.deletedAt IS NULL
     WHERE usage.productId = ? AND usage.deletedAt IS NULL
     GROUP BY ${BATCH_ID_EXPRESSION}
     ORDER BY lastUsedAt DESC`,
    [productId],
  );
}

/** The client who received the batch most recently comes first. */
export async function listBatchClients(database: Database, productId: string, batchId: string): Promise<BatchClient[]> {
  const rows = await database.getAll<Omit<BatchClient, 'usages'> & BatchUsage>(
    `SELECT
       report.clientId AS id,
       client.name,
       client.phone,
       report.date,
       usage.quantity,
       coalesce(usage.unit, product.unit) AS unit
     FROM productUsages AS usage
     JOIN products AS product ON product.id = usage.productId
     JOIN visitReports AS report ON report.id = usage.reportId AND report.deletedAt IS NULL
     LEFT JOIN clients AS client ON client.id = report.clientId
     WHERE usage.productId = ? AND ${BATCH_ID_EXPRESSION} = ? AND usage.deletedAt IS NULL
     ORDER BY report.date DESC`,
    [productId, batchId],
  );

  const clientsById = new Map<string, BatchClient>();
  for (const { id, name, phone, ...usage } of rows) {
    const laterUsages = clientsById.get(id)?.usages ?? [];
    clientsById.set(id, { id, name, phone, usages: [...laterUsages, usage] });
  }
  return [...clientsById.values()];
}
