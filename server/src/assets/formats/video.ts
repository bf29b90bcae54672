import type { RandomAccessFile } from '@yonkoma/domain/assets/formats/bytes';
import { createCorruptMediaError } from '@yonkoma/domain/assets/formats/detect-media-type';
import type { MediaProperties } from '@yonkoma/domain/assets/schemas';
import mediaInfoFactory from 'mediainfo.js';

type VideoProperties = Pick<MediaProperties, 'width' | 'height' | 'durationSeconds'>;

/** The dimensions are those of the video as it is shown, after its rotation. */
export async function readVideoProperties(file: RandomAccessFile): Promise<VideoProperties> {
  const mediaInfo = await mediaInfoFactory();
  try {
    const result = await mediaInfo.analyzeData(file.sizeBytes, (length, position) =>
      file.read(position, length),
    );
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
