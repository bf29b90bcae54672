import { createOutboundFetch } from '@yonkoma/server/http/outbound-fetch';
import { createNetworkClients } from '@yonkoma/server/publishers/network-clients';
import { pino } from 'pino';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { LINE_GROUP } from '../../dev/networks/fake-line';
import { PEERTUBE_TWO_FACTOR_CODE } from '../../dev/networks/fake-peertube-oauth';
import { startTemporaryServer } from '../../dev/temporary-server';
import { getErrorCode } from '../support/accounts';
import { approveInBrowser } from '../support/authorization';
import { addMember, createConnection, createTeam } from '../support/fixtures';
import { startLoopbackServer } from '../support/loopback-server';

const SECRET_FIELDS = {
  feed_a: 'accessToken',
  feed_b: 'accessToken',
  video: 'password',
  viber: 'accessToken',
  line: 'channelSecret',
  twitch_chat: 'accessToken',
};
const NETWORKS = Object.keys(SECRET_FIELDS);

const logLines = [];
let server;
let networks;
let team;
let connections;
let params;

beforeAll(async () => {
  const logger = pino({ level: 'trace' }, { write: (line) => logLines.push(line) });
  server = await startTemporaryServer({ overrideDependencies: () => ({ logger }) });
  networks = server.networks;
});
afterAll(() => server.close());
beforeEach(async () => {
  team = await createTeam(server);
  connections = team.owner.client.connections;
  params = { id: team.workspaceId };
});

const getRefusalCode = (body) => getErrorCode(createConnection(team, body));

describe.each(NETWORKS)('%s', (network) => {
  test('connects with a credential that the network accepts', async () => {
    const connection = await createConnection(team, networks[network].createAccount('emberlark'));
    expect(connection).toMatchObject({
      network,
      status: 'active',
      displayName: expect.stringContaining('emberlark'),
    });
  });

  test('refuses a wrong credential', async () => {
    const body = {
      ...networks[network].createAccount('emberlark'),
      [SECRET_FIELDS[network]]: 'wrong-credential',
    };
    expect(await getRefusalCode(body)).toBe('credentials_rejected');
  });

  test('keeps the credential out of replies, logs, events and plain rows', async () => {
    const body = networks[network].createAccount('emberlark');
    const connection = await createConnection(team, body);
    const rows = await server.database.selectFrom('connection_credentials').selectAll().execute();
    await connections.disconnect({ params: { id: connection.id } });
    const events = await team.owner.client.activity.list({ params, query: {} });
    expect(JSON.stringify([connection, rows, events, logLines])).not.toContain(
      body[SECRET_FIELDS[network]],
    );
  });
});

describe('a server address', () => {
  test.each([
    ['html_reply', 'server_not_recognized'],
    ['oversized_reply', 'server_not_recognized'],
    ['drop_before_accept', 'server_unreachable'],
    ['unavailable', 'server_unreachable'],
  ])('that gives %s is refused with %s', async (fault, expectedCode) => {
    networks.feed_a.injectFault(fault, 1, 'read');
    expect(await getRefusalCode(networks.feed_a.createAccount('emberlark'))).toBe(expectedCode);
  });

  test.each(['feed_a', 'feed_b', 'video'])(
    'of another kind of server is not taken for %s',
    async (network) => {
      const body = {
        ...networks[network].createAccount('emberlark'),
        serverUrl: networks.line.url,
      };
      expect(await getRefusalCode(body)).toBe('server_not_recognized');
    },
  );

  test('that is private is refused without a connection', async () => {
    const privateServer = await startLoopbackServer((_request, response) => response.end());
    const body = {
      network: 'feed_a',
      serverUrl: `https://${privateServer.host}`,
      accessToken: 'token',
    };
    expect(await getRefusalCode(body)).toBe('address_not_allowed');
    expect(privateServer.getConnectionCount()).toBe(0);
  });

  test('that is no URL is malformed', async () => {
    expect(
      await getRefusalCode({ network: 'feed_a', serverUrl: 'not a server', accessToken: 'token' }),
    ).toBe('invalid_request');
  });
});

