import type { Connection } from '@yonkoma/domain/connections/schemas';

import type { FakeNetworks } from '../networks/fake-networks';
import type { SampleTeam } from './members';

function getConnectionInputs(networks: FakeNetworks) {
  return {
    mastodon: networks.feed_a.createAccount('emberlark'),
    kitefootMastodon: networks.feed_a.createAccount('kitefoot'),
    misskey: networks.feed_b.createAccount('emberlark'),
    line: networks.line.createAccount('Emberlark Coffee'),
    viber: networks.viber.createAccount('Emberlark Regulars'),
    twitch: networks.twitch_chat.createAccount('kitefootlive'),
    peertube: networks.video.createAccount('Emberlark Brew School'),
    instagram: { network: 'manual', preset: 'instagram', displayName: '@emberlark' },
    tiktok: { network: 'manual', preset: 'tiktok', displayName: '@kitefoot' },
  } as const;
}

export type ConnectionKey = keyof ReturnType<typeof getConnectionInputs>;
export type SampleConnections = Record<ConnectionKey, Connection>;

const POSTING_SLOTS = [1, 2, 3, 4, 5, 6].flatMap((weekday) =>
  ['09:30', '15:00'].map((time) => ({ weekday, time })),
);

export async function seedConnections(
  networks: FakeNetworks,
  team: SampleTeam,
): Promise<SampleConnections> {
  const { client } = team.members.mika;
  const connections = {} as SampleConnections;
  for (const [key, body] of Object.entries(getConnectionInputs(networks))) {
    connections[key as ConnectionKey] = await client.connections.create({
      params: { id: team.workspaceId },
      body,
    });
  }
  for (const { id } of [connections.mastodon, connections.misskey]) {
    await client.slots.replace({ params: { id }, body: { slots: POSTING_SLOTS } });
  }
  return connections;
}
