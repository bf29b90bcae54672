import { csvEndpoints } from '@yonkoma/domain/csv/endpoints';
import type { FastifyInstance } from 'fastify';
import pLimit from 'p-limit';

import type { Dependencies } from '../dependencies';
import { addRoute } from '../http/add-route';
import { exportPosts, importPosts } from './service';

/** Each holds a database connection and its parsed rows for seconds, so further ones wait. */
const MAX_CONCURRENT_IMPORTS = 2;

export function registerCsvRoutes(app: FastifyInstance, { database, clock }: Dependencies): void {
  const limitImports = pLimit(MAX_CONCURRENT_IMPORTS);
  addRoute(app, csvEndpoints.importPosts, ({ body, actor }) =>
    limitImports(() => importPosts(database, body, actor, clock.now())),
  );
  addRoute(app, csvEndpoints.exportPosts, ({ params, query }) =>
    exportPosts(database, params.id, query),
  );
}
