import { useLingui } from '@lingui/react/macro';
import type { Theme } from '@yonkoma/domain/accounts/schemas';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import {
  CheckMark,
  COMPACT_FONT_SCALE,
  InkMask,
  mergeClasses,
  Screentone,
  SectionHeader,
  Stamp,
  Text,
  Touchable,
  useIsNarrowScreen,
} from '@/components/ui';
import type { Slant } from '@/components/ui/manga/geometry';
import { playHaptic } from '@/theme/haptics';
import { useTheme } from '@/theme/theme';
import { ThemeScope } from '@/theme/theme-scope';

import { MangaPreview, StandardPreview } from './theme-previews';

interface ThemeOptionProps {
  label: string;
  description: string;
  isSelected: boolean;
  slant: Slant;
  onPress: () => void;
}

function ThemeOption({
  label,
  description,
  isSelected,
  slant,
  onPress,
  children,
}: PropsWithChildren<ThemeOptionProps>) {
  const { t } = useLingui();
  const { isManga } = useTheme();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <Touchable
      role="radio"
      accessibilityLabel={label}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      className={mergeClasses(
        'flex-1',
        !isManga && [
          'overflow-hidden rounded-xl border-[1.5px]',
          isSelected ? 'border-accent-text' : 'border-border',
        ],
      )}
    >
      <View
        aria-hidden
        className={mergeClasses('h-36 bg-surface', isManga && 'border-b-2 border-text')}
      >
        {children}
      </View>
      <View className="grow flex-row items-center gap-2 px-3 py-2.5">
        <View
          className={isNarrowScreen ? 'absolute -top-8 start-2 rounded-full bg-background' : ''}
        >
          <CheckMark isChecked={isSelected} />
        </View>
        <View className="flex-1">
          <Text
            variant="panelTitle"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {label}
          </Text>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {description}
          </Text>
        </View>
      </View>
      {isManga && <InkMask slant={slant} />}
      {isManga && isSelected && (
        <Stamp
          label={t({ message: 'In use', comment: 'Marks the selected theme.' })}
          className="absolute end-3 top-3"
        />
      )}
    </Touchable>
  );
}

/** The Theme section of Settings, with its own header. */
export function ThemePicker({
  value,
  onChange,
}: {
  value: Theme;
  onChange: (theme: Theme) => void;
}) {
  const { t } = useLingui();
  const { isManga } = useTheme();
  return (
    <View>
      <SectionHeader title={t`Theme`} />
      <View
        role="radiogroup"
        accessibilityLabel={t`Theme`}
        className={mergeClasses(
          'flex-row',
          isManga ? 'mx-3 mb-2' : 'gap-3 border-b border-border p-4',
        )}
      >
        <ThemeOption
          label={t`Standard`}
          description={t({ message: 'Light or dark', comment: 'Describes the standard theme.' })}
          isSelected={value === 'standard'}
          slant={{ end: 6 }}
          onPress={() => onChange('standard')}
        >
          {isManga && <Screentone />}
          <StandardPreview />
        </ThemeOption>
        <ThemeOption
          label={t`Manga`}
          description={t`Reads right to left`}
          isSelected={value === 'manga'}
          slant={{ start: 6 }}
          onPress={() => onChange('manga')}
        >
          <ThemeScope themeName="manga" direction="rtl" style={{ flex: 1 }}>
            <View className="flex-1 bg-background">
              <Screentone texture="focusLines" />
              <MangaPreview />
            </View>
          </ThemeScope>
        </ThemeOption>
      </View>
    </View>
  );
}
