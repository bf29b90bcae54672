import { assetEndpoints } from '@yonkoma/domain/assets/endpoints';
import type { FastifyInstance } from 'fastify';

import type { Dependencies } from '../dependencies';
import { addRoute } from '../http/add-route';
import { deleteAsset } from './deletion';
import { expireWorkspaceUploads } from './expiry';
import { registerFileRoutes } from './file-routes';
import { findAssetPage, getAsset } from './repository';
import { addLink, checkLink, updateAsset } from './service';
import { findAssetUsage } from './usage';

export async function registerAssetRoutes(
  app: FastifyInstance,
  dependencies: Dependencies,
): Promise<void> {
  const { database } = dependencies;
  addRoute(app, assetEndpoints.list, async ({ params, query }) => {
    if (query.cursor === undefined) await expireWorkspaceUploads(dependencies, params.id);
    return findAssetPage(database, params.id, query);
  });
  addRoute(app, assetEndpoints.get, ({ params, actor }) =>
    getAsset(database, actor.workspaceId, params.id),
  );
  addRoute(app, assetEndpoints.getUsage, ({ params }) => findAssetUsage(database, params.id));
  addRoute(app, assetEndpoints.addLink, ({ body, actor }) => addLink(dependencies, body, actor));
  addRoute(app, assetEndpoints.checkLink, ({ params, actor }) =>
    checkLink(dependencies, params.id, actor),
  );
  addRoute(app, assetEndpoints.update, ({ params, body, actor }) =>
    updateAsset(database, params.id, body, actor),
  );
  addRoute(app, assetEndpoints.delete, ({ params, actor }) =>
    deleteAsset(dependencies, params.id, actor),
  );
  await registerFileRoutes(app, dependencies);
}
