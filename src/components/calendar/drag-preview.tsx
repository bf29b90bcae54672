import { useLingui } from '@lingui/react/macro';
import type { LocalEntry } from '@yonkoma/domain/calendar/entries';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { COMPACT_FONT_SCALE, mergeClasses, Text } from '@/components/ui';
import { useDateFormat } from '@/i18n/use-date-format';
import { useDirection } from '@/theme/direction';
import { useTheme } from '@/theme/theme';
import { DURATIONS } from '@/theme/tokens';

import { useDropTarget } from './drag-context';
import { EntryTile, TILE_HEIGHT } from './entry-tile';
import type { Point } from './use-drag-gesture';
import { usePhoneTime } from './use-phone-time';

const TILE_WIDTH = 46;
const LIFT_SCALE = 0.3;
const LIFT_DEGREES = 4;
const LABEL_WIDTH = 190;
/** The height of the box at whose bottom the label sits. */
const LABEL_HEIGHT = 96;
const LABEL_DISTANCE = 44;
const LABEL_MARGIN = 8;

function DropLabel({ campaignName }: { campaignName: string }) {
  const { t } = useLingui();
  const { formatDateTime } = useDateFormat();
  const target = useDropTarget();
  const phoneTime = usePhoneTime(target?.instant);
  if (!target) return null;
  const textProps = {
    color: target.isAllowed ? 'background' : 'onFill',
    maxFontSizeMultiplier: COMPACT_FONT_SCALE,
  } as const;
  return (
    <View
      className={mergeClasses(
        'max-w-full rounded-lg px-2.5 py-1.5',
        target.isAllowed ? 'bg-text' : 'bg-danger-fill',
      )}
    >
      <Text variant="caption" numberOfLines={2} {...textProps}>
        {target.isAllowed
          ? t({
              message: `Move ${campaignName} to`,
              comment:
                'The new date and time follow on the next line. If the grammar forbids that, write “New time for …:”.',
            })
          : t`Choose a time at least 5 minutes from now.`}
      </Text>
      <Text variant="label" weight="bold" isTabular {...textProps}>
        {formatDateTime(target.instant)}
      </Text>
      {phoneTime && (
        <Text variant="caption" numberOfLines={1} {...textProps}>
          {phoneTime}
        </Text>
      )}
    </View>
  );
}

interface DragPreviewProps {
  entry: LocalEntry;
  pointer: SharedValue<Point>;
  viewportWidth: number;
}

/** The lifted tile and the time that it would get, which follow the finger on the UI thread. */
export function DragPreview({ entry, pointer, viewportWidth }: DragPreviewProps) {
  const { colors, radii } = useTheme();
  const isRightToLeft = useDirection() === 'rtl';
  const lift = useSharedValue(0);
  useEffect(() => lift.set(withTiming(1, { duration: DURATIONS.stamp })), [lift]);

  /** The translation that moves a box from the start edge to `left`. */
  function getTranslation(left: number, boxWidth: number): number {
    'worklet';
    return isRightToLeft ? left + boxWidth - viewportWidth : left;
  }

  const tileStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: getTranslation(pointer.get().x - TILE_WIDTH / 2, TILE_WIDTH) },
      { translateY: pointer.get().y - TILE_HEIGHT / 2 },
      { scale: 1 + LIFT_SCALE * lift.get() },
      { rotate: `${LIFT_DEGREES * lift.get()}deg` },
    ],
  }));
  const labelStyle = useAnimatedStyle(() => {
    const { x, y } = pointer.get();
    const left = Math.min(
      Math.max(x - LABEL_WIDTH / 2, LABEL_MARGIN),
      viewportWidth - LABEL_WIDTH - LABEL_MARGIN,
    );
    // Near the top it stays in view below the finger.
    const top = y > LABEL_HEIGHT ? y - LABEL_DISTANCE - LABEL_HEIGHT : y + LABEL_DISTANCE / 2;
    return { transform: [{ translateX: getTranslation(left, LABEL_WIDTH) }, { translateY: top }] };
  });

  return (
    <View
      testID="drag-preview"
      aria-hidden
      style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}
    >
      <Animated.View
        style={[
          styles.tile,
          { borderRadius: radii.md, boxShadow: `0 6px 14px ${colors.scrim}` },
          tileStyle,
        ]}
      >
        <EntryTile entry={entry} icon="move" />
      </Animated.View>
      <Animated.View style={[styles.label, labelStyle]}>
        <DropLabel campaignName={entry.campaignName} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute', top: 0, start: 0, width: TILE_WIDTH },
  label: {
    position: 'absolute',
    top: 0,
    start: 0,
    width: LABEL_WIDTH,
    height: LABEL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
