import type { NetworkOptions } from '@yonkoma/server/publishers/network-clients';

import { startFakeLine } from './fake-line';
import { startFakeMastodon } from './fake-mastodon';
import { startFakeMisskey } from './fake-misskey';
import { startFakePeerTube } from './fake-peertube';
import { startFakeTwitch, TWITCH_APP } from './fake-twitch';
import { startFakeViber } from './fake-viber';

/** Starts one fake per network, each on a free loopback port. */
export async function startFakeNetworks() {
  const fakes = {
    feed_a: await startFakeMastodon(),
    feed_b: await startFakeMisskey(),
    video: await startFakePeerTube(),
    viber: await startFakeViber(),
    line: await startFakeLine(),
    twitch_chat: await startFakeTwitch(),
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
