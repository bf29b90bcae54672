import { randomUUID } from 'node:crypto';

import { createCommentEvent } from '@yonkoma/domain/comments/create';
import type { Comment, CreateCommentInput } from '@yonkoma/domain/comments/schemas';
import { requireFound } from '@yonkoma/domain/common/errors';
import type { Instant } from '@yonkoma/domain/common/instants';

import { recordEvent } from '../activity/record-event';
import type { Transaction } from '../database/database';
import { requireReplay } from '../database/replay';
import { lockVersion } from '../versions/repository';
import { getComment } from './repository';

type CommentAuthor = { authorId: string } | { guestName: string; guestReviewId: string };

async function filterMemberIds(
  transaction: Transaction,
  workspaceId: string,
  userIds: string[],
): Promise<string[]> {
  if (userIds.length === 0) return [];
  const members = await transaction
    .selectFrom('memberships')
    .select('userId')
    .where('workspaceId', '=', workspaceId)
    .where('userId', 'in', userIds)
    .execute();
  return members.map(({ userId }) => userId);
}

/** Adds a comment. A mention of someone outside the workspace stays plain text. */
export async function insertComment(
  transaction: Transaction,
  versionId: string,
  { id = randomUUID(), body, mentionedUserIds }: CreateCommentInput,
  author: CommentAuthor,
  now: Instant,
): Promise<Comment> {
  const version = requireFound(await lockVersion(transaction, versionId), 'version');
  const row = {
    id,
    workspaceId: version.workspaceId,
    versionId,
    authorId: null,
    ...author,
    body,
    mentionedUserIds: await filterMemberIds(transaction, version.workspaceId, mentionedUserIds),
    resolved: false,
    createdAt: now,
  };
  const insertedRow = await transaction
    .insertInto('comments')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (insertedRow) await recordEvent(transaction, createCommentEvent(row, version));
  const comment = await getComment(transaction, id);
  requireReplay(id, comment.versionId === versionId && comment.authorId === row.authorId);
  return comment;
}
