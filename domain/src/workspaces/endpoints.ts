import type { EndpointGroup } from '../common/endpoint';
import { createPageSchema } from '../common/schemas';
import {
  createWorkspaceInputSchema,
  transferWorkspaceInputSchema,
  updateWorkspaceInputSchema,
  workspaceSchema,
} from './schemas';

export const workspaceEndpoints = {
  list: {
    method: 'GET',
    path: '/workspaces',
    summary: "List all of the caller's workspaces by name",
    access: 'account',
    response: createPageSchema(workspaceSchema),
  },
  create: {
    method: 'POST',
    path: '/workspaces',
    summary: 'Create a workspace that the caller owns',
    access: 'account',
    body: createWorkspaceInputSchema,
    response: workspaceSchema,
  },
  get: {
    method: 'GET',
    path: '/workspaces/:id',
    summary: 'Read a workspace',
    access: 'read',
    response: workspaceSchema,
  },
  update: {
    method: 'PATCH',
    path: '/workspaces/:id',
    summary: 'Change the name, language or time zone',
    access: 'manage',
    body: updateWorkspaceInputSchema,
    response: workspaceSchema,
  },
  transfer: {
    method: 'POST',
    path: '/workspaces/:id/transfer',
    summary: 'Make another member the owner; the caller becomes an editor',
    access: 'manage',
    body: transferWorkspaceInputSchema,
    response: workspaceSchema,
  },
  delete: {
    method: 'DELETE',
    path: '/workspaces/:id',
    summary: 'Delete a workspace with all of its content and media',
    access: 'manage',
  },
} as const satisfies EndpointGroup;
