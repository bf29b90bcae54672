import { cva } from 'class-variance-authority';
import { View } from 'react-native';

import { useTheme } from '@/theme/theme';
import type { ColorName } from '@/theme/tokens';

import { CountBadge } from './badge';
import { Icon, type IconName } from './icon';
import { mergeClasses } from './merge-classes';
import { Spinner } from './spinner';
import { CONTROL_FONT_SCALE, Text } from './text';
import { getHitSlop, Touchable } from './touchable';

const getButtonClasses = cva('flex-row items-center justify-center rounded-lg', {
  variants: {
    variant: {
      primary: 'bg-accent-fill',
      secondary: 'bg-surface',
      outline: 'border border-border bg-background',
      danger: 'bg-danger-fill',
      link: '',
      dangerLink: '',
    },
    size: { large: 'min-h-12 gap-2 px-4 py-2', small: 'min-h-9 gap-1.5 px-3 py-1' },
    isManga: { true: '', false: '' },
    isDisabled: { true: '', false: '' },
  },
  compoundVariants: [
    { variant: ['link', 'dangerLink'], size: 'small', class: 'min-w-9 px-0' },
    {
      variant: ['primary', 'secondary', 'outline', 'danger'],
      isManga: true,
      class: 'border-2 border-text',
    },
    {
      variant: ['primary', 'secondary', 'outline', 'danger'],
      isDisabled: true,
      class: 'border-surface bg-surface',
    },
    { isManga: true, isDisabled: true, class: 'border-dashed border-text-tertiary' },
  ],
});

const LABEL_COLORS = {
  primary: 'onFill',
  secondary: 'text',
  outline: 'text',
  danger: 'onFill',
  link: 'accentText',
  dangerLink: 'danger',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  size?: 'large' | 'small';
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  accessibilityHint?: string;
  className?: string;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  className,
  ...touchableProps
}: ButtonProps) {
  const { isManga } = useTheme();
  const color = isDisabled ? 'textTertiary' : LABEL_COLORS[variant];
  const isSmall = size === 'small';
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      hitSlop={isSmall ? getHitSlop(36) : 0}
      onPress={() => onPress()}
      className={mergeClasses(getButtonClasses({ variant, size, isManga, isDisabled }), className)}
      {...touchableProps}
    >
      {isLoading ? (
        <Spinner color={color} />
      ) : (
        icon && <Icon name={icon} size={isSmall ? 16 : 20} color={color} />
      )}
      <Text
        maxFontSizeMultiplier={CONTROL_FONT_SCALE}
        variant={isSmall ? 'label' : 'button'}
        color={color}
        align="center"
        className="shrink"
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorName;
  /** The size of the icon; the button is always 44 points. */
  size?: number;
  /** Draws the icon on the accent fill, as the main action. */
  isFilled?: boolean;
  badgeCount?: number;
  isDisabled?: boolean;
  className?: string;
  testID?: string;
}

export function IconButton({
  icon,
  onPress,
  color = 'text',
  size = 24,
  isFilled,
  badgeCount = 0,
  className,
  ...touchableProps
}: IconButtonProps) {
  const { isManga } = useTheme();
  return (
    <Touchable
      onPress={() => onPress()}
      className={mergeClasses(
        'size-11 items-center justify-center',
        isFilled && ['rounded-lg bg-accent-fill', isManga && 'border-2 border-text'],
        touchableProps.isDisabled && 'opacity-40',
        className,
      )}
      {...touchableProps}
    >
      <Icon name={icon} size={size} color={isFilled ? 'onFill' : color} />
      {badgeCount > 0 && (
        <View className="absolute end-0 top-0.5">
          <CountBadge count={badgeCount} isAlert />
        </View>
      )}
    </Touchable>
  );
}
