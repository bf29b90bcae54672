import { readdir } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';

import fastify from 'fastify';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { startTemporaryServer } from '../../../dev/temporary-server';
import {
  createConnection,
  createScheduledVersion,
  createTeam,
} from '../../../test/support/fixtures';
import {
  createNoiseImage,
  createRotatedPhoto,
  describePhoto,
  postFile,
  readMediaFixture,
  uploadPhoto,
  UPRIGHT_PHOTO,
} from '../../../test/support/media';
import { openPublishMedia } from './open-publish-media';

const video = await readMediaFixture('located.mp4');
const photo = await createRotatedPhoto();

/** A web site on loopback. It ignores Range, as many do. */
const site = fastify({ forceCloseConnections: true });
let isSiteUp, siteUrl, server, team;
site.addHook('onRequest', async (_request, reply) =>
  isSiteUp ? undefined : reply.code(404).send(),
);
site.get('/photo', () => photo);
site.get('/video.mp4', () => video);
site.get('/page.jpg', (_request, reply) => reply.type('text/html').send('<p>A page</p>'));
site.get('/members-only', (_request, reply) => reply.code(403).send());

beforeAll(async () => {
  siteUrl = await site.listen({ host: '127.0.0.1', port: 0 });
  server = await startTemporaryServer({ allowedHosts: [new URL(siteUrl).host] });
});
afterAll(() => Promise.all([server.close(), site.close()]));
beforeEach(async () => {
  isSiteUp = true;
  team = await createTeam(server);
});

const addLink = (path) =>
  team.editor.client.assets.addLink({
    params: { id: team.workspaceId },
    body: { sourceUrl: siteUrl + path },
  });

const openMedia = (...assets) =>
  openPublishMedia(server.dependencies, {
    workspaceId: team.workspaceId,
    assetIds: assets.map(({ id }) => id),
    altTexts: {},
  });

async function uploadBytes(bytes) {
  const url = `${server.url}/assets/upload?workspaceId=${team.workspaceId}`;
  return (await postFile(url, { authorization: `Bearer ${team.editor.token}` }, bytes)).json();
}

async function publishToMastodon(assets) {
  const { feed_a: mastodon } = server.networks;
  const connection = await createConnection(team, mastodon.createAccount(team.workspaceId));
  await createScheduledVersion(team, {
    connectionId: connection.id,
    assetIds: assets.map(({ id }) => id),
  });
  await server.advanceClock(11);
  return mastodon.posts.filter(({ account }) => account === team.workspaceId);
}

test('a phone photo with EXIF rotation and GPS reaches Mastodon upright, without location, with its alt text', async () => {
  const asset = await uploadPhoto(server, team);
  await team.editor.client.assets.update({
    params: { id: asset.id },
    body: { altText: 'Red above blue' },
  });
  const posts = await publishToMastodon([asset]);
  expect(posts).toMatchObject([{ media: [{ altText: 'Red above blue' }] }]);
  expect(await describePhoto(posts[0].media[0].bytes)).toEqual(UPRIGHT_PHOTO);
});

