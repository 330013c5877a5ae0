const JSON_COLUMN_PATTERN = /Ids$|^fieldUpdatedAt$|^weekdayHours$/;
const BOOLEAN_COLUMN_PATTERN = /^(is|has)[A-Z]/;

/**
 * Restores, in place, the types that SQLite lacks. Columns named `…Ids`, `fieldUpdatedAt` or `weekdayHours` hold
 * JSON, and columns named `is…` or `has…` hold booleans. The rule also applies to aliases in a query.
 */
export function decodeRows<Row>(rows: Record<string, unknown>[]): Row[] {
  const columnNames = Object.keys(rows[0] ?? {});
  const jsonColumns = columnNames.filter((columnName) => JSON_COLUMN_PATTERN.test(columnName));
  const booleanColumns = columnNames.filter((columnName) => BOOLEAN_COLUMN_PATTERN.test(columnName));

  for (const row of rows) {
    for (const columnName of jsonColumns) row[columnName] = JSON.parse(String(row[columnName]));
    for (const columnName of booleanColumns) row[columnName] = Boolean(row[columnName]);
  }
  return rows as Row[];
}
