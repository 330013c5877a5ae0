import { isIncomingFieldNewer, UNSET_TIMESTAMP } from './fieldTimestamps.js';
import type { StoredRecord } from './storedRecord.js';

export const LINE_MERGED_FIELDS = ['allergies', 'contraindications'];

/** A line is identified by its trimmed text; its `fieldUpdatedAt` key is "<fieldName>:<line>". */
function getLineTimestamp(record: StoredRecord, fieldName: string, line: string): string {
  return record.fieldUpdatedAt[`${fieldName}:${line}`] ?? UNSET_TIMESTAMP;
}

function splitLines(record: StoredRecord, fieldName: string): string[] {
  const text = String(record[fieldName]);
  return text === '' ? [] : text.split('\n');
}

function collectTrimmedLines(record: StoredRecord, fieldName: string): Set<string> {
  return new Set(splitLines(record, fieldName).map((line) => line.trim()));
}

/**
 * The side with the later line entry decides whether a line is present; without an entry on either side, the newer
 * text decides. The result keeps the layout of the newer text and appends the lines that only the older one has.
 */
export function mergeLines(stored: StoredRecord, incoming: StoredRecord, fieldName: string): string {
  const [newer, older] = isIncomingFieldNewer(stored, incoming, fieldName) ? [incoming, stored] : [stored, incoming];
  const newerLines = collectTrimmedLines(newer, fieldName);
  const olderLines = collectTrimmedLines(older, fieldName);

  function selectDecidingRecord(line: string): StoredRecord {
    const storedTimestamp = getLineTimestamp(stored, fieldName, line);
    if (getLineTimestamp(incoming, fieldName, line) > storedTimestamp) return incoming;
    return storedTimestamp === UNSET_TIMESTAMP ? newer : stored;
  }

  function isLinePresent(line: string): boolean {
    return selectDecidingRecord(line) === newer ? newerLines.has(line) : olderLines.has(line);
  }

  const retainedLines = splitLines(newer, fieldName).filter((line) => isLinePresent(line.trim()));
  const appendedLines = [...olderLines].filter((line) => !newerLines.has(line) && isLinePresent(line));
  return [...retainedLines, ...appendedLines].join('\n');
}

/** The line entries of `incoming` that are later than those of `stored`. */
export function selectNewerLineEntries(
  stored: StoredRecord,
  incoming: StoredRecord,
  fieldName: string,
): Record<string, string> {
  const newerEntries = Object.entries(incoming.fieldUpdatedAt).filter(
    ([key, timestamp]) =>
      key.startsWith(`${fieldName}:`) && timestamp > (stored.fieldUpdatedAt[key] ?? UNSET_TIMESTAMP),
  );
  return Object.fromEntries(newerEntries);
}
