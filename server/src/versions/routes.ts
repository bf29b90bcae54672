import { requireFound } from '@yonkoma/domain/common/errors';
import { versionEndpoints } from '@yonkoma/domain/versions/endpoints';
import type { FastifyInstance } from 'fastify';

import type { Dependencies } from '../dependencies';
import { addRoute } from '../http/add-route';
import { findHistory, findVersion } from './repository';
import {
  createVersion,
  decideVersion,
  deleteVersion,
  scheduleVersion,
  submitVersion,
  unscheduleVersion,
  updateVersion,
} from './service';
import { countVersionsInReview, listVersionsByCampaign, listVersionsByStatus } from './summaries';

export function registerVersionRoutes(
  app: FastifyInstance,
  { database, clock }: Dependencies,
): void {
  addRoute(app, versionEndpoints.listByStatus, ({ params, query }) =>
    listVersionsByStatus(database, params.id, query),
  );
  addRoute(app, versionEndpoints.countInReview, ({ params }) =>
    countVersionsInReview(database, params.id),
  );
  addRoute(app, versionEndpoints.listByCampaign, ({ params, query }) =>
    listVersionsByCampaign(database, params.id, query),
  );
  addRoute(app, versionEndpoints.get, async ({ params }) =>
    requireFound(await findVersion(database, params.id), 'version'),
  );
  addRoute(app, versionEndpoints.getHistory, ({ params }) => findHistory(database, params.id));

  addRoute(app, versionEndpoints.create, ({ params, body, actor }) =>
    database
      .transaction()
      .execute((transaction) => createVersion(transaction, params.id, body, actor, clock.now())),
  );
  addRoute(app, versionEndpoints.update, ({ params, body, actor }) =>
    database
      .transaction()
      .execute((transaction) => updateVersion(transaction, params.id, body, actor, clock.now())),
  );
  addRoute(app, versionEndpoints.delete, ({ params, actor }) =>
    database
      .transaction()
      .execute((transaction) => deleteVersion(transaction, params.id, actor, clock.now())),
  );
  addRoute(app, versionEndpoints.submit, ({ params, actor }) =>
    database
      .transaction()
      .execute((transaction) => submitVersion(transaction, params.id, actor, clock.now())),
  );
  addRoute(app, versionEndpoints.decide, ({ params, body, actor }) =>
    database
      .transaction()
      .execute((transaction) => decideVersion(transaction, params.id, body, actor, clock.now())),
  );
  addRoute(app, versionEndpoints.schedule, ({ params, body, actor }) =>
    database
      .transaction()
      .execute((transaction) =>
        scheduleVersion(transaction, params.id, body.scheduledAt, actor, clock.now()),
      ),
  );
  addRoute(app, versionEndpoints.unschedule, ({ params, actor }) =>
    database
      .transaction()
      .execute((transaction) => unscheduleVersion(transaction, params.id, actor, clock.now())),
  );
}
