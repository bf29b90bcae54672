import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { JobSummary } from '@yonkoma/domain/jobs/schemas';
import { toWallClock } from '@yonkoma/domain/time/time-zone';
import { useState } from 'react';

import { ScheduledPushPrompt } from '@/components/notifications/push-prompt';
import { EmptyState, List, NoMatchState, SectionHeader, useSheet } from '@/components/ui';
import { useJobsQuery } from '@/hooks/query/jobs';
import { useNow } from '@/hooks/use-now';
import { useDateFormat } from '@/i18n/use-date-format';
import { chainQueries } from '@/lib/chain-queries';

import { JobRow } from './job-row';
import { ManualPublishSheet } from './manual-publish-sheet';
import { createCurrentSections, createDoneSections, type QueueSection } from './queue-sections';
import { QueueToolbar, type QueueView } from './queue-toolbar';

type QueueEntry = QueueSection | JobSummary;

function isSection(entry: QueueEntry): entry is QueueSection {
  return 'jobs' in entry;
}

function QueueEmptyState({ view }: { view: QueueView }) {
  const { t } = useLingui();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="paper-plane-outline"
      title={view === 'done' ? t`Nothing published yet` : t`Nothing in the queue`}
      message={t`Schedule an approved version and follow it here.`}
      action={{
        label: t({ message: 'Open campaigns', comment: 'Verb: go to the Campaigns tab.' }),
        variant: 'secondary',
        onPress: () => navigation.navigate('Tabs', { screen: 'Campaigns' }),
      }}
    />
  );
}

interface QueueProps {
  connectionId: string | undefined;
  onClearFilter: () => void;
}

export function Queue({ connectionId, onClearFilter }: QueueProps) {
  const { t } = useLingui();
  const { timeZone, formatLocalDay } = useDateFormat();
  const today = toWallClock(useNow(), timeZone).date;
  const [view, setView] = useState<QueueView>('current');
  const [manualJob, setManualJob] = useState<JobSummary | null>(null);
  const manualSheet = useSheet();
  const needsUserQuery = useJobsQuery('needs_user', connectionId);
  const upcomingQuery = useJobsQuery('upcoming', connectionId);
  const doneQuery = useJobsQuery('done', connectionId);

  const jobs = {
    needs_user: needsUserQuery.data ?? [],
    upcoming: needsUserQuery.hasNextPage ? [] : (upcomingQuery.data ?? []),
    done: doneQuery.data ?? [],
  };
  const query = view === 'done' ? doneQuery : chainQueries(needsUserQuery, upcomingQuery);
  const sections =
    view === 'done'
      ? createDoneSections(jobs.done, timeZone)
      : createCurrentSections(jobs, today, timeZone);

  function openManualSheet(job: JobSummary): void {
    setManualJob(job);
    manualSheet.open();
  }

  function renderEntry(entry: QueueEntry) {
    if (!isSection(entry)) return <JobRow job={entry} onPostByHand={openManualSheet} />;
    const title =
      entry.date === null
        ? t({ message: 'Needs you', comment: 'Heading of the posts that wait for an action.' })
        : formatLocalDay(entry.date);
    // Until the last page has loaded, a section's count may be too low.
    return <SectionHeader title={title} detail={query.hasNextPage ? null : entry.jobs.length} />;
  }

  return (
    <>
      <QueueToolbar view={view} onViewChange={setView} />
      <List<QueueEntry>
        query={query}
        items={sections.flatMap((section) => [section, ...section.jobs])}
        getKey={(entry) => (isSection(entry) ? (entry.date ?? 'needs-user') : entry.id)}
        getItemType={(entry) => (isSection(entry) ? 'section' : 'job')}
        renderItem={renderEntry}
        header={<ScheduledPushPrompt posts={jobs.upcoming} />}
        empty={
          connectionId ? <NoMatchState onClear={onClearFilter} /> : <QueueEmptyState view={view} />
        }
        onRefresh={() =>
          Promise.all([needsUserQuery, upcomingQuery, doneQuery].map(({ refetch }) => refetch()))
        }
      />
      {manualJob && (
        <ManualPublishSheet key={manualJob.id} job={manualJob} {...manualSheet.sheetProps} />
      )}
    </>
  );
}
