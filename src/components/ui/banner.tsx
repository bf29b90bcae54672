import { View } from 'react-native';

import { useTheme } from '@/theme/theme';
import { type Tone, TONES } from '@/theme/tokens';

import { Icon, type IconName } from './icon';
import { mergeClasses } from './merge-classes';
import { CONTROL_FONT_SCALE, Text } from './text';
import { Touchable } from './touchable';
import { useAnnouncement } from './use-announcement';

interface BannerProps {
  /** Bold text before the message. */
  title?: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void; isDisabled?: boolean };
  /** A rounded box for padded content, in place of a band across the screen. */
  isInset?: boolean;
  className?: string;
}

export function Banner({
  title,
  message,
  tone = 'info',
  icon,
  action,
  isInset,
  className,
}: BannerProps) {
  const { colors, isManga } = useTheme();
  const { text, fill } = TONES[tone];
  const isError = tone === 'danger';
  useAnnouncement(isError ? (message ?? title ?? null) : null);
  return (
    <View
      role={isError ? 'alert' : undefined}
      className={mergeClasses(
        'min-h-10 flex-row items-center gap-2',
        isInset ? 'rounded-lg px-3' : isManga ? 'mx-3 mb-2 px-3' : 'px-4',
        isManga && ['border-2', isError ? 'border-danger' : 'border-text'],
        className,
      )}
      style={{ backgroundColor: colors[fill] }}
    >
      {icon && <Icon name={icon} size={18} color={text} />}
      <Text
        variant="meta"
        color={text}
        maxFontSizeMultiplier={CONTROL_FONT_SCALE}
        className="flex-1 py-2.5"
      >
        {title ? <Text weight="bold">{`${title}  `}</Text> : null}
        {message}
      </Text>
      {action && (
        <Touchable
          accessibilityLabel={action.label}
          isDisabled={action.isDisabled}
          onPress={() => action.onPress()}
          hitSlop={2}
          className={mergeClasses(
            'min-h-10 min-w-10 max-w-[40%] justify-center',
            action.isDisabled && 'opacity-50',
          )}
        >
          <Text
            variant="meta"
            weight="bold"
            color={text}
            align="end"
            maxFontSizeMultiplier={CONTROL_FONT_SCALE}
            className="underline"
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
