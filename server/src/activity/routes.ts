import { activityEndpoints } from '@yonkoma/domain/activity/endpoints';
import type { FastifyInstance } from 'fastify';

import type { Dependencies } from '../dependencies';
import { addRoute } from '../http/add-route';
import { countUnhandledFailures, getActivityItem, listActivity } from './repository';
import { handleFailure } from './service';

export function registerActivityRoutes(app: FastifyInstance, { database }: Dependencies): void {
  addRoute(app, activityEndpoints.list, ({ params, query }) =>
    listActivity(database, params.id, query),
  );
  addRoute(app, activityEndpoints.countUnhandled, ({ params }) =>
    countUnhandledFailures(database, params.id),
  );
  addRoute(app, activityEndpoints.get, ({ params }) => getActivityItem(database, params.id));
  addRoute(app, activityEndpoints.handle, ({ params, actor }) =>
    handleFailure(database, params.id, actor),
  );
}
