import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { MetricName } from '@yonkoma/domain/results/schemas';
import { useState } from 'react';

import { QueryBoundary, Section, SkeletonRows } from '@/components/ui';
import { useCampaignResultsQuery, useCampaignTopPostsQuery } from '@/hooks/query/results';

import { DailyChartSection } from './daily-chart';
import { getFirstReportedMetric } from './metric-labels';
import { MetricTiles } from './metric-tiles';
import { NetworkTable } from './network-table';
import { TOP_POST_COUNT, TopPosts } from './top-posts';

export function CampaignResults({ campaignId }: { campaignId: string }) {
  const { t } = useLingui();
  const [chosenMetric, setChosenMetric] = useState<MetricName>();
  const summaryQuery = useCampaignResultsQuery(campaignId);
  const metric = chosenMetric ?? getFirstReportedMetric(summaryQuery.data?.totals);
  const topPostsQuery = useCampaignTopPostsQuery(campaignId, { metric, limit: TOP_POST_COUNT });
  return (
    <QueryBoundary query={summaryQuery} skeleton={<SkeletonRows rowCount={2} />}>
      {(summary) => {
        const { postCount } = summary;
        if (postCount === 0) return null;
        return (
          <>
            <Section
              title={t`Results`}
              detail={plural(postCount, { one: '# post', other: '# posts' })}
              isPadded
            >
              <MetricTiles
                totals={summary.totals}
                selectedMetric={metric}
                onSelect={setChosenMetric}
              />
            </Section>
            {postCount > 1 && <DailyChartSection days={summary.days} metric={metric} />}
            <NetworkTable summary={summary} sortMetric={metric} />
            {postCount > 1 && (
              <TopPosts
                query={topPostsQuery}
                metric={metric}
                getTitle={(post) => post.excerpt || post.campaignName}
              />
            )}
          </>
        );
      }}
    </QueryBoundary>
  );
}
