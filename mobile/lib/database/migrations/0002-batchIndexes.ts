/** With these, listing a product's batches reads no table row. */
export const BATCH_INDEXES = `
DROP INDEX productUsagesByProduct;
CREATE INDEX productUsagesByProduct ON productUsages (productId, deletedAt, reportId, batch);
CREATE INDEX visitReportsById ON visitReports (id, deletedAt, date, clientId)`;
