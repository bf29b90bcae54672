import { MAX_PAGE_SIZE } from '@yonkoma/domain/common/limits';
import { useEffect } from 'react';

import { useWorkspaceClient } from '@/contexts/clients';
import { usePagedQuery } from '@/hooks/use-paged-query';

/** Loads every page, because the newest comments are on the last one. */
export function useCommentsQuery(versionId: string) {
  const client = useWorkspaceClient();
  const query = usePagedQuery({
    queryKey: ['comments', versionId],
    fetchPage: (cursor) =>
      client.comments.list({ params: { id: versionId }, query: { cursor, limit: MAX_PAGE_SIZE } }),
  });
  const { hasNextPage, fetchStatus, isError, fetchNextPage, data } = query;
  useEffect(() => {
    if (hasNextPage && fetchStatus === 'idle' && !isError) void fetchNextPage();
  }, [hasNextPage, fetchStatus, isError, fetchNextPage, data]);
  return query;
}
