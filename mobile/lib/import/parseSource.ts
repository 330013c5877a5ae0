import { mapInChunks } from '../../utils/chunks';
import { buildClient } from './buildClient';
import { buildProcedure, type ProductIdsByName } from './buildProcedure';
import { buildProduct } from './buildProduct';
import { buildExcerpt } from './cellText';
import { resolveColumnFormats } from './columnFormats';
import { hasNameColumn } from './columnRoles';
import { ImportError } from './importError';
import type {
  ContactSource,
  FormatQuestion,
  ImportOptions,
  ImportSource,
  ImportType,
  ParsedRow,
  RecordResult,
  SkippedRow,
  TableSource,
} from './importTypes';
import { matchHeaders } from './matchHeaders';
import { readClientCells } from './readClientCells';
import { selectRecordRows } from './selectRecordRows';
import { createTableColumns } from './tableColumns';

interface ParseContext {
  today: Date;
  productIdsByName: ProductIdsByName;
}

export interface ParsedSource {
  /** Empty until the options answer `question`. */
  rows: (ParsedRow | SkippedRow)[];
  question: FormatQuestion | null;
}

export function suggestOptions(source: ImportSource, recordType: ImportType): ImportOptions {
  const cells = source.kind === 'table' ? source.firstRow.cells : [];
  const columnRoles = matchHeaders(cells, recordType);
  // A phone number, a date or a price in an unrecognized first row shows that it is data.
  const hasHeader = hasNameColumn(columnRoles) || !cells.some((cell) => /\d\d/.test(cell));
  return { recordType, hasHeader, columnRoles };
}

function parseRow(rowNumber: number, excerptParts: string[], buildRecord: () => RecordResult): ParsedRow | SkippedRow {
  try {
    return { rowNumber, ...buildRecord() };
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    return { rowNumber, excerpt: buildExcerpt(...excerptParts), reason: error.message };
  }
}

async function parseContacts(source: ContactSource, { today }: ParseContext): Promise<ParsedSource> {
  const rows = await mapInChunks(source.rows, (row) => {
    if ('reason' in row) return row;
    const { name, phones, emails } = row.contact;
    const excerptParts = [name, ...phones.map((phone) => phone.number), ...emails];
    return parseRow(row.rowNumber, excerptParts, () => buildClient(row.contact, null, today));
  });
  return { rows, question: null };
}

async function parseTable(source: TableSource, options: ImportOptions, context: ParseContext): Promise<ParsedSource> {
  const columns = createTableColumns(source, options);
  const { recordRows, skippedRows } = selectRecordRows(source, options.hasHeader, columns);
  const { dateOrder, decimalSeparator, question } = resolveColumnFormats(recordRows, columns, options, context.today);
  if (question && options[question.optionName] === undefined) return { rows: [], question };

  function buildRecord(cells: string[]): RecordResult {
    switch (options.recordType) {
      case 'client':
        return buildClient(readClientCells(cells, columns), dateOrder, context.today);
      case 'procedure':
        return buildProcedure(cells, columns, decimalSeparator, context.productIdsByName);
      case 'product':
        return buildProduct(cells, columns, decimalSeparator);
    }
  }

  const rows = await mapInChunks(recordRows, ({ rowNumber, cells }) =>
    parseRow(rowNumber, cells, () => ({ ...buildRecord(cells), sourceId: columns.readId(cells) })),
  );
  return { rows: [...skippedRows, ...rows], question };
}

/** Converts each row of `source` into a record that the server accepts, or into the reason why it is skipped. */
export function parseSource(
  source: ImportSource,
  options: ImportOptions,
  context: ParseContext,
): Promise<ParsedSource> {
  return source.kind === 'table' ? parseTable(source, options, context) : parseContacts(source, context);
}
