import type { Database } from '@yonkoma/server/database/database';

import type { FakeNetworks } from './networks/fake-networks';

/** The fakes take new ports at each start, while stored connections name the previous ones. */
export async function repointConnections(
  database: Database,
  networks: FakeNetworks,
  allowedHosts: string[],
): Promise<void> {
  const reachableUrls = allowedHosts.map((host) => `http://${host}`);
  for (const network of ['feed_a', 'feed_b', 'video'] as const) {
    await database
      .updateTable('connections')
      .set({ serverUrl: networks[network].url })
      .where('network', '=', network)
      .where('serverUrl', 'like', 'http://127.0.0.1:%')
      .where('serverUrl', 'not in', reachableUrls)
      .execute();
  }
}
