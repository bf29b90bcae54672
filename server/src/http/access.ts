import type { Endpoint } from '@yonkoma/domain/common/endpoint';
import { DomainError } from '@yonkoma/domain/common/errors';
import type { Instant } from '@yonkoma/domain/common/instants';
import { type Actor, type Permission, requirePermission } from '@yonkoma/domain/common/permissions';
import { idInputSchema } from '@yonkoma/domain/common/schemas';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { sql } from 'kysely';

import type { Database } from '../database/database';
import { prepareQuery } from '../database/prepared';
import type { Dependencies } from '../dependencies';
import { hashToken } from '../security/tokens';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Endpoint['access'];
  }
  interface FastifyRequest {
    /** Set unless the route's `access` is `public`. */
    session: { userId: string; tokenHash: string };
    /** Set when the route's `access` is a permission. */
    actor: Actor;
  }
}

type AccessDependencies = Pick<Dependencies, 'database' | 'clock'>;

/** The table behind a path's first segment. Each has `id` and `workspaceId` columns. */
const TABLE_BY_RESOURCE: Record<string, string> = {
  campaigns: 'campaigns',
  versions: 'versions',
  comments: 'comments',
  connections: 'connections',
  jobs: 'publish_jobs',
  activity: 'activity_events',
  assets: 'assets',
  brands: 'brands',
  products: 'products',
  invites: 'invites',
  'guest-reviews': 'guest_reviews',
};

interface SessionKey {
  tokenHash: string;
  now: Instant;
}

function selectSession(database: Database, { tokenHash, now }: SessionKey) {
  return database
    .selectFrom('sessions')
    .select('sessions.userId')
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now);
}

/** `id` names a row of `table` or, without a table, a workspace. */
function prepareMembershipQuery(table?: string) {
  return prepareQuery((database, key: SessionKey & { id: string | null }) => {
    const workspaceId = table
      ? sql<string>`(select "workspaceId" from ${sql.table(table)} where id = ${key.id})`
      : sql<string>`${key.id}::uuid`;
    return selectSession(database, key)
      .leftJoin('memberships', (join) =>
        join
          .onRef('memberships.userId', '=', 'sessions.userId')
          .on('memberships.workspaceId', '=', workspaceId),
      )
      .select(['memberships.workspaceId', 'memberships.role']);
  });
}

const querySession = prepareQuery(selectSession);
const queryMembershipByWorkspace = prepareMembershipQuery();
const membershipQueryByResource = new Map(
  Object.entries(TABLE_BY_RESOURCE).map(([resource, table]) => [
    resource,
    prepareMembershipQuery(table),
  ]),
);

/** Looks in the workspace of the path's `:id` or, on a path without one, of `?workspaceId=`. */
function queryMembership(database: Database, request: FastifyRequest, key: SessionKey) {
  const { id } = request.params as { id?: string };
  const { workspaceId } = request.query as { workspaceId?: unknown };
  const resource = id && request.routeOptions.url?.split('/')[1];
  const query = membershipQueryByResource.get(resource ?? '') ?? queryMembershipByWorkspace;
  return query(database, { ...key, id: idInputSchema.safeParse(id ?? workspaceId).data ?? null });
}

function getTokenHash(request: FastifyRequest): string {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token)
    throw new DomainError('unauthenticated', 'authorization header must hold a bearer token');
  return hashToken(token);
}

function createSessionError(): DomainError {
  return new DomainError('unauthenticated', 'session token is unknown or expired');
}

async function authenticate(
  { database, clock }: AccessDependencies,
  request: FastifyRequest,
): Promise<void> {
  const tokenHash = getTokenHash(request);
  const [session] = await querySession(database, { tokenHash, now: clock.now() });
  if (!session) throw createSessionError();
  request.session = { userId: session.userId, tokenHash };
}

async function authorize(
  { database, clock }: AccessDependencies,
  request: FastifyRequest,
  permission: Permission,
): Promise<void> {
  const tokenHash = getTokenHash(request);
  const [membership] = await queryMembership(database, request, { tokenHash, now: clock.now() });
  if (!membership) throw createSessionError();
  const { userId, workspaceId, role } = membership;
  if (!workspaceId || !role) {
    throw new DomainError('not_found', "resource does not exist in any of the caller's workspaces");
  }
  requirePermission(role, permission);
  request.session = { userId, tokenHash };
  request.actor = { userId, workspaceId, role };
}

/**
 * Checks each request against its route's `config.access` before the body is read. A route that
 * declares no access stops the server from starting.
 */
export function enforceAccess(app: FastifyInstance, dependencies: AccessDependencies): void {
  app.decorateRequest('session');
  app.decorateRequest('actor');
  app.addHook('onRoute', ({ config, url, method }) => {
    if (!config?.access && method !== 'OPTIONS')
      throw new Error(`route must declare config.access (url=${url})`);
  });
  app.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === undefined || access === 'public') return;
    if (access === 'account') return authenticate(dependencies, request);
    return authorize(dependencies, request, access);
  });
}
