import { DomainError } from '../../common/errors';
import { getMimeTypeKind } from '../media-types';
import type { MediaKind } from '../schemas';
import { decodeLatin1 } from './bytes';

export interface MediaType {
  kind: MediaKind;
  mimeType: string;
}

/** Enough for any signature, and for the prolog that precedes an SVG's root element. */
export const TYPE_SAMPLE_BYTES = 4_096;

/** The first match decides. In the ISO base media format, the brand after `ftyp` names the type. */
const SIGNATURES: [pattern: RegExp, mimeType: string][] = [
  [/^\xff\xd8\xff/, 'image/jpeg'],
  [/^\x89PNG\r\n/, 'image/png'],
  [/^GIF8[79]a/, 'image/gif'],
  [/^RIFF.{4}WEBP/s, 'image/webp'],
  [/^.{4}ftypavi[fs]/s, 'image/avif'],
  [/^.{4}ftyphe[iv][cx]/s, 'image/heic'],
  [/^.{4}ftyp(mif1|msf1)/s, 'image/heif'],
  [/^.{4}ftypcrx /s, 'image/x-canon-cr3'],
  [/^.{4}ftyp(M4[ABP]|F4[AB])/s, 'audio/mp4'],
  [/^.{4}ftyp3g/s, 'video/3gpp'],
  [/^.{4}ftypM4V/s, 'video/x-m4v'],
  [/^.{4}ftypqt/s, 'video/quicktime'],
  [/^.{4}ftyp/s, 'video/mp4'],
  [/^.{4}(moov|mdat|wide)/s, 'video/quicktime'],
];

/** Returns null unless the file that begins with `bytes` is a supported image or video. */
export function findMediaType(bytes: Uint8Array): MediaType | null {
  const sample = decodeLatin1(bytes, 0, TYPE_SAMPLE_BYTES);
  const mimeType = SIGNATURES.find(([pattern]) => pattern.test(sample))?.[1] ?? null;
  const kind = getMimeTypeKind(mimeType);
  return kind && mimeType ? { kind, mimeType } : null;
}

export function requireMediaType(bytes: Uint8Array): MediaType {
  const mediaType = findMediaType(bytes);
  if (mediaType) return mediaType;
  if (decodeLatin1(bytes, 0, TYPE_SAMPLE_BYTES).includes('<svg')) {
    throw new DomainError('svg_unsupported', 'file must not be an SVG, which can contain scripts');
  }
  throw new DomainError(
    'media_type_unsupported',
    'file must be a JPEG, PNG, GIF, WebP, AVIF or HEIC image, or an MP4 or MOV video',
  );
}

export function createCorruptMediaError(cause: string): DomainError {
  return new DomainError('media_corrupt', `file is truncated or corrupt (${cause})`);
}
