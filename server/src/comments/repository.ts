import type { Comment } from '@yonkoma/domain/comments/schemas';
import { createPage } from '@yonkoma/domain/common/cursor';
import { requireFound } from '@yonkoma/domain/common/errors';
import type { Page, PageQuery } from '@yonkoma/domain/common/schemas';
import { sql } from 'kysely';

import type { Database } from '../database/database';
import { paginate } from '../database/paginate';

function selectComments(database: Database) {
  return database
    .selectFrom('comments')
    .leftJoin('users', 'users.id', 'comments.authorId')
    .selectAll('comments')
    .select([
      sql<string | null>`coalesce(users."displayName", comments."guestName")`.as('authorName'),
      sql<boolean>`comments."guestName" is not null`.as('isFromGuest'),
    ]);
}

export async function getComment(database: Database, id: string): Promise<Comment> {
  return requireFound(
    await selectComments(database).where('comments.id', '=', id).executeTakeFirst(),
    'comment',
  );
}

export async function listComments(
  database: Database,
  versionId: string,
  query: PageQuery,
): Promise<Page<Comment>> {
  const selection = selectComments(database).where('versionId', '=', versionId);
  const rows = await paginate(
    selection,
    { instantColumn: 'comments.createdAt', idColumn: 'comments.id', direction: 'asc' },
    query,
  ).execute();
  return createPage(rows, query.limit, ({ createdAt, id }) => ({ instant: createdAt, id }));
}

export async function setCommentResolved(
  database: Database,
  id: string,
  resolved: boolean,
): Promise<Comment> {
  await database.updateTable('comments').set({ resolved }).where('id', '=', id).execute();
  return getComment(database, id);
}
