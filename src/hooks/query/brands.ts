import { skipToken, useQuery } from '@tanstack/react-query';
import type { Brand } from '@yonkoma/domain/brands/schemas';

import { useWorkspaceClient } from '@/contexts/clients';
import { useWorkspace } from '@/contexts/workspace';

export function useBrandsQuery() {
  const client = useWorkspaceClient();
  const { id } = useWorkspace();
  return useQuery({
    queryKey: ['brands', 'list', id],
    queryFn: async () => (await client.brands.list({ params: { id } })).items,
  });
}

/** Undefined while the brands load, and when there is no such brand. */
export function useBrand(brandId: string | null | undefined): Brand | undefined {
  return useBrandsQuery().data?.find(({ id }) => id === brandId);
}

export function useBrandDetailQuery(brandId: string | null) {
  const client = useWorkspaceClient();
  return useQuery({
    queryKey: ['brands', 'detail', brandId],
    queryFn: brandId === null ? skipToken : () => client.brands.get({ params: { id: brandId } }),
    // Its campaign count changes without an invalidation of brands.
    staleTime: 0,
  });
}