test('a token that the server echoes is removed from its error', async () => {
  const echo = await startLoopbackServer((request, response) =>
    response.writeHead(400).end(JSON.stringify({ error: `Bad ${request.headers.authorization}` })),
  );
  const { connectors } = createNetworkClients(createOutboundFetch([echo.host]), {});
  const verification = connectors.feed_a.verify({
    serverUrl: echo.url,
    accessToken: 'secret-token',
  });
  await expect(verification).rejects.toMatchObject({ networkMessage: 'Bad Bearer …' });
});

test('limits are read from the server', async () => {
  const connection = await createConnection(team, networks.feed_b.createAccount('emberlark'));
  expect(connection).toMatchObject({
    charLimit: 3000,
    serverLimits: { maxVideoBytes: 30 * 1024 * 1024 },
  });
});

test('adding an account twice at once makes one connection', async () => {
  const add = () => createConnection(team, networks.feed_a.createAccount('emberlark'));
  const [first, second] = await Promise.all([add(), add()]);
  expect(second.id).toBe(first.id);
});

test('reconnecting with another account is refused', async () => {
  const { id } = await createConnection(team, networks.feed_a.createAccount('emberlark'));
  const request = connections.reconnect({
    params: { id },
    body: { credentials: networks.feed_a.createAccount('kitefoot') },
  });
  expect(await getErrorCode(request)).toBe('account_mismatch');
});

describe('browser authorization', () => {
  function begin(network, fields = {}, member = team) {
    const body = { network, serverUrl: networks[network].url, channelId: 'emberlark', ...fields };
    return member.owner.client.connections.beginAuthorization({
      params: { id: member.workspaceId },
      body,
    });
  }

  async function approve({ url }, account = 'emberlark') {
    return Object.fromEntries(new URL(await approveInBrowser(url, account)).searchParams);
  }

  async function authorize(network, account, fields = {}, member = team) {
    const body = await approve(await begin(network, fields, member), account);
    return member.owner.client.connections.completeAuthorization({
      params: { id: member.workspaceId },
      body,
    });
  }

  test.each(['feed_a', 'feed_b', 'twitch_chat'])('connects %s', async (network) => {
    expect(await authorize(network, 'emberlark')).toMatchObject({ network, status: 'active' });
  });

  test('returns to the app without a code when access is denied', async () => {
    const { url, state } = await begin('feed_a');
    expect(await approveInBrowser(url)).toBe(
      `yonkoma://connections/authorized?state=${state}&error=access_denied`,
    );
  });

  test('has a state that works once', async () => {
    const body = await approve(await begin('feed_a'));
    await connections.completeAuthorization({ params, body });
    expect(await getErrorCode(connections.completeAuthorization({ params, body }))).toBe(
      'authorization_expired',
    );
  });

  test('has a state that expires', async () => {
    const body = await approve(await begin('feed_a'));
    await server.advanceClock(16);
    expect(await getErrorCode(connections.completeAuthorization({ params, body }))).toBe(
      'authorization_expired',
    );
  });

  test('cannot be completed by the next owner of the workspace', async () => {
    const body = await approve(await begin('feed_a'));
    const nextOwner = await addMember(server, team.workspaceId, 'editor');
    await team.owner.client.workspaces.transfer({ params, body: { userId: nextOwner.id } });
    expect(
      await getErrorCode(nextOwner.client.connections.completeAuthorization({ params, body })),
    ).toBe('authorization_expired');
  });

  test('cannot be completed without the code that the browser brought back', async () => {
    const { state } = await approve(await begin('feed_b'));
    expect(
      await getErrorCode(
        connections.completeAuthorization({ params, body: { state, code: 'guess' } }),
      ),
    ).toBe('authorization_expired');
  });

  test("cannot reconnect another workspace's connection", async () => {
    const { id } = await createConnection(
      await createTeam(server),
      networks.feed_a.createAccount('emberlark'),
    );
    expect(await getErrorCode(begin('feed_a', { connectionId: id }))).toBe('not_found');
  });

  test('registers with a Mastodon server once', async () => {
    await begin('feed_a');
    await begin('feed_a');
    expect(networks.feed_a.apps.size).toBe(1);
  });

  test('registers again with a Mastodon server that deleted the app', async () => {
    await begin('feed_a');
    networks.feed_a.apps.clear();
    expect(await authorize('feed_a', 'emberlark')).toMatchObject({ status: 'active' });
  });

  test('connects a Twitch channel through its moderator', async () => {
    networks.twitch_chat.moderatedChannels.set('theo', ['emberlark']);
    expect(await authorize('twitch_chat', 'theo')).toMatchObject({ externalId: 'emberlark' });
  });

  test('refuses a Twitch account that does not moderate the channel', async () => {
    expect(await getErrorCode(authorize('twitch_chat', 'stranger'))).toBe('channel_not_found');
  });

  async function getProbeStatus({ serverUrl, accessToken }) {
    const headers = { authorization: `Bearer ${accessToken}` };
    return (await fetch(`${serverUrl}/api/v1/accounts/verify_credentials`, { headers })).status;
  }

  test('has its token revoked when the workspace is deleted', async () => {
    const probe = networks.feed_a.createAccount('deleted');
    const otherTeam = await createTeam(server);
    await authorize('feed_a', 'deleted', {}, otherTeam);
    await otherTeam.owner.client.workspaces.delete({ params: { id: otherTeam.workspaceId } });
    await server.waitUntilIdle();
    expect(await getProbeStatus(probe)).toBe(401);
  });

  test('has its token revoked only with the last connection to the account', async () => {
    const probe = networks.feed_a.createAccount('shared');
    const otherTeam = await createTeam(server);
    const first = await authorize('feed_a', 'shared');
    const second = await authorize('feed_a', 'shared', {}, otherTeam);

    await connections.disconnect({ params: { id: first.id } });
    expect(await getProbeStatus(probe)).toBe(200);
    await otherTeam.owner.client.connections.disconnect({ params: { id: second.id } });
    expect(await getProbeStatus(probe)).toBe(401);
  });
});

