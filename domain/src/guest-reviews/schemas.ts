import { z } from 'zod';

import { emailInputSchema } from '../accounts/schemas';
import { idInputSchema, idSchema, instantSchema, nameInputSchema } from '../common/schemas';

export const guestReviewSchema = z.object({
  id: idSchema,
  campaignId: idSchema,
  guestName: z.string(),
  email: z.string(),
  status: z.enum(['active', 'expired', 'revoked']),
  createdAt: instantSchema,
  expiresAt: instantSchema,
});
export type GuestReview = z.infer<typeof guestReviewSchema>;

export const guestInviteInputSchema = z.object({
  id: idInputSchema.optional(),
  guestName: nameInputSchema,
  email: emailInputSchema,
});
export type GuestInviteInput = z.output<typeof guestInviteInputSchema>;
