import sharp from 'sharp';
import { HttpError } from '../http/httpError.js';

const THUMBNAIL_SIZE_PX = 400;
const MAX_PIXEL_COUNT = 50_000_000;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

/** Decodes all of `content`, so this also rejects a truncated or corrupt JPEG. */
export async function createThumbnail(content: Buffer): Promise<Buffer> {
  if (!content.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new HttpError('invalid_photo', 'file: must be a JPEG');
  }
  try {
    return await sharp(content, { failOn: 'warning', limitInputPixels: MAX_PIXEL_COUNT })
      .autoOrient()
      .resize(THUMBNAIL_SIZE_PX, THUMBNAIL_SIZE_PX, { fit: 'inside', withoutEnlargement: true })
      .jpeg()
      .toBuffer();
  } catch (cause) {
    throw new HttpError('invalid_photo', `file: must be a complete JPEG of at most ${MAX_PIXEL_COUNT} pixels`, {
      cause,
    });
  }
}
