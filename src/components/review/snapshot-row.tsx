import { useLingui } from '@lingui/react/macro';
import type { Approval, Snapshot } from '@yonkoma/domain/versions/schemas';
import { View } from 'react-native';

import { Badge, IconCircle, Row, StatusChip, Text } from '@/components/ui';
import { joinFacts } from '@/i18n/join-facts';
import { useDateFormat } from '@/i18n/use-date-format';

interface SnapshotRowProps {
  snapshot: Snapshot;
  /** The decisions on the snapshot's revision. */
  approvals: Approval[];
  isCurrent: boolean;
  onPress: () => void;
}

export function SnapshotRow({ snapshot, approvals, isCurrent, onPress }: SnapshotRowProps) {
  const { t } = useLingui();
  const { formatDayTime } = useDateFormat();
  const isReplaced = snapshot.reason === 'conflict' || snapshot.reason === 'restore';
  return (
    <Row
      leading={
        <View className="self-start">
          <IconCircle
            icon={isReplaced ? 'git-branch-outline' : 'document-text-outline'}
            tone={isReplaced ? 'warning' : 'neutral'}
          />
        </View>
      }
      title={isReplaced ? t`Replaced by another edit` : t`Submitted for review`}
      subtitle={joinFacts([snapshot.authorName, formatDayTime(snapshot.createdAt)])}
      onPress={onPress}
    >
      <Text color="textSecondary" numberOfLines={3} className="mt-1">
        {snapshot.text}
      </Text>
      {approvals.map(({ id, decision, approverName }) => (
        <View key={id} className="mt-2 flex-row items-center gap-2">
          <StatusChip status={decision} />
          <Text variant="meta" color="textTertiary" numberOfLines={1} className="flex-1">
            {approverName}
          </Text>
        </View>
      ))}
      {isCurrent && <Badge label={t`Current text`} tone="info" className="mt-2 self-start" />}
    </Row>
  );
}
