import { useLingui } from '@lingui/react/macro';
import { NavigationRouteContext, useNavigation } from '@react-navigation/native';
import { createContext, type ReactNode, use, useState } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/theme/theme';
import { MIN_TARGET_SIZE } from '@/theme/tokens';

import { IconButton } from './button';
import { Icon } from './icon';
import { mergeClasses } from './merge-classes';
import { useIsTabScreen } from './screen';
import { COMPACT_FONT_SCALE, Text } from './text';
import { Touchable } from './touchable';
import { useIsNarrowScreen } from './use-is-narrow-screen';

/** Banners about the whole workspace, such as Offline, that every Header shows below itself. */
export const HeaderBannersContext = createContext<ReactNode>(null);

const MAX_LARGE_TITLE_LENGTH = 16;

interface HeaderProps {
  title: string;
  subtitle?: string | null;
  /** A small tile before the title. */
  titleIcon?: ReactNode;
  /** Makes the title a button with a chevron. */
  onTitlePress?: () => void;
  /** Replaces the back button, which every screen outside the tabs has. */
  start?: ReactNode;
  end?: ReactNode;
  /** Shows a close button in place of the back arrow. */
  isModal?: boolean;
  onBack?: () => void;
  /** Pass false when tabs, chips or a stage bar follow. */
  hasBorder?: boolean;
}

export function Header({
  title,
  subtitle,
  titleIcon,
  onTitlePress,
  start,
  end,
  isModal,
  onBack,
  hasBorder = true,
}: HeaderProps) {
  const { t } = useLingui();
  const { isManga } = useTheme();
  const navigation = useNavigation();
  const banners = use(HeaderBannersContext);
  const isTabScreen = useIsTabScreen();
  // `canGoBack` is also true for the first screen while another one covers it.
  const route = use(NavigationRouteContext);
  const isPushed = route && !isTabScreen && navigation.getState()?.routes[0]?.key !== route.key;
  // The start side copies the end side's width, which keeps the title centered where there is room.
  const [endWidth, setEndWidth] = useState(MIN_TARGET_SIZE);
  const isNarrowScreen = useIsNarrowScreen();
  const maxStartWidth = (isNarrowScreen ? 1 : 2) * MIN_TARGET_SIZE;
  const isTitleSmall = Boolean(subtitle) || isNarrowScreen || title.length > MAX_LARGE_TITLE_LENGTH;

  const backButton = (onBack !== undefined || isPushed) && (
    <IconButton
      icon={isModal ? 'close' : 'arrow-back'}
      accessibilityLabel={isModal ? t`Close` : t`Back`}
      onPress={onBack ?? (() => navigation.goBack())}
    />
  );
  const titleBlock = (
    <>
      <View className="max-w-full flex-row items-center gap-1.5">
        {titleIcon}
        <Text
          role="heading"
          variant={isTitleSmall ? 'header' : 'screenTitle'}
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          className="shrink"
        >
          {title}
        </Text>
        {onTitlePress && <Icon name="chevron-down" size={16} />}
      </View>
      {subtitle ? (
        <Text
          variant="caption"
          color="textTertiary"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          className="max-w-full"
        >
          {subtitle}
        </Text>
      ) : null}
    </>
  );

  return (
    <>
      <View
        className={mergeClasses(
          'min-h-12 flex-row items-center gap-1 px-1.5',
          isManga ? 'mb-0.5' : hasBorder && 'border-b border-border',
        )}
      >
        <View
          className="flex-row items-center"
          style={{ minWidth: Math.min(endWidth, maxStartWidth) }}
        >
          {start ?? backButton}
        </View>
        {onTitlePress ? (
          <Touchable
            accessibilityLabel={title}
            onPress={() => onTitlePress()}
            className="min-h-11 flex-1 items-center justify-center"
          >
            {titleBlock}
          </Touchable>
        ) : (
          <View className="flex-1 items-center">{titleBlock}</View>
        )}
        <View
          className="min-w-11 max-w-[45%] flex-row items-center justify-end"
          onLayout={({ nativeEvent }) => setEndWidth(nativeEvent.layout.width)}
        >
          {end}
        </View>
      </View>
      {banners}
    </>
  );
}
