import { campaignEndpoints } from '@yonkoma/domain/campaigns/endpoints';
import type { FastifyInstance } from 'fastify';

import type { Dependencies } from '../dependencies';
import { addRoute } from '../http/add-route';
import { getCampaign, listCampaigns } from './repository';
import { createCampaign, deleteCampaign, duplicateCampaign, updateCampaign } from './service';

export function registerCampaignRoutes(
  app: FastifyInstance,
  { database, clock }: Dependencies,
): void {
  addRoute(app, campaignEndpoints.list, ({ params, query }) =>
    listCampaigns(database, params.id, query),
  );
  addRoute(app, campaignEndpoints.get, ({ params }) => getCampaign(database, params.id));
  addRoute(app, campaignEndpoints.create, ({ body, actor }) =>
    database
      .transaction()
      .execute((transaction) => createCampaign(transaction, body, actor, clock.now())),
  );
  addRoute(app, campaignEndpoints.update, ({ params, body, actor }) =>
    database
      .transaction()
      .execute((transaction) => updateCampaign(transaction, params.id, body, actor, clock.now())),
  );
  addRoute(app, campaignEndpoints.duplicate, ({ params, body, actor }) =>
    database
      .transaction()
      .execute((transaction) =>
        duplicateCampaign(transaction, params.id, body, actor, clock.now()),
      ),
  );
  addRoute(app, campaignEndpoints.delete, ({ params, actor }) =>
    database
      .transaction()
      .execute((transaction) => deleteCampaign(transaction, params.id, actor, clock.now())),
  );
}
