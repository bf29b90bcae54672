import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { Icon, InkFrame, mergeClasses, Text, Touchable, useIsNarrowScreen } from '@/components/ui';
import type { Slant } from '@/components/ui/manga/geometry';
import { getSlotSlant } from '@/components/ui/top-tabs';
import { usePermission } from '@/contexts/workspace';
import { playHaptic } from '@/theme/haptics';
import { useTheme } from '@/theme/theme';
import { CONTROL_BORDER_WIDTH } from '@/theme/tokens';

const TABS = {
  Campaigns: { label: msg`Campaigns`, icon: 'albums-outline' },
  Calendar: { label: msg`Calendar`, icon: 'calendar-clear-outline' },
  Publish: {
    label: msg({
      message: 'Publish',
      comment: 'The tab with the review inbox, the queue and results.',
    }),
    icon: 'paper-plane-outline',
  },
  Workspace: { label: msg`Workspace`, icon: 'briefcase-outline' },
} as const;
type TabName = keyof typeof TABS;

const COMPOSER_INDEX = 2;

interface SlotProps {
  slant: Slant;
  onPress: () => void;
}

function TabSlot({
  name,
  isSelected,
  slant,
  onPress,
}: SlotProps & { name: TabName; isSelected: boolean }) {
  const { t } = useLingui();
  const { isManga } = useTheme();
  const label = t(TABS[name].label);
  const mangaColor = isSelected ? 'background' : 'text';
  const standardColor = isSelected ? 'accentText' : 'textTertiary';
  const color = isManga ? mangaColor : standardColor;
  return (
    <Touchable
      role="tab"
      accessibilityLabel={label}
      aria-selected={isSelected}
      onPress={onPress}
      className={mergeClasses(
        'items-center justify-center gap-0.5',
        // Equal widths would leave a long label no room inside its frame.
        isManga ? 'min-w-[17%] shrink grow px-1' : 'flex-1',
      )}
    >
      {isManga && (
        <InkFrame
          slant={slant}
          fill={isSelected ? 'text' : 'background'}
          borderWidth={CONTROL_BORDER_WIDTH}
        />
      )}
      <Icon name={TABS[name].icon} size={isManga ? 21 : 24} color={color} />
      <Text
        variant="tabLabel"
        weight={isSelected && !isManga ? 'semibold' : undefined}
        color={color}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        allowFontScaling={false}
      >
        {label}
      </Text>
    </Touchable>
  );
}

function ComposerSlot({ slant, onPress }: SlotProps) {
  const { t } = useLingui();
  const { isManga } = useTheme();
  return (
    <Touchable
      accessibilityLabel={t`New idea`}
      onPress={onPress}
      className={mergeClasses(
        'min-w-11 items-center justify-center',
        isManga ? 'w-[14%]' : 'w-[17%]',
      )}
    >
      {isManga && <InkFrame slant={slant} fill="accentFill" borderWidth={CONTROL_BORDER_WIDTH} />}
      <View
        className={mergeClasses(
          'h-9 w-[46px] items-center justify-center',
          !isManga && 'rounded-xl bg-text',
        )}
      >
        <Icon name="add" size={isManga ? 30 : 24} color={isManga ? 'onFill' : 'background'} />
      </View>
    </Touchable>
  );
}

/** Four tabs around a center button that opens the composer, for roles that can edit. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { isManga } = useTheme();
  const isNarrowScreen = useIsNarrowScreen();
  const canEdit = usePermission('edit');
  const slots = canEdit
    ? [...state.routes.slice(0, COMPOSER_INDEX), null, ...state.routes.slice(COMPOSER_INDEX)]
    : state.routes;

  function selectRoute(route: BottomTabBarProps['state']['routes'][number]) {
    playHaptic('selection');
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View
      className={mergeClasses(
        'bg-background',
        isManga ? ['pt-2', isNarrowScreen ? 'px-1' : 'px-3'] : 'border-t border-border',
      )}
      style={{ paddingBottom: Math.max(insets.bottom, isManga ? 8 : 0) }}
    >
      <View role="tablist" className="h-14 flex-row">
        {slots.map((route, index) => {
          const slant = getSlotSlant(index, slots.length);
          return route ? (
            <TabSlot
              key={route.key}
              name={route.name as TabName}
              isSelected={route === state.routes[state.index]}
              slant={slant}
              onPress={() => selectRoute(route)}
            />
          ) : (
            <ComposerSlot
              key="composer"
              slant={slant}
              onPress={() => navigation.navigate('IdeaEditor')}
            />
          );
        })}
      </View>
    </View>
  );
}
