import { screen, waitFor, within } from '@testing-library/react-native';

import { createDemoTeam } from '../../../test/support/demo-team';
import {
  createConnection,
  createDraftVersion,
  createScheduledVersion,
} from '../../../test/support/fixtures';
import { fillField, pressButton, renderApp } from '../../../test/support/render-app';
import { startServerProcess } from '../../../test/support/server-process';

async function openInDemo(team, routeName, params) {
  const app = await renderApp({ services: team.services, demoRole: 'owner' });
  await app.navigate(routeName, params);
}

describe('in the demo', () => {
  test('a network is added with a name and no credential', async () => {
    await openInDemo(await createDemoTeam(), 'Connections');
    await pressButton('Add connection');
    await pressButton(/^LINE/);
    await fillField('Account name', 'Emberlark Coffee');
    await pressButton('Add connection');
    expect(
      await screen.findByRole('button', { name: 'LINE, Emberlark Coffee, Simulated' }),
    ).toBeOnTheScreen();
  });

  test('disconnecting first shows the scheduled posts that will fail', async () => {
    const team = await createDemoTeam();
    const { connectionId } = await createScheduledVersion(team, { name: 'Night Run Club' });
    await openInDemo(team, 'ConnectionDetail', { connectionId });
    await pressButton('Disconnect');
    expect(await screen.findByText('Night Run Club')).toBeOnTheScreen();
    await pressButton('Disconnect');
    expect(await screen.findByRole('button', { name: 'Reconnect' })).toBeOnTheScreen();
  });

  // One preset for each preview layout.
  test.each(['x', 'instagram', 'tiktok', 'youtube', 'pinterest', 'whatsapp'])(
    'the %s preview shows the text as text',
    async (preset) => {
      const team = await createDemoTeam();
      const { id: connectionId } = await createConnection(team, {
        network: 'manual',
        preset,
        displayName: 'Shop',
      });
      const version = await createDraftVersion(team, {
        connectionId,
        text: 'Bring <friends> & "family"',
      });
      await openInDemo(team, 'VersionEditor', { versionId: version.id, tab: 'preview' });
      expect(
        within(await screen.findByTestId('post-preview')).getByText(/Bring <friends> & "family"$/),
      ).toBeOnTheScreen();
    },
  );
});

describe('in the cloud', () => {
  let server;
  beforeAll(async () => {
    server = await startServerProcess();
  });
  afterAll(() => server.close());

  async function openAsOwner(team, routeName, params) {
    const app = await renderApp({ server, user: team.owner, workspaceId: team.workspaceId });
    await app.navigate(routeName, params);
  }

  test('a wrong token is explained and stays in its field', async () => {
    await openAsOwner(await server.createTeam(), 'ConnectDestination', { destination: 'viber' });
    await fillField('Access token', 'wrong-token');
    await pressButton('Connect');
    expect(
      await screen.findByText('The network didn’t accept these sign-in details.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Access token')).toHaveDisplayValue('wrong-token');
  });

  test('reconnecting offers to retry the post that failed', async () => {
    const team = await server.createTeam();
    const { id: connectionId } = await createConnection(
      team,
      await server.invoke('networks.viber.createAccount', 'Regulars'),
    );
    const { id, text } = await createScheduledVersion(team, { connectionId });
    await server.invoke('networks.viber.revokeAccount', 'Regulars');
    await server.advanceClock(10);
    const { accessToken } = await server.invoke('networks.viber.createAccount', 'Regulars');

    await openAsOwner(team, 'Connections');
    await pressButton('Reconnect');
    await fillField('Access token', accessToken);
    await pressButton('Connect');
    await pressButton('Retry');

    await waitFor(async () =>
      expect(await team.owner.client.versions.get({ params: { id } })).toMatchObject({
        status: 'published',
      }),
    );
    expect(await server.invoke('networks.viber.posts')).toMatchObject([{ text }]);
  });
});
