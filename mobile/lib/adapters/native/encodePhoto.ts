import { ImageManipulator, SaveFormat, type ImageManipulatorContext, type ImageRef } from 'expo-image-manipulator';
import type { EncodedPhoto } from '../photoPicker';

const MAX_SIDE_PX = 2048;
const JPEG_QUALITY = 0.85;

async function renderWithinSizeLimit(context: ImageManipulatorContext, maxSidePx: number): Promise<ImageRef> {
  // Only the rendered image has the dimensions that result from the EXIF orientation.
  const image = await context.renderAsync();
  const { width, height } = image;
  if (Math.max(width, height) <= maxSidePx) return image;

  image.release();
  return context.resize(width >= height ? { width: maxSidePx } : { height: maxSidePx }).renderAsync();
}

/** Encodes the pixels only, which drops the source's metadata. */
export async function encodePhoto(sourceUri: string, maxSidePx = MAX_SIDE_PX): Promise<EncodedPhoto | null> {
  const context = ImageManipulator.manipulate(sourceUri);
  const image = await renderWithinSizeLimit(context, maxSidePx).catch(() => null);
  try {
    if (!image) return null;
    const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return { uri, width, height };
  } finally {
    image?.release();
    context.release();
  }
}
