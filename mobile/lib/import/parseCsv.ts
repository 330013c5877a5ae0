import Papa from 'papaparse';
import { unescapeFormula } from '../export/csv';
import { cleanText } from './cellText';
import { hasNameColumn, isFieldRole } from './columnRoles';
import { ImportError } from './importError';
import { assertRowCount } from './importLimits';
import type { ImportType, TableRow, TableSource } from './importTypes';
import { matchHeaders } from './matchHeaders';

const DELIMITERS = ['\t', ';', ',', '|'];
/** The header is searched for within these limits. */
const SAMPLE_ROW_COUNT = 30;
const SAMPLE_LENGTH = 20_000;
/** Excel reads this first line as the delimiter and does not show it as a row. */
const DELIMITER_HINT_PATTERN = /^"?sep=."?\n/i;
/** `="0172"` makes a spreadsheet keep the leading zero. */
const TEXT_FORMULA_PATTERN = /^="([^"]*)"$/;

interface TableLayout {
  delimiter: string;
  headerRowNumber: number;
}

/** A quote opens a cell only directly after the delimiter, but people type a space between them. */
function removeQuotePadding(text: string, delimiter: string): string {
  const quotedCellPattern = new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*") *(?=[${delimiter}]|$)`, 'gm');
  return text.replace(quotedCellPattern, '$1$2');
}

/** In order of weight: the number of known headers, having several cells, and the number of rows of equal width. */
function scoreHeader(cells: string[], sampleRows: string[][], recordType: ImportType): number {
  const filledCellCount = cells.filter((cell) => cleanText(cell) !== '').length;
  if (filledCellCount === 0) return 0;
  const roles = matchHeaders(cells, recordType);
  const knownHeaderCount = hasNameColumn(roles) ? roles.filter(isFieldRole).length : 0;
  const equalWidthCount = sampleRows.filter((row) => row.length === cells.length).length;
  return knownHeaderCount * 1000 + (filledCellCount > 1 ? 100 : 0) + equalWidthCount;
}

/** Papa Parse's own guess fails on a title row and on decimal commas. */
function detectLayout(text: string, recordType: ImportType): TableLayout {
  let bestLayout = { delimiter: ',', headerRowNumber: 1, score: 0 };
  for (const delimiter of DELIMITERS) {
    const sampleRows = Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), {
      delimiter,
      preview: SAMPLE_ROW_COUNT,
    }).data;
    for (const [index, cells] of sampleRows.entries()) {
      const score = scoreHeader(cells, sampleRows, recordType);
      if (score > bestLayout.score) bestLayout = { delimiter, headerRowNumber: index + 1, score };
    }
  }
  return bestLayout;
}

function parseCell(cell: string): string {
  return unescapeFormula(cleanText(cell).replace(TEXT_FORMULA_PATTERN, '$1'));
}

function parseNonEmptyRows(text: string, delimiter: string): TableRow[] {
  const rows: TableRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(removeQuotePadding(text, delimiter), {
    delimiter,
    newline: '\n',
    step({ data, errors }) {
      rowNumber += 1;
      // An unbalanced quote merges the following rows into one cell, so no later row can be trusted.
      if (errors.length > 0) {
        throw new ImportError(`Row ${rowNumber} has a stray quotation mark ("). Remove it, then try again.`);
      }
      const cells = data.map(parseCell);
      if (cells.some(Boolean)) rows.push({ rowNumber, cells });
      // Stops an oversized file early; the exact count is checked once the header is known.
      assertRowCount(rows.length - SAMPLE_ROW_COUNT, 'row');
    },
  });
  return rows;
}

/** `text` has "\n" line breaks. */
export function parseCsv(text: string, recordType: ImportType): TableSource {
  const tableText = text.replace(DELIMITER_HINT_PATTERN, '');
  const { delimiter, headerRowNumber } = detectLayout(tableText, recordType);
  const rows = parseNonEmptyRows(tableText, delimiter);
  const titleRows = rows.filter((row) => row.rowNumber < headerRowNumber);
  const [firstRow, ...remainingRows] = rows.slice(titleRows.length);
  if (!firstRow) throw new ImportError('This file is empty. Choose another one.');
  assertRowCount(remainingRows.length, 'row');
  return { kind: 'table', titleRows, firstRow, remainingRows };
}
