import type { GuestInviteInput } from '@yonkoma/domain/guest-reviews/schemas';

import { useWorkspaceMutation } from '@/hooks/use-workspace-mutation';

export function useInviteGuestMutation(campaignId: string) {
  return useWorkspaceMutation({
    mutationFn: (client, body: GuestInviteInput) =>
      client.guestReviews.create({ params: { id: campaignId }, body }),
    invalidates: ['guestReviews', 'activity'],
    showsErrorToast: false,
  });
}

export function useRevokeGuestMutation() {
  return useWorkspaceMutation({
    mutationFn: (client, id: string) => client.guestReviews.revoke({ params: { id } }),
    invalidates: ['guestReviews', 'activity'],
  });
}
