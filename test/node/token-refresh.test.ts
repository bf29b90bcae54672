import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@yonkoma/domain/common/instants';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { startTemporaryServer } from '../../dev/temporary-server';
import { createNetworkTeam, scheduleOnAccount, scheduleOnNetwork } from '../support/network-posts';
import {
  getConnectionStatus,
  MINUTES_UNTIL_DUE,
  MINUTES_UNTIL_LAST_ATTEMPT,
} from '../support/publishing';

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

describe.each(['video', 'twitch_chat'])('token refresh on %s', (network) => {
  test('two posts that share a single-use refresh token refresh once', async () => {
    networks[network].settings.accessLifetimeMs = 5 * MINUTE_MS;
    const { account, version } = await scheduleOnNetwork(server, team, network);
    await scheduleOnAccount(server, team, account, { scheduledAt: version.scheduledAt });
    const tokenCount = networks[network].requestCounts.token;
    networks[network].setDelay(50);
    await server.advanceClock(MINUTES_UNTIL_DUE);
    expect(networks[network].requestCounts.token).toBe(tokenCount + 1);
    expect(account.listPosts()).toHaveLength(2);
    expect(await getConnectionStatus(team, account)).toBe('active');
  });

  test('a post two hours after a reconnect uses the new refresh token', async () => {
    networks[network].settings.accessLifetimeMs = HOUR_MS;
    const { account } = await scheduleOnNetwork(server, team, network, {
      scheduledAt: addMilliseconds(server.clock.now(), 2 * HOUR_MS),
    });
    networks[network].revokeAccount(account.name);
    const credentials = networks[network].createAccount(account.name);
    await team.owner.client.connections.reconnect({
      params: { id: account.id },
      body: { credentials },
    });
    await server.advanceClock(120);
    expect(account.listPosts()).toHaveLength(1);
  });

  test('a 503 from the token endpoint is retried and leaves the connection active', async () => {
    networks[network].settings.accessLifetimeMs = 5 * MINUTE_MS;
    const { account } = await scheduleOnNetwork(server, team, network);
    networks[network].injectFault('unavailable', 1, 'token');
    await server.advanceClock(MINUTES_UNTIL_LAST_ATTEMPT);
    expect(account.listPosts()).toHaveLength(1);
    expect(await getConnectionStatus(team, account)).toBe('active');
  });
});
