import { z } from 'zod';

import { MAX_COMMENT_LENGTH } from '../common/limits';
import { createTextInputSchema, idInputSchema, idSchema, instantSchema } from '../common/schemas';

const MAX_MENTION_COUNT = 50;

export const commentSchema = z.object({
  id: idSchema,
  versionId: idSchema,
  /** Null for a guest and for a deleted account. */
  authorId: idSchema.nullable(),
  /** Null for a deleted account. */
  authorName: z.string().nullable(),
  isFromGuest: z.boolean(),
  body: z.string(),
  mentionedUserIds: z.array(idSchema),
  resolved: z.boolean(),
  createdAt: instantSchema,
});
export type Comment = z.infer<typeof commentSchema>;

export const createCommentInputSchema = z.object({
  id: idInputSchema.optional(),
  body: createTextInputSchema(MAX_COMMENT_LENGTH).trim().min(1),
  mentionedUserIds: z.array(idInputSchema).max(MAX_MENTION_COUNT).default([]),
});
export type CreateCommentInput = z.output<typeof createCommentInputSchema>;
