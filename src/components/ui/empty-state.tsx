import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useTheme } from '@/theme/theme';
import type { Tone } from '@/theme/tokens';

import { IconCircle } from './avatar';
import { Button, type ButtonProps } from './button';
import type { IconName } from './icon';
import { SpeechPanel } from './manga/speech-bubble';
import { COMPACT_FONT_SCALE, CONTROL_FONT_SCALE, Text } from './text';

export interface EmptyStateProps {
  title: string;
  /** Says what to do next. */
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** A drawing in place of the icon. */
  illustration?: ReactNode;
  /** Pass false or null when the role may not act. */
  action?: ButtonProps | false | null;
}

export function EmptyState({
  title,
  message,
  icon = 'file-tray-outline',
  tone = 'info',
  illustration,
  action,
  children,
}: PropsWithChildren<EmptyStateProps>) {
  const { isManga } = useTheme();
  const { width: windowWidth } = useWindowDimensions();
  const heading = (
    <Text
      role="heading"
      variant="title"
      align="center"
      maxFontSizeMultiplier={isManga ? COMPACT_FONT_SCALE : CONTROL_FONT_SCALE}
    >
      {title}
    </Text>
  );
  return (
    <View className="grow items-center justify-center gap-5 px-3 py-8">
      {isManga ? (
        <SpeechPanel
          memberId={title}
          mood={tone === 'danger' || tone === 'warning' ? 'alert' : 'ask'}
          figureSize={Math.min(108, windowWidth / 4)}
          className="self-stretch pt-6"
        >
          {heading}
        </SpeechPanel>
      ) : (
        (illustration ?? <IconCircle icon={icon} tone={tone} size={64} />)
      )}
      <View className="max-w-xs gap-1.5">
        {!isManga && heading}
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button className="px-6" {...action} />}
      {children}
    </View>
  );
}
