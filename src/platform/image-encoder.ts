import { ImageManipulator, type ImageResult, SaveFormat } from 'expo-image-manipulator';

import type { ImageEncoding } from './device-services';

const QUALITY = 0.9;
const FORMATS: Record<ImageEncoding['mimeType'], SaveFormat> = {
  'image/jpeg': SaveFormat.JPEG,
  'image/png': SaveFormat.PNG,
  'image/webp': SaveFormat.WEBP,
};

/** Writes an image's upright pixels, and none of its metadata, to a new cache file. */
export async function encodeImage(
  sourceUri: string,
  { mimeType, maxWidth = Infinity }: ImageEncoding,
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(sourceUri);
  let image;
  try {
    image = await context.renderAsync();
    if (image.width > maxWidth) {
      image.release();
      image = await context.resize({ width: maxWidth }).renderAsync();
    }
    return await image.saveAsync({ format: FORMATS[mimeType], compress: QUALITY });
  } finally {
    // A bitmap is large, and the garbage collector may not run before the next one is decoded.
    image?.release();
    context.release();
  }
}
