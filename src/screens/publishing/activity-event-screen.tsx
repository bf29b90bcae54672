import { useLingui } from '@lingui/react/macro';

import { EventDetail } from '@/components/activity/event-detail';
import { Header, QueryBoundary, Screen } from '@/components/ui';
import { useActivityEventQuery } from '@/hooks/query/activity';
import type { ScreenProps } from '@/navigation/param-lists';

export function ActivityEventScreen({ route }: ScreenProps<'ActivityEvent'>) {
  const { t } = useLingui();
  const query = useActivityEventQuery(route.params.eventId);
  return (
    <Screen>
      <Header title={t`Activity`} />
      <QueryBoundary query={query}>
        {(event) => <EventDetail event={event} onRefresh={query.refetch} />}
      </QueryBoundary>
    </Screen>
  );
}
