import type { EndpointGroup } from '../common/endpoint';
import { createPageSchema } from '../common/schemas';
import {
  campaignListQuerySchema,
  campaignSchema,
  campaignSummarySchema,
  createCampaignInputSchema,
  duplicateCampaignInputSchema,
  updateCampaignInputSchema,
} from './schemas';

export const campaignEndpoints = {
  list: {
    method: 'GET',
    path: '/workspaces/:id/campaigns',
    summary: 'List campaigns, newest first',
    access: 'read',
    query: campaignListQuerySchema,
    response: createPageSchema(campaignSummarySchema),
  },
  create: {
    method: 'POST',
    path: '/workspaces/:id/campaigns',
    summary: 'Create a campaign from an idea',
    access: 'edit',
    body: createCampaignInputSchema,
    response: campaignSchema,
  },
  get: {
    method: 'GET',
    path: '/campaigns/:id',
    summary: 'Read a campaign',
    access: 'read',
    response: campaignSchema,
  },
  update: {
    method: 'PATCH',
    path: '/campaigns/:id',
    summary: 'Edit a campaign; its versions stay as they are',
    access: 'edit',
    body: updateCampaignInputSchema,
    response: campaignSchema,
  },
  duplicate: {
    method: 'POST',
    path: '/campaigns/:id/duplicate',
    summary: 'Copy a campaign, with its versions as new drafts',
    access: 'edit',
    body: duplicateCampaignInputSchema,
    response: campaignSchema,
  },
  delete: {
    method: 'DELETE',
    path: '/campaigns/:id',
    summary: 'Delete a campaign with its versions, comments and pending jobs',
    access: 'edit',
  },
} as const satisfies EndpointGroup;
