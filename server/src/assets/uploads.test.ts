import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { open } from 'node:fs/promises';
import { request } from 'node:http';
import { Readable } from 'node:stream';

import { addMilliseconds, DAY_MS } from '@yonkoma/domain/common/instants';
import { MEGABYTE } from '@yonkoma/domain/common/limits';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';

import { startTemporaryServer } from '../../../dev/temporary-server';
import { createDraftVersion, createTeam } from '../../../test/support/fixtures';
import {
  createNoiseImage,
  createRotatedPhoto,
  describePhoto,
  postFile,
  readMediaFixture,
  uploadPhoto,
  UPRIGHT_PHOTO,
} from '../../../test/support/media';
import { announceExpiringUploads, expireAllUploads, EXPIRY_BATCH_SIZE } from './expiry';
import { removeOrphanedFiles } from './orphans';

vi.mock('node:fs/promises', { spy: true });

let server, team;

beforeAll(async () => void (server = await startTemporaryServer({ logLevel: 'silent' })));
afterAll(() => server.close());
beforeEach(async () => {
  team = await createTeam(server);
  open.mockClear();
});
afterEach(() => vi.restoreAllMocks());

/** The temporary file of an upload has no name, so it exists for as long as it is open. */
const countOpenFiles = () => open.mock.settledResults.filter(({ value }) => value?.fd >= 0).length;

const getUploadUrl = () => `${server.url}/assets/upload?workspaceId=${team.workspaceId}`;
const getHeaders = (member = team.editor) => ({ authorization: `Bearer ${member.token}` });
const readBytes = async (response) => Buffer.from(await response.arrayBuffer());

async function upload(bytes, fields) {
  const response = await postFile(getUploadUrl(), getHeaders(), bytes, fields);
  return { status: response.status, ...(await response.json()) };
}

function download({ id }, variant = 'content', headers = {}) {
  return fetch(`${server.url}/assets/${id}/${variant}`, {
    headers: { ...getHeaders(team.viewer), ...headers },
  });
}

/** Sends the start of a request that declares `contentLength` bytes, and leaves it open. */
function startUpload(fileStart, contentLength) {
  const headers = {
    ...getHeaders(),
    'content-type': 'multipart/form-data; boundary=b',
    'content-length': contentLength,
  };
  const upload = request(getUploadUrl(), { method: 'POST', headers }).on('error', () => undefined);
  upload.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n');
  upload.write(Buffer.concat([fileStart, Buffer.alloc(10_000)]));
  return upload;
}

async function listStoredKeys() {
  const files = await Readable.from(server.dependencies.mediaStorage.listFiles()).toArray();
  return files.map(({ key }) => key).filter((key) => key.startsWith(team.workspaceId));
}

const listAssets = async () =>
  (await team.viewer.client.assets.list({ params: { id: team.workspaceId }, query: {} })).items;

async function expectNothingLeft() {
  await vi.waitUntil(() => countOpenFiles() === 0, 20_000);
  expect(await listStoredKeys()).toEqual([]);
  expect(await listAssets()).toEqual([]);
}

async function setExpiry({ id }, dayOffset) {
  const expiresAt = addMilliseconds(server.clock.now(), dayOffset * DAY_MS);
  await server.database.updateTable('assets').set({ expiresAt }).where('id', '=', id).execute();
}

function findEvents(type) {
  return server.database
    .selectFrom('activity_events')
    .select('targetId')
    .where('workspaceId', '=', team.workspaceId)
    .where('type', '=', type)
    .execute();
}

