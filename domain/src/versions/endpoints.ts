import { z } from 'zod';

import type { EndpointGroup } from '../common/endpoint';
import { createPageSchema, instantInputSchema, pageQuerySchema } from '../common/schemas';
import {
  createVersionInputSchema,
  decisionInputSchema,
  versionEditInputSchema,
  versionListQuerySchema,
} from './inputs';
import { versionHistorySchema, versionSchema, versionSummarySchema } from './schemas';

export const versionEndpoints = {
  listByStatus: {
    method: 'GET',
    path: '/workspaces/:id/versions',
    summary: 'List the versions in one status, last edited first',
    access: 'read',
    query: versionListQuerySchema,
    response: createPageSchema(versionSummarySchema),
  },
  countInReview: {
    method: 'GET',
    path: '/workspaces/:id/review-counts',
    summary: 'Count the versions that wait for a reviewer or for their author, up to 100 each',
    access: 'read',
    response: z.object({ inReviewCount: z.number(), changesRequestedCount: z.number() }),
  },
  listByCampaign: {
    method: 'GET',
    path: '/campaigns/:id/versions',
    summary: "List a campaign's versions, oldest first",
    access: 'read',
    query: pageQuerySchema,
    response: createPageSchema(versionSummarySchema),
  },
  create: {
    method: 'POST',
    path: '/campaigns/:id/versions',
    summary: "Add a version that copies the idea's body and media",
    access: 'edit',
    body: createVersionInputSchema,
    response: versionSchema,
  },
  get: {
    method: 'GET',
    path: '/versions/:id',
    summary: 'Read a version',
    access: 'read',
    response: versionSchema,
  },
  update: {
    method: 'PATCH',
    path: '/versions/:id',
    summary: "Save a version's content or planned time",
    access: 'edit',
    body: versionEditInputSchema,
    response: z.object({ version: versionSchema, isServerCopyNewer: z.boolean() }),
  },
  delete: {
    method: 'DELETE',
    path: '/versions/:id',
    summary: 'Delete a version; a live post stays on its network',
    access: 'edit',
  },
  submit: {
    method: 'POST',
    path: '/versions/:id/submit',
    summary: 'Submit a version for review',
    access: 'edit',
    response: versionSchema,
  },
  decide: {
    method: 'POST',
    path: '/versions/:id/approvals',
    summary: 'Approve a revision or request changes',
    access: 'decide',
    body: decisionInputSchema,
    response: versionSchema,
  },
  schedule: {
    method: 'POST',
    path: '/versions/:id/schedule',
    summary: 'Schedule an approved version, or move a scheduled one',
    access: 'edit',
    body: z.object({ scheduledAt: instantInputSchema }),
    response: versionSchema,
  },
  unschedule: {
    method: 'POST',
    path: '/versions/:id/unschedule',
    summary: 'Cancel the job and return the version to approved',
    access: 'edit',
    response: versionSchema,
  },
  getHistory: {
    method: 'GET',
    path: '/versions/:id/history',
    summary: "Read a version's decisions and content snapshots",
    access: 'read',
    response: versionHistorySchema,
  },
} as const satisfies EndpointGroup;
