import type { Readable } from 'node:stream';

import type { MediaKind } from '@yonkoma/domain/assets/schemas';

import type { ByteRange } from '../storage/media-storage';

/** What a network accepts. An image outside these limits is resized or converted to JPEG. */
export interface ImageLimits {
  maxBytes?: number;
  maxPixels?: number;
  mimeTypes?: string[];
}

export interface MediaFile {
  fileName: string;
  mimeType: string;
  sizeBytes: number;
  /** Each call starts a new stream. */
  read(range?: ByteRange): Promise<Readable>;
}

/** The same on every attempt, and valid without a session until the asset expires. */
export interface PublicMediaUrls {
  /** The path ends in `.jpeg` for an image and in `.mp4` for a video. */
  url: string;
  /** A JPEG of at most 100,000 bytes. */
  previewUrl: string;
  sizeBytes: number;
}

/** One image or video of a post. Nothing is read until a method is called. */
export interface PublishMedia {
  assetId: string;
  kind: MediaKind;
  altText: string;
  durationSeconds: number | null;
  /** For a network that takes an upload. A video is returned unchanged. */
  openFile(imageLimits?: ImageLimits): Promise<MediaFile>;
  /** For a network that fetches the media itself. */
  getPublicUrls(maxImageBytes: number): Promise<PublicMediaUrls>;
}
