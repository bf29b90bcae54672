import type { NetworkOptions } from '@yonkoma/server/publishers/network-clients';

import { startFakeLine } from './fake-line';
import { startFakeMastodon } from './fake-mastodon';
import { startFakeMisskey } from './fake-misskey';
import { startFakePeerTube } from './fake-peertube';
import { startFakeTwitch, TWITCH_APP } from './fake-twitch';
import { startFakeViber } from './fake-viber';

/**
 * Starts one fake per network on loopback, on `port` and the five after it, or else on free ports.
 * Connections store their server's address, so a database that outlives the fakes needs `port`.
 */
export async function startFakeNetworks({ port }: { port?: number } = {}) {
  const getPort = (index: number) => (port ? port + index : 0);
  const fakes = {
    feed_a: await startFakeMastodon(getPort(0)),
    feed_b: await startFakeMisskey(getPort(1)),
    video: await startFakePeerTube(getPort(2)),
    viber: await startFakeViber(getPort(3)),
    line: await startFakeLine(getPort(4)),
    twitch_chat: await startFakeTwitch(getPort(5)),
  };
  const networkOptions: NetworkOptions = {
    twitchApp: TWITCH_APP,
    serviceUrls: {
      viber: fakes.viber.url,
      line: fakes.line.url,
      twitchIdentity: fakes.twitch_chat.url,
      twitchApi: fakes.twitch_chat.url,
    },
  };
  return {
    ...fakes,
    networkOptions,
    allowedHosts: Object.values(fakes).map(({ host }) => host),
    async close() {
      await Promise.all(Object.values(fakes).map((fake) => fake.close()));
    },
  };
}

export type FakeNetworks = Awaited<ReturnType<typeof startFakeNetworks>>;
