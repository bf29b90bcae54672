import { mkdtemp, open, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import fc from 'fast-check';
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';

import {
  createNoiseImage,
  createRotatedPhoto,
  describePhoto,
  readMediaFixture,
  UPRIGHT_PHOTO,
} from '../../../../test/support/media';
import { normalizeImage, resizeImage } from './image';
import { readVideoProperties } from './video';
import { removeVideoLocation } from './video-location';

const directory = await mkdtemp(join(tmpdir(), 'yonkoma-formats-'));
afterAll(() => rm(directory, { recursive: true }));

async function runOnFile(bytes, action) {
  const path = join(directory, 'video');
  await writeFile(path, bytes);
  const file = await open(path, 'r+');
  try {
    return { result: await action(file), bytes: await readFile(path) };
  } finally {
    await file.close();
  }
}

function getSamples(video) {
  const start = video.indexOf('mdat') - 4;
  return video.subarray(start, start + video.readUInt32BE(start));
}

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
    const image = await sharp(await createNoiseImage(200, 200))
      .toFormat(format)
      .toBuffer();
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

  test('a corrupted byte gives either a file of the same size or media_corrupt', async () => {
    const original = await readMediaFixture('located-keys.mov');
    const corruption = fc.tuple(fc.nat(original.indexOf('mdat')), fc.nat(255));
    await fc.assert(
      fc.asyncProperty(corruption, async ([offset, value]) => {
        const video = Buffer.from(original).fill(value, offset, offset + 1);
        const outcome = await runOnFile(video, removeVideoLocation).then(
          ({ bytes }) => bytes.length,
          ({ code }) => code,
        );
        expect([original.length, 'media_corrupt']).toContain(outcome);
      }),
      { seed: 3, numRuns: 100 },
    );
  });
});

test('readVideoProperties swaps the dimensions of a rotated video', async () => {
  const { result } = await runOnFile(
    await readMediaFixture('located-rotated.mov'),
    readVideoProperties,
  );
  expect(result).toEqual({ width: 48, height: 64, durationSeconds: 2 });
});
