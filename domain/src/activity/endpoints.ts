import { z } from 'zod';

import type { EndpointGroup } from '../common/endpoint';
import { createPageSchema } from '../common/schemas';
import { activityItemSchema, activityListQuerySchema } from './schemas';

export const activityEndpoints = {
  list: {
    method: 'GET',
    path: '/workspaces/:id/activity',
    summary: "List a workspace's events, newest first",
    access: 'read',
    query: activityListQuerySchema,
    response: createPageSchema(activityItemSchema),
  },
  countUnhandled: {
    method: 'GET',
    path: '/workspaces/:id/failure-count',
    summary: 'Count the failures that nobody has handled, up to 100',
    access: 'read',
    response: z.object({ unhandledCount: z.number() }),
  },
  get: {
    method: 'GET',
    path: '/activity/:id',
    summary: 'Read an event',
    access: 'read',
    response: activityItemSchema,
  },
  handle: {
    method: 'POST',
    path: '/activity/:id/handle',
    summary: 'Mark a failure handled, which also clears its flag',
    access: 'edit',
    response: activityItemSchema,
  },
} as const satisfies EndpointGroup;
