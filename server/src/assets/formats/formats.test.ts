import { findMediaType } from '@yonkoma/domain/assets/formats/detect-media-type';
import { removeGifLocation } from '@yonkoma/domain/assets/formats/gif-location';
import { requireCompleteImage } from '@yonkoma/domain/assets/formats/image-truncation';
import { removeVideoLocation } from '@yonkoma/domain/assets/formats/video-location';
import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { createMemoryFile } from '../../../../test/fakes/fake-media-files';
import {
  createNoiseImage,
  createRotatedPhoto,
  describePhoto,
  readMediaFixture,
  UPRIGHT_PHOTO,
} from '../../../../test/support/media';
import { normalizeImage, resizeImage } from './image';
import { readVideoProperties } from './video';

const ROUTE_FILE_NAMES = ['route-track.mp4', 'route-track-fragmented.mp4'];
/** A 2-byte length, then the text. */
const ROUTE_SAMPLE_PATTERN = /..GPS \+35\.6586 \+139\.7454( x+)?/gs;

async function runOnFile(original, action) {
  const bytes = Buffer.from(original);
  return { result: await action(createMemoryFile(bytes)), bytes };
}

async function encodeImage(format) {
  return sharp(await createNoiseImage(200, 200))
    .toFormat(format)
    .toBuffer();
}

function getSamples(video) {
  const start = video.indexOf('mdat') - 4;
  return video.subarray(start, start + video.readUInt32BE(start));
}

describe('findMediaType', () => {
  test.each(['jpeg', 'png', 'webp', 'gif', 'avif'])('detects a %s image', async (format) => {
    const image = await sharp(await createNoiseImage(8, 8))
      .toFormat(format)
      .toBuffer();
    expect(findMediaType(image)).toEqual({ kind: 'image', mimeType: `image/${format}` });
  });

  test.each([
    ['located-rotated.heic', 'image/heic'],
    ['located.mp4', 'video/mp4'],
    ['located-keys.mov', 'video/quicktime'],
  ])('detects %s as %s', async (fileName, mimeType) => {
    expect(findMediaType(await readMediaFixture(fileName)).mimeType).toBe(mimeType);
  });

  test('does not take an audio file for a video', () => {
    expect(findMediaType(Buffer.from('\0\0\0\x18ftypM4A '))).toBeNull();
  });
});

describe.each(['jpeg', 'png', 'webp', 'gif'])('requireCompleteImage for a %s', (format) => {
  test('accepts the whole file', async () => {
    const image = await encodeImage(format);
    expect(() => requireCompleteImage(image, `image/${format}`)).not.toThrow();
  });

  test('refuses it without its last byte', async () => {
    const image = (await encodeImage(format)).subarray(0, -1);
    expect(() => requireCompleteImage(image, `image/${format}`)).toThrow(/truncated/);
  });
});

test('removeGifLocation blanks the XMP packet and leaves a valid GIF', async () => {
  const gif = await encodeImage('gif');
  const trailer = [1, ...Array.from({ length: 256 }, (_, index) => 255 - index), 0];
  const original = Buffer.concat([
    gif.subarray(0, -1),
    Buffer.from('\x21\xff\x0bXMP DataXMP<GPSLatitude>35.6586</GPSLatitude>', 'latin1'),
    Buffer.from(trailer),
    gif.subarray(-1),
  ]);
  const { bytes } = await runOnFile(original, removeGifLocation);
  expect(bytes.includes('35.6586')).toBe(false);
  expect((await normalizeImage(bytes)).width).toBe(200);
});

describe('normalizeImage', () => {
  test.each([
    ['a JPEG with EXIF orientation 6', createRotatedPhoto],
    ['a HEIC photo', () => readMediaFixture('located-rotated.heic')],
  ])('%s becomes an upright JPEG without GPS data', async (_name, loadPhoto) => {
    const photo = await loadPhoto();
    expect((await sharp(photo).metadata()).exif).toBeDefined();
    expect(await describePhoto((await normalizeImage(photo)).bytes)).toEqual(UPRIGHT_PHOTO);
  });

  test('a PNG keeps its transparency', async () => {
    const png = await sharp({ create: { width: 8, height: 8, channels: 4, background: '#0000' } })
      .png()
      .toBuffer();
    expect(await sharp((await normalizeImage(png)).bytes).metadata()).toMatchObject({
      format: 'png',
      hasAlpha: true,
    });
  });

  test("a GIF keeps its frames and reports one frame's size", async () => {
    const frames = [await createNoiseImage(8, 6), await createNoiseImage(8, 6)];
    const image = await normalizeImage(
      await sharp(frames, { join: { animated: true } })
        .gif()
        .toBuffer(),
    );
    expect(image).toMatchObject({ mimeType: 'image/gif', width: 8, height: 6 });
    expect((await sharp(image.bytes).metadata()).pages).toBe(2);
  });

  test.each(['jpeg', 'png', 'webp', 'gif'])('a truncated %s is refused', async (format) => {
    const image = await encodeImage(format);
    await expect(normalizeImage(image.subarray(0, image.length / 2))).rejects.toMatchObject({
      code: 'media_corrupt',
    });
  });

  test('a truncated HEIC photo is refused', async () => {
    const photo = await readMediaFixture('located-rotated.heic');
    await expect(normalizeImage(photo.subarray(0, -180))).rejects.toMatchObject({
      code: 'media_corrupt',
    });
  });

  test('an image over 100 megapixels is refused from its header', async () => {
    const jpeg = await sharp(await createNoiseImage(8, 8))
      .jpeg()
      .toBuffer();
    const heightOffset = jpeg.indexOf('ffc0', 0, 'hex') + 5;
    jpeg.writeUInt16BE(10_001, heightOffset);
    jpeg.writeUInt16BE(10_000, heightOffset + 2);
    await expect(normalizeImage(jpeg)).rejects.toMatchObject({ code: 'image_too_many_pixels' });
  });
});

