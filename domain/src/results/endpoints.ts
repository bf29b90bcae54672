import type { EndpointGroup } from '../common/endpoint';
import { createPageSchema } from '../common/schemas';
import { versionSchema } from '../versions/schemas';
import {
  campaignTopPostsQuerySchema,
  dailyResultsSchema,
  metricsInputSchema,
  periodResultsSchema,
  resultsQuerySchema,
  topPostSchema,
  topPostsQuerySchema,
} from './schemas';

export const resultEndpoints = {
  getForWorkspace: {
    method: 'GET',
    path: '/workspaces/:id/results',
    summary: 'Sum the metrics of the posts of the last days, by day and by connection',
    access: 'read',
    query: resultsQuerySchema,
    response: periodResultsSchema,
  },
  listTopPosts: {
    method: 'GET',
    path: '/workspaces/:id/top-posts',
    summary: 'List the posts of the last days with the highest value of a metric, unpaged',
    access: 'read',
    query: topPostsQuerySchema,
    response: createPageSchema(topPostSchema),
  },
  getForCampaign: {
    method: 'GET',
    path: '/campaigns/:id/results',
    summary: "Sum the metrics of a campaign's posts, by day and by connection",
    access: 'read',
    response: dailyResultsSchema,
  },
  listCampaignTopPosts: {
    method: 'GET',
    path: '/campaigns/:id/top-posts',
    summary: "List a campaign's posts with the highest value of a metric, unpaged",
    access: 'read',
    query: campaignTopPostsQuerySchema,
    response: createPageSchema(topPostSchema),
  },
  setMetrics: {
    method: 'PUT',
    path: '/versions/:id/metrics',
    summary: 'Type the metrics of a published manual post',
    access: 'edit',
    body: metricsInputSchema,
    response: versionSchema,
  },
} as const satisfies EndpointGroup;
