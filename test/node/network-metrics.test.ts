import { createCredentialStore } from '@yonkoma/server/connections/credential-store';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { LINE_GROUP } from '../../dev/networks/fake-line';
import { startTemporaryServer } from '../../dev/temporary-server';
import { createConnection } from '../support/fixtures';
import { createNetworkTeam, publishOnNetwork, scheduleOnAccount } from '../support/network-posts';
import { MINUTES_UNTIL_LAST_ATTEMPT } from '../support/publishing';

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

describe('metrics', () => {
  async function readMetrics(connection, version) {
    const { externalId } = await server.database
      .selectFrom('publish_jobs')
      .select('externalId')
      .where('versionId', '=', version.id)
      .executeTakeFirstOrThrow();
    const { dependencies } = server;
    const credentials = createCredentialStore(dependencies, connection.id);
    return dependencies.metricsReaders[connection.network].readMetrics(
      { externalId, publishedAt: version.scheduledAt },
      connection,
      credentials,
    );
  }

  test.each([
    ['feed_a', { reach: null, reactions: 20, clicks: null }],
    ['feed_b', { reach: null, reactions: 20, clicks: null }],
    ['video', { reach: 300, reactions: 20, clicks: null }],
    ['line', { reach: 300, reactions: null, clicks: 1 }],
  ])('%s reports only the numbers that it has', async (network, expectedMetrics) => {
    const { account, version } = await publishOnNetwork(server, team, network);
    account.listPosts()[0].metrics = { reach: 300, reactions: 20, clicks: 1 };
    expect(await readMetrics(account, version)).toEqual(expectedMetrics);
  });

  test.each(['feed_a', 'feed_b', 'video'])(
    'are null for a post that was deleted on %s',
    async (network) => {
      const { account, version } = await publishOnNetwork(server, team, network);
      networks[network].posts.pop();
      expect(await readMetrics(account, version)).toBeNull();
    },
  );

  test.each([undefined, LINE_GROUP.id])(
    'are found for a LINE post that a repeat confirmed (groupId: %s)',
    async (groupId) => {
      const connection = await createConnection(team, {
        ...networks.line.createAccount('Shop'),
        groupId,
      });
      const version = await scheduleOnAccount(server, team, connection);
      networks.line.injectFault('drop_after_accept');
      await server.advanceClock(MINUTES_UNTIL_LAST_ATTEMPT);
      networks.line.posts.at(-1).metrics.reach = 25;
      expect(await readMetrics(connection, version)).toMatchObject({ reach: 25 });
    },
  );
});
