import { useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '@yonkoma/domain/common/instants';

import { useWorkspaceClient } from '@/contexts/clients';
import { useWorkspace } from '@/contexts/workspace';

import { usePagedQuery } from '../use-paged-query';

/** Lists every event, or with `handled` only the failures in that state. */
export function useActivityQuery(filter: { handled?: boolean }) {
  const client = useWorkspaceClient();
  const { id } = useWorkspace();
  return usePagedQuery({
    queryKey: ['activity', 'list', id, filter],
    fetchPage: (cursor) => client.activity.list({ params: { id }, query: { ...filter, cursor } }),
  });
}

export function useActivityEventQuery(id: string) {
  const client = useWorkspaceClient();
  return useQuery({
    queryKey: ['activity', 'detail', id],
    queryFn: () => client.activity.get({ params: { id } }),
  });
}

export function useUnhandledFailureCountQuery() {
  const client = useWorkspaceClient();
  const { id } = useWorkspace();
  return useQuery({
    queryKey: ['activity', 'unhandled-count', id],
    queryFn: () => client.activity.countUnhandled({ params: { id } }),
    select: ({ unhandledCount }) => unhandledCount,
    refetchInterval: MINUTE_MS,
  });
}
