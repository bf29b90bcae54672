import { parseCursor } from '@yonkoma/domain/common/cursor';
import type { PageQuery } from '@yonkoma/domain/common/schemas';
import { type SelectQueryBuilder, sql } from 'kysely';

interface SortOrder {
  instantColumn: string;
  idColumn: string;
  direction: 'asc' | 'desc';
}

/** Orders `query`, skips to the cursor and selects `limit + 1` rows, as `createPage` expects. */
export function paginate<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { instantColumn, idColumn, direction }: SortOrder,
  { cursor, limit }: PageQuery,
): SelectQueryBuilder<Schema, Table, Row> {
  const instant = sql.ref(instantColumn);
  const id = sql.ref(idColumn);
  const sortedQuery = query
    .orderBy(instant, direction)
    .orderBy(id, direction)
    .limit(limit + 1);
  if (cursor === undefined) return sortedQuery;
  const lastKey = parseCursor(cursor);
  const operator = sql.raw(direction === 'asc' ? '>' : '<');
  return sortedQuery.where(
    sql<boolean>`(${instant}, ${id}) ${operator} (${lastKey.instant}, ${lastKey.id})`,
  );
}