describe('stored files', () => {
  test('a photo is served upright and without location, and so is its thumbnail', async () => {
    const asset = await upload(await createRotatedPhoto());
    expect(await describePhoto(await readBytes(await download(asset)))).toEqual(UPRIGHT_PHOTO);
    expect(await describePhoto(await readBytes(await download(asset, 'thumbnail')))).toEqual(
      UPRIGHT_PHOTO,
    );
  });

  test('the thumbnail of a large image is at most 100,000 bytes', async () => {
    const asset = await upload(await createNoiseImage(900, 900));
    expect((await readBytes(await download(asset, 'thumbnail'))).length).toBeLessThanOrEqual(
      100_000,
    );
  });

  test('the type comes from the bytes, not from the name or declared type', async () => {
    expect(await upload(await readMediaFixture('located-rotated.mov'))).toMatchObject({
      kind: 'video',
      mimeType: 'video/quicktime',
      durationSeconds: 2,
    });
  });

  test('a video is served without its location', async () => {
    const asset = await upload(await readMediaFixture('located-keys.mov'));
    expect((await readBytes(await download(asset))).includes('+35.6586')).toBe(false);
  });

  test('a video keeps the thumbnail that came with it', async () => {
    const thumbnail = (await createRotatedPhoto()).toString('base64');
    const asset = await upload(await readMediaFixture('located.mp4'), { thumbnail });
    expect(await describePhoto(await readBytes(await download(asset, 'thumbnail')))).toEqual(
      UPRIGHT_PHOTO,
    );
  });

  test('a video without a thumbnail gets a poster in its proportions', async () => {
    const asset = await upload(await readMediaFixture('located.mp4'));
    expect(await describePhoto(await readBytes(await download(asset, 'thumbnail')))).toMatchObject({
      format: 'jpeg',
      width: 480,
      height: 360,
    });
  });

  test('a range request gets only those bytes', async () => {
    const asset = await upload(await readMediaFixture('located.mp4'));
    const response = await download(asset, 'content', { range: 'bytes=4-7' });
    expect([response.status, response.headers.get('content-range'), await response.text()]).toEqual(
      [206, `bytes 4-7/${asset.sizeBytes}`, 'ftyp'],
    );
  });

  test('a range past the end is 416', async () => {
    const asset = await upload(await readMediaFixture('located.mp4'));
    expect((await download(asset, 'content', { range: `bytes=${asset.sizeBytes}-` })).status).toBe(
      416,
    );
  });

  test('a replayed upload leaves one set of files', async () => {
    const { id } = await uploadPhoto(server, team);
    const keys = await listStoredKeys();
    await uploadPhoto(server, team, { id });
    expect(await listStoredKeys()).toEqual(keys);
  });

  test('deleting an asset removes its files', async () => {
    const { id } = await uploadPhoto(server, team);
    await team.editor.client.assets.delete({ params: { id } });
    await expectNothingLeft();
  });
});

