import { useWorkspaceClient } from '@/contexts/clients';
import { usePagedQuery } from '@/hooks/use-paged-query';

export function useGuestReviewsQuery(campaignId: string) {
  const client = useWorkspaceClient();
  return usePagedQuery({
    queryKey: ['guestReviews', campaignId],
    fetchPage: (cursor) =>
      client.guestReviews.list({ params: { id: campaignId }, query: { cursor } }),
  });
}
