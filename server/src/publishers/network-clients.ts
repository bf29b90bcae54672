import type { AutomaticNetwork } from '@yonkoma/domain/connections/schemas';

import type { OutboundFetch } from '../http/outbound-fetch';
import type { AuthorizableNetwork, Authorizer, Connector } from './connector';
import { createLineSignIn, readLineFailure } from './line/api';
import { createLineConnector } from './line/connector';
import { createLineMetricsReader, createLinePublisher } from './line/publisher';
import { readMastodonFailure } from './mastodon/api';
import { createMastodonAuthorizer, createMastodonConnector } from './mastodon/connector';
import { createMastodonMetricsReader, createMastodonPublisher } from './mastodon/publisher';
import { readMisskeyFailure } from './misskey/api';
import { createMisskeyAuthorizer, createMisskeyConnector } from './misskey/connector';
import { createMisskeyMetricsReader, createMisskeyPublisher } from './misskey/publisher';
import { createNetworkApi } from './network-api';
import { readPeerTubeFailure } from './peertube/api';
import { createPeerTubeAuthorizer, createPeerTubeConnector } from './peertube/connector';
import { createPeerTubeMetricsReader, createPeerTubePublisher } from './peertube/publisher';
import type { MetricsReader, Publisher } from './publisher';
import { createTransport } from './transport';
import { createTwitchClient, readTwitchFailure, type TwitchApp } from './twitch/api';
import { createTwitchAuthorizer, createTwitchConnector } from './twitch/connector';
import { createTwitchPublisher } from './twitch/publisher';
import { createViberClient, readViberFailure } from './viber/api';
import { createViberConnector } from './viber/connector';
import { createViberPublisher } from './viber/publisher';

export interface NetworkClients {
  publishers: Record<AutomaticNetwork, Publisher>;
  connectors: { [N in AutomaticNetwork]: Connector<N> };
  authorizers: { [N in AuthorizableNetwork]: Authorizer<N> };
  /** Viber and Twitch report no metrics. */
  metricsReaders: Partial<Record<AutomaticNetwork, MetricsReader>>;
}

/** The networks that have one address. For the others, each connection names its server. */
export const SERVICE_URLS = {
  viber: 'https://chatapi.viber.com',
  line: 'https://api.line.me',
  twitchIdentity: 'https://id.twitch.tv',
  twitchApi: 'https://api.twitch.tv',
};

export interface NetworkOptions {
  twitchApp?: TwitchApp;
  serviceUrls?: typeof SERVICE_URLS;
}

export function createNetworkClients(
  outboundFetch: OutboundFetch,
  { twitchApp, serviceUrls = SERVICE_URLS }: NetworkOptions,
): NetworkClients {
  const transport = createTransport(outboundFetch);
  const mastodon = createNetworkApi(transport, readMastodonFailure);
  const misskey = createNetworkApi(transport, readMisskeyFailure);
  const peerTube = createNetworkApi(transport, readPeerTubeFailure);
  const viber = createViberClient(createNetworkApi(transport, readViberFailure), serviceUrls.viber);
  const line = createLineSignIn(createNetworkApi(transport, readLineFailure), serviceUrls.line);
  const twitch = createTwitchClient(createNetworkApi(transport, readTwitchFailure), {
    app: twitchApp,
    identityUrl: serviceUrls.twitchIdentity,
    apiUrl: serviceUrls.twitchApi,
  });
  return {
    publishers: {
      feed_a: createMastodonPublisher(mastodon),
      feed_b: createMisskeyPublisher(misskey),
      video: createPeerTubePublisher(peerTube),
      viber: createViberPublisher(viber),
      line: createLinePublisher(line),
      twitch_chat: createTwitchPublisher(twitch),
    },
    connectors: {
      feed_a: createMastodonConnector(mastodon),
      feed_b: createMisskeyConnector(misskey),
      video: createPeerTubeConnector(peerTube),
      viber: createViberConnector(viber),
      line: createLineConnector(line),
      twitch_chat: createTwitchConnector(twitch),
    },
    authorizers: {
      feed_a: createMastodonAuthorizer(mastodon),
      feed_b: createMisskeyAuthorizer(misskey),
      video: createPeerTubeAuthorizer(peerTube),
      twitch_chat: createTwitchAuthorizer(twitch),
    },
    metricsReaders: {
      feed_a: createMastodonMetricsReader(mastodon),
      feed_b: createMisskeyMetricsReader(misskey),
      video: createPeerTubeMetricsReader(peerTube),
      line: createLineMetricsReader(line),
    },
  };
}
