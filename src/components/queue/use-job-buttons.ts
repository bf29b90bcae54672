import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ActivityItem } from '@yonkoma/domain/activity/schemas';
import { getJobActions, type JobAction } from '@yonkoma/domain/jobs/user-actions';

import { type ButtonProps, useConfirm } from '@/components/ui';
import { useActor } from '@/contexts/workspace';
import {
  useCompleteJobMutation,
  useRepostJobMutation,
  useRetryJobMutation,
} from '@/hooks/mutation/jobs';
import { useConnectionsQuery } from '@/hooks/query/connections';
import { useOfflineReason } from '@/hooks/use-offline-reason';

/** The buttons that the member's role may use on `job`. "Mark done" needs `onMarkDone`. */
export function useJobButtons(job: ActivityItem['job'], onMarkDone?: () => void): ButtonProps[] {
  const { t } = useLingui();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { role } = useActor();
  const offlineReason = useOfflineReason();
  const connections = useConnectionsQuery().data;
  const retry = useRetryJobMutation();
  const repost = useRepostJobMutation();
  const complete = useCompleteJobMutation();
  if (!job) return [];
  const { id, connectionId } = job;

  async function confirmPosted(): Promise<void> {
    const isConfirmed = await confirm({
      title: t`Did you find the post on the network?`,
      message: t`It won’t be sent again.`,
      confirmLabel: t`It was posted`,
    });
    if (isConfirmed) complete.mutate({ id });
  }

  async function confirmRepost(): Promise<void> {
    const isConfirmed = await confirm({
      title: t`Post again?`,
      message: t`Check the network first. If the post is there, it will appear twice.`,
      confirmLabel: t`Post again`,
    });
    if (isConfirmed) repost.mutate(id);
  }

  // A list reuses this hook's state for other rows, so a spinner is tied to the job's id.
  const onlineOnly = { isDisabled: offlineReason !== undefined, accessibilityHint: offlineReason };
  const buttons: Record<JobAction, ButtonProps | undefined> = {
    mark_done: onMarkDone && { label: t`Mark done`, variant: 'primary', onPress: onMarkDone },
    retry: {
      ...onlineOnly,
      label: t`Retry`,
      icon: 'refresh',
      isLoading: retry.isPending && retry.variables === id,
      onPress: () => retry.mutate(id),
    },
    reconnect: {
      ...onlineOnly,
      label: t`Reconnect`,
      onPress: () => navigation.navigate('AddConnection', { connectionId }),
    },
    confirm_posted: {
      ...onlineOnly,
      label: t`It was posted`,
      isLoading: complete.isPending && complete.variables.id === id,
      onPress: () => void confirmPosted(),
    },
    post_again: {
      ...onlineOnly,
      label: t`Post again`,
      isLoading: repost.isPending && repost.variables === id,
      onPress: () => void confirmRepost(),
    },
  };
  const status = connections?.find((connection) => connection.id === connectionId)?.status;
  return getJobActions(job, status ?? 'active', role).flatMap((action) => buttons[action] ?? []);
}
