import { normalizeLineBreaks } from './cellText';
import { ImportError } from './importError';
import { assertFileSize } from './importLimits';
import type { ImportSource, ImportType } from './importTypes';
import { parseCsv } from './parseCsv';
import { isVcardText, parseVcards } from './parseVcards';

/** The signatures of a zip archive (.xlsx, .ods, .numbers) and of a compound file (.xls). */
const WORKBOOK_SIGNATURES = ['PK\x03\x04', '\xd0\xcf\x11\xe0'];
/** UTF-16 and binary content can be valid UTF-8, but then has control characters in its first line. */
const BINARY_TEXT_PATTERN = /^.{0,200}[\0-\x08]/;
const MARKUP_PATTERN = /^\s*(<[?!a-z]|\{\s*["\\]|\[\s*\{)/i;

const WORKBOOK_MESSAGE =
  'This is an Excel workbook or a zip file. In Excel, choose File › Save As › CSV UTF-8, then import that file. Unpack a zip file first.';
const ENCODING_MESSAGE =
  'This file isn’t saved as UTF-8 text, so names could come out garbled. In Excel, choose File › Save As › CSV UTF-8. Export contacts as vCard 3.0 or 4.0.';
const FORMAT_MESSAGE = 'This isn’t a CSV or vCard file. Copy the list into a spreadsheet and save it as CSV UTF-8.';

function decodeText(content: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(content);
  } catch {
    throw new ImportError(ENCODING_MESSAGE);
  }
}

/** Rejects with `ImportError` if the file as a whole cannot be imported. */
export async function readImportFile(content: Uint8Array, recordType: ImportType): Promise<ImportSource> {
  assertFileSize(content.length);
  const signature = String.fromCharCode(...content.subarray(0, 4));
  if (WORKBOOK_SIGNATURES.includes(signature)) throw new ImportError(WORKBOOK_MESSAGE);
  if (signature === '%PDF') throw new ImportError(FORMAT_MESSAGE);

  const text = normalizeLineBreaks(decodeText(content));
  if (BINARY_TEXT_PATTERN.test(text)) throw new ImportError(ENCODING_MESSAGE);
  if (MARKUP_PATTERN.test(text)) throw new ImportError(FORMAT_MESSAGE);
  if (!isVcardText(text)) return parseCsv(text, recordType);
  if (recordType === 'client') return parseVcards(text);
  throw new ImportError(`This file holds contacts. Import it under Clients, or choose a CSV file of ${recordType}s.`);
}
