import type { RecordFields } from '../../types/records';
import type { ContactDetails } from '../adapters/contacts';
import type { DecimalSeparator } from '../domain/decimalText';
import type { DateOrder } from './birthDates';
import type { ColumnRole } from './columnRoles';

export type ImportRecord =
  | { recordType: 'client'; fields: RecordFields<'client'> }
  | { recordType: 'procedure'; fields: RecordFields<'procedure'> }
  | { recordType: 'product'; fields: RecordFields<'product'> };

export type ImportType = ImportRecord['recordType'];

export interface TableRow {
  /** One-based, as a spreadsheet shows it. */
  rowNumber: number;
  cells: string[];
}

export interface ContactRow {
  rowNumber: number;
  contact: ContactDetails;
}

export interface SkippedRow {
  rowNumber: number;
  /** Enough of the content to recognize the row. */
  excerpt: string;
  reason: string;
}

export interface TableSource {
  kind: 'table';
  titleRows: TableRow[];
  /** The header, unless `ImportOptions.hasHeader` is false. */
  firstRow: TableRow;
  remainingRows: TableRow[];
}

export interface ContactSource {
  kind: 'contacts';
  rows: (ContactRow | SkippedRow)[];
}

export type ImportSource = TableSource | ContactSource;

export interface ImportOptions {
  recordType: ImportType;
  hasHeader: boolean;
  /** By column index. */
  columnRoles: ColumnRole[];
  /** The answers to a `FormatQuestion`. Each applies only where the file itself is ambiguous. */
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
}

export interface FormatQuestion {
  optionName: 'dateOrder' | 'decimalSeparator';
  text: string;
  /** The label of each value of the option. */
  answers: Record<string, string>;
}

export interface RecordResult {
  record: ImportRecord;
  /** What was defaulted, rounded or moved to the notes. */
  warnings: string[];
  /** The part of a client's notes that mentions an allergy. */
  allergyMention?: string;
  /** Rows with different ids are never duplicates of each other. */
  sourceId?: string;
}

export interface ParsedRow extends RecordResult {
  rowNumber: number;
  /** For a client who exists: the row's allergies and contraindications that her stored record lacks. */
  missingHealthText?: string;
}
