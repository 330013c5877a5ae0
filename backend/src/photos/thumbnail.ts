import sharp from 'sharp';
import { HttpError } from '../http/httpError.js';

const THUMBNAIL_SIZE_PX = 400;
/** Twice the size that the app sends. */
const MAX_DIMENSION_PX = 4096;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

function throwDecodingError(cause: unknown): never {
  throw new HttpError('invalid_photo', 'file: must be a complete JPEG', { cause });
}

/** Checks the dimensions in the header, then decodes all of `content`, so this also rejects a truncated JPEG. */
export async function createThumbnail(content: Buffer): Promise<Buffer> {
  if (!content.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new HttpError('invalid_photo', 'file: must be a JPEG');
  }

  const image = sharp(content, { failOn: 'warning', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(throwDecodingError);
  if (Math.max(width, height) > MAX_DIMENSION_PX) {
    const message = `file: width and height must be at most ${MAX_DIMENSION_PX} px, received ${width}x${height}`;
    throw new HttpError('invalid_photo', message);
  }

  return image
    .autoOrient()
    .resize(THUMBNAIL_SIZE_PX, THUMBNAIL_SIZE_PX, { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer()
    .catch(throwDecodingError);
}
