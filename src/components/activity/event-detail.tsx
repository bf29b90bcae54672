import { useLingui } from '@lingui/react/macro';
import type { ActivityItem } from '@yonkoma/domain/activity/schemas';
import type { FailedAttempt } from '@yonkoma/domain/jobs/schemas';
import { View } from 'react-native';

import { Badge, Button, Footer, IconCircle, Row, ScrollArea, Section, Text } from '@/components/ui';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import { getFailureReason } from '@/i18n/failure-reasons';
import { useDateFormat } from '@/i18n/use-date-format';

import { EventFacts } from './event-facts';
import { FlagBadge } from './flag-badge';
import { useEventDescription } from './use-event-description';
import { useFailureButtons } from './use-failure-buttons';

function AttemptRow({ attempt, attemptNumber }: { attempt: FailedAttempt; attemptNumber: number }) {
  const { t } = useLingui();
  const time = useDateFormat().formatDayTime(attempt.at);
  return (
    <Row title={t(getFailureReason(attempt.code))} subtitle={t`Attempt ${attemptNumber} · ${time}`}>
      {attempt.networkMessage !== null && (
        <Text variant="meta" color="textSecondary" selectable className="pt-1">
          {attempt.networkMessage}
        </Text>
      )}
    </Row>
  );
}

interface EventDetailProps {
  event: ActivityItem;
  onRefresh: () => Promise<unknown>;
}

export function EventDetail({ event, onRefresh }: EventDetailProps) {
  const { t } = useLingui();
  const { formatDateTime } = useDateFormat();
  const offlineReason = useOfflineReason();
  const { icon, tone, title, handledText } = useEventDescription(event);
  const buttons = useFailureButtons(event);
  const { createdAt, deleteAfter, failedAttempts, job } = event;
  const isBeingRetried = !event.handled && job !== null && job.state !== 'failed';
  return (
    <>
      <ScrollArea onRefresh={onRefresh}>
        <Section isPadded>
          <View className="flex-row items-center gap-3">
            <IconCircle icon={icon} tone={tone} size={52} />
            <View className="flex-1">
              <Text role="heading" variant="title">
                {title}
              </Text>
              <Text color="textTertiary">{formatDateTime(createdAt)}</Text>
            </View>
          </View>
          {deleteAfter !== null && <FlagBadge deleteAfter={deleteAfter} />}
          {handledText !== undefined && (
            <Badge tone="success" icon="checkmark" label={handledText} className="self-start" />
          )}
          {isBeingRetried && (
            <Badge
              tone="progress"
              icon="refresh"
              label={t`Back in the queue`}
              className="self-start"
            />
          )}
        </Section>
        <EventFacts event={event} />
        {failedAttempts.length > 0 && (
          <Section
            title={t({ message: 'Attempts', comment: 'Attempts to publish a post.' })}
            detail={failedAttempts.length}
          >
            {failedAttempts.map((attempt, index) => (
              <AttemptRow key={index} attempt={attempt} attemptNumber={index + 1} />
            ))}
          </Section>
        )}
      </ScrollArea>
      <Footer note={buttons.length > 0 ? offlineReason : null}>
        {buttons.map((button, index) => (
          <Button key={button.label} variant={index === 0 ? 'primary' : 'outline'} {...button} />
        ))}
      </Footer>
    </>
  );
}
