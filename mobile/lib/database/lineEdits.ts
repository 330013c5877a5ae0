/** The server merges these fields line by line, so that concurrent edits lose no allergy. */
export const LINE_MERGED_FIELDS = ['allergies', 'contraindications'];

/** A line is identified by its trimmed text. */
function collectLines(text: string): Set<string> {
  const lines = text.split('\n').map((line) => line.trim());
  return new Set(lines.filter((line) => line !== ''));
}

function subtractLines(text: string, subtractedText: string): string[] {
  const subtractedLines = collectLines(subtractedText);
  return [...collectLines(text)].filter((line) => !subtractedLines.has(line));
}

/** The `fieldUpdatedAt` keys of the lines that an edit adds or removes, such as "allergies:Latex". */
export function listChangedLineKeys(fieldName: string, previousText: string, nextText: string): string[] {
  const changedLines = [...subtractLines(nextText, previousText), ...subtractLines(previousText, nextText)];
  return changedLines.map((line) => `${fieldName}:${line}`);
}

/** Applies to `editedText` the lines that sync added to or removed from the stored text while the form was open. */
export function rebaseLineEdit(initialText: string, editedText: string, storedText: string): string {
  const remotelyRemovedLines = new Set(subtractLines(initialText, storedText));
  const remotelyAddedLines = subtractLines(storedText, `${initialText}\n${editedText}`);
  const editedLines = editedText === '' ? [] : editedText.split('\n');
  const retainedLines = editedLines.filter((line) => !remotelyRemovedLines.has(line.trim()));
  return [...retainedLines, ...remotelyAddedLines].join('\n');
}
