import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Path } from 'react-native-svg';

import { useTheme } from '@/theme/theme';
import { type ColorName, CONTROL_BORDER_WIDTH } from '@/theme/tokens';

import { Canvas } from '../canvas';
import { mergeClasses } from '../merge-classes';
import { Text } from '../text';
import { Figure, type Mood } from './figure';
import { createBubblePath, createBurstPath } from './geometry';
import { Stamp } from './stamp';
import { Screentone, type Texture } from './texture';

const TAIL_LENGTH = 14;

interface SpeechBubbleProps {
  variant?: 'speech' | 'burst';
  /** Points a speech bubble at a figure on its start side. */
  hasTail?: boolean;
  fill?: ColorName;
  className?: string;
}

export function SpeechBubble({
  variant = 'speech',
  hasTail = true,
  fill = 'background',
  className,
  children,
}: PropsWithChildren<SpeechBubbleProps>) {
  const { colors } = useTheme();
  const isBurst = variant === 'burst';
  return (
    <View
      className={mergeClasses(
        'justify-center',
        isBurst ? 'px-9 py-7' : ['px-6 py-4', hasTail && 'ps-10'],
        className,
      )}
    >
      <Canvas
        draw={(size) => (
          <Path
            d={isBurst ? createBurstPath(size) : createBubblePath(size, hasTail ? TAIL_LENGTH : 0)}
            fill={colors[fill]}
            stroke={colors.text}
            strokeWidth={CONTROL_BORDER_WIDTH}
            strokeLinejoin="round"
          />
        )}
      />
      {children}
    </View>
  );
}

const MOOD_TEXTURES: Record<Mood, Texture> = {
  ask: 'light',
  alert: 'speedLines',
  reply: 'fine',
  approve: 'focusLines',
};

interface SpeechPanelProps {
  memberId: string;
  /** `approve` draws a burst instead of a bubble. */
  mood?: Mood;
  name?: string;
  time?: string;
  stamp?: string;
  /** Controls below the bubble. They need a solid fill, as an outline Button has. */
  actions?: ReactNode;
  figureSize?: number;
  className?: string;
}

/** A comic panel in which a figure says `children`. */
export function SpeechPanel({
  memberId,
  mood = 'ask',
  name,
  time,
  stamp,
  actions,
  figureSize = 88,
  className,
  children,
}: PropsWithChildren<SpeechPanelProps>) {
  return (
    <View
      className={mergeClasses('overflow-hidden border-[3px] border-text bg-background', className)}
    >
      <Screentone texture={MOOD_TEXTURES[mood]} />
      {name !== undefined && (
        <View className="max-w-full flex-row items-center gap-2 self-start bg-text px-2.5 py-0.5">
          <Text
            variant="caption"
            weight="bold"
            color="background"
            numberOfLines={1}
            className="shrink"
          >
            {name}
          </Text>
          {time && (
            <Text variant="caption" color="background">
              {time}
            </Text>
          )}
        </View>
      )}
      <View className="flex-row items-end px-2">
        <Figure memberId={memberId} mood={mood} size={figureSize} />
        <View className="flex-1 gap-1 self-center py-2">
          <SpeechBubble variant={mood === 'approve' ? 'burst' : 'speech'}>{children}</SpeechBubble>
          {(stamp || actions) && (
            <View className="flex-row flex-wrap items-center justify-end gap-2">
              {actions}
              {stamp && <Stamp label={stamp} />}
            </View>
          )}
        </View>
      </View>
    </View>
  );
}
