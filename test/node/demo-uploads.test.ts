import { MEGABYTE } from '@yonkoma/domain/common/limits';
import { beforeEach, expect, test } from 'vitest';

import { BARE_JPEG } from '../fakes/fake-media-files';
import { createDemoTeam } from '../support/demo-team';
import { createRotatedPhoto, readMediaFixture } from '../support/media';
import { createPickedPhoto, uploadDemoPhoto } from '../support/picked-media';

let team;
beforeEach(async () => {
  team = await createDemoTeam();
});

/** Uploads `bytes` as a file that the picker reports to be a JPEG. */
function uploadBytes(bytes) {
  team.services.state.pickedFiles.set(createPickedPhoto().uri, bytes);
  return uploadDemoPhoto(team, { sizeBytes: bytes.length });
}

async function readSavedFile({ id }) {
  const { uri } = await team.editor.client.media.getSource(id, 'content');
  return Buffer.from(team.services.state.mediaFiles.get(uri.split('/').at(-1)));
}

test("a photo is saved as the encoder's output, not as the picker's file", async () => {
  const asset = await uploadBytes(await createRotatedPhoto());
  expect(await readSavedFile(asset)).toEqual(Buffer.from(BARE_JPEG));
});

test('a HEIC photo becomes a JPEG', async () => {
  const asset = await uploadBytes(await readMediaFixture('located-rotated.heic'));
  expect(asset).toMatchObject({ mimeType: 'image/jpeg', sizeBytes: BARE_JPEG.length });
});

test('a photo has a thumbnail of its own', async () => {
  const { id } = await uploadBytes(await createRotatedPhoto());
  const { media } = team.editor.client;
  expect(await media.getSource(id, 'thumbnail')).not.toEqual(await media.getSource(id, 'content'));
});

test.each(['located-keys.mov', 'route-track.mp4'])('%s loses its location', async (fileName) => {
  const asset = await uploadBytes(await readMediaFixture(fileName));
  expect((await readSavedFile(asset)).includes('+35.6586')).toBe(false);
});

test('the type comes from the bytes', async () => {
  const asset = await uploadBytes(await readMediaFixture('located.mp4'));
  expect(asset).toMatchObject({ kind: 'video', mimeType: 'video/mp4' });
});

test('an image that the picker reports as a video has the limit of an image', async () => {
  const upload = uploadDemoPhoto(team, { kind: 'video', sizeBytes: 20 * MEGABYTE + 1 });
  await expect(upload).rejects.toMatchObject({ code: 'image_too_large' });
});

test.each([
  ['a renamed text file', async () => Buffer.from('text'), 'media_type_unsupported'],
  ['an SVG', async () => Buffer.from('<svg></svg>'), 'svg_unsupported'],
  ['a truncated photo', async () => (await createRotatedPhoto()).subarray(0, -9), 'media_corrupt'],
  [
    'a truncated video',
    async () => (await readMediaFixture('located.mp4')).subarray(0, 2_000),
    'media_corrupt',
  ],
])('%s is refused and leaves no file', async (_name, loadBytes, code) => {
  await expect(uploadBytes(await loadBytes())).rejects.toMatchObject({ code });
  expect(team.services.state.mediaFiles.size).toBe(0);
});
