import type { Photo, PhotoKind } from '../../types/records';
import { groupItems } from '../../utils/collections';

export const GALLERY_COLUMN_COUNT = 2;

const KIND_ORDER: Record<PhotoKind, number> = { before: 0, after: 1, other: 2 };

interface GalleryRow<Visit> {
  id: string;
  visit: Visit;
  isFirstOfVisit: boolean;
  photos: Photo[];
}

/** Within a report, "before" photos precede "after" photos. */
export function groupPhotosByReport(photos: Photo[]): Map<string, Photo[]> {
  const sortedPhotos = [...photos].sort((photo, otherPhoto) => KIND_ORDER[photo.kind] - KIND_ORDER[otherPhoto.kind]);
  return groupItems(sortedPhotos, (photo) => photo.reportId);
}

/** Splits the photos of each visit into the rows of a virtualized grid. A visit without photos has no row. */
export function buildGalleryRows<Visit extends { id: string }>(visits: Visit[], photos: Photo[]): GalleryRow<Visit>[] {
  const photosByReportId = groupPhotosByReport(photos);
  return visits.flatMap((visit) => {
    const visitPhotos = photosByReportId.get(visit.id) ?? [];
    const rowCount = Math.ceil(visitPhotos.length / GALLERY_COLUMN_COUNT);
    return Array.from({ length: rowCount }, (_, rowIndex) => ({
      id: `${visit.id}:${rowIndex}`,
      visit,
      isFirstOfVisit: rowIndex === 0,
      photos: visitPhotos.slice(rowIndex * GALLERY_COLUMN_COUNT, (rowIndex + 1) * GALLERY_COLUMN_COUNT),
    }));
  });
}
