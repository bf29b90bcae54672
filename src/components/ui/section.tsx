import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/theme/theme';

import type { Slant } from './manga/geometry';
import { InkFrame } from './manga/ink-frame';
import { SpeechPanel } from './manga/speech-bubble';
import type { Texture } from './manga/texture';
import { mergeClasses } from './merge-classes';
import { IsGroupedContext } from './row';
import { Text } from './text';

interface SectionHeaderProps {
  title: string;
  /** A count, a note or a small link Button at the end. */
  detail?: ReactNode;
  /** `filled` is a band on the surface color; `plain` is a label on the background. */
  variant?: 'filled' | 'plain';
}

export function SectionHeader({ title, detail, variant = 'filled' }: SectionHeaderProps) {
  const { isManga } = useTheme();
  const isFilled = variant === 'filled';
  const standardClasses = isFilled ? 'min-h-[30px] bg-surface px-4 py-1' : 'px-4 pb-1 pt-3';
  return (
    <View
      className={mergeClasses(
        'flex-row items-center justify-between gap-x-3',
        isManga ? 'flex-wrap-reverse bg-background px-3 pt-2' : ['flex-wrap', standardClasses],
      )}
    >
      <View className={mergeClasses('shrink', isManga && 'self-start bg-text px-3 py-1')}>
        <Text role="heading" variant="section" color={isManga ? 'background' : 'textSecondary'}>
          {title}
        </Text>
      </View>
      {typeof detail === 'string' || typeof detail === 'number' ? (
        <Text
          variant="meta"
          weight={isFilled ? 'medium' : undefined}
          color={isFilled ? 'textSecondary' : 'textTertiary'}
          align="end"
          className="shrink"
        >
          {detail}
        </Text>
      ) : (
        detail
      )}
    </View>
  );
}

interface SectionProps extends Partial<SectionHeaderProps> {
  /** Pads content that is not made of rows, and closes it with a hairline. */
  isPadded?: boolean;
}

/** A group of rows or other content under an optional header: one inked panel in manga. */
export function Section({
  title,
  isPadded,
  children,
  ...headerProps
}: PropsWithChildren<SectionProps>) {
  const { isManga } = useTheme();
  const standardPadding = [
    'border-b border-border px-4 pb-4',
    title && headerProps.variant === 'plain' ? 'pt-1' : 'pt-4',
  ];
  return (
    <View>
      {title !== undefined && <SectionHeader title={title} {...headerProps} />}
      <View
        className={mergeClasses(
          isManga && 'mx-3 mb-2 border-[3px] border-text',
          isManga && !isPadded && 'border-b-2',
          isPadded && ['gap-3', isManga ? 'p-3' : standardPadding],
        )}
      >
        <IsGroupedContext value>{children}</IsGroupedContext>
      </View>
    </View>
  );
}

interface PanelProps {
  variant?: 'surface' | 'outline';
  /** An accent outline; in manga, a red one. */
  isSelected?: boolean;
  /** Manga only. */
  slant?: Slant;
  /** Manga only. */
  texture?: Texture;
  className?: string;
}

/** A padded box within a screen's margins: rounded, or inked in manga. */
export function Panel({
  variant = 'surface',
  isSelected,
  slant,
  texture,
  className,
  children,
}: PropsWithChildren<PanelProps>) {
  const { isManga } = useTheme();
  const isDrawn = isManga && (slant !== undefined || texture !== undefined);
  const standardClasses = [
    'rounded-lg',
    variant === 'surface' ? 'bg-surface' : 'border border-border',
  ];
  return (
    <View
      className={mergeClasses(
        'p-3',
        isManga ? !isDrawn && 'border-2 border-text bg-background' : standardClasses,
        isSelected &&
          !isDrawn && [
            'border-accent-text bg-accent-surface',
            isManga ? 'border-[3px]' : 'border-[1.5px]',
          ],
        className,
      )}
    >
      {isDrawn && <InkFrame slant={slant} texture={texture} />}
      {children}
    </View>
  );
}

export function Divider({ className }: { className?: string }) {
  return <View className={mergeClasses('h-px bg-border', className)} />;
}

/** An explanation between sections: muted text, or a figure's speech bubble in manga. */
export function Note({ text }: { text: string }) {
  const { isManga } = useTheme();
  if (!isManga)
    return (
      <Text variant="meta" color="textTertiary" className="px-4 py-3">
        {text}
      </Text>
    );
  return (
    <SpeechPanel memberId={text} mood="reply" figureSize={64} className="mx-3 mb-2">
      <Text variant="meta" weight="semibold" align="center">
        {text}
      </Text>
    </SpeechPanel>
  );
}
