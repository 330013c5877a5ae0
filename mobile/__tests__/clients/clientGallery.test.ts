import { buildGalleryRows, groupPhotosByReport } from '../../lib/domain/clientGallery';

test('splits the photos of a visit into rows of two', () => {
  const photos = Array.from({ length: 3 }, () => ({ reportId: 'march', kind: 'before' }));

  const rows = buildGalleryRows([{ id: 'march' }], photos);

  expect(rows.map((row) => [row.isFirstOfVisit, row.photos.length])).toEqual([
    [true, 2],
    [false, 1],
  ]);
});

test('omits a visit without photos', () => {
  const rows = buildGalleryRows([{ id: 'march' }, { id: 'january' }], [{ reportId: 'january', kind: 'after' }]);

  expect(rows.map((row) => row.visit.id)).toEqual(['january']);
});

test('orders the photos of a visit as before, after, other', () => {
  const photos = ['other', 'after', 'before'].map((kind) => ({ reportId: 'march', kind }));

  const visitPhotos = groupPhotosByReport(photos).get('march');

  expect(visitPhotos.map((photo) => photo.kind)).toEqual(['before', 'after', 'other']);
});
