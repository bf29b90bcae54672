import { useLingui } from '@lingui/react/macro';
import type { Instant } from '@yonkoma/domain/common/instants';
import { View } from 'react-native';

import { COMPACT_FONT_SCALE, Icon, Panel, SectionHeader, Text, Touchable } from '@/components/ui';
import { useDateFormat } from '@/i18n/use-date-format';
import { playHaptic } from '@/theme/haptics';
import { useTheme } from '@/theme/theme';

interface SlotChoicesProps {
  instants: Instant[];
  value: Instant;
  onChange: (instant: Instant) => void;
}

export function SlotChoices({ instants, value, onChange }: SlotChoicesProps) {
  const { t } = useLingui();
  const { isManga } = useTheme();
  const { formatDay, formatTime, formatDayTime } = useDateFormat();
  return (
    <View className="gap-1 border-b border-border pb-4">
      <SectionHeader title={t`Next free slots`} variant="plain" />
      <View role="radiogroup" className={isManga ? 'flex-row gap-2 px-3' : 'flex-row gap-2 px-4'}>
        {instants.map((instant) => {
          const isSelected = instant === value;
          return (
            <Touchable
              key={instant}
              role="radio"
              aria-checked={isSelected}
              accessibilityLabel={formatDayTime(instant)}
              className="flex-1"
              onPress={() => {
                playHaptic('selection');
                onChange(instant);
              }}
            >
              <Panel variant="outline" isSelected={isSelected} className="grow justify-center py-2">
                <Text
                  variant="meta"
                  weight={isSelected ? 'semibold' : undefined}
                  color={isSelected ? 'accentText' : 'textTertiary'}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                >
                  {formatDay(instant)}
                </Text>
                <View className="flex-row items-center justify-between">
                  <Text
                    variant="title"
                    color={isSelected ? 'accentText' : 'text'}
                    maxFontSizeMultiplier={1}
                    isTabular
                  >
                    {formatTime(instant)}
                  </Text>
                  {isSelected && !isManga && (
                    <Icon name="checkmark-circle-outline" size={18} color="accentText" />
                  )}
                </View>
              </Panel>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
