import type { Instant } from '@yonkoma/domain/common/instants';
import type { GuestReview } from '@yonkoma/domain/guest-reviews/schemas';

export interface GuestReviewTables {
  guest_reviews: Omit<GuestReview, 'status'> & {
    workspaceId: string;
    inviterId: string | null;
    tokenHash: string;
    revokedAt: Instant | null;
  };
}