describe('links', () => {
  test('the type comes from what the source serves, not from its address', async () => {
    expect(await addLink('/photo')).toMatchObject({ mimeType: 'image/jpeg', isLinkBroken: false });
    expect(await addLink('/page.jpg')).toMatchObject({ mimeType: null, isLinkBroken: false });
  });

  test('a page that refuses programs is not taken for dead', async () => {
    expect((await addLink('/members-only')).isLinkBroken).toBe(false);
  });

  test('a dead link is marked until a check finds it again', async () => {
    isSiteUp = false;
    const link = await addLink('/photo');
    expect(link.isLinkBroken).toBe(true);
    isSiteUp = true;
    expect(await team.editor.client.assets.checkLink({ params: { id: link.id } })).toMatchObject({
      isLinkBroken: false,
      mimeType: 'image/jpeg',
    });
  });

  test('a link to a photo stays broken while its source serves a page', async () => {
    isSiteUp = false;
    const { id } = await addLink('/page.jpg');
    isSiteUp = true;
    expect(await team.editor.client.assets.checkLink({ params: { id } })).toMatchObject({
      isLinkBroken: true,
      mimeType: 'image/jpeg',
    });
  });

  test('a link that has died is marked when its thumbnail is requested', async () => {
    const { id } = await addLink('/photo');
    isSiteUp = false;
    const response = await fetch(`${server.url}/assets/${id}/thumbnail`, {
      headers: { authorization: `Bearer ${team.viewer.token}` },
    });
    expect((await response.json()).code).toBe('link_unreachable');
    expect((await team.viewer.client.assets.get({ params: { id } })).isLinkBroken).toBe(true);
  });

  test('a linked photo is posted and never stored', async () => {
    const [post] = await publishToMastodon([await addLink('/photo')]);
    expect(await describePhoto(post.media[0].bytes)).toEqual(UPRIGHT_PHOTO);
    expect(await readdir(server.mediaDirectory)).not.toContain(team.workspaceId);
  });

  test('a linked video is read by range from a source that ignores ranges', async () => {
    const [media] = await openMedia(await addLink('/video.mp4'));
    const file = await media.openFile();
    expect(file.sizeBytes).toBe(video.length);
    expect(await buffer(await file.read({ start: 100, end: 199 }))).toEqual(
      video.subarray(100, 200),
    );
  });

  test('a link to a page attaches nothing, and the rest keep their order', async () => {
    const [first, page, last] = [
      await addLink('/video.mp4'),
      await addLink('/page.jpg'),
      await addLink('/photo'),
    ];
    expect((await openMedia(last, page, first)).map(({ assetId }) => assetId)).toEqual([
      last.id,
      first.id,
    ]);
  });
});

describe('limits of a network', () => {
  test('an image within them is sent unchanged', async () => {
    const asset = await uploadBytes(await createNoiseImage(100, 100));
    const [media] = await openMedia(asset);
    expect(await media.openFile({ maxBytes: asset.sizeBytes, maxPixels: 10_000 })).toMatchObject({
      mimeType: 'image/png',
      sizeBytes: asset.sizeBytes,
    });
  });

  test('an image over them is sent as a smaller JPEG', async () => {
    const [media] = await openMedia(await uploadBytes(await createNoiseImage(100, 100)));
    const file = await media.openFile({ maxPixels: 2_500 });
    expect(await describePhoto(await buffer(await file.read()))).toMatchObject({
      format: 'jpeg',
      width: 50,
      height: 50,
    });
  });
});

describe('public URLs', () => {
  test('they need no session, fit the limit and are the same on each attempt', async () => {
    const [media] = await openMedia(await uploadBytes(await createNoiseImage(600, 600)));
    const urls = await media.getPublicUrls(100_000);
    const response = await fetch(urls.url);
    expect([
      response.headers.get('content-type'),
      (await response.arrayBuffer()).byteLength,
    ]).toEqual(['image/jpeg', urls.sizeBytes]);
    expect(urls.sizeBytes).toBeLessThanOrEqual(100_000);
    expect(await media.getPublicUrls(100_000)).toEqual(urls);
  });

  test("the asset's id does not lead to them", async () => {
    const asset = await uploadPhoto(server, team);
    expect(asset).not.toHaveProperty('publicToken');
    expect((await fetch(`${server.url}/media/${asset.id}/preview.jpeg`)).status).toBe(404);
  });

  test('they serve no size but the fixed ones', async () => {
    const [media] = await openMedia(await uploadPhoto(server, team));
    const { url } = await media.getPublicUrls(1_000_000);
    expect((await fetch(url.replace('image-1000000', 'image-999999'))).status).toBe(404);
  });

  test('they stop when the asset expires, and its resized copies are removed', async () => {
    const [media] = await openMedia(await uploadBytes(await createNoiseImage(100, 100)));
    const { url, previewUrl } = await media.getPublicUrls(1_000_000);
    await server.advanceClock(181 * 24 * 60);
    expect([(await fetch(url)).status, (await fetch(previewUrl)).status]).toEqual([410, 410]);
    expect(await readdir(`${server.mediaDirectory}/${team.workspaceId}`)).toEqual([]);
  });
});
