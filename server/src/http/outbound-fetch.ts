import { lookup } from 'node:dns';
import { isIP, type LookupFunction } from 'node:net';

import ipaddr from 'ipaddr.js';
import { Agent, buildConnector } from 'undici';

export type OutboundFetch = (url: string | URL, init?: RequestInit) => Promise<Response>;

/** The URL, or a redirect from it, is not HTTPS to a public address. */
export class AddressNotAllowedError extends Error {
  constructor(host: string) {
    super(`outbound requests must use HTTPS to a public address (host=${host})`);
    this.name = 'AddressNotAllowedError';
  }
}

const CONNECT_TIMEOUT_MS = 10_000;
const GLOBAL_IPV6_RANGE = ipaddr.parseCIDR('2000::/3');

export function isPublicAddress(address: string): boolean {
  const parsed = ipaddr.process(address);
  if (parsed.kind() === 'ipv6' && !parsed.match(GLOBAL_IPV6_RANGE)) return false;
  return parsed.range() === 'unicast';
}

/** Checking the addresses that the socket will use leaves DNS no chance to answer differently. */
const lookUpPublicAddress: LookupFunction = (hostname, options, callback) => {
  lookup(hostname, { ...options, all: true }, (error, addresses) => {
    if (error) return callback(error, []);
    const [first] = addresses;
    if (!first || !addresses.every(({ address }) => isPublicAddress(address))) {
      return callback(new AddressNotAllowedError(hostname), []);
    }
    return options.all ? callback(null, addresses) : callback(null, first.address, first.family);
  });
};

function createGuardedConnector(allowedHosts: string[]): buildConnector.connector {
  const exemptHosts = new Set(allowedHosts.map((host) => host.toLowerCase()));
  const connectToAny = buildConnector({ timeout: CONNECT_TIMEOUT_MS });
  const connectToPublic = buildConnector({
    timeout: CONNECT_TIMEOUT_MS,
    lookup: lookUpPublicAddress,
  });
  return (options, callback) => {
    const { hostname, protocol } = options;
    const isHttps = protocol === 'https:';
    const port = options.port || (isHttps ? '443' : '80');
    const host = isIP(hostname) === 6 ? `[${hostname}]:${port}` : `${hostname}:${port}`;
    if (exemptHosts.has(host)) return connectToAny(options, callback);
    // A socket skips `lookup` for an IP literal.
    const isPrivateLiteral = isIP(hostname) !== 0 && !isPublicAddress(hostname);
    if (!isHttps || isPrivateLiteral) return callback(new AddressNotAllowedError(host), null);
    return connectToPublic(options, callback);
  };
}

/**
 * A `fetch` for addresses that users give. Each connection, a redirect's included, must be HTTPS to
 * a public address or go to one of `allowedHosts` (`host:port`); otherwise the call rejects with
 * `AddressNotAllowedError`. The caller sets the timeout and limits how much of the reply it reads.
 */
export function createOutboundFetch(allowedHosts: string[]): OutboundFetch {
  const dispatcher = new Agent({ connect: createGuardedConnector(allowedHosts) });
  return async (url, init) => {
    const { protocol, host } = new URL(url);
    if (protocol !== 'https:' && protocol !== 'http:') throw new AddressNotAllowedError(host);
    try {
      // Node's typings describe the dispatcher of the undici version that Node bundles.
      return await fetch(url, { ...init, dispatcher } as unknown as RequestInit);
    } catch (error) {
      const isRefused = error instanceof Error && error.cause instanceof AddressNotAllowedError;
      throw isRefused ? error.cause : error;
    }
  };
}
