/** At four bytes a character, the user’s text and a suffix stay below the 255 bytes of a file name. */
const MAX_PART_LENGTH = 30;

/** Keeps only letters and digits, joined by hyphens, so that the result is valid on any file system. May be empty. */
function buildFileNamePart(text: string): string {
  const words = text.match(/[\p{L}\p{M}\d]+/gu) ?? [];
  return [...words.join('-')].slice(0, MAX_PART_LENGTH).join('').replace(/-$/, '');
}

export function buildFileName(...parts: (string | null | undefined)[]): string {
  return parts
    .map((part) => buildFileNamePart(part ?? ''))
    .filter(Boolean)
    .join('-');
}
