import { createConnection, createDraftVersion } from '../support/fixtures';
import { findField, findText, pressControl } from './support/controls';
import { expect, test } from './support/fixtures';

async function listTexts(team, versionId) {
  const params = { id: versionId };
  const { text } = await team.owner.client.versions.get({ params });
  const { snapshots } = await team.owner.client.versions.getHistory({ params });
  return [text, ...snapshots.map((snapshot) => snapshot.text)];
}

/** Opens a draft in the editor, then cuts the connection. */
async function openDraftOffline({ page, server, team, openApp }) {
  const draft = await createDraftVersion(team);
  const app = await openApp({ server, user: team.editor, workspaceId: team.workspaceId });
  await app.navigate('VersionEditor', { versionId: draft.id });
  await expect(findField(page, 'Post text')).toHaveValue(draft.text);
  await app.setConnected(false);
  return {
    app,
    draft,
    async saveOnPhone(text) {
      await findField(page, 'Post text').fill(text);
      await expect(findText(page, '1 unsent')).toBeVisible();
    },
    saveOnServer: (text) =>
      team.owner.client.versions.update({
        params: { id: draft.id },
        body: { text, baseRevision: draft.revision, updatedAt: team.clock.now() },
      }),
  };
}

test('an idea and its version written offline survive a restart and are sent on reconnect', async ({
  page,
  server,
  team,
  openApp,
}) => {
  await createDraftVersion(team);
  await createConnection(team, { network: 'manual', preset: 'threads', displayName: '@kitefoot' });
  const app = await openApp({ server, user: team.editor, workspaceId: team.workspaceId });
  await expect(findText(page, 'Winter Ember launch')).toBeVisible();
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.includes('connections.list')),
  );
  await app.setConnected(false);

  await pressControl(page, 'New idea');
  await findField(page, 'Campaign name').fill('Night Run Club');
  await pressControl(page, 'Create campaign');
  await pressControl(page, 'Add version');
  await pressControl(page, /^Threads/, 'checkbox');
  await pressControl(page, 'Add 1 version');
  await findField(page, 'Post text').fill('5 km, easy pace.');
  await expect(findText(page, '3 unsent')).toBeVisible();

  await app.restart();
  await expect(findText(page, /^Offline/)).toBeVisible();
  await expect(findText(page, 'Winter Ember launch')).toBeVisible();
  await expect(findText(page, 'Night Run Club')).toBeVisible();
  await expect(findText(page, /^Unsent$/)).toBeVisible();

  await app.setConnected(true);
  await expect(findText(page, /^Unsent$/)).toBeHidden();
  const { items } = await team.owner.client.versions.listByStatus({
    params: { id: team.workspaceId },
    query: { status: 'draft' },
  });
  expect(items.filter(({ campaignName }) => campaignName === 'Night Run Club')).toMatchObject([
    { excerpt: '5 km, easy pace.' },
  ]);
});

test('a newer server copy wins, and the toast leads to the text that lost', async ({
  page,
  server,
  team,
  openApp,
}) => {
  const editor = await openDraftOffline({ page, server, team, openApp });
  await editor.saveOnPhone('Offline text');
  await editor.app.advanceClock(1);
  await editor.saveOnServer('Server text');
  await editor.app.setConnected(true);

  await expect(findText(page, 'The server had a newer copy')).toBeVisible();
  await pressControl(page, 'View');
  await expect(findText(page, 'Offline text')).toBeVisible();
  await pressControl(page, 'Back');
  await expect(findField(page, 'Post text')).toHaveValue('Server text');
});

test('a newer offline edit wins, and the server copy stays restorable', async ({
  page,
  server,
  team,
  openApp,
}) => {
  const editor = await openDraftOffline({ page, server, team, openApp });
  await editor.saveOnServer('Server text');
  await editor.app.advanceClock(1);
  await editor.saveOnPhone('Offline text');
  await editor.app.setConnected(true);

  await expect
    .poll(() => listTexts(team, editor.draft.id))
    .toEqual(['Offline text', 'Server text']);
  await expect(findText(page, '1 unsent')).toBeHidden();
  await expect(findField(page, 'Post text')).toHaveValue('Offline text');
});
