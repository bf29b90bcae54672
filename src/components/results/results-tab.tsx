import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { MAX_PAGE_SIZE } from '@yonkoma/domain/common/limits';
import type { MetricName } from '@yonkoma/domain/results/schemas';
import { useState } from 'react';
import { View } from 'react-native';

import {
  Chip,
  ChipRow,
  EmptyState,
  IconButton,
  OptionSheet,
  QueryBoundary,
  ScrollArea,
  Skeleton,
  SkeletonGroup,
  SkeletonRows,
  useSheet,
} from '@/components/ui';
import { useBrand } from '@/hooks/query/brands';
import { usePeriodResultsQuery, useTopPostsQuery } from '@/hooks/query/results';
import { useTheme } from '@/theme/theme';

import { BrandMenu } from './brand-menu';
import { DailyChartSection } from './daily-chart';
import { getFirstReportedMetric } from './metric-labels';
import { MetricTiles } from './metric-tiles';
import { NetworkTable } from './network-table';
import { TOP_POST_COUNT, TopPosts } from './top-posts';

const DAY_COUNTS = [7, 14, 30, 90];
const MORE_POST_COUNT = 20;

function getPeriodLabel(dayCount: number): string {
  return plural(dayCount, { one: 'Last # day', other: 'Last # days' });
}

function ResultsSkeleton() {
  return (
    <>
      <SkeletonGroup>
        <View className="gap-4 px-4 py-2">
          <Skeleton className="h-16" />
          <Skeleton className="h-32" />
        </View>
      </SkeletonGroup>
      <SkeletonRows rowCount={4} />
    </>
  );
}

export function ResultsTab({ connectionId }: { connectionId?: string }) {
  const { t } = useLingui();
  const { isManga } = useTheme();
  const navigation = useNavigation();
  const periodSheet = useSheet();
  const [dayCount, setDayCount] = useState(14);
  const [chosenBrandId, setChosenBrandId] = useState<string>();
  const brandId = useBrand(chosenBrandId)?.id;
  const [chosenMetric, setChosenMetric] = useState<MetricName>();
  const [limit, setLimit] = useState(TOP_POST_COUNT);

  const resultsQuery = usePeriodResultsQuery({ dayCount, brandId, connectionId });
  const metric = chosenMetric ?? getFirstReportedMetric(resultsQuery.data?.totals);
  const topPostsQuery = useTopPostsQuery({ dayCount, brandId, connectionId, metric, limit });

  return (
    <ScrollArea onRefresh={() => Promise.all([resultsQuery.refetch(), topPostsQuery.refetch()])}>
      <ChipRow
        end={
          <IconButton
            accessibilityLabel={t`Export posts`}
            icon="share-outline"
            size={22}
            className="-my-1.5 -me-2.5"
            onPress={() => navigation.navigate('CsvExport')}
          />
        }
      >
        <Chip label={getPeriodLabel(dayCount)} hasMenu onPress={periodSheet.open} />
        <BrandMenu brandId={brandId} onChange={setChosenBrandId} />
      </ChipRow>
      <QueryBoundary query={resultsQuery} skeleton={<ResultsSkeleton />}>
        {(results) =>
          results.postCount === 0 ? (
            <EmptyState
              icon="bar-chart-outline"
              title={t`No results yet`}
              message={t`Nothing was published in this period. Try a longer one, or schedule a post.`}
            />
          ) : (
            <>
              <View className={isManga ? 'px-3 pb-2' : 'px-4 pt-1'}>
                <MetricTiles
                  totals={results.totals}
                  previousTotals={results.previousTotals}
                  selectedMetric={metric}
                  onSelect={setChosenMetric}
                />
              </View>
              <DailyChartSection days={results.days} metric={metric} />
              <NetworkTable summary={results} sortMetric={metric} />
              <TopPosts
                query={topPostsQuery}
                metric={metric}
                getTitle={(post) => post.campaignName}
                onShowMore={
                  limit < Math.min(results.postCount, MAX_PAGE_SIZE)
                    ? () => setLimit(Math.min(limit + MORE_POST_COUNT, MAX_PAGE_SIZE))
                    : undefined
                }
              />
            </>
          )
        }
      </QueryBoundary>
      <OptionSheet
        title={t({ message: 'Period', comment: 'A span of days.' })}
        options={DAY_COUNTS.map((value) => ({ value, label: getPeriodLabel(value) }))}
        value={dayCount}
        onChange={setDayCount}
        {...periodSheet.sheetProps}
      />
    </ScrollArea>
  );
}
