import type { EndpointGroup } from '../common/endpoint';
import { createPageSchema, pageQuerySchema } from '../common/schemas';
import { guestInviteInputSchema, guestReviewSchema } from './schemas';

export const guestReviewEndpoints = {
  list: {
    method: 'GET',
    path: '/campaigns/:id/guest-reviews',
    summary: "List a campaign's guest reviewers, newest first, without those revoked or replaced",
    access: 'decide',
    query: pageQuerySchema,
    response: createPageSchema(guestReviewSchema),
  },
  create: {
    method: 'POST',
    path: '/campaigns/:id/guest-reviews',
    summary: 'E-mail a review link to a guest, replacing any earlier link to that address',
    access: 'decide',
    body: guestInviteInputSchema,
    response: guestReviewSchema,
  },
  revoke: {
    method: 'DELETE',
    path: '/guest-reviews/:id',
    summary: "Revoke a guest's link",
    access: 'decide',
  },
} as const satisfies EndpointGroup;
