import { MAX_PAGE_SIZE } from '@yonkoma/domain/common/limits';

import { useWorkspaceClient } from '@/contexts/clients';
import { usePagedQuery } from '@/hooks/use-paged-query';

export function useCommentsQuery(versionId: string) {
  const client = useWorkspaceClient();
  return usePagedQuery({
    queryKey: ['comments', versionId],
    fetchPage: (cursor) =>
      client.comments.list({ params: { id: versionId }, query: { cursor, limit: MAX_PAGE_SIZE } }),
  });
}
