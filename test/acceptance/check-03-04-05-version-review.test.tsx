import { screen, waitFor, within } from '@testing-library/react-native';

import { palettes } from '@/theme/tokens';

import { createApprovedVersion, createDraftVersion } from '../support/fixtures';
import { fillField, pressButton, renderApp } from '../support/render-app';
import { startServerProcess } from '../support/server-process';

let server;
beforeAll(async () => {
  server = await startServerProcess();
});
afterAll(() => server.close());

async function openAsEditor(createVersion) {
  const team = await server.createTeam();
  const { id } = await createVersion(team);
  const app = await renderApp({ server, user: team.editor, workspaceId: team.workspaceId });
  await app.navigate('VersionEditor', { versionId: id });
  return { app, id, getVersion: () => team.owner.client.versions.get({ params: { id } }) };
}

test('acceptance check 3: 501 characters block submission and turn the counter red', async () => {
  await openAsEditor(createDraftVersion);
  await fillField('Post text', 'a'.repeat(500));
  expect(screen.getByRole('button', { name: 'Submit for review' })).toBeEnabled();

  await fillField('Post text', 'a'.repeat(501));

  const counter = within(screen.getByLabelText('Length: 501 of 500'));
  expect(counter.getByText(/501$/)).toHaveStyle({ color: palettes.light.danger });
  expect(screen.getByRole('button', { name: 'Submit for review' })).toBeDisabled();
});

test('acceptance check 4: the editor who submitted a version sees no Approve button', async () => {
  const { app, id } = await openAsEditor(createDraftVersion);
  await pressButton('Submit for review');
  await screen.findByLabelText('Status: In review');

  await pressButton('Back');
  await app.navigate('VersionEditor', { versionId: id });

  await screen.findByLabelText('Status: In review');
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

test('acceptance check 5: changing the text of an approved version makes it a draft', async () => {
  const { getVersion } = await openAsEditor(createApprovedVersion);
  await pressButton('Edit text');
  await pressButton('Edit anyway');

  await fillField('Post text', 'Winter Ember returns on Friday.');

  await screen.findByLabelText('Status: Draft');
  await waitFor(async () => expect((await getVersion()).status).toBe('draft'));
});
