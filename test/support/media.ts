import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import sharp from 'sharp';

import { createHttpMediaClient } from '@/lib/api/media-client';

import { createPickedPhoto } from './picked-media';

export const readMediaFixture = (fileName) => readFile(join(__dirname, '../data/media', fileName));

/** Stored 128×64, red beside blue, with GPS data. Upright it is 64×128, red above blue. */
export function createRotatedPhoto() {
  const blue = { width: 64, height: 64, channels: 3, background: 'blue' };
  return sharp({ create: blue })
    .extend({ left: 64, background: 'red' })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 39/1 31/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

/** Noise does not compress, so a small image makes a large file. */
export function createNoiseImage(width, height) {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 };
  return sharp({ create: { width, height, channels: 3, noise } })
    .png()
    .toBuffer();
}

export async function describePhoto(bytes) {
  const { format, width, height, exif, xmp } = await sharp(bytes).metadata();
  const [red, , blue] = await sharp(bytes).raw().toBuffer();
  return { format, width, height, hasMetadata: Boolean(exif ?? xmp), isTopRed: red > blue };
}

export const UPRIGHT_PHOTO = {
  format: 'jpeg',
  width: 64,
  height: 128,
  hasMetadata: false,
  isTopRed: true,
};

export function postFile(url, headers, bytes, fields = {}) {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.append(name, value);
  body.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return fetch(url, { method: 'POST', headers, body });
}

/** The member's media client: the demo's, or the HTTP one on a phone whose every file is a photo. */
export function getMediaClient(server, member) {
  if (!server) return member.client.media;
  return createHttpMediaClient(
    { baseUrl: server.url, getToken: () => member.token },
    async ({ url, headers, fields }) => {
      const response = await postFile(url, headers, await createRotatedPhoto(), fields);
      return { status: response.status, body: await response.text() };
    },
  );
}

/** Uploads a photo as the team's editor. `server` is undefined for the demo. */
export function uploadPhoto(server, team, { file, ...upload } = {}) {
  return getMediaClient(server, team.editor).upload({
    id: randomUUID(),
    workspaceId: team.workspaceId,
    file: createPickedPhoto(file),
    ...upload,
  });
}
