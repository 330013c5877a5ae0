const ALLERGY_PATTERN = /all?[eé]r[gj]|алл?ерг|anaphyla|intoleran|uczul|reacts? to|reaction to/i;
/** Only a line that says nothing else: "No allergies except latex" is a mention. */
const NEGATION_PATTERN =
  /^(no (known )?allerg(y|ies)|allerg(y|ies):? (no|none|none known)|keine allergien|аллергии нет)\.?$/i;

/** Returns the lines of `notes` that mention an allergy. A line that ends with a colon includes the list below it. */
export function findAllergyMention(notes: string): string | undefined {
  const mentionLines: string[] = [];
  let isInList = false;
  for (const line of notes.split('\n').map((text) => text.trim())) {
    const isMention = ALLERGY_PATTERN.test(line) && !NEGATION_PATTERN.test(line);
    if (line === '') isInList = false;
    if (isMention || isInList) mentionLines.push(line);
    if (isMention && line.endsWith(':')) isInList = true;
  }
  return mentionLines.join('\n') || undefined;
}
