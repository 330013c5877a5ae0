import { isValid, parse } from 'date-fns';
import type { Photo } from '../../types/records';
import { groupItems } from '../../utils/collections';
import { formatFullDate } from './dates';
import { PHOTO_KIND_LABELS } from './labels';

export const MAX_PHOTOS_PER_REPORT = 20;

export type PhotoTag = Pick<Photo, 'kind' | 'zone'>;

/** What is needed to show a photo, whether it is saved or still part of a draft. */
export type DisplayedPhoto = PhotoTag &
  Pick<Photo, 'id' | 'takenAt' | 'width' | 'height' | 'localUri' | 'remotePath' | 'uploadState'>;

const MIN_EXIF_YEAR = 1990;

/** Zones match ignoring case and spaces. Photos without a zone share the empty key. */
export function getZoneKey(zone: string | null): string {
  return (zone ?? '').toLowerCase().replace(/\s/g, '');
}

export function filterByZone<Item extends PhotoTag>(photos: Item[], zone: string | null): Item[] {
  return photos.filter((photo) => getZoneKey(photo.zone) === getZoneKey(zone));
}

/** The distinct zones, in the order and spelling of their first occurrence. */
export function listZones(photos: Pick<Photo, 'zone'>[]): string[] {
  const photosByZone = groupItems(photos, (photo) => getZoneKey(photo.zone));
  return [...photosByZone.values()].flatMap(([firstPhoto]) => firstPhoto?.zone || []);
}

/** A report's first photo of a zone is "before", and the following ones are "after". */
export function suggestPhotoTag(reportPhotos: PhotoTag[], zone = reportPhotos.at(-1)?.zone ?? null): PhotoTag {
  const hasBeforePhoto = filterByZone(reportPhotos, zone).some((photo) => photo.kind === 'before');
  return { kind: hasBeforePhoto ? 'after' : 'before', zone };
}

/** The accessible name: "Before photo, Cheeks, 17 Mar 2027". */
export function describePhoto({ kind, zone, takenAt }: PhotoTag & Pick<Photo, 'takenAt'>): string {
  return [`${PHOTO_KIND_LABELS[kind]} photo`, zone, formatFullDate(new Date(takenAt))].filter(Boolean).join(', ');
}

/** EXIF dates have no time zone, so the phone's applies. Returns null for a missing value or an unset camera clock. */
export function parseExifDate(exifDate: unknown): string | null {
  if (typeof exifDate !== 'string') return null;
  const date = parse(exifDate.trim(), 'yyyy:MM:dd HH:mm:ss', 0);
  return isValid(date) && date.getFullYear() >= MIN_EXIF_YEAR ? date.toISOString() : null;
}

/** The photo whose framing a new one of `zone` should match: the first "before" in `photos`, or else the first. */
export function findFramingReference<Item extends PhotoTag>(photos: Item[], zone: string | null): Item | undefined {
  const zonePhotos = filterByZone(photos, zone);
  return zonePhotos.find(({ kind }) => kind === 'before') ?? zonePhotos[0];
}
