import {
  createCorruptMediaError,
  requireMediaType,
} from '@yonkoma/domain/assets/formats/detect-media-type';
import { requirePixelCount } from '@yonkoma/domain/assets/upload-limits';
import { DomainError } from '@yonkoma/domain/common/errors';
import pLimit from 'p-limit';
import type { Sharp } from 'sharp';

import type { ImageLimits } from '../publish-media';
import { decodeHeic } from './heic';

export interface Image {
  bytes: Buffer;
  mimeType: string;
  width: number;
  height: number;
}

const STORED_QUALITY = 90;
const RESIZED_QUALITY = 82;
const THUMBNAIL_LIMITS = { maxPixels: 560 * 560, maxBytes: 100_000 };
/** Aims below `maxBytes`, because a JPEG's size falls more slowly than its pixel count. */
const SHRINK_MARGIN = 0.85;

/** Decoding the largest image takes 400 MB and one of the four threads that file I/O shares. */
const limitDecoding = pLimit(2);

/** Imported on first use, because libvips takes 20 MB in a process that may never see an image. */
async function loadSharp() {
  const { default: sharp } = await import('sharp');
  // Each image is processed once, so libvips's cache would only hold memory.
  sharp.cache(false);
  return sharp;
}

function toJpeg(pipeline: Sharp, quality: number): Sharp {
  return pipeline.flatten({ background: 'white' }).jpeg({ quality });
}

async function renderImage(pipeline: Sharp): Promise<Image> {
  const { data, info } = await pipeline.toBuffer({ resolveWithObject: true });
  const height = info.pageHeight ?? info.height;
  return { bytes: data, mimeType: `image/${info.format}`, width: info.width, height };
}

async function createNormalizingPipeline(bytes: Buffer, mimeType: string): Promise<Sharp> {
  const sharp = await loadSharp();
  const animated = mimeType === 'image/gif' || mimeType === 'image/webp';
  const header = await sharp(bytes, { animated, limitInputPixels: false }).metadata();
  requirePixelCount(header.width, header.height);
  if (header.compression === 'hevc') {
    const { data, width, height } = await decodeHeic(bytes);
    return toJpeg(sharp(data, { raw: { width, height, channels: 4 } }), STORED_QUALITY);
  }
  // Cameras write JPEGs that draw harmless warnings; truncation is still an error at this level.
  const pipeline = sharp(bytes, { animated, failOn: 'error' }).autoOrient();
  if (mimeType === 'image/png') return pipeline.png();
  if (mimeType === 'image/gif') return pipeline.gif({ effort: 1 });
  if (mimeType === 'image/webp') return pipeline.webp({ quality: STORED_QUALITY });
  return toJpeg(pipeline, STORED_QUALITY);
}

/** Re-encodes an image upright and without metadata. HEIC and AVIF become JPEG. */
export async function normalizeImage(bytes: Buffer): Promise<Image> {
  const { mimeType } = requireMediaType(bytes);
  try {
    return await limitDecoding(async () =>
      renderImage(await createNormalizingPipeline(bytes, mimeType)),
    );
  } catch (error) {
    throw error instanceof DomainError ? error : createCorruptMediaError((error as Error).message);
  }
}

export function isWithinLimits(
  image: { mimeType: string; sizeBytes: number; pixelCount: number },
  { maxBytes = Infinity, maxPixels = Infinity, mimeTypes }: ImageLimits,
): boolean {
  const isAcceptedType = mimeTypes?.includes(image.mimeType) ?? true;
  return isAcceptedType && image.sizeBytes <= maxBytes && image.pixelCount <= maxPixels;
}

/** Encodes a normalized image as a JPEG, shrinking it until it is within the limits. */
export async function resizeImage(
  bytes: Buffer,
  { maxBytes = Infinity, maxPixels = Infinity }: ImageLimits,
): Promise<Buffer> {
  const sharp = await loadSharp();
  const { width, height } = await sharp(bytes).metadata();
  let scale = Math.min(1, Math.sqrt(maxPixels / (width * height)));
  for (;;) {
    const scaledWidth = Math.max(1, Math.floor(width * scale));
    const scaledHeight = Math.max(1, Math.floor(height * scale));
    const pipeline = sharp(bytes).resize(scaledWidth, scaledHeight, { fit: 'fill' });
    const jpeg = await toJpeg(pipeline, RESIZED_QUALITY).toBuffer();
    if (jpeg.length <= maxBytes) return jpeg;
    if (scaledWidth * scaledHeight === 1) {
      throw new RangeError(`maxBytes is below the size of any JPEG (maxBytes=${maxBytes})`);
    }
    scale *= Math.sqrt(maxBytes / jpeg.length) * SHRINK_MARGIN;
  }
}

/** A JPEG that is sharp in a grid tile and small enough to be Viber's and LINE's preview. */
export function createThumbnail(normalizedImage: Buffer): Promise<Buffer> {
  return resizeImage(normalizedImage, THUMBNAIL_LIMITS);
}

/** The thumbnail of a video that came without one, in the video's proportions if they are known. */
export async function createPoster(width: number | null, height: number | null): Promise<Buffer> {
  const sharp = await loadSharp();
  const posterWidth = 480;
  const aspectRatio = width && height ? Math.min(Math.max(width / height, 1 / 4), 4) : 16 / 9;
  const size = { width: posterWidth, height: Math.round(posterWidth / aspectRatio) };
  return sharp({ create: { ...size, channels: 3, background: '#1f2937' } })
    .jpeg()
    .toBuffer();
}
