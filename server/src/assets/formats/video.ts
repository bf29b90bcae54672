import type { FileHandle } from 'node:fs/promises';

import type { MediaProperties } from '@yonkoma/domain/assets/schemas';
import mediaInfoFactory from 'mediainfo.js';

import { createCorruptMediaError } from './media-type';

type VideoProperties = Pick<MediaProperties, 'width' | 'height' | 'durationSeconds'>;

/** The dimensions are those of the video as it is shown, after its rotation. */
export async function readVideoProperties(file: FileHandle): Promise<VideoProperties> {
  const mediaInfo = await mediaInfoFactory();
  try {
    const { size } = await file.stat();
    const result = await mediaInfo.analyzeData(size, async (length, position) => {
      const { buffer, bytesRead } = await file.read(Buffer.alloc(length), 0, length, position);
      return buffer.subarray(0, bytesRead);
    });
    const track = result.media?.track.find((candidate) => candidate['@type'] === 'Video');
    if (!track?.Width || !track.Height) throw createCorruptMediaError('no video track');
    const isSideways = Math.abs(Number(track.Rotation ?? 0)) % 180 === 90;
    return {
      width: isSideways ? track.Height : track.Width,
      height: isSideways ? track.Width : track.Height,
      durationSeconds: track.Duration ?? null,
    };
  } finally {
    mediaInfo.close();
  }
}
