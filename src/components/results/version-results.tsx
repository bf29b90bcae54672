import { useLingui } from '@lingui/react/macro';
import type { Connection } from '@yonkoma/domain/connections/schemas';
import { reportsMetrics } from '@yonkoma/domain/results/read-schedule';
import { NO_METRICS } from '@yonkoma/domain/results/summarize';
import { canTypeMetrics } from '@yonkoma/domain/results/typed-metrics';
import type { Version } from '@yonkoma/domain/versions/schemas';

import { Button, Section, Text, useSheet } from '@/components/ui';
import { useIsDemo } from '@/contexts/session';
import { useActor } from '@/contexts/workspace';
import { useConnection } from '@/hooks/query/connections';

import { MetricTiles } from './metric-tiles';
import { MetricsSheet } from './metrics-sheet';
import { ResultsFootnote } from './results-footnote';

function MissingResultsNote({ network }: Pick<Connection, 'network'>) {
  const { t } = useLingui();
  const isDemo = useIsDemo();
  function getReason(): string {
    if (network === 'manual') return t`This was posted by hand, so you enter its results yourself.`;
    if (!reportsMetrics(network)) return t`This network doesn’t report results.`;
    return isDemo
      ? t`A simulated post has no results.`
      : t`The first numbers arrive about 15 minutes after posting.`;
  }
  return (
    <Text variant="caption" color="textTertiary">
      {getReason()}
    </Text>
  );
}

export function VersionResults({ version }: { version: Version }) {
  const { t } = useLingui();
  const { role } = useActor();
  const connection = useConnection(version.connectionId);
  const metricsSheet = useSheet();
  if (version.status !== 'published' || !connection) return null;
  const canType = canTypeMetrics(version, connection, role);
  return (
    <Section title={t`Results`} variant="plain" isPadded>
      <MetricTiles totals={version.metrics ?? NO_METRICS} />
      {version.metrics ? (
        <ResultsFootnote readAt={version.metricsReadAt} />
      ) : (
        <MissingResultsNote network={connection.network} />
      )}
      {canType && (
        <>
          <Button
            label={t`Enter results`}
            icon="create-outline"
            variant="secondary"
            onPress={metricsSheet.open}
          />
          <MetricsSheet version={version} {...metricsSheet.sheetProps} />
        </>
      )}
    </Section>
  );
}
