import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createRotatedPhoto, describePhoto, UPRIGHT_PHOTO } from '../support/media';
import { expect, test } from './support/fixtures';

const PHOTO_PATH = join(__dirname, '../../dev/sample-media/latte.jpg');

async function uploadFiles(page, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Upload' }).click();
  await (await fileChooser).setFiles(files);
}

test('an uploaded photo shows in the grid from its thumbnail, never its original', async ({
  page,
  server,
  team,
  openApp,
}) => {
  const app = await openApp({ server, user: team.editor, workspaceId: team.workspaceId });
  const requestedPaths = [];
  page.on('request', (request) => requestedPaths.push(new URL(request.url()).pathname));
  await app.navigate('Library');

  await uploadFiles(page, PHOTO_PATH);

  const tile = page.getByRole('button', { name: 'latte, 180 days left' });
  await expect
    .poll(() =>
      tile
        .locator('img')
        .first()
        .evaluate((image) => image.naturalWidth),
    )
    .toBeGreaterThan(0);
  expect(requestedPaths.filter((path) => path.endsWith('/content'))).toEqual([]);
});

test('a renamed text file is refused with its cause', async ({ page, server, team, openApp }) => {
  const app = await openApp({ server, user: team.editor, workspaceId: team.workspaceId });
  await app.navigate('Library');

  await uploadFiles(page, {
    name: 'notes.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('notes'),
  });

  await expect(page.getByText('Choose a photo, or an MP4 or MOV video.')).toBeVisible();
});

test('a photo shared from the demo is upright and has no location', async ({ page, openApp }) => {
  const app = await openApp({ demoRole: 'owner' });
  await app.navigate('Library');
  const buffer = await createRotatedPhoto();
  await uploadFiles(page, { name: 'latte.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByRole('button', { name: 'latte, 180 days left' }).click();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share' }).click();

  const sharedPhoto = await readFile(await (await download).path());
  expect(await describePhoto(sharedPhoto)).toEqual(UPRIGHT_PHOTO);
});
