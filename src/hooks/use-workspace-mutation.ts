import {
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { hasErrorCode } from '@yonkoma/domain/common/errors';

import { showToast } from '@/components/ui';
import { useWorkspaceClient } from '@/contexts/clients';
import { getErrorMessage } from '@/i18n/errors';
import type { ResourceName, WorkspaceClient } from '@/lib/api/workspace-client';
import { invalidateResources } from '@/lib/query-client';

export interface WorkspaceMutationOptions<Input, Result, Cached> {
  mutationFn: (client: WorkspaceClient, input: Input) => Promise<Result>;
  /** Refetched after success and after failure, since a refusal often means stale data. */
  invalidates: ResourceName[];
  /** Rewrites the cached replies under `queryKey` before the request. A failure restores them. */
  optimisticUpdate?: { queryKey: QueryKey; apply: (cached: Cached, input: Input) => Cached };
  onSuccess?: (result: Result, input: Input) => unknown;
  /** Pass false when the screen shows the error itself. */
  showsErrorToast?: boolean;
}

export function useWorkspaceMutation<Input = void, Result = void, Cached = unknown>({
  mutationFn,
  invalidates,
  optimisticUpdate,
  onSuccess,
  showsErrorToast = true,
}: WorkspaceMutationOptions<Input, Result, Cached>): UseMutationResult<Result, Error, Input> {
  const client = useWorkspaceClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => mutationFn(client, input),
    async onMutate(input) {
      if (!optimisticUpdate) return [];
      const { queryKey, apply } = optimisticUpdate;
      await queryClient.cancelQueries({ queryKey });
      const snapshots = queryClient.getQueriesData<Cached>({ queryKey });
      queryClient.setQueriesData<Cached>({ queryKey }, (cached) => cached && apply(cached, input));
      return snapshots;
    },
    onSuccess: (result, input) => onSuccess?.(result, input),
    onError: (error, _input, snapshots = []) => {
      for (const [queryKey, cached] of snapshots) queryClient.setQueryData(queryKey, cached);
      // The member's role has changed, and the screens must stop offering this action.
      if (hasErrorCode(error, 'forbidden')) invalidateResources(queryClient, ['workspaces']);
      if (showsErrorToast) showToast(getErrorMessage(error), { tone: 'danger' });
    },
    onSettled: () => invalidateResources(queryClient, invalidates),
  });
}
