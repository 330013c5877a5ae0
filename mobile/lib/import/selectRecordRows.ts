import { buildExcerpt } from './cellText';
import type { SkippedRow, TableRow, TableSource } from './importTypes';
import { listDataRows, type TableColumns } from './tableColumns';

const TOTAL_PATTERN = /^((sub|grand )?totals?|summe|gesamt|итого|всего)(:\s*(\d.*)?)?$/i;
const COMMENT_PATTERN = /^(#\s|\/\/|[-=_*`]{3,}|(exported|generated|printed) (on|by|from|at|\d)|page \d+ of \d+$)/i;

/** Separates the rows that hold a record from titles, repeated headers, totals and misaligned rows. */
export function selectRecordRows(
  source: TableSource,
  hasHeader: boolean,
  columns: TableColumns,
): { recordRows: TableRow[]; skippedRows: SkippedRow[] } {
  const dataRows = listDataRows(source, hasHeader);
  const headers = source.firstRow.cells;
  // Some programs end every row but the header with a delimiter.
  const hasTrailingDelimiters = dataRows.every(({ cells }) => cells.length > headers.length);

  function findSkipReason({ rowNumber, cells }: TableRow): string | null {
    if (rowNumber < source.firstRow.rowNumber) return 'A title above the column names';
    if (hasHeader && headers.every((header, index) => header === cells[index])) return 'Repeats the column names';
    const firstValue = cells.find(Boolean) ?? '';
    // A row with a name and an id is a record, whatever the name is.
    const hasId = !['', firstValue].includes(columns.readId(cells));
    if (!hasId && TOTAL_PATTERN.test(firstValue)) return 'A total';
    if (!hasId && COMMENT_PATTERN.test(firstValue)) return 'A comment or footer';
    const surplusCells = cells.slice(headers.length);
    const isMisaligned = hasTrailingDelimiters ? surplusCells.some(Boolean) : surplusCells.length > 0;
    return isMisaligned ? 'More cells than columns. Put quotes around text that has a comma or semicolon' : null;
  }

  const recordRows: TableRow[] = [];
  const skippedRows: SkippedRow[] = [];
  for (const row of [...source.titleRows, ...dataRows]) {
    const reason = findSkipReason(row);
    if (reason === null) recordRows.push(row);
    else skippedRows.push({ rowNumber: row.rowNumber, excerpt: buildExcerpt(...row.cells), reason });
  }
  return { recordRows, skippedRows };
}
