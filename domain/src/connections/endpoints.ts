import { z } from 'zod';

import type { EndpointGroup } from '../common/endpoint';
import { createPageSchema } from '../common/schemas';
import { versionSummarySchema } from '../versions/schemas';
import {
  beginAuthorizationInputSchema,
  completeAuthorizationInputSchema,
  createConnectionInputSchema,
  credentialInputSchema,
  simulatedInputSchema,
  updateConnectionInputSchema,
} from './inputs';
import { authorizationSchema, connectionSchema } from './schemas';

export const connectionEndpoints = {
  list: {
    method: 'GET',
    path: '/workspaces/:id/connections',
    summary: 'List every connection, disconnected ones included, oldest first, on one page',
    access: 'read',
    response: createPageSchema(connectionSchema),
  },
  create: {
    method: 'POST',
    path: '/workspaces/:id/connections',
    summary: 'Verify and add a connection; an account that is already there is reconnected',
    access: 'manage',
    body: createConnectionInputSchema,
    response: connectionSchema,
  },
  createSimulated: {
    method: 'POST',
    path: '/workspaces/:id/simulated-connections',
    summary: 'Add a connection without a credential; only the demo accepts this',
    access: 'manage',
    body: simulatedInputSchema,
    response: connectionSchema,
  },
  beginAuthorization: {
    method: 'POST',
    path: '/workspaces/:id/authorizations',
    summary: 'Begin a browser authorization or a PeerTube sign-in',
    access: 'manage',
    body: beginAuthorizationInputSchema,
    response: authorizationSchema,
  },
  completeAuthorization: {
    method: 'POST',
    path: '/workspaces/:id/authorizations/complete',
    summary: 'Complete an authorization that the caller began; its state works once',
    access: 'manage',
    body: completeAuthorizationInputSchema,
    response: connectionSchema,
  },
  get: {
    method: 'GET',
    path: '/connections/:id',
    summary: 'Read a connection',
    access: 'read',
    response: connectionSchema,
  },
  update: {
    method: 'PATCH',
    path: '/connections/:id',
    summary: "Rename a connection, or change a custom destination's character limit",
    access: 'manage',
    body: updateConnectionInputSchema,
    response: connectionSchema,
  },
  reconnect: {
    method: 'POST',
    path: '/connections/:id/reconnect',
    summary: 'Reactivate a connection; an automatic one needs a credential for the same account',
    access: 'manage',
    body: z.object({ credentials: credentialInputSchema.optional() }),
    response: connectionSchema,
  },
  listScheduledVersions: {
    method: 'GET',
    path: '/connections/:id/scheduled-versions',
    summary: 'Count the scheduled versions that disconnecting affects, and list the next ones',
    access: 'read',
    response: z.object({ items: z.array(versionSummarySchema), totalCount: z.number() }),
  },
  disconnect: {
    method: 'POST',
    path: '/connections/:id/disconnect',
    summary: 'Delete the credential; the connection stays, as revoked, for its versions',
    access: 'manage',
    response: connectionSchema,
  },
} as const satisfies EndpointGroup;
