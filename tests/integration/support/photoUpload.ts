import sharp from 'sharp';

const PHOTO_CONTENT = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } })
  .jpeg()
  .toBuffer();

/** Stands in for the native file upload. Every file has the same content. */
export async function uploadOriginal(_fileName, { url, headers, signal }) {
  const body = new FormData();
  body.append('file', new Blob([PHOTO_CONTENT]), 'photo.jpg');
  const response = await fetch(url, { method: 'PUT', headers, body, signal });
  return { status: response.status, body: await response.text() };
}
