import type { AutomaticNetwork } from '@yonkoma/domain/connections/schemas';

import type { OutboundFetch } from '../http/outbound-fetch';
import type { MetricsReader, Publisher } from './publisher';

// SKELETON
export interface NetworkClients {
  publishers: Record<AutomaticNetwork, Publisher>;
  /** Viber and Twitch report no metrics. */
  metricsReaders: Partial<Record<AutomaticNetwork, MetricsReader>>;
}

export interface NetworkOptions {
  twitchApp?: { clientId: string; clientSecret: string };
}

export function createNetworkClients(
  _outboundFetch: OutboundFetch,
  _options: NetworkOptions,
): NetworkClients {
  return { publishers: {} as NetworkClients['publishers'], metricsReaders: {} };
}
