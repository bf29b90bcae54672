import { useLingui } from '@lingui/react/macro';
import type { ActivityItem } from '@yonkoma/domain/activity/schemas';

import { EmptyState, List, SectionHeader } from '@/components/ui';
import { useActivityQuery } from '@/hooks/query/activity';
import { useDateFormat } from '@/i18n/use-date-format';
import { chainQueries } from '@/lib/chain-queries';

import { EventRow } from './event-row';

/** A section's title, or an event. */
type Entry = string | ActivityItem;

const entryProps = {
  getKey: (entry: Entry) => (typeof entry === 'string' ? entry : entry.id),
  getItemType: (entry: Entry) => (typeof entry === 'string' ? 'section' : String(entry.isFailure)),
};

/** Puts a title before each run of events that share it. */
function insertTitles(events: ActivityItem[], getTitle: (event: ActivityItem) => string): Entry[] {
  const titles = events.map(getTitle);
  return events.flatMap((event, index) =>
    titles[index] === titles[index - 1] ? [event] : [getTitle(event), event],
  );
}

export function Timeline() {
  const { t } = useLingui();
  const { formatDay, formatTime } = useDateFormat();
  const query = useActivityQuery({});
  return (
    <List<Entry>
      {...entryProps}
      query={query}
      items={insertTitles(query.data ?? [], ({ createdAt }) => formatDay(createdAt))}
      renderItem={(entry) =>
        typeof entry === 'string' ? (
          <SectionHeader title={entry} />
        ) : (
          <EventRow event={entry} timeText={formatTime(entry.createdAt)} />
        )
      }
      empty={
        <EmptyState
          icon="pulse-outline"
          title={t`No activity yet`}
          message={t`Create an idea, and everything that happens to it shows here.`}
        />
      }
    />
  );
}

export function FailureList() {
  const { t } = useLingui();
  const { formatTimestamp } = useDateFormat();
  const unhandledQuery = useActivityQuery({ handled: false });
  const handledQuery = useActivityQuery({ handled: true });
  // The two lists are fetched apart, so a failure that was just handled can be in either or both.
  const handledIds = new Set(handledQuery.data?.map(({ id }) => id));
  const recentEvents = (unhandledQuery.data ?? []).filter(({ id }) => !handledIds.has(id));
  const unhandledEvents = recentEvents.filter(({ handled }) => !handled);
  const handledEvents = [
    ...recentEvents.filter(({ handled }) => handled),
    ...(handledQuery.data ?? []),
  ];
  const events = [...unhandledEvents, ...(unhandledQuery.hasNextPage ? [] : handledEvents)];
  const unhandledTitle = t`Not handled`;
  const handledTitle = t({
    message: 'Handled',
    comment: 'Of a failure: someone has dealt with it.',
  });

  function renderTitle(title: string) {
    const [sectionEvents, { hasNextPage }] =
      title === unhandledTitle ? [unhandledEvents, unhandledQuery] : [handledEvents, handledQuery];
    return <SectionHeader title={title} detail={hasNextPage ? null : sectionEvents.length} />;
  }

  return (
    <List<Entry>
      {...entryProps}
      query={chainQueries(unhandledQuery, handledQuery)}
      items={insertTitles(events, ({ handled }) => (handled ? handledTitle : unhandledTitle))}
      renderItem={(entry) =>
        typeof entry === 'string' ? (
          renderTitle(entry)
        ) : (
          <EventRow event={entry} timeText={formatTimestamp(entry.createdAt)} />
        )
      }
      empty={
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title={t`No failures`}
          message={t`If a post fails, it shows here with the reason.`}
        />
      }
    />
  );
}
