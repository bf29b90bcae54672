import type { Endpoint } from '@yonkoma/domain/common/endpoint';
import { DomainError } from '@yonkoma/domain/common/errors';
import { type Actor, requirePermission } from '@yonkoma/domain/common/permissions';
import { idInputSchema } from '@yonkoma/domain/common/schemas';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { Dependencies } from '../dependencies';
import { hashToken } from '../security/tokens';
import { createCallerFinder } from './callers';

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

/** The path's resource and `:id` or, on a path without an id, `?workspaceId=`. */
function getTarget(request: FastifyRequest): { id: string | null; resource?: string } {
  const { id } = request.params as { id?: string };
  const { workspaceId } = request.query as { workspaceId?: unknown };
  return {
    id: idInputSchema.safeParse(id ?? workspaceId).data ?? null,
    resource: id && request.routeOptions.url?.split('/')[1],
  };
}

function getTokenHash(request: FastifyRequest): string {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token)
    throw new DomainError('unauthenticated', 'authorization header must hold a bearer token');
  return hashToken(token);
}

/**
 * Checks each request against its route's `config.access` before the body is read. A route that
 * declares no access stops the server from starting.
 */
export function enforceAccess(
  app: FastifyInstance,
  dependencies: Pick<Dependencies, 'database' | 'clock'>,
): void {
  const findCaller = createCallerFinder(dependencies);
  app.decorateRequest('session');
  app.decorateRequest('actor');
  app.addHook('onRoute', ({ config, url, method }) => {
    if (!config?.access && method !== 'OPTIONS')
      throw new Error(`route must declare config.access (url=${url})`);
  });
  app.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === undefined || access === 'public') return;
    const tokenHash = getTokenHash(request);
    const { id, resource } = access === 'account' ? { id: null } : getTarget(request);
    const { userId, workspaceId, role } = (await findCaller({ tokenHash, id }, resource)) ?? {};
    if (!userId) throw new DomainError('unauthenticated', 'session token is unknown or expired');
    request.session = { userId, tokenHash };
    if (access === 'account') return;
    if (!workspaceId || !role) {
      throw new DomainError(
        'not_found',
        "resource does not exist in any of the caller's workspaces",
      );
    }
    requirePermission(role, access);
    request.actor = { userId, workspaceId, role };
  });
}
