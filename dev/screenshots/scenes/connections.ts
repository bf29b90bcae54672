import type { Destination } from '@yonkoma/domain/connections/schemas';

import { PEERTUBE_PASSWORD } from '../../networks/fake-peertube-oauth';
import type { ConnectionKey } from '../../seed/connections';
import type { Scene, SceneContext } from '../scene';

const CONNECTION_LIST = /^\/workspaces\/[^/]+\/connections$/;
const PREVIEW_TEXT =
  'Winter Ember is back tomorrow! Toffee, dark cherry and a little smoke. #coffee\nhttps://example.com/winter';

const openList = ({ navigate }: SceneContext) => navigate('Connections');

function createFormScene(name: string, destination: Destination, finish?: Scene['open']): Scene {
  return {
    name,
    async open(context) {
      await context.navigate('ConnectDestination', { destination });
      await finish?.(context);
    },
  };
}

function createDetailScene(name: string, key: ConnectionKey, label?: string): Scene {
  return {
    name,
    async open({ navigate, sample, press }) {
      await navigate('ConnectionDetail', { connectionId: sample.connections[key].id });
      if (label) await press(label);
    },
  };
}

async function signInToPeerTube({ server, fill, press }: SceneContext, username: string) {
  await fill('Server address', server.networks.video.url);
  await fill('Username or e-mail', username);
  await fill('Password', PEERTUBE_PASSWORD);
  await press('Sign in');
}

/** Previews a draft in a campaign of its own, which is deleted afterwards. */
function createPreviewScene(
  key: ConnectionKey,
  mediaKind: 'image' | 'video',
  mediaCount: number,
): Scene {
  let campaignId = '';
  return {
    name: `preview-${key}`,
    async open({ client, workspaceId, sample, getCampaignId, navigate, press }) {
      const params = { id: workspaceId };
      const { brandId } = await client.campaigns.get({
        params: { id: getCampaignId('Winter Ember launch') },
      });
      const { items } = await client.assets.list({
        params,
        query: { kind: mediaKind, brandId: brandId ?? undefined },
      });
      const ideaAssetIds = items.slice(0, mediaCount).map(({ id }) => id);
      const body = {
        name: 'Winter Ember',
        ideaTitle: 'Winter Ember is back',
        ideaBody: PREVIEW_TEXT,
        ideaAssetIds,
        brandId,
      };
      campaignId = (await client.campaigns.create({ params, body })).id;
      const version = await client.versions.create({
        params: { id: campaignId },
        body: { connectionId: sample.connections[key].id },
      });
      await navigate('VersionEditor', { versionId: version.id });
      await press('Preview');
    },
    cleanUp: ({ client }) => client.campaigns.delete({ params: { id: campaignId } }),
  };
}

export const scenes: Scene[] = [
  { name: 'list', open: openList },
  { name: 'add', open: ({ navigate }) => navigate('AddConnection') },
  createFormScene('mastodon', 'feed_a'),
  createFormScene('mastodon-wrong-token', 'feed_a', async ({ server, fill, press }) => {
    await press('Use an access token instead');
    await fill('Server address', server.networks.feed_a.url);
    await fill('Access token', 'wrong-token');
    await press('Connect');
  }),
  createFormScene('peertube-two-factor', 'video', (context) => {
    context.server.networks.video.twoFactorAccounts.add('kitefoot');
    return signInToPeerTube(context, 'kitefoot');
  }),
  createFormScene('peertube-channel', 'video', (context) =>
    signInToPeerTube(context, 'Emberlark Brew School'),
  ),
  createFormScene('line-group', 'line', ({ press }) => press('One group')),
  createFormScene('viber', 'viber'),
  createFormScene('custom', 'custom'),
  {
    name: 'reconnect',
    open: ({ navigate, sample }) =>
      navigate('AddConnection', { connectionId: sample.connections.twitch.id }),
  },
  createDetailScene('detail', 'mastodon'),
  createDetailScene('detail-expired', 'twitch'),
  createDetailScene('disconnect', 'line', 'Disconnect'),
  createDetailScene('edit', 'instagram', 'Edit connection'),
  {
    name: 'help',
    open: (context) => openList(context).then(() => context.press('About connections')),
  },
  { name: 'empty', session: 'demo', open: openList },
  { name: 'viewer', session: 'ines', open: openList },
  { name: 'forbidden', session: 'theo', open: ({ navigate }) => navigate('AddConnection') },
  { name: 'offline', open: (context) => openList(context).then(() => context.goOffline()) },
  { name: 'loading', intercept: [CONNECTION_LIST, 'loading'], open: openList },
  { name: 'error', intercept: [CONNECTION_LIST, 'internal_error'], open: openList },
  createPreviewScene('mastodon', 'image', 3),
  createPreviewScene('misskey', 'image', 1),
  createPreviewScene('line', 'image', 1),
  createPreviewScene('viber', 'image', 1),
  createPreviewScene('twitch', 'image', 0),
  createPreviewScene('peertube', 'video', 1),
  createPreviewScene('instagram', 'image', 2),
  createPreviewScene('tiktok', 'image', 1),
];
