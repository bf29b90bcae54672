import { useLingui } from '@lingui/react/macro';
import type { MetricName } from '@yonkoma/domain/results/schemas';
import { getRelativeChange } from '@yonkoma/domain/results/summarize';
import type { Metrics } from '@yonkoma/domain/versions/schemas';
import { View } from 'react-native';

import { COMPACT_FONT_SCALE, Icon, mergeClasses, Panel, Text, Touchable } from '@/components/ui';
import { useNumberFormat } from '@/i18n/use-number-format';
import { playHaptic } from '@/theme/haptics';
import { useTheme } from '@/theme/theme';

import { METRIC_LABELS, METRIC_NAMES } from './metric-labels';

interface MetricTilesProps {
  totals: Metrics;
  previousTotals?: Metrics;
  /** With these two, the tiles choose a metric. */
  selectedMetric?: MetricName;
  onSelect?: (metric: MetricName) => void;
}

function MetricTile({
  metric,
  totals,
  previousTotals,
  selectedMetric,
  onSelect,
}: MetricTilesProps & { metric: MetricName }) {
  const { t } = useLingui();
  const { isManga } = useTheme();
  const { formatCompact, formatNumber, formatPercent } = useNumberFormat();
  const value = totals[metric];
  const change = getRelativeChange(value, previousTotals?.[metric] ?? null);
  const percent = formatPercent(Math.abs(change ?? 0));
  const isFall = change !== null && change < 0;
  const isSelected = metric === selectedMetric;
  const changeText = isFall
    ? t`Down ${percent} on the previous period`
    : t`Up ${percent} on the previous period`;
  const label = [
    t(METRIC_LABELS[metric]),
    value === null ? t`Not reported` : formatNumber(value),
    change !== null && changeText,
  ]
    .filter(Boolean)
    .join(', ');

  const tile = (
    <Panel
      variant={onSelect ? 'outline' : 'surface'}
      isSelected={isSelected}
      className={mergeClasses(
        'grow px-3 py-2',
        onSelect && !isSelected && !isManga && 'border-[1.5px] border-transparent',
      )}
    >
      <Text
        variant="meta"
        weight={isSelected ? 'semibold' : undefined}
        color={isSelected ? 'accentText' : 'textSecondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {t(METRIC_LABELS[metric])}
      </Text>
      <View>
        <Text
          variant="title"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {formatCompact(value)}
        </Text>
        {change !== null && (
          <View className="flex-row items-center gap-0.5">
            <Icon
              name={isFall ? 'arrow-down' : 'arrow-up'}
              size={12}
              color={isFall ? 'danger' : 'success'}
            />
            <Text
              variant="caption"
              weight="semibold"
              color={isFall ? 'danger' : 'success'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {percent}
            </Text>
          </View>
        )}
      </View>
    </Panel>
  );

  if (!onSelect) {
    return (
      <View accessible accessibilityLabel={label} className="flex-1">
        {tile}
      </View>
    );
  }
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={label}
      className="flex-1"
      onPress={() => {
        playHaptic('selection');
        onSelect(metric);
      }}
    >
      {tile}
    </Touchable>
  );
}

export function MetricTiles(props: MetricTilesProps) {
  return (
    <View role={props.onSelect && 'radiogroup'} className="flex-row gap-1.5">
      {METRIC_NAMES.map((metric) => (
        <MetricTile key={metric} metric={metric} {...props} />
      ))}
    </View>
  );
}
