import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';

import {
  Button,
  EmptyState,
  Footer,
  Header,
  Note,
  Panel,
  QueryBoundary,
  Row,
  Screen,
  ScrollArea,
  Section,
  showToast,
  SkeletonRows,
  Text,
  useConfirm,
} from '@/components/ui';
import { useDeviceServices } from '@/contexts/device-services';
import { useCreateFeedMutation, useRevokeFeedMutation } from '@/hooks/mutation/calendar';
import { useCalendarFeedQuery } from '@/hooks/query/calendar';
import { useCopyText } from '@/hooks/use-copy-text';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import { useDateFormat } from '@/i18n/use-date-format';

function FeedLink({ url }: { url: string }) {
  const { t } = useLingui();
  const services = useDeviceServices();
  const copyText = useCopyText();

  // An Android phone has no app for `webcal:` unless the user installed one.
  const subscribe = () =>
    services
      .openUrl(url.replace(/^https?:/, 'webcal:'))
      .catch(() => showToast(t`Copy the link and add it in your calendar app.`));

  return (
    <Section isPadded title={t`Your link`} detail={t`Shown only once`}>
      <Panel>
        <Text variant="meta" selectable>
          {url}
        </Text>
      </Panel>
      <Button label={t`Add to calendar`} icon="calendar-outline" onPress={() => void subscribe()} />
      <Button
        label={t`Copy link`}
        icon="copy-outline"
        variant="secondary"
        onPress={() => copyText(url)}
      />
    </Section>
  );
}

export function CalendarFeedScreen() {
  const { t } = useLingui();
  const confirm = useConfirm();
  const { formatDate } = useDateFormat();
  const offlineReason = useOfflineReason();
  const feedQuery = useCalendarFeedQuery();
  const createMutation = useCreateFeedMutation();
  const revokeMutation = useRevokeFeedMutation();
  const [url, setUrl] = useState<string>();
  const createdAt = feedQuery.data?.createdAt;
  const isOn = Boolean(url ?? createdAt);
  const isDisabled =
    offlineReason !== undefined || createMutation.isPending || revokeMutation.isPending;

  const createLink = () =>
    createMutation.mutate(undefined, { onSuccess: (feed) => setUrl(feed.url) });
  const revokeLink = () => revokeMutation.mutate(undefined, { onSuccess: () => setUrl(undefined) });

  async function confirmAndRun(label: string, action: () => void): Promise<void> {
    const message = t`Calendars that use the current link stop updating.`;
    if (await confirm({ title: label, message, confirmLabel: label, isDestructive: true }))
      action();
  }

  function renderFeed() {
    if (!isOn) {
      return (
        <EmptyState
          icon="calendar-outline"
          title={t`See the schedule in your calendar`}
          message={t`Subscribe with a private link in Apple Calendar, Google Calendar or Outlook.`}
        />
      );
    }
    const date = createdAt && formatDate(createdAt);
    return (
      <>
        {url && <FeedLink url={url} />}
        <Section>
          <Row
            icon="checkmark-circle-outline"
            title={t`The feed is on`}
            subtitle={date ? t`Created ${date}` : undefined}
          />
          <Row
            icon="refresh"
            title={t`Replace link`}
            isDisabled={isDisabled}
            onPress={() => void confirmAndRun(t`Replace link`, createLink)}
          />
          <Row
            icon="close-circle-outline"
            title={t`Turn off`}
            isDestructive
            isDisabled={isDisabled}
            onPress={() => void confirmAndRun(t`Turn off`, revokeLink)}
          />
        </Section>
        <Note
          text={
            offlineReason ??
            t`Anyone with the link can read the schedule. It stops when you leave the workspace.`
          }
        />
      </>
    );
  }

  return (
    <Screen>
      <Header title={t`Calendar feed`} />
      <ScrollArea onRefresh={feedQuery.refetch}>
        <QueryBoundary query={feedQuery} skeleton={<SkeletonRows rowCount={3} />}>
          {renderFeed}
        </QueryBoundary>
      </ScrollArea>
      {feedQuery.data && !isOn && (
        <Footer note={offlineReason}>
          <Button
            label={t`Create link`}
            icon="link-outline"
            isDisabled={offlineReason !== undefined}
            isLoading={createMutation.isPending}
            onPress={createLink}
          />
        </Footer>
      )}
    </Screen>
  );
}
