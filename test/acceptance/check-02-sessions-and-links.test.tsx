import { screen, waitFor } from '@testing-library/react-native';

import { createClient, PASSWORD, registerUser } from '../support/accounts';
import { createDemoTeam } from '../support/demo-team';
import { createDraftVersion } from '../support/fixtures';
import { fillField, pressButton, renderApp } from '../support/render-app';
import { startServerProcess } from '../support/server-process';

let server;
let user;

beforeAll(async () => {
  server = await startServerProcess();
});
afterAll(() => server.close());
beforeEach(async () => {
  user = await registerUser(server);
});

/** A workspace of `user` with one draft. */
async function createWorkspaceDraft(workspaceName, draftOptions) {
  const body = { name: workspaceName, defaultLocale: 'en', timeZone: 'UTC' };
  const { id } = await user.client.workspaces.create({ body });
  return createDraftVersion({ workspaceId: id, owner: user, editor: user }, draftOptions);
}

async function signIn() {
  await fillField('E-mail', user.email);
  await fillField('Password', PASSWORD);
  await pressButton('Sign in');
}

async function openFilledDemo(options = {}) {
  const demo = await createDemoTeam();
  await createDraftVersion(demo, { name: 'Demo campaign' });
  return renderApp({ server, services: demo.services, demoRole: 'owner', ...options });
}

async function expectEditorText(text) {
  await waitFor(() => expect(screen.getByLabelText('Post text')).toHaveDisplayValue(text));
}

describe('identities', () => {
  test('acceptance check 2: a cloud workspace shows none of the demo campaigns', async () => {
    const { workspaceId } = await createWorkspaceDraft('Northlight', { name: 'Cloud campaign' });
    const app = await openFilledDemo();
    await screen.findByText('Demo campaign');

    await app.navigate('Settings');
    await pressButton('Sign in / Create account');
    await signIn();
    await pressButton(/^Northlight/);

    expect(await screen.findByText('Cloud campaign')).toBeOnTheScreen();
    expect(screen.queryByText('Demo campaign', { includeHiddenElements: true })).toBeNull();
    const { items } = await user.client.campaigns.list({ params: { id: workspaceId }, query: {} });
    expect(items.map(({ name }) => name)).toEqual(['Cloud campaign']);
  });

  test('after signing out, the demo has its own campaigns and the phone none of the account', async () => {
    const { workspaceId } = await createWorkspaceDraft('Northlight', { name: 'Cloud campaign' });
    const app = await openFilledDemo({ user, workspaceId });
    await screen.findByText('Cloud campaign');

    await app.navigate('Settings');
    await pressButton('Sign out');
    await pressButton('Sign out');
    await pressButton('Try demo');

    expect(await screen.findByText('Demo campaign')).toBeOnTheScreen();
    expect([...app.services.storage.entries.values()].join()).not.toContain('Cloud campaign');
  });

  test('a 401 returns to Sign-in, and the edit that met it is sent after signing in', async () => {
    const { id, workspaceId } = await createWorkspaceDraft('Northlight');
    const app = await renderApp({ server, user, workspaceId });
    await app.navigate('VersionEditor', { versionId: id });
    await screen.findByLabelText('Post text');

    // Offline, so that no background request meets the 401 and closes the editor before the typing.
    await app.setConnected(false);
    await fillField('Post text', 'Typed after the session ended');
    await user.client.accounts.logout({});
    await app.setConnected(true);
    await screen.findByText('Your session has ended. Sign in again.');
    expect(app.services.state.token).toBeNull();
    await signIn();

    const { token } = await user.client.accounts.login({ body: { ...user, password: PASSWORD } });
    await waitFor(async () => {
      const version = await createClient(server, token).versions.get({ params: { id } });
      expect(version.text).toBe('Typed after the session ended');
    });
  });

  test('an idea that was being typed at a 401 shows again after signing in', async () => {
    const { workspaceId } = await createWorkspaceDraft('Northlight');
    const app = await renderApp({ server, user, workspaceId });
    await pressButton('New idea');
    await fillField('Idea', 'Half an idea');

    // Reconnecting refetches the open screens, which meets the 401.
    await app.setConnected(false);
    await user.client.accounts.logout({});
    await app.setConnected(true);
    await signIn();
    await pressButton(/^Northlight/);
    await pressButton('New idea');

    expect(await screen.findByDisplayValue('Half an idea')).toBeOnTheScreen();
  });

  test('an idea whose creation met a 401 is sent after signing in, and leaves the form', async () => {
    const { workspaceId } = await createWorkspaceDraft('Northlight');
    const { storage } = (await renderApp({ server, user, workspaceId })).services;
    await pressButton('New idea');
    await fillField('Campaign name', 'Spring menu');

    // The outbox stores before it sends, so blocked storage holds the request until the logout.
    const multiSet = storage.multiSet.bind(storage);
    let unblockStorage;
    const unblocked = new Promise((resolve) => (unblockStorage = resolve));
    storage.multiSet = (entries) => unblocked.then(() => multiSet(entries));
    await pressButton('Create campaign');
    await user.client.accounts.logout({});
    unblockStorage();
    await signIn();
    await pressButton(/^Northlight/);

    await screen.findByText('Spring menu');
    await pressButton('New idea');
    expect(await screen.findByLabelText('Campaign name')).toHaveDisplayValue('');
  });
});

