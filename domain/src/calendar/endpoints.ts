import { z } from 'zod';

import type { EndpointGroup } from '../common/endpoint';
import { createPageSchema, instantSchema } from '../common/schemas';
import { calendarEntrySchema, calendarQuerySchema } from './schemas';

export const calendarEndpoints = {
  list: {
    method: 'GET',
    path: '/workspaces/:id/calendar',
    summary: 'List the scheduled and published versions of up to 62 days, earliest first, unpaged',
    access: 'read',
    query: calendarQuerySchema,
    response: createPageSchema(calendarEntrySchema),
  },
  getFeed: {
    method: 'GET',
    path: '/workspaces/:id/calendar-feed',
    summary: "Read when the caller's iCalendar feed was created; null when there is none",
    access: 'read',
    response: z.object({ createdAt: instantSchema.nullable() }),
  },
  createFeed: {
    method: 'POST',
    path: '/workspaces/:id/calendar-feed',
    summary: "Create the caller's iCalendar feed, revoking an earlier one; the URL is given once",
    access: 'read',
    response: z.object({ url: z.string() }),
  },
  revokeFeed: {
    method: 'DELETE',
    path: '/workspaces/:id/calendar-feed',
    summary: "Revoke the caller's iCalendar feed",
    access: 'read',
  },
} as const satisfies EndpointGroup;
