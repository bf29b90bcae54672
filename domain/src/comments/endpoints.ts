import { z } from 'zod';

import type { EndpointGroup } from '../common/endpoint';
import { createPageSchema, pageQuerySchema } from '../common/schemas';
import { commentSchema, createCommentInputSchema } from './schemas';

export const commentEndpoints = {
  list: {
    method: 'GET',
    path: '/versions/:id/comments',
    summary: "List a version's comments, oldest first",
    access: 'read',
    query: pageQuerySchema,
    response: createPageSchema(commentSchema),
  },
  create: {
    method: 'POST',
    path: '/versions/:id/comments',
    summary: 'Comment on a version',
    access: 'comment',
    body: createCommentInputSchema,
    response: commentSchema,
  },
  update: {
    method: 'PATCH',
    path: '/comments/:id',
    summary: 'Resolve or reopen a comment',
    access: 'comment',
    body: z.object({ resolved: z.boolean() }),
    response: commentSchema,
  },
} as const satisfies EndpointGroup;
