import { join } from 'node:path';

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