describe('refusals', () => {
  test.each([
    [
      'a renamed text file',
      async () => Buffer.alloc(3 * MEGABYTE, 'text '),
      415,
      'media_type_unsupported',
    ],
    ['an empty file', async () => Buffer.alloc(0), 415, 'media_type_unsupported'],
    ['an SVG', async () => Buffer.from('<?xml version="1.0"?><svg></svg>'), 415, 'svg_unsupported'],
    [
      'a truncated image',
      async () => (await createNoiseImage(200, 200)).subarray(0, 9_000),
      422,
      'media_corrupt',
    ],
    [
      'a truncated video',
      async () => (await readMediaFixture('located.mp4')).subarray(0, 2_000),
      422,
      'media_corrupt',
    ],
  ])('%s is refused with its cause', async (_name, createFile, status, code) => {
    expect(await upload(await createFile())).toMatchObject({ status, code });
    await expectNothingLeft();
  });

  test('an image of exactly 20 MB is accepted, and one byte more is 413', async () => {
    const photo = await createRotatedPhoto();
    expect(await upload(Buffer.concat([photo], 20 * MEGABYTE))).toMatchObject({ status: 200 });
    expect(await upload(Buffer.concat([photo], 20 * MEGABYTE + 1))).toMatchObject({
      status: 413,
      code: 'image_too_large',
    });
  });

  test.each([
    ['image', createRotatedPhoto, 30 * MEGABYTE],
    ['video', () => readMediaFixture('located.mp4'), 510 * MEGABYTE],
  ])(
    'an oversized %s is 413 before its body has arrived',
    async (_kind, loadFile, contentLength) => {
      const [response] = await once(startUpload(await loadFile(), contentLength), 'response');
      expect([response.statusCode, response.headers.connection]).toEqual([413, 'close']);
      await expectNothingLeft();
    },
  );

  test('an interrupted upload leaves no file and no asset', async () => {
    const upload = startUpload(await createRotatedPhoto(), MEGABYTE);
    await vi.waitUntil(() => countOpenFiles() === 1, 20_000);
    upload.destroy();
    await expectNothingLeft();
  });

  test('a disk that fills up after the first file leaves no file and no asset', async () => {
    const { mediaStorage } = server.dependencies;
    const { write } = mediaStorage;
    vi.spyOn(mediaStorage, 'write')
      .mockImplementationOnce(write)
      .mockRejectedValueOnce(Object.assign(new Error('no space'), { code: 'ENOSPC' }));
    expect(await upload(await createRotatedPhoto())).toMatchObject({
      status: 507,
      code: 'storage_full',
    });
    await expectNothingLeft();
  });

  test.each([
    ['JSON', 'application/json', '{}'],
    ['multipart without a boundary', 'multipart/form-data', 'x'],
    ['multipart without a file', 'multipart/form-data; boundary=b', '--b--'],
    [
      'multipart that ends inside the file',
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc',
    ],
  ])('a body of %s is a client error', async (_name, contentType, body) => {
    const response = await fetch(getUploadUrl(), {
      method: 'POST',
      headers: { ...getHeaders(), 'content-type': contentType },
      body,
    });
    expect([400, 415]).toContain(response.status);
  });
});

describe("another workspace's records", () => {
  test('its asset cannot be read', async () => {
    const asset = await uploadPhoto(server, await createTeam(server));
    expect([(await download(asset)).status, (await download(asset, 'thumbnail')).status]).toEqual([
      404, 404,
    ]);
  });

  test('its asset cannot be attached to an idea, a version or a brand', async () => {
    const { id } = await uploadPhoto(server, await createTeam(server));
    const { client } = team.owner;
    const draft = await createDraftVersion(team);
    const outcomes = await Promise.allSettled([
      client.campaigns.update({ params: { id: draft.campaignId }, body: { ideaAssetIds: [id] } }),
      client.versions.update({
        params: { id: draft.id },
        body: { assetIds: [id], baseRevision: 1, updatedAt: server.clock.now() },
      }),
      client.brands.create({
        params: { id: team.workspaceId },
        body: { name: 'A', logoAssetId: id },
      }),
    ]);
    expect(outcomes.map(({ reason }) => reason?.code)).toEqual([
      'not_found',
      'not_found',
      'not_found',
    ]);
  });

  test('its asset id cannot be taken by an upload', async () => {
    const { id } = await uploadPhoto(server, await createTeam(server));
    await expect(uploadPhoto(server, team, { id })).rejects.toMatchObject({ code: 'id_conflict' });
    await expectNothingLeft();
  });

  test('its brand cannot be given to an upload', async () => {
    const { owner, workspaceId } = await createTeam(server);
    const brand = await owner.client.brands.create({
      params: { id: workspaceId },
      body: { name: 'A' },
    });
    await expect(uploadPhoto(server, team, { brandId: brand.id })).rejects.toMatchObject({
      code: 'not_found',
    });
    await expectNothingLeft();
  });
});