describe('PeerTube', () => {
  test.each([
    [undefined, 'two_factor_required'],
    ['000000', 'two_factor_invalid'],
    [PEERTUBE_TWO_FACTOR_CODE, null],
  ])('answers the two-factor code %s with the error %s', async (twoFactorCode, expectedCode) => {
    networks.video.twoFactorAccounts.add('guarded');
    expect(
      await getRefusalCode({ ...networks.video.createAccount('guarded'), twoFactorCode }),
    ).toBe(expectedCode);
  });

  test('connects the channel that the owner picks', async () => {
    const { state, channels } = await connections.beginAuthorization({
      params,
      body: networks.video.createAccount('Brew'),
    });
    const connection = await connections.completeAuthorization({
      params,
      body: { state, code: channels[1].id },
    });
    expect(connection.displayName).toBe('Brew Clips');
  });
});

describe('LINE', () => {
  test('names a group connection after the group', async () => {
    const connection = await createConnection(team, {
      ...networks.line.createAccount('Shop'),
      groupId: LINE_GROUP.id,
    });
    expect(connection.displayName).toBe(LINE_GROUP.name);
  });

  test('refuses a group that the account has not joined', async () => {
    expect(await getRefusalCode({ ...networks.line.createAccount('Shop'), groupId: 'C404' })).toBe(
      'channel_not_found',
    );
  });
});

describe('Viber', () => {
  test('is given a webhook that answers 200', async () => {
    await createConnection(team, networks.viber.createAccount('Regulars'));
    const response = await fetch(networks.viber.webhookByAccount.get('Regulars'), {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ event: 'webhook' }),
    });
    expect(response.status).toBe(200);
  });

  test('says so when it cannot reach the webhook', async ({ onTestFinished }) => {
    networks.viber.settings.reachesWebhook = false;
    onTestFinished(() => void (networks.viber.settings.reachesWebhook = true));
    expect(await getRefusalCode(networks.viber.createAccount('Regulars'))).toBe(
      'webhook_unreachable',
    );
  });

  test("refuses another channel's token", async () => {
    expect(
      await getRefusalCode({ ...networks.viber.createAccount('Regulars'), channelId: 'pa:1' }),
    ).toBe('channel_not_found');
  });
});
