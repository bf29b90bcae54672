import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';

import { ActivityBell } from '@/components/activity/activity-bell';
import { ConnectionFilterButton } from '@/components/queue/connection-filter-button';
import { Queue } from '@/components/queue/queue';
import { ResultsTab } from '@/components/results/results-tab';
import { ReviewInbox } from '@/components/review/review-inbox';
import { Header, Pager, Screen, type Tab, TopTabs } from '@/components/ui';
import { useActor } from '@/contexts/workspace';
import { useConnectionsQuery } from '@/hooks/query/connections';
import { useJobCountsQuery } from '@/hooks/query/jobs';
import { useReviewCountsQuery } from '@/hooks/query/versions';
import { STAGE_LABELS } from '@/i18n/labels';
import type { TabProps } from '@/navigation/param-lists';

type TabKey = 'review' | 'queue' | 'results';

export function PublishScreen({ navigation, route }: TabProps<'Publish'>) {
  const { t } = useLingui();
  const { role } = useActor();
  const reviewCounts = useReviewCountsQuery().data;
  const jobCounts = useJobCountsQuery().data;
  const [filterId, setFilterId] = useState<string>();
  const connections = useConnectionsQuery().data ?? [];
  const connection = connections.find(({ id }) => id === filterId);
  const connectionId = connection?.id;

  const tabs: Tab<TabKey>[] = [
    { key: 'review', label: t(STAGE_LABELS.review), count: reviewCounts?.inReviewCount },
    { key: 'queue', label: t`Queue`, count: jobCounts?.needsUserCount },
    { key: 'results', label: t(STAGE_LABELS.results) },
  ];
  const tabProps = {
    tabs,
    value: route.params?.tab ?? (role === 'approver' ? 'review' : 'queue'),
    onChange: (tab: TabKey) => navigation.setParams({ tab }),
  };
  const pages = {
    review: <ReviewInbox connectionId={connectionId} />,
    queue: <Queue connectionId={connectionId} onClearFilter={() => setFilterId(undefined)} />,
    results: <ResultsTab connectionId={connectionId} />,
  };

  return (
    <Screen>
      <Header
        title={t({
          message: 'Publish',
          comment: 'Name of the tab with review, queue and results.',
        })}
        subtitle={connection?.displayName}
        hasBorder={false}
        start={
          <ConnectionFilterButton
            connections={connections}
            value={connectionId}
            onChange={setFilterId}
          />
        }
        end={<ActivityBell />}
      />
      <TopTabs {...tabProps} />
      <Pager {...tabProps} renderPage={(key) => pages[key]} />
    </Screen>
  );
}
