import { createContext, type PropsWithChildren, type ReactNode, use } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/theme/theme';
import type { ColorName } from '@/theme/tokens';

import { Icon, type IconName } from './icon';
import type { Slant } from './manga/geometry';
import { InkFrame } from './manga/ink-frame';
import { mergeClasses } from './merge-classes';
import { CONTROL_FONT_SCALE, Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

/** True inside a Section or Sheet, where manga rows share one frame instead of having one each. */
export const IsGroupedContext = createContext(false);

export const RowIndexContext = createContext<number | null>(null);

const ROW_SLANT = 4;

/** Alternates with the row's index in its List, so that the gutters between panels stay parallel. */
export function useRowSlant(): Slant {
  const index = use(RowIndexContext);
  if (index === null) return {};
  const lean = index % 2 === 0 ? ROW_SLANT : -ROW_SLANT;
  return { top: index === 0 ? 0 : -lean, bottom: lean };
}

type PressProps = Pick<
  TouchableProps,
  | 'role'
  | 'aria-checked'
  | 'aria-selected'
  | 'isDisabled'
  | 'onLongPress'
  | 'accessibilityHint'
  | 'testID'
>;

export type ListItemProps = PropsWithChildren<PressProps & { className?: string }> &
  (
    | { onPress: (() => void) | undefined; accessibilityLabel: string }
    | { onPress?: undefined; accessibilityLabel?: string }
  );

/** The frame of a row with any content: a hairline below it, or an inked panel in manga. */
export function ListItem({
  onPress,
  accessibilityLabel,
  className,
  children,
  ...pressProps
}: ListItemProps) {
  const { isManga } = useTheme();
  const isGrouped = use(IsGroupedContext);
  const slant = useRowSlant();
  const isPanel = isManga && !isGrouped;
  const classes = mergeClasses(
    'min-h-14 justify-center px-4',
    isPanel ? ['mx-3 py-3.5', slant.bottom ? 'mb-1' : 'mb-2'] : 'border-b border-border py-2.5',
    pressProps.isDisabled && 'opacity-50',
    className,
  );
  const content = (
    <>
      {isPanel && <InkFrame slant={slant} />}
      {children}
    </>
  );
  return onPress ? (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      className={classes}
      {...pressProps}
    >
      {content}
    </Touchable>
  ) : (
    <View className={classes} testID={pressProps.testID}>
      {content}
    </View>
  );
}

export interface RowProps extends PressProps {
  title: string;
  /** Muted text after the title, such as an account name. */
  titleDetail?: string;
  subtitle?: ReactNode;
  icon?: IconName;
  /** An avatar, thumbnail or tile in place of `icon`. */
  leading?: ReactNode;
  /** Muted text at the end, such as the current choice. */
  value?: string;
  /** Content at the end that is not a control, such as a chip. */
  trailing?: ReactNode;
  /** A control at the end. It sits beside the pressable area, so screen readers reach it. */
  action?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row with no `trailing` or `action`. */
  hasChevron?: boolean;
  isDestructive?: boolean;
  titleColor?: ColorName;
  /** Defaults to the title, a string subtitle and the value. */
  accessibilityLabel?: string;
  /** Content below the title and subtitle. */
  children?: ReactNode;
}

export function Row({
  title,
  titleDetail,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  action,
  onPress,
  hasChevron = Boolean(onPress) && !trailing && !action,
  isDestructive,
  titleColor = isDestructive ? 'danger' : 'text',
  accessibilityLabel,
  children,
  ...pressProps
}: RowProps) {
  const { isManga } = useTheme();
  const label =
    accessibilityLabel ??
    [title, typeof subtitle === 'string' && subtitle, value].filter(Boolean).join(', ');
  const isPlainTitle = !subtitle && !leading && !isManga;
  const hasDetails = Boolean(subtitle) || Boolean(children);
  const content = (
    <View className="flex-row items-center gap-3">
      {leading ?? (icon && <Icon name={icon} size={22} color={titleColor} />)}
      {/* A value that does not fit beside a bare title moves below it. */}
      <View
        className={mergeClasses('flex-1 flex-row items-center gap-x-3', !hasDetails && 'flex-wrap')}
      >
        <View className={hasDetails ? 'flex-1' : 'shrink grow'}>
          <Text
            variant={isPlainTitle ? 'input' : 'rowTitle'}
            weight={isPlainTitle ? 'medium' : undefined}
            color={titleColor}
            numberOfLines={3}
          >
            {title}
            {titleDetail && <Text variant="meta" color="textTertiary">{`  ${titleDetail}`}</Text>}
          </Text>
          {typeof subtitle === 'string' ? (
            <Text variant="meta" color="textTertiary" numberOfLines={3}>
              {subtitle}
            </Text>
          ) : (
            subtitle
          )}
          {children}
        </View>
        {value !== undefined && (
          <Text
            color="textTertiary"
            align="end"
            numberOfLines={2}
            maxFontSizeMultiplier={CONTROL_FONT_SCALE}
            className={hasDetails ? 'max-w-[50%]' : 'shrink'}
          >
            {value}
          </Text>
        )}
      </View>
      {trailing && <View className="max-w-[50%] flex-row items-center gap-2">{trailing}</View>}
      {hasChevron && (
        <Icon name="chevron-forward" size={18} color={isDestructive ? 'danger' : 'textTertiary'} />
      )}
    </View>
  );

  if (!action) {
    return (
      <ListItem onPress={onPress} accessibilityLabel={label} {...pressProps}>
        {content}
      </ListItem>
    );
  }
  return (
    <ListItem className="flex-row items-center gap-3" testID={pressProps.testID}>
      {onPress ? (
        <Touchable
          accessibilityLabel={label}
          onPress={() => onPress()}
          hitSlop={{ top: 10, bottom: 10 }}
          className="flex-1"
          {...pressProps}
          testID={undefined}
        >
          {content}
        </Touchable>
      ) : (
        <View className="flex-1">{content}</View>
      )}
      <View className="max-w-[50%]">{action}</View>
    </ListItem>
  );
}
