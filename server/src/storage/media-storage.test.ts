import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { createTemporaryBucket, TEST_S3_ENDPOINT } from '../../../dev/temporary-bucket';
import { createMediaStorage } from './create-media-storage';

const LARGE_FILE_BYTES = 11 * 1024 * 1024;

async function openDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'yonkoma-storage-'));
  return {
    storage: await createMediaStorage({ directory }),
    close: () => rm(directory, { recursive: true }),
  };
}

async function openBucket() {
  const { settings, drop } = await createTemporaryBucket(TEST_S3_ENDPOINT);
  return { storage: await createMediaStorage({ s3: settings }), close: drop };
}

function defineContract(openStorage) {
  let storage, close;
  beforeAll(async () => ({ storage, close } = await openStorage()));
  afterAll(() => close());

  async function listFiles(prefix) {
    const files = await Readable.from(storage.listFiles()).toArray();
    return files.filter(({ key }) => key.startsWith(prefix));
  }

  test('a large stream is read back whole', async () => {
    const content = randomBytes(LARGE_FILE_BYTES);
    await storage.write('test/large/file', {
      stream: Readable.from(content),
      sizeBytes: LARGE_FILE_BYTES,
    });
    expect(await storage.getSize('test/large/file')).toBe(LARGE_FILE_BYTES);
    expect(content.equals(await buffer(await storage.read('test/large/file')))).toBe(true);
  });

  test('a range includes both of its ends', async () => {
    await storage.write('test/range/file', Buffer.from('0123456789'));
    expect(await text(await storage.read('test/range/file', { start: 2, end: 5 }))).toBe('2345');
  });

  test('a missing file has no size and cannot be read', async () => {
    expect(await storage.getSize('test/missing/file')).toBeNull();
    await expect(storage.read('test/missing/file')).rejects.toThrow();
  });

  test('a stream that fails leaves no file', async () => {
    async function* failMidway() {
      yield randomBytes(LARGE_FILE_BYTES);
      throw new Error('source failed');
    }
    const content = { stream: Readable.from(failMidway()), sizeBytes: 2 * LARGE_FILE_BYTES };
    await expect(storage.write('test/failed/file', content)).rejects.toThrow();
    expect(await listFiles('test/failed')).toEqual([]);
  });

  test('deletePrefix matches whole segments only', async () => {
    for (const key of ['test/a/1', 'test/a/nested/2', 'test/ab/3'])
      await storage.write(key, Buffer.from('x'));
    await storage.deletePrefix('test/a');
    expect(await listFiles('test/a')).toEqual([
      { key: 'test/ab/3', modifiedAt: expect.anything() },
    ]);
  });

  test('deleting a prefix that has no files succeeds', async () => {
    await expect(storage.deletePrefix('test/none')).resolves.toBeUndefined();
  });
}

describe('directory storage', () => defineContract(openDirectory));
describe.skipIf(!TEST_S3_ENDPOINT)('S3 storage (needs TEST_S3_ENDPOINT)', () =>
  defineContract(openBucket),
);
