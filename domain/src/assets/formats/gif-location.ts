import { findLatin1, type RandomAccessFile } from './bytes';
import { createCorruptMediaError } from './detect-media-type';

const XMP_EXTENSION_ID = 'XMP DataXMP';
/** The first bytes of the trailer that makes an XMP packet of any content a valid extension. */
const XMP_TRAILER_START = '\x01\xff\xfe';
const SPACE = 0x20;

/** Overwrites a GIF's XMP packet, the only metadata of that format with a location, in place. */
export async function removeGifLocation(file: RandomAccessFile): Promise<void> {
  const bytes = await file.read(0, file.sizeBytes);
  const idOffset = findLatin1(bytes, XMP_EXTENSION_ID);
  if (idOffset < 0) return;
  const start = idOffset + XMP_EXTENSION_ID.length;
  const end = findLatin1(bytes, XMP_TRAILER_START, start);
  if (end < 0) throw createCorruptMediaError('XMP extension has no trailer');
  await file.write(start, new Uint8Array(end - start).fill(SPACE));
}
