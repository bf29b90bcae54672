import { MEGABYTE } from '@yonkoma/domain/common/limits';
import { expect, test, vi } from 'vitest';

import { createHttpMediaClient } from '@/lib/api/media-client';
import { createUploadQueue } from '@/lib/uploads/upload-queue';

import { createPickedPhoto } from '../support/picked-media';

/** A queue on the HTTP client, with a phone whose transfers the test settles. */
function createQueue() {
  const transfers = [];
  const reachabilityReports = [];
  const uploadedIds = [];
  const uploadFile = (upload) =>
    new Promise((resolve, reject) => {
      upload.signal.addEventListener('abort', () => reject(new Error('aborted')));
      transfers.push({
        ...upload,
        reject,
        finish: () => resolve({ status: 200, body: JSON.stringify(upload.fields) }),
      });
    });
  const media = createHttpMediaClient(
    { baseUrl: '', onRequestSettled: (isReachable) => reachabilityReports.push(isReachable) },
    uploadFile,
  );
  const queue = createUploadQueue(media, {
    createVideoThumbnail: async () => ({ uri: 'file:///frame.jpg', mimeType: 'image/jpeg' }),
    readBase64: async () => 'ZnJhbWU=',
  });
  return {
    ...queue.getState(),
    transfers,
    reachabilityReports,
    uploadedIds,
    getUploads: () => queue.getState().uploads,
    waitForTransfer: (index) => vi.waitUntil(() => transfers[index], 10_000),
    add: (id, file) =>
      queue.getState().start({
        id,
        workspaceId: 'w',
        file: createPickedPhoto(file),
        onUploaded: async (asset) => void uploadedIds.push(asset.id),
      }),
  };
}

test('files are sent one at a time, in the order picked', async () => {
  const queue = createQueue();
  queue.add('a');
  queue.add('b');
  const firstTransfer = await queue.waitForTransfer(0);
  expect(queue.transfers).toHaveLength(1);
  firstTransfer.finish();
  (await queue.waitForTransfer(1)).finish();
  await vi.waitUntil(() => queue.getUploads().length === 0, 10_000);
  expect(queue.uploadedIds).toEqual(['a', 'b']);
});

test('progress is reported in percent', async () => {
  const queue = createQueue();
  queue.add('a');
  (await queue.waitForTransfer(0)).onProgress(0.625);
  expect(queue.getUploads()).toMatchObject([{ percent: 62 }]);
});

test('a video is sent with its thumbnail', async () => {
  const queue = createQueue();
  queue.add('a', { kind: 'video' });
  expect((await queue.waitForTransfer(0)).fields.thumbnail).toBe('ZnJhbWU=');
});

test('cancelling stops the transfer, skips a waiting one and does not report the server unreachable', async () => {
  const queue = createQueue();
  for (const id of ['running', 'waiting', 'kept']) queue.add(id);
  await queue.waitForTransfer(0);
  queue.cancel('waiting');
  queue.cancel('running');
  expect((await queue.waitForTransfer(1)).fields.id).toBe('kept');
  expect(queue.getUploads()).toMatchObject([{ id: 'kept' }]);
  expect(queue.reachabilityReports).not.toContain(false);
});

test('a failed upload stays, and its retry has the same id', async () => {
  const queue = createQueue();
  queue.add('a');
  (await queue.waitForTransfer(0)).reject(new Error('connection lost'));
  queue.start(await vi.waitUntil(() => queue.getUploads().find(({ error }) => error), 10_000));
  expect((await queue.waitForTransfer(1)).fields.id).toBe('a');
  expect(queue.getUploads()).toMatchObject([{ id: 'a', error: null }]);
});

test('an oversized file is refused at once, while another is still being sent', async () => {
  const queue = createQueue();
  queue.add('running');
  queue.add('large', { sizeBytes: 20 * MEGABYTE + 1 });
  expect(queue.getUploads()[0]).toMatchObject({ id: 'large', error: { code: 'image_too_large' } });
});
