import { randomUUID } from 'node:crypto';

import { act, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/navigation-ref';

import { createScheduledVersion } from '../support/fixtures';
import { renderApp } from '../support/render-app';
import { startServerProcess } from '../support/server-process';

const TAB_NAMES = ['Campaigns', 'Calendar', 'Publish', 'Workspace'];

let server;

beforeAll(async () => {
  server = await startServerProcess();
});
afterAll(() => server.close());

/** One object with the parameters of every route. The asset and the token do not exist. */
async function createRouteParams(team) {
  const { client } = team.owner;
  const params = { id: team.workspaceId };
  const { id: versionId, campaignId, connectionId } = await createScheduledVersion(team);
  const brand = await client.brands.create({ params, body: { name: 'Emberlark' } });
  const events = await client.activity.list({ params, query: {} });
  const assetId = randomUUID();
  return {
    versionId,
    campaignId,
    connectionId,
    assetId,
    assetIds: [assetId],
    initialIndex: 0,
    brandId: brand.id,
    eventId: events.items[0].id,
    destination: 'feed_a',
    purpose: 'magic-link',
    token: 'unknown-token',
  };
}

async function expectLoadedScreen(name) {
  await waitFor(() => expect(screen.queryAllByLabelText('Loading')).toHaveLength(0));
  const failures = screen.queryAllByText(/^(Something went wrong|Couldn’t load this)$/);
  expect({ name: navigationRef.getCurrentRoute().name, failureCount: failures.length }).toEqual({
    name,
    failureCount: 0,
  });
}

test('every tab and every screen of a workspace loads', async () => {
  const team = await server.createTeam();
  const params = await createRouteParams(team);
  const app = await renderApp({ server, user: team.owner, workspaceId: team.workspaceId });

  for (const name of navigationRef.getRootState().routeNames.filter((name) => name !== 'Tabs')) {
    await app.navigate(name, params);
    await expectLoadedScreen(name);
    await act(async () => navigationRef.goBack());
  }
  for (const name of TAB_NAMES) {
    await app.navigate('Tabs', { screen: name });
    await expectLoadedScreen(name);
  }
});
