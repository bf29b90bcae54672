import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { getDestination } from '@yonkoma/domain/connections/schemas';
import type { VersionSummary } from '@yonkoma/domain/versions/schemas';
import { View } from 'react-native';

import { getConnectionTitle } from '@/components/editor/connection-title';
import { AssetThumbnail } from '@/components/media/asset-thumbnail';
import {
  Avatar,
  CheckMark,
  DestinationIcon,
  IconLabel,
  ListItem,
  StatusChip,
  Text,
} from '@/components/ui';
import { useConnection } from '@/hooks/query/connections';
import { joinFacts } from '@/i18n/join-facts';
import { STATUS_LABELS } from '@/i18n/labels';
import { useDateFormat } from '@/i18n/use-date-format';

interface ReviewRowProps {
  version: VersionSummary;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

export function ReviewRow({ version, isSelected, onPress, onLongPress }: ReviewRowProps) {
  const { t } = useLingui();
  const dateFormat = useDateFormat();
  const connection = useConnection(version.connectionId);
  const { campaignName, excerpt, authorName, commentCount, coverAssetId, status } = version;
  const connectionTitle = connection && getConnectionTitle(connection);
  const commentsLabel = plural({ count: commentCount }, { one: '# comment', other: '# comments' });
  const labelParts = [campaignName, connectionTitle, t(STATUS_LABELS[status]), authorName, excerpt];
  return (
    <ListItem
      accessibilityLabel={[...labelParts, commentCount > 0 && commentsLabel]
        .filter(Boolean)
        .join(', ')}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={onPress}
      onLongPress={onLongPress}
      className="flex-row items-start gap-3 py-3.5"
    >
      <View className="items-center gap-3">
        <DestinationIcon
          destination={connection ? getDestination(connection) : 'custom'}
          size={40}
        />
        {isSelected !== undefined && <CheckMark isChecked={isSelected} />}
      </View>
      <View className="flex-1 gap-1">
        <View className="flex-row items-center gap-2">
          <Text variant="rowTitle" numberOfLines={1} className="flex-1">
            {campaignName}
          </Text>
          <Text variant="meta" color="textTertiary">
            {dateFormat.formatAge(version.submittedAt ?? version.updatedAt)}
          </Text>
        </View>
        <View className="flex-row items-start gap-3">
          <Text color="textSecondary" numberOfLines={3} className="flex-1">
            {excerpt}
          </Text>
          {coverAssetId && <AssetThumbnail assetId={coverAssetId} size={58} />}
        </View>
        <View className="mt-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <View className="shrink flex-row items-center gap-2">
            {authorName && <Avatar name={authorName} id={version.authorId} size={22} />}
            <Text variant="meta" color="textTertiary" numberOfLines={1} className="shrink">
              {joinFacts([authorName, connectionTitle])}
            </Text>
            {commentCount > 0 && (
              <IconLabel icon="chatbubble-outline" label={String(commentCount)} />
            )}
          </View>
          <StatusChip status={status} />
        </View>
      </View>
    </ListItem>
  );
}
