import { z } from 'zod';

import type { EndpointGroup } from '../common/endpoint';
import { MAX_PAGE_SIZE } from '../common/limits';
import { idInputSchema, instantSchema } from '../common/schemas';
import { assignmentSchema, slotListSchema } from './schemas';

const assignmentListSchema = z.object({ assignments: z.array(assignmentSchema) });

export const slotEndpoints = {
  list: {
    method: 'GET',
    path: '/connections/:id/slots',
    summary: "Read a connection's weekly posting slots",
    access: 'read',
    response: slotListSchema,
  },
  replace: {
    method: 'PUT',
    path: '/connections/:id/slots',
    summary: "Replace a connection's weekly posting slots",
    access: 'manage',
    body: slotListSchema,
    response: slotListSchema,
  },
  listFree: {
    method: 'GET',
    path: '/connections/:id/free-slots',
    summary: "List a connection's next 3 slots that no scheduled version occupies",
    access: 'read',
    response: z.object({ instants: z.array(instantSchema) }),
  },
  previewScheduleAll: {
    method: 'GET',
    path: '/campaigns/:id/schedule-all',
    summary: "Preview the times that a campaign's first 100 approved versions would get",
    access: 'edit',
    response: assignmentListSchema,
  },
  scheduleAll: {
    method: 'POST',
    path: '/campaigns/:id/schedule-all',
    summary: 'Schedule approved versions, each at its planned time or in the next free slot',
    access: 'edit',
    body: z.object({ versionIds: z.array(idInputSchema).min(1).max(MAX_PAGE_SIZE) }),
    response: assignmentListSchema,
  },
} as const satisfies EndpointGroup;
