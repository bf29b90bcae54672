import { lookup } from 'node:dns';
import { isIP, type LookupFunction } from 'node:net';

import ipaddr from 'ipaddr.js';
import { Agent, buildConnector, type Dispatcher } from 'undici';

export interface OutboundRequestInit extends RequestInit {
  /** Asked after DNS, connect and TLS, just before the first byte of the request is written. */
  canWrite?: () => boolean;
}

export type OutboundFetch = (url: string | URL, init?: OutboundRequestInit) => Promise<Response>;

/** The URL, or a redirect from it, is not HTTPS to a public address. */
export class AddressNotAllowedError extends Error {
  constructor(host: string) {
    super(`outbound requests must use HTTPS to a public address (host=${host})`);
    this.name = 'AddressNotAllowedError';
  }
}

/** `canWrite` returned false, so no byte of the request was written. */
export class WriteRefusedError extends Error {
  constructor(origin: string) {
    super(`canWrite refused the request (origin=${origin})`);
    this.name = 'WriteRefusedError';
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

/** undici calls `onRequestStart` on a connected socket, and writes nothing if it throws. */
function createWriteGuard(canWrite: () => boolean): Dispatcher.DispatcherComposeInterceptor {
  return (dispatch) => (options, handler) =>
    dispatch(options, {
      onRequestStart(controller, context) {
        if (!canWrite()) throw new WriteRefusedError(String(options.origin));
        handler.onRequestStart?.(controller, context);
      },
      onResponseStart: handler.onResponseStart?.bind(handler),
      onResponseData: handler.onResponseData?.bind(handler),
      onResponseEnd: handler.onResponseEnd?.bind(handler),
      onResponseError: handler.onResponseError?.bind(handler),
    });
}

/**
 * A `fetch` for addresses that users give. Each connection, a redirect's included, must be HTTPS to
 * a public address or go to one of `allowedHosts` (`host:port`); otherwise the call rejects with
 * `AddressNotAllowedError`. The caller sets the timeout and limits how much of the reply it reads.
 */
export function createOutboundFetch(allowedHosts: string[]): OutboundFetch {
  const agent = new Agent({ connect: createGuardedConnector(allowedHosts) });
  return async (url, { canWrite, ...init } = {}) => {
    const { protocol, host } = new URL(url);
    if (protocol !== 'https:' && protocol !== 'http:') throw new AddressNotAllowedError(host);
    const dispatcher = canWrite ? agent.compose(createWriteGuard(canWrite)) : agent;
    try {
      // Node's typings describe the dispatcher of the undici version that Node bundles.
      return await fetch(url, { ...init, dispatcher } as unknown as RequestInit);
    } catch (error) {
      const cause = error instanceof Error ? error.cause : undefined;
      const isRefused =
        cause instanceof AddressNotAllowedError || cause instanceof WriteRefusedError;
      throw isRefused ? cause : error;
    }
  };
}