test('a submit and a deletion at once never leave a submitted version without its asset', async () => {
  const { client } = team.editor;
  for (let round = 0; round < 5; round += 1) {
    const asset = await uploadPhoto(server, team);
    const { id } = await createDraftVersion(team, { assetIds: [asset.id] });
    const [version, deletionError] = await Promise.all([
      client.versions.submit({ params: { id } }),
      client.assets.delete({ params: { id: asset.id } }).catch(({ code }) => code),
    ]);
    expect([version.assetIds, deletionError]).toBeOneOf([
      [[], undefined],
      [[asset.id], 'asset_in_use'],
    ]);
  }
});

describe('expiry', () => {
  test('an expired upload is 410 before any job has run', async () => {
    const asset = await uploadPhoto(server, team);
    await setExpiry(asset, 0);
    expect([(await download(asset)).status, (await download(asset, 'thumbnail')).status]).toEqual([
      410, 410,
    ]);
  });

  test('reading the Library removes the files and keeps the asset', async () => {
    const asset = await uploadPhoto(server, team);
    await setExpiry(asset, -1);
    expect(await listAssets()).toMatchObject([{ id: asset.id }]);
    expect(await listStoredKeys()).toEqual([]);
  });

  test('the daily job removes expired files and keeps the others', async () => {
    const kept = await uploadPhoto(server, team);
    const keptKeys = await listStoredKeys();
    const expired = await uploadPhoto(server, team);
    await setExpiry(kept, 2);
    await setExpiry(expired, 1);
    await server.advanceClock(25 * 60);
    expect(await listStoredKeys()).toEqual(keptKeys);
    expect(await findEvents('asset_expired')).toEqual([{ targetId: expired.id }]);
  });

  test('the job goes past a batch, and past a file that cannot be removed', async () => {
    const asset = { ...(await uploadPhoto(server, team)), expiresAt: server.clock.now() };
    const rows = Array.from({ length: EXPIRY_BATCH_SIZE + 2 }, () => ({
      ...asset,
      id: randomUUID(),
      storageKey: `${team.workspaceId}/${randomUUID()}`,
    }));
    await server.database.insertInto('assets').values(rows).execute();
    vi.spyOn(server.dependencies.mediaStorage, 'deletePrefix').mockImplementation(
      async (storageKey) => {
        if (storageKey === rows[0].storageKey) throw new Error('storage failed');
      },
    );
    await expireAllUploads(server.dependencies);
    expect(await findEvents('asset_expired')).toHaveLength(EXPIRY_BATCH_SIZE + 1);
  });

  test('an upload in use is announced once, 14 days ahead', async () => {
    const [used, unused, distant] = [
      await uploadPhoto(server, team),
      await uploadPhoto(server, team),
      await uploadPhoto(server, team),
    ];
    await createDraftVersion(team, { assetIds: [used.id, distant.id] });
    await Promise.all([setExpiry(used, 14), setExpiry(unused, 14), setExpiry(distant, 15)]);
    await announceExpiringUploads(server.dependencies);
    await announceExpiringUploads(server.dependencies);
    expect(await findEvents('asset_expiring')).toEqual([{ targetId: used.id }]);
  });

  test('an orphaned file is removed after a day, and no other file is', async () => {
    const { dependencies } = server;
    await uploadPhoto(server, team);
    await dependencies.mediaStorage.write(`${team.workspaceId}/notes.txt`, Buffer.from('x'));
    const keptKeys = await listStoredKeys();
    await dependencies.mediaStorage.write(
      `${team.workspaceId}/${randomUUID()}/original`,
      Buffer.from('x'),
    );
    // File times follow the machine's clock, which the server's may be ahead of.
    const runAfterDays = (dayCount) => {
      const now = new Date(
        performance.timeOrigin + performance.now() + dayCount * DAY_MS,
      ).toISOString();
      return removeOrphanedFiles({ ...dependencies, clock: { now: () => now } });
    };
    await runAfterDays(0.5);
    expect(await listStoredKeys()).toHaveLength(keptKeys.length + 1);
    await runAfterDays(1.5);
    expect(await listStoredKeys()).toEqual(keptKeys);
  });
});
