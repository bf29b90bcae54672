import { useLingui } from '@lingui/react/macro';
import type { StatusCounts } from '@yonkoma/domain/campaigns/schemas';
import type { VersionStatus } from '@yonkoma/domain/versions/schemas';
import { countByStage, getStage, type Stage, STAGES } from '@yonkoma/domain/versions/stages';
import { memo } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { STAGE_COLORS } from '@/constants/statuses';
import { STAGE_LABELS, STATUS_LABELS } from '@/i18n/labels';
import { useDirection } from '@/theme/direction';
import { useTheme } from '@/theme/theme';
import { type ColorName, DURATIONS } from '@/theme/tokens';

import { Icon } from './icon';
import { InkFrame } from './manga/ink-frame';
import type { Texture } from './manga/texture';
import { mergeClasses } from './merge-classes';
import { COMPACT_FONT_SCALE, Text, type TextProps } from './text';
import { useIsNarrowScreen } from './use-is-narrow-screen';

const STAGE_TEXTURES: Partial<Record<Stage, Texture>> = { review: 'dense', scheduled: 'hatch' };

const MangaSegment = memo(function MangaSegment({
  stage,
  isFilled,
  isCurrent,
}: {
  stage: Stage;
  isFilled: boolean;
  isCurrent?: boolean;
}) {
  const restingFill = isFilled && stage === 'results' ? 'text' : 'background';
  return (
    <View className="h-2.5">
      <InkFrame
        slant={{ start: 4, end: 4 }}
        fill={isCurrent ? 'accent' : restingFill}
        texture={isFilled && !isCurrent ? STAGE_TEXTURES[stage] : undefined}
        borderWidth={isFilled ? 1.5 : 1}
        isDashed={!isFilled}
      />
    </View>
  );
});

function Segment({ color, height }: { color: ColorName; height: number }) {
  const { colors } = useTheme();
  const path = useDirection() === 'rtl' ? 'M0 0H97L100 10H3Z' : 'M3 0H100L97 10H0Z';
  return (
    <Svg width="100%" height={height} viewBox="0 0 100 10" preserveAspectRatio="none">
      <Path d={path} fill={colors[color]} />
    </Svg>
  );
}

function FillingSegment({ stage, isFilled }: { stage: Stage; isFilled: boolean }) {
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(isFilled ? '100%' : '0%', { duration: DURATIONS.fill }),
  }));
  return (
    <View>
      <Segment color="border" height={6} />
      <View className="absolute inset-0 flex-row">
        <Animated.View style={fillStyle}>
          <Segment color={STAGE_COLORS[stage]} height={6} />
        </Animated.View>
      </View>
    </View>
  );
}

/** The room for a count and its spacing, in characters. */
const COUNT_LENGTH = 3;

/** With more characters than this in the four labels, each count goes above its label. */
const MAX_INLINE_LABEL_LENGTH = 31;

function StageCounts({ counts, className }: { counts: StatusCounts; className?: string }) {
  const { t, i18n } = useLingui();
  const { isManga } = useTheme();
  const stageCounts = countByStage(counts);
  const labelLength = STAGES.reduce((sum, stage) => sum + t(STAGE_LABELS[stage]).length, 0);
  const isStacked = useIsNarrowScreen() || labelLength > MAX_INLINE_LABEL_LENGTH;
  return (
    <View className={mergeClasses('flex-row gap-0.5', className)}>
      {STAGES.map((stage) => {
        const isFilled = stageCounts[stage] > 0;
        const label = t(STAGE_LABELS[stage]);
        const count = (
          <Text weight={isFilled ? 'bold' : undefined} color={isFilled ? 'text' : undefined}>
            {i18n.number(stageCounts[stage])}
          </Text>
        );
        const textProps: TextProps = {
          variant: isManga ? 'tabLabel' : 'caption',
          weight: isManga ? 'medium' : undefined,
          color: isFilled ? 'textSecondary' : 'textTertiary',
          numberOfLines: 1,
          adjustsFontSizeToFit: true,
          maxFontSizeMultiplier: COMPACT_FONT_SCALE,
        };
        return (
          // The width ignores the count, so that the segments of all rows line up.
          <View
            key={stage}
            className={isManga ? 'gap-1' : 'gap-1.5'}
            style={{ flex: label.length + (isStacked ? 1 : COUNT_LENGTH) }}
          >
            {isManga ? (
              <MangaSegment stage={stage} isFilled={isFilled} />
            ) : (
              <Segment color={isFilled ? STAGE_COLORS[stage] : 'border'} height={4} />
            )}
            <View>
              {isStacked && <Text {...textProps}>{count}</Text>}
              <Text {...textProps}>
                {!isStacked && <>{count} </>}
                {label}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

function StageProgress({ status, className }: { status: VersionStatus; className?: string }) {
  const { t } = useLingui();
  const { isManga } = useTheme();
  const currentIndex = STAGES.indexOf(getStage(status));
  const statusLabel = t(STATUS_LABELS[status]);
  const currentColor = isManga || status === 'failed' ? 'danger' : 'text';
  return (
    <View
      accessible
      accessibilityLabel={t`Status: ${statusLabel}`}
      className={mergeClasses('flex-row gap-0.5', className)}
    >
      {STAGES.map((stage, index) => {
        const isCurrent = index === currentIndex;
        const isFilled = index <= currentIndex;
        return (
          <View
            key={stage}
            className={mergeClasses('min-w-[20%] grow gap-1', isCurrent ? 'max-w-[46%]' : 'shrink')}
          >
            {isManga ? (
              <MangaSegment stage={stage} isFilled={isFilled} isCurrent={isCurrent} />
            ) : (
              <FillingSegment stage={stage} isFilled={isFilled} />
            )}
            <View className="flex-row items-center gap-0.5 pe-1">
              {index < currentIndex && <Icon name="checkmark" size={13} color="textSecondary" />}
              <Text
                variant="caption"
                weight={isCurrent ? 'bold' : undefined}
                color={isCurrent ? currentColor : 'textTertiary'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                className="shrink"
              >
                {isCurrent ? statusLabel : t(STAGE_LABELS[stage])}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

type StageBarProps = ({ counts: StatusCounts } | { status: VersionStatus }) & {
  className?: string;
};

/** The four stages: with a campaign's `counts`, or with one version's progress at `status`. */
export function StageBar(props: StageBarProps) {
  return 'counts' in props ? <StageCounts {...props} /> : <StageProgress {...props} />;
}
