import type { Comment } from '@yonkoma/domain/comments/schemas';
import { createPage } from '@yonkoma/domain/common/cursor';
import { requireFound } from '@yonkoma/domain/common/errors';
import type { Page, PageQuery } from '@yonkoma/domain/common/schemas';
import { sql } from 'kysely';

import type { Database } from '../database/database';
import { preparePageQuery } from '../database/paginate';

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

const queryCommentPage = preparePageQuery(
  (database, versionId) => selectComments(database).where('versionId', '=', versionId),
  { instantColumn: 'comments.createdAt', idColumn: 'comments.id', direction: 'asc' },
);

export async function listComments(
  database: Database,
  versionId: string,
  query: PageQuery,
): Promise<Page<Comment>> {
  const rows = await queryCommentPage(database, versionId, query);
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
