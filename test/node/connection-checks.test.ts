import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { startTemporaryServer } from '../../dev/temporary-server';
import { createNetworkTeam, NETWORKS } from '../support/network-posts';
import { connectAccount, getConnectionStatus } from '../support/publishing';

const MINUTES_PER_DAY = 24 * 60;

let server;
let networks;
let team;

beforeAll(async () => {
  server = await startTemporaryServer();
  networks = server.networks;
});
afterAll(() => server.close());
beforeEach(async () => {
  team = await createNetworkTeam(server);
});

describe('connection checks', () => {
  test.each(NETWORKS)(
    'a dead %s credential expires its connection within a day',
    async (network) => {
      const account = await connectAccount(server, team, network);
      networks[network].revokeAccount(account.name);
      await server.advanceClock(MINUTES_PER_DAY);
      expect(await getConnectionStatus(team, account)).toBe('expired');
    },
  );

  test('a Twitch token is validated within an hour', async () => {
    const account = await connectAccount(server, team, 'twitch_chat');
    networks.twitch_chat.revokeAccount(account.name);
    await server.advanceClock(60);
    expect(await getConnectionStatus(team, account)).toBe('expired');
  });

  test('an outage expires nothing', async () => {
    const account = await connectAccount(server, team);
    networks.feed_a.injectFault('unavailable', Infinity, 'read');
    await server.advanceClock(MINUTES_PER_DAY);
    expect(await getConnectionStatus(team, account)).toBe('active');
  });

  test("a server's new character limit is read", async () => {
    const { id } = await connectAccount(server, team);
    networks.feed_a.settings.maxCharacters = 1000;
    await server.advanceClock(MINUTES_PER_DAY);
    expect(await team.viewer.client.connections.get({ params: { id } })).toMatchObject({
      charLimit: 1000,
    });
  });

  test('an idle PeerTube connection outlives its first refresh token', async () => {
    const account = await connectAccount(server, team, 'video');
    await server.advanceClock(20 * MINUTES_PER_DAY);
    await server.advanceClock(20 * MINUTES_PER_DAY);
    expect(await getConnectionStatus(team, account)).toBe('active');
  });
});
