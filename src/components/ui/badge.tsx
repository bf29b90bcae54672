import { useLingui } from '@lingui/react/macro';
import { MAX_BADGE_COUNT } from '@yonkoma/domain/common/limits';
import type { VersionStatus } from '@yonkoma/domain/versions/schemas';
import { View } from 'react-native';

import { STATUS_STYLES } from '@/constants/statuses';
import { STATUS_LABELS } from '@/i18n/labels';
import { useTheme } from '@/theme/theme';
import { type ColorName, type Tone, TONES } from '@/theme/tokens';

import { Icon, type IconName } from './icon';
import { Stamp } from './manga/stamp';
import { mergeClasses } from './merge-classes';
import { COMPACT_FONT_SCALE, CONTROL_FONT_SCALE, Text } from './text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  className?: string;
}

/** A small filled label. It stretches in a column unless given `self-start`. */
export function Badge({ label, tone = 'neutral', icon, className }: BadgeProps) {
  const { colors, isManga } = useTheme();
  const { text, fill } = TONES[tone];
  return (
    <View
      className={mergeClasses(
        'min-h-6 shrink flex-row items-center gap-1 rounded-md px-2 py-0.5',
        className,
      )}
      style={[
        { backgroundColor: colors[fill] },
        isManga && { borderWidth: 1.5, borderColor: colors[text] },
      ]}
    >
      {icon && <Icon name={icon} size={13} color={text} />}
      <Text
        variant="caption"
        weight="semibold"
        color={text}
        maxFontSizeMultiplier={CONTROL_FONT_SCALE}
        className="min-w-0 shrink"
      >
        {label}
      </Text>
    </View>
  );
}

const STAMPED_STATUSES: VersionStatus[] = ['approved', 'changes_requested', 'failed'];

export function StatusChip({ status, className }: { status: VersionStatus; className?: string }) {
  const { t } = useLingui();
  const { isManga } = useTheme();
  const label = t(STATUS_LABELS[status]);
  if (isManga && STAMPED_STATUSES.includes(status))
    return <Stamp label={label} size="small" className={className} />;
  return <Badge label={label} className={className} {...STATUS_STYLES[status]} />;
}

export function CountBadge({ count, isAlert }: { count: number; isAlert?: boolean }) {
  const { i18n } = useLingui();
  const countText =
    count < MAX_BADGE_COUNT ? i18n.number(count) : `${i18n.number(MAX_BADGE_COUNT - 1)}+`;
  return (
    <View
      className={mergeClasses(
        'min-h-[18px] min-w-[18px] items-center justify-center rounded-full px-1',
        isAlert ? 'bg-danger-fill' : 'bg-surface',
      )}
    >
      <Text
        variant="tabLabel"
        weight="bold"
        color={isAlert ? 'onFill' : 'textSecondary'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        isTabular
      >
        {countText}
      </Text>
    </View>
  );
}

interface IconLabelProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  numberOfLines?: number;
  maxFontSizeMultiplier?: number;
}

/** A line of meta text after a small icon, such as a clock and a time. */
export function IconLabel({ icon, label, color = 'textTertiary', ...textProps }: IconLabelProps) {
  return (
    <View className="shrink flex-row items-center gap-1">
      <Icon name={icon} size={14} color={color} />
      <Text
        variant="meta"
        color={color}
        weight={color === 'textTertiary' ? undefined : 'medium'}
        className="min-w-0 shrink"
        {...textProps}
      >
        {label}
      </Text>
    </View>
  );
}
