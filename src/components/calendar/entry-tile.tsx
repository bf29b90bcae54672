import type { CalendarEntry } from '@yonkoma/domain/calendar/schemas';
import { View } from 'react-native';

import { AssetImage } from '@/components/media/asset-image';
import { DestinationIcon, Icon, type IconName, mergeClasses, Text } from '@/components/ui';
import { STATUS_STYLES } from '@/constants/statuses';
import { useNumberFormat } from '@/i18n/use-number-format';
import { useTheme } from '@/theme/theme';
import { TONES } from '@/theme/tokens';

import { ExcerptTile, useDestination } from './post-thumbnail';

export const TILE_HEIGHT = 52;
const PICTURE_HEIGHT = 34;

interface EntryTileProps {
  entry: CalendarEntry;
  status?: CalendarEntry['status'];
  /** The number of other entries that the tile stands for. */
  otherCount?: number;
  icon?: IconName;
}

/** A post in the week: its picture above its network and status. It takes its parent's width. */
export function EntryTile({
  entry,
  status = entry.status,
  otherCount = 0,
  icon = STATUS_STYLES[status].icon,
}: EntryTileProps) {
  const { colors, isManga } = useTheme();
  const { formatCompact } = useNumberFormat();
  const { destination } = useDestination(entry.connectionId);
  const tone = TONES[STATUS_STYLES[status].tone];
  return (
    <View
      className={mergeClasses('overflow-hidden rounded-md', isManga && 'border-2 border-text')}
      style={{ height: TILE_HEIGHT, backgroundColor: colors[tone.fill], pointerEvents: 'none' }}
    >
      <View
        className="shrink overflow-hidden"
        style={{ height: isManga ? PICTURE_HEIGHT - 4 : PICTURE_HEIGHT }}
      >
        {entry.coverAssetId ? (
          <AssetImage assetId={entry.coverAssetId} />
        ) : (
          <ExcerptTile excerpt={entry.excerpt} height={PICTURE_HEIGHT + 1} />
        )}
      </View>
      <View className="flex-1 flex-row items-center justify-around">
        {otherCount > 0 ? (
          <Text
            variant="tabLabel"
            weight="bold"
            color={tone.text}
            allowFontScaling={false}
            numberOfLines={1}
            className="shrink"
          >
            {`+${formatCompact(otherCount, 1_000)}`}
          </Text>
        ) : (
          <DestinationIcon destination={destination} size={14} />
        )}
        <Icon name={icon} size={13} color={tone.text} />
      </View>
    </View>
  );
}
