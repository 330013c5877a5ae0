import { groupItems } from '../../utils/collections';
import { joinDetails } from '../domain/labels';
import { buildExcerpt, isMissingValue } from './cellText';
import type { ColumnRole } from './columnRoles';
import type { ImportOptions, TableRow, TableSource } from './importTypes';
import { isIdHeader } from './matchHeaders';

const SAMPLE_VALUE_COUNT = 3;

interface TableColumn {
  index: number;
  /** Empty if the column has no name. */
  header: string;
  role: ColumnRole;
}

/** Reads the cells of a row by the roles of their columns. */
export interface TableColumns {
  all: TableColumn[];
  listColumns(role: ColumnRole): TableColumn[];
  getHeader(role: ColumnRole): string;
  /** Joins the values of several columns with line breaks. */
  readText(cells: string[], role: ColumnRole): string;
  /** The row's identifier in the application that wrote the file; may be empty. */
  readId(cells: string[]): string;
  /** One "Header: value" line for each `extra` column that has a value. */
  readExtraLines(cells: string[]): string[];
}

export function createTableColumns({ firstRow }: TableSource, { hasHeader, columnRoles }: ImportOptions): TableColumns {
  const headers = hasHeader ? firstRow.cells : [];
  const all = columnRoles.map((role, index) => ({ index, role, header: headers[index] ?? '' }));
  const columnsByRole = groupItems(all, (column) => column.role);
  const listColumns = (role: ColumnRole): TableColumn[] => columnsByRole.get(role) ?? [];
  const idColumnIndex = headers.findIndex(isIdHeader);

  return {
    all,
    listColumns,
    readId: (cells) => cells[idColumnIndex] ?? '',
    getHeader: (role) => listColumns(role)[0]?.header ?? '',
    readText: (cells, role) =>
      listColumns(role)
        .map(({ index }) => cells[index])
        .filter(Boolean)
        .join('\n'),
    readExtraLines: (cells) =>
      listColumns('extra').flatMap(({ index, header }) => formatExtraLine(header, cells[index] ?? '') ?? []),
  };
}

/** Google joins several values with " ::: ". */
export function splitValues(text: string): string[] {
  return text.split(' ::: ');
}

/** Google's "E-mail 1 - Value" becomes "E-mail". */
export function formatHeaderLabel(header: string): string {
  return header.replace(/ \d+ - Value$|:$/i, '');
}

function formatExtraLine(header: string, text: string): string | null {
  // Outlook writes "Unspecified" for an empty gender.
  if (isMissingValue(text) || text === 'Unspecified') return null;
  const value = splitValues(text).join(', ');
  return header ? `${formatHeaderLabel(header)}: ${value}` : value;
}

export function listDataRows({ firstRow, remainingRows }: TableSource, hasHeader: boolean): TableRow[] {
  return hasHeader ? remainingRows : [firstRow, ...remainingRows];
}

/** The first distinct values of a column; empty if it has none. */
export function buildColumnSample(rows: TableRow[], columnIndex: number): string {
  const values = new Set<string>();
  for (const { cells } of rows) {
    const value = cells[columnIndex];
    if (value) values.add(value);
    if (values.size === SAMPLE_VALUE_COUNT) break;
  }
  return buildExcerpt(joinDetails(...values));
}
