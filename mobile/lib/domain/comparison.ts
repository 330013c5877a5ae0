import { differenceInCalendarDays } from 'date-fns';
import type { Photo } from '../../types/records';
import { formatCount } from './labels';
import { filterByZone, type PhotoTag } from './photos';

export const COMPARISON_SIDES = ['before', 'after'] as const;

export type ComparisonSide = (typeof COMPARISON_SIDES)[number];
export type PhotoPair<Item = Photo> = Record<ComparisonSide, Item>;

/**
 * Among zones with both kinds, takes the one with the latest "after", and its earliest "before". Without such a zone,
 * takes the earliest and the latest photo. `photos` is oldest first. Returns null for fewer than two.
 */
export function selectDefaultPair<Item extends PhotoTag>(photos: Item[]): PhotoPair<Item> | null {
  for (const after of photos.filter(({ kind }) => kind === 'after').reverse()) {
    const before = filterByZone(photos, after.zone).find(({ kind }) => kind === 'before');
    if (before) return { before, after };
  }
  const [before, ...laterPhotos] = photos;
  const after = laterPhotos.at(-1);
  return before && after ? { before, after } : null;
}

/** Choosing the photo of the opposite side swaps the two, so a photo is never compared with itself. */
export function replacePairSide<Item extends { id: string }>(
  pair: PhotoPair<Item>,
  side: ComparisonSide,
  photo: Item,
): PhotoPair<Item> {
  const nextPair = { ...pair, [side]: photo };
  return nextPair.before.id === nextPair.after.id ? { before: pair.after, after: pair.before } : nextPair;
}

/** Returns null when either photo is no longer among `photos`. */
export function findPair(photos: Photo[], photoIds: PhotoPair<string>): PhotoPair | null {
  const before = photos.find(({ id }) => id === photoIds.before);
  const after = photos.find(({ id }) => id === photoIds.after);
  return before && after ? { before, after } : null;
}

export function getPairIds({ before, after }: PhotoPair): PhotoPair<string> {
  return { before: before.id, after: after.id };
}

/** Counts calendar days in the phone's zone. */
export function formatPairInterval({ before, after }: PhotoPair<Pick<Photo, 'takenAt'>>): string {
  const dayCount = Math.abs(differenceInCalendarDays(after.takenAt, before.takenAt));
  return dayCount === 0 ? 'Same day' : formatCount(dayCount, 'day');
}
