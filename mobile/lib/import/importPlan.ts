import { processInChunks } from '../../utils/chunks';
import { buildNameKey } from '../domain/duplicateClients';
import { normalizePhone } from '../domain/phoneNumbers';
import { normalizeText } from '../domain/search';
import type { FormatQuestion, ImportRecord, ParsedRow, SkippedRow } from './importTypes';
import type { ParsedSource } from './parseSource';

/** Short enough to exclude the country code and the trunk prefix. */
const COMPARED_DIGIT_COUNT = 7;

export interface ImportPlan {
  /** Those with an allergy mention come first, then those with warnings. */
  newRows: ParsedRow[];
  /** Those with `missingHealthText` come first. */
  existingRows: ParsedRow[];
  skippedRows: SkippedRow[];
  question: FormatQuestion | null;
}

/** The user's choices in the preview, as row numbers. */
export interface RowChoices {
  excludedRowNumbers: number[];
  copiedAllergyRowNumbers: number[];
}

interface RecordKeys {
  nameKey: string;
  /** The name with each detail that the record has, most distinctive first. */
  detailKeys: string[];
}

function buildKeys({ recordType, fields }: ImportRecord): RecordKeys {
  const nameKey = recordType === 'client' ? buildNameKey(fields.name) : normalizeText(fields.name).replace(/\s+/g, ' ');
  const details: (string | null)[] = [];
  if (recordType === 'client')
    details.push(normalizePhone(fields.phone ?? '').slice(-COMPARED_DIGIT_COUNT), fields.birthDate);
  if (recordType === 'product') details.push(normalizeText(fields.manufacturer ?? ''));
  return { nameKey, detailKeys: details.filter(Boolean).map((detail) => `${nameKey}\n${detail}`) };
}

/** True if skipping `row` loses nothing. The rows' keys already match, so their names and phones are equivalent. */
function isRedundantRow(row: ParsedRow, earlierRow: ParsedRow): boolean {
  if (row.sourceId !== earlierRow.sourceId) return false;
  const earlierFields: Record<string, unknown> = earlierRow.record.fields;
  return Object.entries(row.record.fields)
    .filter(([fieldName, value]) => fieldName !== 'name' && fieldName !== 'phone' && String(value ?? '') !== '')
    .every(([fieldName, value]) => String(value) === String(earlierFields[fieldName]));
}

function getHealthText({ recordType, fields }: ImportRecord): string {
  return recordType === 'client' ? `${fields.allergies}\n${fields.contraindications}` : '';
}

/** Surrounds each word with spaces, so that "nut" is not found in "coconut". */
function delimitWords(text: string): string {
  return ` ${normalizeText(text)} `.replace(/[\s,;.]+/g, ' ');
}

function findMissingHealthText(
  { record, allergyMention = '' }: ParsedRow,
  storedRecord: ImportRecord,
): string | undefined {
  const storedWords = delimitWords(getHealthText(storedRecord));
  const lines = `${getHealthText(record)}\n${allergyMention}`.split('\n');
  return lines.filter((line) => line !== '' && !storedWords.includes(delimitWords(line))).join('; ') || undefined;
}

function getReviewPriority({ allergyMention, warnings }: ParsedRow): number {
  return allergyMention ? 2 : Math.min(warnings.length, 1);
}

/** Sorts the rows into new, existing and skipped. A row exists if its name and its most distinctive detail match. */
export async function buildImportPlan(
  { rows, question }: ParsedSource,
  storedRecords: ImportRecord[],
): Promise<ImportPlan> {
  const plan: ImportPlan = { newRows: [], existingRows: [], skippedRows: [], question };
  const storedRecordsByKey = new Map<string, ImportRecord>();
  const newRowsByKey = new Map<string, ParsedRow>();

  function addStoredKeys(record: ImportRecord): void {
    const { nameKey, detailKeys } = buildKeys(record);
    for (const key of [nameKey, ...detailKeys]) storedRecordsByKey.set(key, record);
  }

  function addParsedRow(row: ParsedRow): void {
    const { nameKey, detailKeys } = buildKeys(row.record);
    const identityKey = detailKeys[0] ?? nameKey;
    const earlierRow = newRowsByKey.get(identityKey);
    const storedRecord = storedRecordsByKey.get(identityKey);
    if (storedRecord) {
      plan.existingRows.push({ ...row, missingHealthText: findMissingHealthText(row, storedRecord) });
    } else if (earlierRow && isRedundantRow(row, earlierRow)) {
      plan.skippedRows.push({ rowNumber: row.rowNumber, excerpt: row.record.fields.name, reason: 'Listed twice' });
    } else {
      const warnings = [...row.warnings];
      if (storedRecordsByKey.has(nameKey)) warnings.push(`You already have a ${row.record.recordType} with this name`);
      else if (earlierRow) warnings.push('Listed twice with different details');
      plan.newRows.push({ ...row, warnings });
      for (const key of [nameKey, ...detailKeys]) newRowsByKey.set(key, row);
    }
  }

  await processInChunks(storedRecords, (records) => records.forEach(addStoredKeys));
  await processInChunks(rows, (chunk) => {
    for (const row of chunk) {
      if ('reason' in row) plan.skippedRows.push(row);
      else addParsedRow(row);
    }
  });
  plan.newRows.sort(
    (row, otherRow) => getReviewPriority(otherRow) - getReviewPriority(row) || row.rowNumber - otherRow.rowNumber,
  );
  plan.existingRows.sort((row, otherRow) => Number(!row.missingHealthText) - Number(!otherRow.missingHealthText));
  plan.skippedRows.sort((row, otherRow) => row.rowNumber - otherRow.rowNumber);
  return plan;
}

export function listChosenRecords({ newRows }: ImportPlan, choices: RowChoices): ImportRecord[] {
  const excludedRowNumbers = new Set(choices.excludedRowNumbers);
  const copiedRowNumbers = new Set(choices.copiedAllergyRowNumbers);
  return newRows
    .filter(({ rowNumber }) => !excludedRowNumbers.has(rowNumber))
    .map(({ rowNumber, record, allergyMention }) => {
      if (record.recordType !== 'client' || !copiedRowNumbers.has(rowNumber)) return record;
      const allergies = [record.fields.allergies, allergyMention].filter(Boolean).join('\n');
      return { ...record, fields: { ...record.fields, allergies } };
    });
}
