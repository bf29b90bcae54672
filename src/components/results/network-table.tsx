import { useLingui } from '@lingui/react/macro';
import { getDestination } from '@yonkoma/domain/connections/schemas';
import type { MetricName, ResultSummary } from '@yonkoma/domain/results/schemas';
import { View } from 'react-native';

import { useDestination } from '@/components/calendar/post-thumbnail';
import {
  COMPACT_FONT_SCALE,
  DestinationIcon,
  Section,
  Text,
  type TextProps,
} from '@/components/ui';
import { useConnectionsQuery } from '@/hooks/query/connections';
import { useNumberFormat } from '@/i18n/use-number-format';

import { METRIC_LABELS, METRIC_NAMES } from './metric-labels';
import { ResultsFootnote } from './results-footnote';

type NetworkResults = ResultSummary['connections'][number];

const FULL_NUMBER_LIMIT = 1_000_000;

function getScore({ totals }: NetworkResults, metric: MetricName): number {
  return totals[metric] ?? -1;
}

function Cell(textProps: TextProps) {
  return (
    <Text
      align="end"
      isTabular
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      className="w-[21%]"
      {...textProps}
    />
  );
}

function NetworkRow({ connectionId, totals }: NetworkResults) {
  const { t } = useLingui();
  const { formatCompact } = useNumberFormat();
  const { destination, name } = useDestination(connectionId);
  const siblings =
    useConnectionsQuery().data?.filter(
      (connection) => getDestination(connection) === destination,
    ) ?? [];
  const accountName =
    siblings.length > 1 && destination !== 'custom'
      ? siblings.find(({ id }) => id === connectionId)?.displayName
      : undefined;
  const values = METRIC_NAMES.map(
    (metric) =>
      `${t(METRIC_LABELS[metric])} ${totals[metric] ?? t({ message: 'Not reported', comment: 'The network gives no such number.' })}`,
  );
  return (
    <View
      accessible
      accessibilityLabel={[name, accountName, ...values].filter(Boolean).join(', ')}
      className="flex-row items-center"
    >
      <View className="flex-1 flex-row items-center gap-2.5">
        <DestinationIcon destination={destination} size={22} />
        <View className="shrink">
          <Text variant="label" weight="medium" numberOfLines={1}>
            {name}
          </Text>
          {accountName && (
            <Text variant="caption" color="textTertiary" numberOfLines={1}>
              {accountName}
            </Text>
          )}
        </View>
      </View>
      {METRIC_NAMES.map((metric) => (
        <Cell
          key={metric}
          variant="label"
          weight="regular"
          color={totals[metric] === null ? 'textTertiary' : 'text'}
        >
          {formatCompact(totals[metric], FULL_NUMBER_LIMIT)}
        </Cell>
      ))}
    </View>
  );
}

export function NetworkTable({
  summary,
  sortMetric,
}: {
  summary: ResultSummary;
  sortMetric: MetricName;
}) {
  const { t } = useLingui();
  const rows = [...summary.connections].sort(
    (a, b) =>
      getScore(b, sortMetric) - getScore(a, sortMetric) ||
      getScore(b, 'reactions') - getScore(a, 'reactions'),
  );
  return (
    <Section isPadded>
      <View className="flex-row items-center">
        <Text role="heading" variant="section" color="textSecondary" className="flex-1">
          {t({ message: 'By network', comment: 'Heading: results for each network.' })}
        </Text>
        {METRIC_NAMES.map((metric) => (
          <Cell key={metric} aria-hidden variant="caption" color="textTertiary">
            {t(METRIC_LABELS[metric])}
          </Cell>
        ))}
      </View>
      {rows.map((row) => (
        <NetworkRow key={row.connectionId} {...row} />
      ))}
      <ResultsFootnote readAt={summary.readAt} />
    </Section>
  );
}
