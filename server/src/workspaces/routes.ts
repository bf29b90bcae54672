import { workspaceEndpoints } from '@yonkoma/domain/workspaces/endpoints';
import type { FastifyInstance } from 'fastify';

import type { Dependencies } from '../dependencies';
import { addRoute } from '../http/add-route';
import { deleteWorkspace } from './deletion';
import { getWorkspace, listWorkspaces } from './repository';
import { createWorkspace, transferWorkspace, updateWorkspace } from './service';

export function registerWorkspaceRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  const { database, clock } = dependencies;
  addRoute(app, workspaceEndpoints.list, async ({ userId }) => ({
    items: await listWorkspaces(database, userId),
    nextCursor: null,
  }));
  addRoute(app, workspaceEndpoints.create, ({ body, userId }) =>
    database
      .transaction()
      .execute((transaction) => createWorkspace(transaction, body, userId, clock.now())),
  );
  addRoute(app, workspaceEndpoints.get, ({ actor }) => getWorkspace(database, actor));
  addRoute(app, workspaceEndpoints.update, ({ body, actor }) =>
    database
      .transaction()
      .execute((transaction) => updateWorkspace(transaction, body, actor, clock.now())),
  );
  addRoute(app, workspaceEndpoints.transfer, ({ body, actor }) =>
    database
      .transaction()
      .execute((transaction) => transferWorkspace(transaction, body.userId, actor, clock.now())),
  );
  addRoute(app, workspaceEndpoints.delete, ({ actor }) =>
    database
      .transaction()
      .execute((transaction) => deleteWorkspace(transaction, actor, clock.now())),
  );
}
