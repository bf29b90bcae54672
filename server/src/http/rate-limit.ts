import rateLimit, { type FastifyRateLimitStore } from '@fastify/rate-limit';
import { DomainError } from '@yonkoma/domain/common/errors';
import {
  addMilliseconds,
  getMillisecondsBetween,
  MINUTE_MS,
} from '@yonkoma/domain/common/instants';
import type { FastifyContextConfig, FastifyInstance } from 'fastify';
import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';

import type { Dependencies } from '../dependencies';
import { hashToken } from '../security/tokens';

type RateLimitDependencies = Pick<Dependencies, 'config' | 'database' | 'clock'>;

const WINDOW_MS = 5 * MINUTE_MS;

/** Route config: each client address gets `config.rateLimitMaximum` requests per window. */
export const RATE_LIMITED = { rateLimit: {} } satisfies FastifyContextConfig;

/** The counters live in PostgreSQL, so that every API process shares them. */
async function countRequest({ database, clock }: RateLimitDependencies, key: string) {
  const now = clock.now();
  const isWindowOpen = sql`rate_limits."resetsAt" > ${now}`;
  const { requestCount, resetsAt } = await database
    .insertInto('rate_limits')
    // The key is hashed because it holds a network or e-mail address.
    .values({ key: hashToken(key), requestCount: 1, resetsAt: addMilliseconds(now, WINDOW_MS) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        requestCount: sql`case when ${isWindowOpen} then rate_limits."requestCount" + 1 else 1 end`,
        resetsAt: sql`case when ${isWindowOpen} then rate_limits."resetsAt" else excluded."resetsAt" end`,
      }),
    )
    .returning(['requestCount', 'resetsAt'])
    .executeTakeFirstOrThrow();
  return { current: requestCount, ttl: getMillisecondsBetween(now, resetsAt) };
}

/** Limits requests by a `key` of the caller's choice, whichever addresses they come from. */
export async function enforceRateLimit(
  dependencies: RateLimitDependencies,
  key: string,
): Promise<void> {
  const limit = dependencies.config.rateLimitMaximum;
  const { current, ttl } = await countRequest(dependencies, key);
  if (current > limit) {
    throw new DomainError('rate_limited', `too many requests (limit=${limit}, retryInMs=${ttl})`);
  }
}

/** An IPv6 subscriber controls a whole /64, so its addresses share one counter. */
export function getClientKey(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

export async function registerRateLimit(
  app: FastifyInstance,
  dependencies: RateLimitDependencies,
): Promise<void> {
  class DatabaseStore implements FastifyRateLimitStore {
    incr: FastifyRateLimitStore['incr'] = (key, callback) => {
      countRequest(dependencies, key).then((counter) => callback(null, counter), callback);
    };
    child = () => this;
  }
  await app.register(rateLimit, {
    global: false,
    max: dependencies.config.rateLimitMaximum,
    timeWindow: WINDOW_MS,
    store: DatabaseStore,
    keyGenerator: ({ method, routeOptions, ip }) =>
      `${method} ${routeOptions.url} ${getClientKey(ip)}`,
  });
}
