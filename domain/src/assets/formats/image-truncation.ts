import { findLatin1, readUint } from './bytes';
import { createCorruptMediaError } from './detect-media-type';

const JPEG_START_OF_SCAN = 0xda;
const JPEG_END_OF_IMAGE = '\xff\xd9';
const GIF_TRAILER = 0x3b;
const RIFF_HEADER_BYTES = 8;

/** Skips the header segments first, because an EXIF thumbnail has an end marker of its own. */
function isCompleteJpeg(bytes: Uint8Array): boolean {
  let offset = 2;
  while (bytes[offset] === 0xff && bytes[offset + 1] !== JPEG_START_OF_SCAN) {
    const isFillByte = bytes[offset + 1] === 0xff;
    offset += isFillByte ? 1 : 2 + readUint(bytes, offset + 2, 2);
  }
  return findLatin1(bytes, JPEG_END_OF_IMAGE, offset) >= 0;
}

function isCompleteWebp(bytes: Uint8Array): boolean {
  const littleEndianSize = Uint8Array.from(bytes.subarray(4, RIFF_HEADER_BYTES));
  return RIFF_HEADER_BYTES + readUint(littleEndianSize.reverse(), 0) <= bytes.length;
}

const COMPLETENESS_CHECKS: Record<string, (bytes: Uint8Array) => boolean> = {
  'image/jpeg': isCompleteJpeg,
  'image/png': (bytes) => findLatin1(bytes, 'IEND\xae\x42\x60\x82') >= 0,
  'image/gif': (bytes) => bytes.at(-1) === GIF_TRAILER,
  'image/webp': isCompleteWebp,
};

/** For a phone's decoder, which draws what it has of these formats and reports no error. */
export function requireCompleteImage(bytes: Uint8Array, mimeType: string): void {
  if (COMPLETENESS_CHECKS[mimeType]?.(bytes) === false) {
    throw createCorruptMediaError(`end of the image is missing, mimeType=${mimeType}`);
  }
}
