import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { showToast } from '@/components/ui';
import { useWorkspaceClient } from '@/contexts/clients';
import { getErrorMessage } from '@/i18n/errors';
import type { ResourceName, WorkspaceClient } from '@/lib/api/workspace-client';
import { invalidateResources } from '@/lib/query-client';

export interface WorkspaceMutationOptions<Input, Result> {
  mutationFn: (client: WorkspaceClient, input: Input) => Promise<Result>;
  /** Refetched after success and after failure, since a refusal often means stale data. */
  invalidates: ResourceName[];
  onSuccess?: (result: Result, input: Input) => unknown;
  /** Pass false when the screen shows the error itself. */
  showsErrorToast?: boolean;
}

export function useWorkspaceMutation<Input = void, Result = void>({
  mutationFn,
  invalidates,
  onSuccess,
  showsErrorToast = true,
}: WorkspaceMutationOptions<Input, Result>): UseMutationResult<Result, Error, Input> {
  const client = useWorkspaceClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => mutationFn(client, input),
    onSuccess: (result, input) => onSuccess?.(result, input),
    onError: (error) => {
      if (showsErrorToast) showToast(getErrorMessage(error), { tone: 'danger' });
    },
    onSettled: () => invalidateResources(queryClient, invalidates),
  });
}
