import { approveInBrowser } from '../support/authorization';
import { createApprovedVersion } from '../support/fixtures';
import { postFile, readMediaFixture, uploadPhoto } from '../support/media';
import { findField, pressControl } from './support/controls';
import { expect, test } from './support/fixtures';

const ACCOUNT = 'everywhere';
/** Past the time that the schedule sheet suggests. */
const WAIT_MINUTES = 2 * 24 * 60;

/** The preview opens the network's page in a tab, then asks for the link that it returned to. */
async function continueInBrowser(page) {
  const authorizationRequest = page
    .context()
    .waitForEvent('request', (request) => /authorize|miauth/.test(request.url()));
  page.once('dialog', async (dialog) =>
    dialog.accept(await approveInBrowser((await authorizationRequest).url(), ACCOUNT)),
  );
  await pressControl(page, 'Continue in browser');
}

async function connectFeed(page, { serverUrl }) {
  await findField(page, 'Server address').fill(serverUrl);
  await continueInBrowser(page);
}

async function connectPeerTube(page, { serverUrl, username, password }) {
  await findField(page, 'Server address').fill(serverUrl);
  await findField(page, 'Username or e-mail').fill(username);
  await findField(page, 'Password').fill(password);
  await pressControl(page, 'Sign in');
  await pressControl(page, 'Connect');
}

async function connectViber(page, { accessToken }) {
  await findField(page, 'Access token').fill(accessToken);
  await pressControl(page, 'Connect');
}

async function connectLine(page, { channelId, channelSecret }) {
  await findField(page, 'Channel ID').fill(channelId);
  await findField(page, 'Channel secret').fill(channelSecret);
  await pressControl(page, 'Connect');
}

async function connectTwitch(page, { channelId }) {
  await findField(page, 'Channel ID').fill(channelId);
  await continueInBrowser(page);
}

const NETWORKS = [
  { network: 'feed_a', name: 'Mastodon', connect: connectFeed, mediaKinds: ['image'] },
  { network: 'feed_b', name: 'Misskey', connect: connectFeed, mediaKinds: ['image'] },
  { network: 'video', name: 'PeerTube', connect: connectPeerTube, mediaKinds: ['video'] },
  { network: 'viber', name: 'Viber', connect: connectViber, mediaKinds: ['image'] },
  { network: 'line', name: 'LINE', connect: connectLine, mediaKinds: ['image'] },
  { network: 'twitch_chat', name: 'Twitch', connect: connectTwitch, mediaKinds: [] },
];

async function uploadVideo(server, { workspaceId, editor }) {
  const url = `${server.url}/assets/upload?workspaceId=${workspaceId}`;
  return (
    await postFile(
      url,
      { authorization: `Bearer ${editor.token}` },
      await readMediaFixture('located.mp4'),
    )
  ).json();
}

test('each network is connected and scheduled in the app, and gets its post with media', async ({
  page,
  server,
  team,
  openApp,
}) => {
  test.slow();
  const { owner, workspaceId } = team;
  const assets = { image: await uploadPhoto(server, team), video: await uploadVideo(server, team) };
  const app = await openApp({ server, user: owner, workspaceId });
  await app.navigate('Connections');

  for (const { network, name, connect, mediaKinds } of NETWORKS) {
    await pressControl(page, 'Add connection');
    await pressControl(page, new RegExp(`^${name},`));
    await connect(page, await server.invoke(`networks.${network}.createAccount`, ACCOUNT));
    await expect(
      page.getByRole('button', { name: new RegExp(`^${name}, .*Active$`) }),
    ).toBeVisible();

    const { items } = await owner.client.connections.list({ params: { id: workspaceId } });
    const assetIds = mediaKinds.map((kind) => assets[kind].id);
    const version = await createApprovedVersion(team, {
      connectionId: items.at(-1).id,
      text: `Hello ${name}`,
      assetIds,
    });
    await app.navigate('VersionEditor', { versionId: version.id });
    await pressControl(page, 'Schedule');
    await pressControl(page, /^Schedule for /);
    await expect(page.getByRole('button', { name: 'Change time' })).toBeVisible();
    await pressControl(page, 'Back');
  }
  await app.advanceClock(WAIT_MINUTES);

  for (const { network, name, mediaKinds } of NETWORKS) {
    const posts = (await server.invoke(`networks.${network}.posts`)).filter(
      ({ account }) => account === ACCOUNT,
    );
    expect(posts.map(({ text }) => text).join('')).toBe(`Hello ${name}`);
    expect(posts.flatMap(({ media }) => media.map(({ kind }) => kind))).toEqual(mediaKinds);
  }
});
