import Papa from 'papaparse';
import { formatDecimalInput, type DecimalSeparator } from '../domain/decimalText';

export type CsvValue = string | number | null;

/** Without it, Excel decodes the file with a legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/**
 * Text that a spreadsheet would evaluate gets an apostrophe as a prefix. Text that already looks escaped gets one
 * more, so removing one apostrophe always restores the original.
 */
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** Where the decimal separator is a comma, spreadsheets expect semicolons between the cells. */
export function formatCsv(header: string[], rows: CsvValue[][], decimalSeparator: DecimalSeparator): string {
  const cells = rows.map((row) =>
    row.map((value) => (typeof value === 'number' ? formatDecimalInput(value, decimalSeparator) : value)),
  );
  const delimiter = decimalSeparator === ',' ? ';' : ',';
  return `${BYTE_ORDER_MARK}${Papa.unparse([header, ...cells], { delimiter, escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** Restores the text of a cell that `formatCsv` escaped. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
