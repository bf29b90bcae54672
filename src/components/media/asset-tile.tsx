import { isAssetExpired } from '@yonkoma/domain/assets/expiry';
import type { Asset } from '@yonkoma/domain/assets/schemas';
import type { Instant } from '@yonkoma/domain/common/instants';
import { View } from 'react-native';

import { Icon, mergeClasses, Text, Touchable } from '@/components/ui';
import { useNumberFormat } from '@/i18n/use-number-format';

import { AssetCover } from './asset-cover';
import { getAssetStatus } from './asset-status';
import { MediaFrame } from './media-frame';
import { TileCaption } from './tile-caption';

/** A tile's state in a picker. A number is its position in the selection, from 1. */
export type TileSelection = number | 'unselected' | 'attached' | 'unavailable';

function SelectionMark({ selection }: { selection: Exclude<TileSelection, 'unavailable'> }) {
  const { formatNumber } = useNumberFormat();
  const isSelected = typeof selection === 'number';
  return (
    <>
      {isSelected && <View className="absolute inset-0 rounded-lg border-[3px] border-accent" />}
      <View
        className={mergeClasses(
          'absolute end-1.5 top-1.5 size-6 items-center justify-center rounded-full border-2 border-on-fill',
          isSelected ? 'bg-accent-fill' : 'bg-scrim',
        )}
      >
        {selection === 'attached' && <Icon name="checkmark" size={14} color="onFill" />}
        {isSelected && (
          <Text variant="tabLabel" weight="bold" color="onFill" allowFontScaling={false}>
            {formatNumber(selection)}
          </Text>
        )}
      </View>
    </>
  );
}

interface AssetTileProps {
  asset: Asset;
  now: Instant;
  onPress: () => void;
  selection?: TileSelection;
}

export function AssetTile({ asset, now, onPress, selection }: AssetTileProps) {
  const status = getAssetStatus(asset, now);
  const isDisabled = selection === 'attached' || selection === 'unavailable';
  return (
    <Touchable
      role={selection ? 'checkbox' : 'button'}
      aria-checked={
        selection ? typeof selection === 'number' || selection === 'attached' : undefined
      }
      accessibilityLabel={`${asset.name}, ${status.label}`}
      isDisabled={isDisabled}
      onPress={onPress}
    >
      <MediaFrame
        className={mergeClasses(
          'aspect-square',
          isAssetExpired(asset, now) && 'border border-dashed border-border-strong',
          isDisabled && 'opacity-50',
        )}
      >
        <AssetCover asset={asset} now={now} />
        {selection && selection !== 'unavailable' && <SelectionMark selection={selection} />}
      </MediaFrame>
      <TileCaption label={status.label} icon={status.icon} color={status.tone} />
    </Touchable>
  );
}
