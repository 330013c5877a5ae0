import { normalizeText } from '../domain/search';

const LANGUAGES = ['en', 'de', 'fr', 'es', 'it', 'pt', 'nl', 'pl', 'ru', 'uk'];

let namesByMonthIndex: string[][] | undefined;

function listWords(text: string): string[] {
  return normalizeText(text).match(/\p{L}{3,}/gu) ?? [];
}

/** Formats each month with a day, because Slavic languages inflect the name in a date. */
function buildMonthNames(): string[][] {
  const formats = LANGUAGES.map((language) => new Intl.DateTimeFormat(language, { day: 'numeric', month: 'long' }));
  return Array.from({ length: 12 }, (_, monthIndex) =>
    formats.flatMap((format) => listWords(format.format(new Date(2000, monthIndex, 15)))),
  );
}

/** Returns the month (1–12) that `text` names or abbreviates, or null unless there is exactly one. */
export function findNamedMonth(text: string): number | null {
  namesByMonthIndex ??= buildMonthNames();
  const words = listWords(text);
  const [month = null, ...otherMonths] = namesByMonthIndex.flatMap((names, monthIndex) =>
    names.some((name) => words.some((word) => name.startsWith(word))) ? monthIndex + 1 : [],
  );
  return otherMonths.length === 0 ? month : null;
}
