import { csvEndpoints } from '@yonkoma/domain/csv/endpoints';
import type { FastifyInstance } from 'fastify';

import type { Dependencies } from '../dependencies';
import { addRoute } from '../http/add-route';
import { exportPosts, importPosts } from './service';

export function registerCsvRoutes(app: FastifyInstance, { database, clock }: Dependencies): void {
  addRoute(app, csvEndpoints.importPosts, ({ body, actor }) =>
    importPosts(database, body, actor, clock.now()),
  );
  addRoute(app, csvEndpoints.exportPosts, ({ params, query }) =>
    exportPosts(database, params.id, query),
  );
}
