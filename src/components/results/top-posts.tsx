import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { MetricName, TopPost } from '@yonkoma/domain/results/schemas';
import { View } from 'react-native';

import { PostThumbnail, useDestination } from '@/components/calendar/post-thumbnail';
import { Button, QueryBoundary, Row, Section, SkeletonRows, Text } from '@/components/ui';
import type { QueryState } from '@/components/ui/query-boundary';
import { joinFacts } from '@/i18n/join-facts';
import { useDateFormat } from '@/i18n/use-date-format';
import { useNumberFormat } from '@/i18n/use-number-format';

import { METRIC_LABELS } from './metric-labels';

export const TOP_POST_COUNT = 5;

function TopPostRow({ post, title, metric }: { post: TopPost; title: string; metric: MetricName }) {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { formatDate } = useDateFormat();
  const { formatNumber } = useNumberFormat();
  const subtitle = joinFacts([
    useDestination(post.connectionId).name,
    post.publishedAt && formatDate(post.publishedAt),
  ]);
  const value = post.metrics?.[metric] ?? null;
  const metricLabel = t(METRIC_LABELS[metric]);
  return (
    <Row
      leading={<PostThumbnail post={post} size={40} />}
      title={title}
      subtitle={subtitle}
      accessibilityLabel={`${title}, ${subtitle}, ${metricLabel} ${value ?? t`Not reported`}`}
      onPress={() => navigation.navigate('VersionEditor', { versionId: post.id })}
      trailing={
        <View>
          <Text variant="rowTitle" align="end" isTabular>
            {formatNumber(value)}
          </Text>
          <Text variant="caption" color="textTertiary" align="end">
            {metricLabel}
          </Text>
        </View>
      }
    />
  );
}

interface TopPostsProps {
  query: QueryState<TopPost[]>;
  metric: MetricName;
  getTitle: (post: TopPost) => string;
  /** Offered when there are more posts. */
  onShowMore?: () => void;
}

export function TopPosts({ query, metric, getTitle, onShowMore }: TopPostsProps) {
  const { t } = useLingui();
  return (
    <>
      <Section title={t`Top posts`} variant="plain">
        <QueryBoundary query={query} skeleton={<SkeletonRows rowCount={3} />}>
          {(posts) =>
            posts.map((post) => (
              <TopPostRow key={post.id} post={post} title={getTitle(post)} metric={metric} />
            ))
          }
        </QueryBoundary>
      </Section>
      {onShowMore && <Button label={t`Show more`} variant="link" onPress={onShowMore} />}
    </>
  );
}
