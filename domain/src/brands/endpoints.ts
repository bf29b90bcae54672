import type { EndpointGroup } from '../common/endpoint';
import { createPageSchema } from '../common/schemas';
import {
  brandDetailSchema,
  brandSchema,
  createBrandInputSchema,
  createProductInputSchema,
  productSchema,
  updateBrandInputSchema,
  updateProductInputSchema,
} from './schemas';

export const brandEndpoints = {
  list: {
    method: 'GET',
    path: '/workspaces/:id/brands',
    summary: 'List every brand in one page, oldest first',
    access: 'read',
    response: createPageSchema(brandSchema),
  },
  create: {
    method: 'POST',
    path: '/workspaces/:id/brands',
    summary: 'Create a brand',
    access: 'manage',
    body: createBrandInputSchema,
    response: brandSchema,
  },
  get: {
    method: 'GET',
    path: '/brands/:id',
    summary: 'Read a brand with its products',
    access: 'read',
    response: brandDetailSchema,
  },
  update: {
    method: 'PATCH',
    path: '/brands/:id',
    summary: "Edit a brand's name or kit",
    access: 'manage',
    body: updateBrandInputSchema,
    response: brandSchema,
  },
  delete: {
    method: 'DELETE',
    path: '/brands/:id',
    summary: 'Delete a brand with its products, and unlink its campaigns and assets',
    access: 'manage',
  },
  createProduct: {
    method: 'POST',
    path: '/brands/:id/products',
    summary: 'Add a product to a brand',
    access: 'manage',
    body: createProductInputSchema,
    response: productSchema,
  },
  updateProduct: {
    method: 'PATCH',
    path: '/products/:id',
    summary: 'Edit a product',
    access: 'manage',
    body: updateProductInputSchema,
    response: productSchema,
  },
  deleteProduct: {
    method: 'DELETE',
    path: '/products/:id',
    summary: 'Delete a product; its assets stay in the Library',
    access: 'manage',
  },
} as const satisfies EndpointGroup;
