import type {
  CreateBrandInput,
  CreateProductInput,
  UpdateBrandInput,
  UpdateProductInput,
} from '@yonkoma/domain/brands/schemas';

import { useWorkspace } from '@/contexts/workspace';

import { useWorkspaceMutation } from '../use-workspace-mutation';

export function useCreateBrandMutation() {
  const { id } = useWorkspace();
  return useWorkspaceMutation({
    mutationFn: (client, body: CreateBrandInput) => client.brands.create({ params: { id }, body }),
    invalidates: ['brands', 'activity'],
  });
}

export function useUpdateBrandMutation(id: string) {
  return useWorkspaceMutation({
    mutationFn: (client, body: UpdateBrandInput) => client.brands.update({ params: { id }, body }),
    invalidates: ['brands', 'assets', 'activity'],
  });
}

export function useDeleteBrandMutation(id: string) {
  return useWorkspaceMutation({
    mutationFn: (client) => client.brands.delete({ params: { id } }),
    invalidates: ['brands', 'assets', 'campaigns', 'versions', 'calendar', 'results', 'activity'],
  });
}

export function useCreateProductMutation(brandId: string) {
  return useWorkspaceMutation({
    mutationFn: (client, body: CreateProductInput) =>
      client.brands.createProduct({ params: { id: brandId }, body }),
    invalidates: ['brands', 'activity'],
  });
}

export function useUpdateProductMutation(id: string) {
  return useWorkspaceMutation({
    mutationFn: (client, body: UpdateProductInput) =>
      client.brands.updateProduct({ params: { id }, body }),
    invalidates: ['brands', 'assets', 'activity'],
  });
}

export function useDeleteProductMutation(id: string) {
  return useWorkspaceMutation({
    mutationFn: (client) => client.brands.deleteProduct({ params: { id } }),
    invalidates: ['brands', 'assets', 'activity'],
  });
}
