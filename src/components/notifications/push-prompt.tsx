import { useLingui } from '@lingui/react/macro';

import { Banner } from '@/components/ui';
import { useIsDemo } from '@/contexts/session';
import { useRequestPermissionMutation } from '@/hooks/mutation/notifications';
import { useConnectionsQuery } from '@/hooks/query/connections';
import { useNotificationPermissionQuery } from '@/hooks/query/notifications';

/** Shown once there are scheduled posts. The demo notifies only of those that are posted by hand. */
export function ScheduledPushPrompt({ posts }: { posts: { connectionId: string }[] }) {
  const isDemo = useIsDemo();
  const connections = useConnectionsQuery().data ?? [];
  const isManual = (connectionId: string) =>
    connections.some(({ id, network }) => id === connectionId && network === 'manual');
  return posts.some(({ connectionId }) => !isDemo || isManual(connectionId)) ? (
    <PushPrompt />
  ) : null;
}

/** Explains notifications before the phone asks. It shows until the user has answered. */
export function PushPrompt() {
  const { t } = useLingui();
  const isDemo = useIsDemo();
  const permission = useNotificationPermissionQuery().data;
  const request = useRequestPermissionMutation();
  if (permission !== 'undetermined') return null;
  return (
    <Banner
      icon="notifications-outline"
      message={
        isDemo
          ? t`Get a reminder when it’s time to post by hand.`
          : t`Get a notification when a post fails or needs you.`
      }
      action={{ label: t`Turn on`, isDisabled: request.isPending, onPress: () => request.mutate() }}
    />
  );
}
