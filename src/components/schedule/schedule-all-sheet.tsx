import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { Assignment } from '@yonkoma/domain/slots/schemas';

import { PostThumbnail, useDestination } from '@/components/calendar/post-thumbnail';
import {
  Badge,
  Button,
  EmptyState,
  Footer,
  IconLabel,
  QueryBoundary,
  Row,
  Sheet,
  type SheetProps,
  showToast,
  SkeletonRows,
} from '@/components/ui';
import { usePermission } from '@/contexts/workspace';
import { useScheduleAllMutation } from '@/hooks/mutation/slots';
import { useScheduleAllPreviewQuery } from '@/hooks/query/slots';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import { useDateFormat } from '@/i18n/use-date-format';
import { playHaptic } from '@/theme/haptics';

function AssignmentRow({ assignment, onLeave }: { assignment: Assignment; onLeave: () => void }) {
  const { t } = useLingui();
  const navigation = useNavigation();
  const canManage = usePermission('manage');
  const { formatDayTime } = useDateFormat();
  const { id, connectionId, outcome, scheduledAt } = assignment;
  const rowProps = {
    leading: <PostThumbnail post={assignment} />,
    title: useDestination(connectionId).description,
  };

  if (scheduledAt) {
    return (
      <Row
        {...rowProps}
        subtitle={outcome === 'slot' ? t`Next free slot` : t`Planned time`}
        trailing={<Badge tone="info" icon="time-outline" label={formatDayTime(scheduledAt)} />}
      />
    );
  }
  const reason = outcome === 'no_slot' ? t`Skipped: no posting slots` : t`Skipped: needs a fix`;
  const openRemedy = () => {
    onLeave();
    if (outcome === 'no_slot' && canManage) navigation.navigate('PostingSlots', { connectionId });
    else navigation.navigate('VersionEditor', { versionId: id });
  };
  return (
    <Row
      {...rowProps}
      accessibilityLabel={`${rowProps.title}, ${reason}`}
      subtitle={<IconLabel icon="warning-outline" color="warning" label={reason} />}
      onPress={openRemedy}
    />
  );
}

function listScheduledIds(assignments: Assignment[]): string[] {
  return assignments.filter(({ scheduledAt }) => scheduledAt !== null).map(({ id }) => id);
}

export function ScheduleAllSheet({
  campaignId,
  isOpen,
  onClose,
}: Pick<SheetProps, 'isOpen' | 'onClose'> & { campaignId: string }) {
  const { t } = useLingui();
  const offlineReason = useOfflineReason();
  const previewQuery = useScheduleAllPreviewQuery(campaignId, isOpen);
  const scheduleMutation = useScheduleAllMutation(campaignId);
  const versionIds = listScheduledIds(previewQuery.data ?? []);
  const postCount = versionIds.length;

  function reportSuccess({ assignments }: { assignments: Assignment[] }): void {
    const scheduledCount = listScheduledIds(assignments).length;
    playHaptic('success');
    showToast(plural(scheduledCount, { one: '# post scheduled', other: '# posts scheduled' }), {
      tone: 'success',
    });
    onClose();
  }

  const footer = postCount > 0 && (
    <Footer note={offlineReason}>
      <Button
        label={plural(postCount, { one: 'Schedule # post', other: 'Schedule # posts' })}
        isDisabled={offlineReason !== undefined}
        isLoading={scheduleMutation.isPending || previewQuery.isFetching}
        onPress={() => scheduleMutation.mutate(versionIds, { onSuccess: reportSuccess })}
      />
    </Footer>
  );

  return (
    <Sheet
      title={t({
        message: 'Schedule all approved',
        comment: 'All approved versions of a campaign.',
      })}
      isOpen={isOpen}
      onClose={onClose}
      footer={footer}
    >
      <QueryBoundary query={previewQuery} skeleton={<SkeletonRows rowCount={3} />}>
        {(assignments) =>
          assignments.length === 0 ? (
            <EmptyState
              icon="checkmark-done-outline"
              title={t`Nothing to schedule`}
              message={t`Approved versions appear here.`}
            />
          ) : (
            assignments.map((assignment) => (
              <AssignmentRow key={assignment.id} assignment={assignment} onLeave={onClose} />
            ))
          )
        }
      </QueryBoundary>
    </Sheet>
  );
}
