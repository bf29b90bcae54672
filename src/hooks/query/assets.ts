import {
  type InfiniteData,
  type QueryClient,
  queryOptions,
  skipToken,
  useQueries,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Asset, AssetListQuery, AssetVariant } from '@yonkoma/domain/assets/schemas';
import { hasErrorCode } from '@yonkoma/domain/common/errors';
import type { Page } from '@yonkoma/domain/common/schemas';

import { useWorkspaceClient } from '@/contexts/clients';
import { useWorkspace } from '@/contexts/workspace';
import type { WorkspaceClient } from '@/lib/api/workspace-client';

import { usePagedQuery } from '../use-paged-query';

export type AssetFilter = Pick<AssetListQuery, 'brandId' | 'kind' | 'search'>;

/** A multiple of the grid's three columns. */
const PAGE_SIZE = 48;

export function useAssetsQuery(filter: AssetFilter) {
  const client = useWorkspaceClient();
  const { id } = useWorkspace();
  return usePagedQuery({
    queryKey: ['assets', 'list', id, filter],
    fetchPage: (cursor) =>
      client.assets.list({ params: { id }, query: { ...filter, cursor, limit: PAGE_SIZE } }),
    keepsPreviousItems: true,
  });
}

export const getAssetQueryKey = (assetId: string) => ['assets', 'detail', assetId] as const;

function findListedAsset(queryClient: QueryClient, assetId: string): Asset | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Asset>>>({ queryKey: ['assets', 'list'] })
    .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? [])
    .find(({ id }) => id === assetId);
}

/** Starts from the Library's copy, so that an asset just picked there is known at once, offline too. */
function getAssetQueryOptions(client: WorkspaceClient, queryClient: QueryClient, id: string) {
  return queryOptions({
    queryKey: getAssetQueryKey(id),
    queryFn: () => client.assets.get({ params: { id } }),
    initialData: () => findListedAsset(queryClient, id),
    initialDataUpdatedAt: 0,
  });
}

export function useAssetQuery(assetId: string) {
  return useQuery(getAssetQueryOptions(useWorkspaceClient(), useQueryClient(), assetId));
}

function combineAssets(results: UseQueryResult<Asset>[]) {
  const existingResults = results.filter(({ error }) => !hasErrorCode(error, 'not_found'));
  const loadedAssets = existingResults.flatMap(({ data }) => data ?? []);
  const isComplete = loadedAssets.length === existingResults.length;
  return {
    data: isComplete ? loadedAssets : undefined,
    isPending: results.some(({ isPending }) => isPending),
    error: existingResults.find(({ data, error }) => error && !data)?.error ?? null,
  };
}

/** `data` holds those of the assets that exist, in order, once the state of each is known. */
export function useAssetsByIdsQuery(assetIds: string[]) {
  const client = useWorkspaceClient();
  const queryClient = useQueryClient();
  return useQueries({
    queries: assetIds.map((id) => getAssetQueryOptions(client, queryClient, id)),
    combine: combineAssets,
  });
}

/** Returns a function that reads assets on demand, from the cache where it has them. */
export function useFetchAssets() {
  const client = useWorkspaceClient();
  const queryClient = useQueryClient();
  return (assetIds: string[]) =>
    Promise.all(
      assetIds.map((id) =>
        queryClient.ensureQueryData(getAssetQueryOptions(client, queryClient, id)),
      ),
    );
}

export function useAssetUsageQuery(assetId: string) {
  const client = useWorkspaceClient();
  return useQuery({
    queryKey: ['assets', 'usage', assetId],
    queryFn: () => client.assets.getUsage({ params: { id: assetId } }),
    // Edits of versions and ideas change it without invalidating assets.
    staleTime: 0,
  });
}

/** Resolves without a request, so a list can ask for one per row. */
export function useAssetSourceQuery(assetId: string | null, variant: AssetVariant) {
  const client = useWorkspaceClient();
  return useQuery({
    queryKey: ['assets', 'source', assetId, variant],
    queryFn: assetId === null ? skipToken : () => client.media.getSource(assetId, variant),
    // A refetch renders the image again, and the screens behind the top one hold hundreds.
    meta: { skipsNavigationRefetch: true },
  });
}
