import { z } from 'zod';

import type { EndpointGroup } from '../common/endpoint';
import { createPageSchema } from '../common/schemas';
import {
  completeJobInputSchema,
  jobCountsSchema,
  jobListQuerySchema,
  jobSummarySchema,
  publishJobSchema,
  resumeInputSchema,
} from './schemas';

export const jobEndpoints = {
  list: {
    method: 'GET',
    path: '/workspaces/:id/jobs',
    summary: 'List publish jobs: the upcoming group soonest first, any other list latest first',
    access: 'read',
    query: jobListQuerySchema,
    response: createPageSchema(jobSummarySchema),
  },
  getCounts: {
    method: 'GET',
    path: '/workspaces/:id/job-counts',
    summary: 'Count the jobs that need a user or are overdue, up to 100 each, and report a pause',
    access: 'read',
    response: jobCountsSchema,
  },
  getByVersion: {
    method: 'GET',
    path: '/versions/:id/job',
    summary: "Read a version's job, which is null until it is scheduled",
    access: 'read',
    response: z.object({ job: jobSummarySchema.nullable() }),
  },
  retry: {
    method: 'POST',
    path: '/jobs/:id/retry',
    summary: 'Run a failed job again at once',
    access: 'edit',
    response: publishJobSchema,
  },
  repost: {
    method: 'POST',
    path: '/jobs/:id/repost',
    summary: 'Post again after an unknown outcome',
    access: 'edit',
    response: publishJobSchema,
  },
  complete: {
    method: 'POST',
    path: '/jobs/:id/complete',
    summary: 'Mark a manual post, or one with an unknown outcome, as posted',
    access: 'edit',
    body: completeJobInputSchema,
    response: publishJobSchema,
  },
  retryAfterReconnect: {
    method: 'POST',
    path: '/connections/:id/retry-jobs',
    summary: "Retry a connection's jobs that failed with reconnect_required and are still valid",
    access: 'edit',
    response: z.object({ retriedCount: z.number() }),
  },
  pause: {
    method: 'POST',
    path: '/workspaces/:id/pause',
    summary: "Stop all of a workspace's publishing",
    access: 'edit',
  },
  resume: {
    method: 'POST',
    path: '/workspaces/:id/resume',
    summary: 'Resume publishing, and post or unschedule what fell due during the pause',
    access: 'manage',
    body: resumeInputSchema,
  },
} as const satisfies EndpointGroup;
