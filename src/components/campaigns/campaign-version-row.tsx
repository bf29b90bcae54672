import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { getDestination } from '@yonkoma/domain/connections/schemas';
import type { VersionSummary } from '@yonkoma/domain/versions/schemas';
import { View } from 'react-native';

import { UnsentBadge } from '@/components/offline/unsent-badge';
import { DestinationIcon, IconLabel, Row, StatusChip, Text } from '@/components/ui';
import { useConnection } from '@/hooks/query/connections';
import { joinFacts } from '@/i18n/join-facts';
import { getDestinationName, STATUS_LABELS } from '@/i18n/labels';
import { useDateFormat } from '@/i18n/use-date-format';
import { useNumberFormat } from '@/i18n/use-number-format';

/** The fact that matters most in the version's current status. */
function useVersionDetail({
  status,
  scheduledAt,
  publishedAt,
  metrics,
  authorName,
  updatedAt,
}: VersionSummary): string {
  const { t } = useLingui();
  const { formatDay, formatDayTime, formatRelative } = useDateFormat();
  const { formatCompact } = useNumberFormat();
  switch (status) {
    case 'approved':
      return t`Ready to schedule`;
    case 'scheduled':
    case 'publishing':
    case 'failed':
      return formatDayTime(scheduledAt ?? updatedAt);
    case 'published': {
      const day = formatDay(publishedAt ?? updatedAt);
      if (typeof metrics?.reach !== 'number') return day;
      const reach = formatCompact(metrics.reach);
      return t({
        message: `${day} · Reach ${reach}`,
        comment: 'Reach is the number of people who saw a post.',
      });
    }
    default:
      return joinFacts([authorName, formatRelative(updatedAt)]);
  }
}

export function CampaignVersionRow({ version }: { version: VersionSummary }) {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { formatNumber } = useNumberFormat();
  const connection = useConnection(version.connectionId);
  const detail = useVersionDetail(version);
  const destination = connection ? getDestination(connection) : 'custom';
  const networkName = getDestinationName(destination);
  const title = destination === 'custom' && connection ? connection.displayName : networkName;
  return (
    <Row
      title={title}
      titleDetail={destination === 'custom' ? undefined : connection?.displayName}
      accessibilityLabel={[
        networkName,
        connection?.displayName,
        t(STATUS_LABELS[version.status]),
        detail,
      ]
        .filter(Boolean)
        .join(', ')}
      leading={<DestinationIcon destination={destination} />}
      subtitle={
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="meta" color="textTertiary" className="shrink">
            {detail}
          </Text>
          {version.commentCount > 0 && (
            <IconLabel icon="chatbubble-outline" label={formatNumber(version.commentCount)} />
          )}
          <UnsentBadge id={version.id} />
        </View>
      }
      trailing={<StatusChip status={version.status} />}
      onPress={() => navigation.navigate('VersionEditor', { versionId: version.id })}
    />
  );
}
