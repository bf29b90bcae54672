import { once } from 'node:events';
import { open } from 'node:fs/promises';
import { request } from 'node:http';

import { MEGABYTE } from '@yonkoma/domain/common/limits';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';

import { startTemporaryServer } from '../../../dev/temporary-server';
import { createDraftVersion, createTeam } from '../../../test/support/fixtures';
import {
  createNoiseImage,
  createRotatedPhoto,
  describePhoto,
  readMediaFixture,
  uploadPhoto,
  UPRIGHT_PHOTO,
} from '../../../test/support/media';
import {
  downloadAsset,
  getAuthHeaders,
  getUploadUrl,
  listAssets,
  listStoredKeys,
  uploadBytes,
} from '../../../test/support/uploads';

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

const readBytes = async (response) => Buffer.from(await response.arrayBuffer());
const upload = (bytes, fields) => uploadBytes(server, team, bytes, fields);
const download = (asset, variant, headers) => downloadAsset(server, team, asset, variant, headers);

/** Sends the start of a request that declares `contentLength` bytes, and leaves it open. */
function startUpload(fileStart, contentLength) {
  const headers = {
    ...getAuthHeaders(team.editor),
    'content-type': 'multipart/form-data; boundary=b',
    'content-length': contentLength,
  };
  const upload = request(getUploadUrl(server, team), { method: 'POST', headers }).on(
    'error',
    () => undefined,
  );
  upload.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n');
  upload.write(Buffer.concat([fileStart, Buffer.alloc(10_000)]));
  return upload;
}

async function expectNothingLeft() {
  await vi.waitUntil(() => countOpenFiles() === 0, 20_000);
  expect(await listStoredKeys(server, team)).toEqual([]);
  expect(await listAssets(team)).toEqual([]);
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
    const keys = await listStoredKeys(server, team);
    await uploadPhoto(server, team, { id });
    expect(await listStoredKeys(server, team)).toEqual(keys);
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
    const response = await fetch(getUploadUrl(server, team), {
      method: 'POST',
      headers: { ...getAuthHeaders(team.editor), 'content-type': contentType },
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
