import { commentEndpoints } from '@yonkoma/domain/comments/endpoints';
import type { FastifyInstance } from 'fastify';

import type { Dependencies } from '../dependencies';
import { addRoute } from '../http/add-route';
import { listComments, setCommentResolved } from './repository';
import { insertComment } from './service';

export function registerCommentRoutes(
  app: FastifyInstance,
  { database, clock }: Dependencies,
): void {
  addRoute(app, commentEndpoints.list, ({ params, query }) =>
    listComments(database, params.id, query),
  );
  addRoute(app, commentEndpoints.create, ({ params, body, actor }) =>
    database
      .transaction()
      .execute((transaction) =>
        insertComment(transaction, params.id, body, { authorId: actor.userId }, clock.now()),
      ),
  );
  addRoute(app, commentEndpoints.update, ({ params, body }) =>
    setCommentResolved(database, params.id, body.resolved),
  );
}
