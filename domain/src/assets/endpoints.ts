import type { EndpointGroup } from '../common/endpoint';
import { createPageSchema } from '../common/schemas';
import {
  addLinkInputSchema,
  assetListQuerySchema,
  assetSchema,
  assetUsageSchema,
  updateAssetInputSchema,
} from './schemas';

export const assetEndpoints = {
  list: {
    method: 'GET',
    path: '/workspaces/:id/assets',
    summary: 'List assets, newest first, and remove the files of expired uploads',
    access: 'read',
    query: assetListQuerySchema,
    response: createPageSchema(assetSchema),
  },
  addLink: {
    method: 'POST',
    path: '/workspaces/:id/assets',
    summary: 'Add a link as a reference; its content is never stored',
    access: 'edit',
    body: addLinkInputSchema,
    response: assetSchema,
  },
  get: {
    method: 'GET',
    path: '/assets/:id',
    summary: 'Read an asset',
    access: 'read',
    response: assetSchema,
  },
  getUsage: {
    method: 'GET',
    path: '/assets/:id/usage',
    summary: 'List the versions, ideas, logos and products that use an asset',
    access: 'read',
    response: assetUsageSchema,
  },
  update: {
    method: 'PATCH',
    path: '/assets/:id',
    summary: "Edit an asset's name, default alt text or brand",
    access: 'edit',
    body: updateAssetInputSchema,
    response: assetSchema,
  },
  checkLink: {
    method: 'POST',
    path: '/assets/:id/check',
    summary: "Request a link's source again and record whether it answers",
    access: 'edit',
    response: assetSchema,
  },
  delete: {
    method: 'DELETE',
    path: '/assets/:id',
    summary: 'Delete an asset and detach it from drafts, ideas, logos and products',
    access: 'edit',
  },
} as const satisfies EndpointGroup;