test('resizeImage meets any byte and pixel limits', async () => {
  const image = await createNoiseImage(300, 200);
  const limits = fc.record({
    maxBytes: fc.integer({ min: 1_000, max: 60_000 }),
    maxPixels: fc.integer({ min: 4, max: 80_000 }),
  });
  await fc.assert(
    fc.asyncProperty(limits, async ({ maxBytes, maxPixels }) => {
      const jpeg = await resizeImage(image, { maxBytes, maxPixels });
      const { width, height } = await sharp(jpeg).metadata();
      expect(jpeg.length).toBeLessThanOrEqual(maxBytes);
      expect(width * height).toBeLessThanOrEqual(maxPixels);
    }),
    { seed: 3, numRuns: 20 },
  );
});

describe('removeVideoLocation', () => {
  test.each([
    ['located.mp4', 'earth'],
    ['located-rotated.mov', '+35.6586'],
    ['located-keys.mov', '+35.6586'],
  ])('%s loses its location and keeps its samples', async (fileName, locationText) => {
    const original = await readMediaFixture(fileName);
    const { bytes } = await runOnFile(original, removeVideoLocation);
    expect([original.includes(locationText), bytes.includes(locationText)]).toEqual([true, false]);
    expect(bytes.length).toBe(original.length);
    expect(getSamples(bytes)).toEqual(getSamples(original));
    expect((await runOnFile(bytes, readVideoProperties)).result.durationSeconds).toBe(2);
  });

  test('other metadata keys keep their values', async () => {
    const { bytes } = await runOnFile(
      await readMediaFixture('located-keys.mov'),
      removeVideoLocation,
    );
    expect(bytes.includes('Example')).toBe(true);
  });

  test('a truncated video is refused', async () => {
    const video = await readMediaFixture('located-keys.mov');
    await expect(runOnFile(video.subarray(0, -100), removeVideoLocation)).rejects.toMatchObject({
      code: 'media_corrupt',
    });
  });

  test.each(ROUTE_FILE_NAMES)('%s loses the route in its text track', async (fileName) => {
    const original = await readMediaFixture(fileName);
    const { bytes } = await runOnFile(original, removeVideoLocation);
    expect([original.includes('+35.6586'), bytes.includes('+35.6586')]).toEqual([true, false]);
  });

  test.each(ROUTE_FILE_NAMES)('%s keeps the samples of its picture', async (fileName) => {
    const original = await readMediaFixture(fileName);
    const { bytes } = await runOnFile(original, removeVideoLocation);
    const expectedSamples = getSamples(original)
      .toString('latin1')
      .replace(ROUTE_SAMPLE_PATTERN, (sample) => '\0'.repeat(sample.length));
    expect(getSamples(bytes).toString('latin1')).toBe(expectedSamples);
  });

  test.each(['located-keys.mov', ...ROUTE_FILE_NAMES])(
    '%s with a corrupted byte keeps its size or is media_corrupt',
    async (fileName) => {
      const original = await readMediaFixture(fileName);
      const corruption = fc.tuple(fc.nat(original.length - 1), fc.nat(255));
      await fc.assert(
        fc.asyncProperty(corruption, async ([offset, value]) => {
          const video = Buffer.from(original).fill(value, offset, offset + 1);
          const outcome = await runOnFile(video, removeVideoLocation).then(
            ({ bytes }) => bytes.length,
            ({ code }) => code,
          );
          expect([original.length, 'media_corrupt']).toContain(outcome);
        }),
        { seed: 3, numRuns: 500 },
      );
    },
  );
});

test('readVideoProperties swaps the dimensions of a rotated video', async () => {
  const { result } = await runOnFile(
    await readMediaFixture('located-rotated.mov'),
    readVideoProperties,
  );
  expect(result).toEqual({ width: 48, height: 64, durationSeconds: 2 });
});
