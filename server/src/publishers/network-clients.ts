import type { OutboundFetch } from '../http/outbound-fetch';

// SKELETON
export interface NetworkClients {
  publishers: object;
}

export interface NetworkOptions {
  twitchApp?: { clientId: string; clientSecret: string };
}

export function createNetworkClients(
  _outboundFetch: OutboundFetch,
  _options: NetworkOptions,
): NetworkClients {
  return { publishers: {} };
}
