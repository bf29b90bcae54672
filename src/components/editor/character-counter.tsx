import { useLingui } from '@lingui/react/macro';
import { countText } from '@yonkoma/domain/text/count-text';
import type { DestinationRules } from '@yonkoma/domain/validation/destination-rules';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useStore } from 'zustand';

import { COMPACT_FONT_SCALE, Icon, Text } from '@/components/ui';
import { useNumberFormat } from '@/i18n/use-number-format';
import type { Draft } from '@/lib/editor/draft-store';
import { useTheme } from '@/theme/theme';

const RING_SIZE = 22;
const RING_WIDTH = 3;
const RING_RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

function ProgressRing({ ratio }: { ratio: number }) {
  const { colors, isManga } = useTheme();
  const circle = { cx: RING_SIZE / 2, cy: RING_SIZE / 2, r: RING_RADIUS, fill: 'none' };
  return (
    <View style={{ transform: [{ rotate: '-90deg' }] }}>
      <Svg width={RING_SIZE} height={RING_SIZE}>
        <Circle {...circle} stroke={colors.border} strokeWidth={isManga ? 1 : RING_WIDTH} />
        <Circle
          {...circle}
          stroke={isManga ? colors.text : colors.accent}
          strokeWidth={RING_WIDTH}
          strokeDasharray={[ratio * RING_LENGTH, RING_LENGTH]}
        />
      </Svg>
    </View>
  );
}

export function CharacterCounter({ draft, rules }: { draft: Draft; rules: DestinationRules }) {
  const { t } = useLingui();
  const { formatNumber } = useNumberFormat();
  const text = useStore(draft.store, (state) => state.content.text);
  const length = countText(text, rules.counting);
  const isOverLimit = length > rules.charLimit;
  const count = formatNumber(length);
  const limit = formatNumber(rules.charLimit);
  return (
    <View
      testID="character-counter"
      accessible
      accessibilityLabel={t`Length: ${count} of ${limit}`}
      className="flex-row items-center gap-2 ps-2"
    >
      <Text
        color={isOverLimit ? 'danger' : 'textTertiary'}
        isTabular
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={{ writingDirection: 'ltr' }}
      >
        <Text weight="semibold" color={isOverLimit ? 'danger' : 'text'}>{`\u200E${count}`}</Text>
        {` / ${limit}`}
      </Text>
      {isOverLimit ? (
        <Icon name="alert-circle" size={RING_SIZE} color="danger" />
      ) : (
        <ProgressRing ratio={length / rules.charLimit} />
      )}
    </View>
  );
}
