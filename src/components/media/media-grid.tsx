import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { mergeClasses, Text, Touchable } from '@/components/ui';
import { useNow } from '@/hooks/use-now';
import { useNumberFormat } from '@/i18n/use-number-format';
import { useTheme } from '@/theme/theme';

import { AttachedCover } from './attached-cover';
import { MediaFrame } from './media-frame';

const VISIBLE_COUNT = 3;

interface MediaGridProps {
  assetIds: string[];
  altTexts?: Record<string, string>;
}

/** The first asset large and the next two beside it. Each opens the full-screen viewer. */
export function MediaGrid({ assetIds, altTexts }: MediaGridProps) {
  const { t } = useLingui();
  const { isManga } = useTheme();
  const { formatNumber } = useNumberFormat();
  const navigation = useNavigation();
  const now = useNow();
  const total = assetIds.length;
  if (total === 0) return null;

  const [firstCell, ...sideCells] = assetIds.slice(0, VISIBLE_COUNT).map((assetId, index) => {
    const position = index + 1;
    const hiddenCount = position === VISIBLE_COUNT ? total - VISIBLE_COUNT : 0;
    return (
      <Touchable
        key={assetId}
        accessibilityLabel={altTexts?.[assetId] || t`Media ${position} of ${total}`}
        onPress={() =>
          navigation.navigate('MediaViewer', { assetIds, initialIndex: index, altTexts })
        }
        className="flex-1 overflow-hidden bg-surface"
      >
        <AttachedCover assetId={assetId} now={now} isLarge={index === 0} />
        {hiddenCount > 0 && (
          <View className="absolute inset-0 items-center justify-center bg-scrim">
            <Text variant="title" color="onFill">{`+${formatNumber(hiddenCount)}`}</Text>
          </View>
        )}
      </Touchable>
    );
  });

  return (
    <MediaFrame
      className={mergeClasses(
        'w-full flex-row gap-0.5 rounded-xl',
        isManga ? 'border-[3px] bg-text' : 'bg-transparent',
      )}
      style={{ aspectRatio: total === 1 ? 16 / 9 : 9 / 4 }}
    >
      <View style={{ flex: total === 2 ? 1 : 2 }}>{firstCell}</View>
      {sideCells.length > 0 && <View className="flex-1 gap-0.5">{sideCells}</View>}
    </MediaFrame>
  );
}
