import { formatCount } from '../domain/labels';

const MAX_LISTED_COUNT = 5;

export function describeMissingPhotos(photoDescriptions: string[]): { title: string; message: string } {
  const lines = photoDescriptions.slice(0, MAX_LISTED_COUNT).map((description) => `• ${description}`);
  const unlistedCount = photoDescriptions.length - lines.length;
  if (unlistedCount > 0) lines.push(`• ${formatCount(unlistedCount, 'other')}, named in the file`);
  return {
    title: `${formatCount(photoDescriptions.length, 'photo is', 'photos are')} missing`,
    message: `Not on this phone, and couldn’t be downloaded. For a complete copy, try again when you’re online and your other devices are backed up.\n\n${lines.join('\n')}`,
  };
}
