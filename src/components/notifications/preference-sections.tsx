import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import {
  type Channels,
  type NotificationTopic,
  notificationTopicSchema,
  type Preferences,
} from '@yonkoma/domain/notifications/schemas';

import { type IconName, Note, QueryBoundary, Row, Section, SwitchRow } from '@/components/ui';
import { useUpdatePreferencesMutation } from '@/hooks/mutation/notifications';
import { useNotificationPreferencesQuery } from '@/hooks/query/notifications';
import { useOfflineReason } from '@/hooks/use-offline-reason';

const TOPICS: Record<NotificationTopic, { label: MessageDescriptor; icon: IconName }> = {
  manualPosts: { label: msg`Time to post by hand`, icon: 'hand-left-outline' },
  reviewRequests: {
    label: msg({ message: 'Review requests', comment: 'Noun: versions submitted for review.' }),
    icon: 'eye-outline',
  },
  decisions: {
    label: msg({
      message: 'Review decisions',
      comment: 'Noun: approvals and requests for changes.',
    }),
    icon: 'checkmark-circle-outline',
  },
  comments: { label: msg`Comments`, icon: 'chatbubble-outline' },
  expiredConnections: { label: msg`Expired connections`, icon: 'link-outline' },
  expiringUploads: { label: msg`Expiring uploads`, icon: 'hourglass-outline' },
};

interface ChannelSectionProps {
  channel: keyof Channels;
  title: string;
  preferences: Preferences;
}

function ChannelSection({ channel, title, preferences }: ChannelSectionProps) {
  const { t } = useLingui();
  const offlineReason = useOfflineReason();
  const update = useUpdatePreferencesMutation();
  return (
    <Section title={title}>
      <Row icon="alert-circle-outline" title={t`Failed posts`} value={t`Always on`} />
      {notificationTopicSchema.options.map((topic) => (
        <SwitchRow
          key={topic}
          icon={TOPICS[topic].icon}
          title={t(TOPICS[topic].label)}
          accessibilityLabel={`${title}, ${t(TOPICS[topic].label)}`}
          accessibilityHint={offlineReason}
          isDisabled={offlineReason !== undefined}
          value={preferences[topic][channel]}
          onValueChange={(isOn) =>
            update.mutate({ [topic]: { ...preferences[topic], [channel]: isOn } })
          }
        />
      ))}
    </Section>
  );
}

export function PreferenceSections() {
  const { t } = useLingui();
  return (
    <QueryBoundary query={useNotificationPreferencesQuery()}>
      {(preferences) => (
        <>
          <ChannelSection channel="push" title={t`Push notifications`} preferences={preferences} />
          <ChannelSection channel="email" title={t`E-mail`} preferences={preferences} />
          <Note text={t`These choices apply to all your workspaces and phones.`} />
        </>
      )}
    </QueryBoundary>
  );
}