describe('a link', () => {
  test('that launches the app opens its version', async () => {
    const { id, workspaceId } = await createWorkspaceDraft('Northlight', { text: 'Linked text' });
    await renderApp({ server, user, workspaceId, link: `yonkoma://version/${id}` });
    await expectEditorText('Linked text');
  });

  test('selects the workspace of its target, over an open screen', async () => {
    const current = await createWorkspaceDraft('Northlight');
    const { id } = await createWorkspaceDraft('Kitefoot', { name: 'Glide 2', text: 'Linked text' });
    const app = await renderApp({ server, user, workspaceId: current.workspaceId });
    await app.navigate('Settings');

    await app.openLink(`https://api.example.com/open/version/${id}`);
    await expectEditorText('Linked text');
    await pressButton('Back');
    expect(await screen.findByText('Glide 2')).toBeOnTheScreen();
  });

  test('to another workspace asks before it closes a form with typed text', async () => {
    const current = await createWorkspaceDraft('Northlight');
    const { id } = await createWorkspaceDraft('Kitefoot', { text: 'Linked text' });
    const app = await renderApp({ server, user, workspaceId: current.workspaceId });
    await pressButton('New idea');
    await fillField('Idea', 'Half an idea');

    await app.openLink(`yonkoma://version/${id}`);
    await pressButton('Discard');
    await expectEditorText('Linked text');
  });

  test('is held through sign-in', async () => {
    const { id } = await createWorkspaceDraft('Northlight', { text: 'Linked text' });
    await renderApp({ server, link: `yonkoma://version/${id}` });
    await signIn();
    await expectEditorText('Linked text');
  });

  test('that the demo does not know asks for sign-in', async () => {
    const { id } = await createWorkspaceDraft('Northlight', { text: 'Linked text' });
    await openFilledDemo({ link: `yonkoma://version/${id}` });
    await signIn();
    await expectEditorText('Linked text');
  });

  test("to another team's version shows Not found", async () => {
    const { workspaceId } = await createWorkspaceDraft('Northlight');
    const { id } = await createDraftVersion(await server.createTeam());
    await renderApp({ server, user, workspaceId, link: `yonkoma://version/${id}` });
    expect(await screen.findByText('Not found')).toBeOnTheScreen();
  });

  test('that is malformed shows Not found', async () => {
    await renderApp({ link: 'yonkoma://activity/not-an-id' });
    expect(await screen.findByText('Not found')).toBeOnTheScreen();
  });
});
