import { teamEndpoints } from '@yonkoma/domain/team/endpoints';
import type { FastifyInstance } from 'fastify';

import type { Dependencies } from '../dependencies';
import { addRoute } from '../http/add-route';
import { RATE_LIMITED } from '../http/rate-limit';
import { acceptInvite } from './accept-invite';
import { createInvite, resendInvite, revokeInvite } from './invites';
import { changeRole, leaveWorkspace, removeMember } from './members';
import { listMembers, listPendingInvites } from './repository';

export function registerTeamRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  const { database, clock } = dependencies;
  addRoute(app, teamEndpoints.listMembers, async ({ actor }) => ({
    items: await listMembers(database, actor.workspaceId),
    nextCursor: null,
  }));
  addRoute(app, teamEndpoints.changeRole, ({ params, body, actor }) =>
    database
      .transaction()
      .execute((transaction) =>
        changeRole(transaction, { userId: params.userId, role: body.role }, actor, clock.now()),
      ),
  );
  addRoute(app, teamEndpoints.removeMember, ({ params, actor }) =>
    database
      .transaction()
      .execute((transaction) => removeMember(transaction, params.userId, actor, clock.now())),
  );
  addRoute(app, teamEndpoints.leave, ({ actor }) =>
    database
      .transaction()
      .execute((transaction) => leaveWorkspace(transaction, actor, clock.now())),
  );
  addRoute(app, teamEndpoints.listInvites, async ({ actor }) => ({
    items: await listPendingInvites(database, actor.workspaceId),
    nextCursor: null,
  }));
  addRoute(
    app,
    teamEndpoints.createInvite,
    ({ body, actor }) => createInvite(dependencies, body, actor),
    RATE_LIMITED,
  );
  addRoute(
    app,
    teamEndpoints.resendInvite,
    ({ params, actor }) => resendInvite(dependencies, params.id, actor),
    RATE_LIMITED,
  );
  addRoute(app, teamEndpoints.revokeInvite, ({ params, actor }) =>
    revokeInvite(dependencies, params.id, actor),
  );
  addRoute(
    app,
    teamEndpoints.acceptInvite,
    ({ body }, { session }) => acceptInvite(dependencies, body.token, session),
    RATE_LIMITED,
  );
}
