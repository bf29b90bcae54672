import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import { showToast, useConfirm } from '@/components/ui';
import { useRetryAfterReconnectMutation } from '@/hooks/mutation/jobs';
import { useJobsQuery } from '@/hooks/query/jobs';

/** Returns a function that offers to retry the posts that failed with `reconnect_required`. */
export function useRetryOffer(connectionId: string): () => Promise<void> {
  const { t } = useLingui();
  const confirm = useConfirm();
  const jobsQuery = useJobsQuery('needs_user', connectionId);
  const retry = useRetryAfterReconnectMutation();

  return async () => {
    // A post can fail while the owner is signing in.
    const { data: jobs } = await jobsQuery.refetch();
    if (!jobs?.some(({ error }) => error === 'reconnect_required')) return;
    const isConfirmed = await confirm({
      title: t`Retry the posts that failed?`,
      message: t`Posts that were waiting for this connection go out now.`,
      confirmLabel: t`Retry`,
      cancelLabel: t`Not now`,
    });
    if (!isConfirmed) return;
    // The mutation shows its own error, and the connection is saved either way.
    const result = await retry.mutateAsync(connectionId).catch(() => null);
    if (!result) return;
    const count = result.retriedCount;
    showToast(plural(count, { one: 'Retrying # post', other: 'Retrying # posts' }));
  };
}
