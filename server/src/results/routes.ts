import { resultEndpoints } from '@yonkoma/domain/results/endpoints';
import type { FastifyInstance } from 'fastify';

import type { Dependencies } from '../dependencies';
import { addRoute } from '../http/add-route';
import { queryCampaignTopPosts } from './repository';
import {
  getCampaignResults,
  getPeriodResults,
  listPeriodTopPosts,
  saveTypedMetrics,
} from './service';

export function registerResultRoutes(
  app: FastifyInstance,
  { database, clock }: Dependencies,
): void {
  addRoute(app, resultEndpoints.getForWorkspace, ({ params, query }) =>
    getPeriodResults(database, params.id, query, clock.now()),
  );
  addRoute(app, resultEndpoints.listTopPosts, async ({ params, query }) => ({
    items: await listPeriodTopPosts(database, params.id, query, clock.now()),
    nextCursor: null,
  }));
  addRoute(app, resultEndpoints.getForCampaign, ({ params, actor }) =>
    getCampaignResults(database, actor.workspaceId, params.id),
  );
  addRoute(app, resultEndpoints.listCampaignTopPosts, async ({ params, query }) => ({
    items: await queryCampaignTopPosts(database, { ...query, campaignId: params.id }),
    nextCursor: null,
  }));
  addRoute(app, resultEndpoints.setMetrics, ({ params, body, actor }) =>
    database
      .transaction()
      .execute((transaction) => saveTypedMetrics(transaction, params.id, body, actor, clock.now())),
  );
}
