import { screen, waitFor } from '@testing-library/react-native';

import { createDraftVersion, createSubmittedVersion } from '../support/fixtures';
import { fillField, pressButton, renderApp } from '../support/render-app';
import { startServerProcess } from '../support/server-process';

let server;
let team;

beforeAll(async () => {
  server = await startServerProcess();
});
afterAll(() => server.close());
beforeEach(async () => {
  team = await server.createTeam();
});
afterEach(() => jest.restoreAllMocks());

async function openEditor(version, user = team.editor) {
  const app = await renderApp({ server, user, workspaceId: team.workspaceId });
  await screen.findByText('Winter Ember launch');
  await app.navigate('VersionEditor', { versionId: version.id });
  return app;
}

async function editOffline(app, text) {
  await screen.findByLabelText('Post text');
  await app.setConnected(false);
  await fillField('Post text', text);
  await screen.findByRole('button', { name: '1 unsent' });
}

test('a cold start with no network shows the saved list, the banner and what is unsent', async () => {
  const app = await openEditor(await createDraftVersion(team));
  await editOffline(app, 'Offline text');
  await app.restart();

  expect(await screen.findByText('Winter Ember launch')).toBeOnTheScreen();
  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
  expect(screen.getByText('Unsent')).toBeOnTheScreen();
});

test('Approve is disabled offline, with the reason', async () => {
  const app = await openEditor(await createSubmittedVersion(team), team.approver);
  await screen.findByRole('button', { name: 'Approve', disabled: false });
  await app.setConnected(false);

  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  expect(screen.getByText('Available when you’re back online.')).toBeOnTheScreen();
});

test('the edit of a version that was deleted meanwhile can be copied', async () => {
  const draft = await createDraftVersion(team);
  const app = await openEditor(draft);
  await editOffline(app, 'Orphaned text');
  await team.owner.client.versions.delete({ params: { id: draft.id } });
  await app.setConnected(true);

  await screen.findByText('1 edit couldn’t be saved.');
  await pressButton('View');
  await pressButton('Copy text');
  expect(app.services.state.clipboard).toBe('Orphaned text');
});

test('an edit that loses a conflict at launch is reported, and leads to its text', async () => {
  const draft = await createDraftVersion(team);
  const app = await openEditor(draft);
  await editOffline(app, 'Offline text');
  screen.unmount();
  await server.advanceClock(1);
  await team.owner.client.versions.update({
    params: { id: draft.id },
    body: { text: 'Server text', baseRevision: draft.revision, updatedAt: server.clock.now() },
  });
  app.services.setConnected(true);
  await renderApp({ server, services: app.services });

  await screen.findByText('The server had a newer copy. Your text is in the history.');
  await pressButton('View');
  expect(await screen.findByText('Offline text')).toBeOnTheScreen();
});

test('signing out asks about unsent edits', async () => {
  const app = await openEditor(await createDraftVersion(team));
  await editOffline(app, 'Offline text');
  await app.navigate('Settings');
  await pressButton('Sign out');

  expect(
    await screen.findByText('1 unsent edit will be deleted from this phone.'),
  ).toBeOnTheScreen();
});

test('a crash in the editor shows the typed text, saves it and lets the user go on', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const draft = await createDraftVersion(team);
  const app = await openEditor(draft);
  app.services.DateTimePicker = () => {
    throw new Error('picker failed to render');
  };
  await fillField('Post text', 'Typed before the crash');
  await pressButton(/^Planned time/);

  await screen.findByText('Here is what you were writing.');
  expect(screen.getByText('Typed before the crash')).toBeOnTheScreen();
  await waitFor(async () => {
    const { text } = await team.owner.client.versions.get({ params: { id: draft.id } });
    expect(text).toBe('Typed before the crash');
  });
  await pressButton('Try again');
  await waitFor(() =>
    expect(screen.getByLabelText('Post text')).toHaveDisplayValue('Typed before the crash'),
  );
});
