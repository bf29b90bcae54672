import { parseCursor, type SortKey } from '@yonkoma/domain/common/cursor';
import type { PageQuery } from '@yonkoma/domain/common/schemas';
import { type SelectQueryBuilder, sql } from 'kysely';

import type { Database } from './database';
import { prepareQuery } from './prepared';

interface SortOrder {
  instantColumn: string;
  idColumn: string;
  direction: 'asc' | 'desc';
}

function selectSortedRows<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { instantColumn, idColumn, direction }: SortOrder,
  rowCount: number,
  lastKey?: SortKey,
): SelectQueryBuilder<Schema, Table, Row> {
  const instant = sql.ref(instantColumn);
  const id = sql.ref(idColumn);
  const sortedQuery = query.orderBy(instant, direction).orderBy(id, direction).limit(rowCount);
  if (!lastKey) return sortedQuery;
  const operator = sql.raw(direction === 'asc' ? '>' : '<');
  return sortedQuery.where(
    sql<boolean>`(${instant}, ${id}) ${operator} (${lastKey.instant}, ${lastKey.id})`,
  );
}

/** Orders `query`, skips to the cursor and selects `limit + 1` rows, as `createPage` expects. */
export function paginate<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  sortOrder: SortOrder,
  { cursor, limit }: PageQuery,
): SelectQueryBuilder<Schema, Table, Row> {
  const lastKey = cursor === undefined ? undefined : parseCursor(cursor);
  return selectSortedRows(query, sortOrder, limit + 1, lastKey);
}

interface PageValues {
  parentId: string;
  rowCount: number;
}

/**
 * `paginate` as prepared statements, for the rows that belong to one record. A workspace's lists
 * stay unprepared, because their best plan depends on the workspace's size.
 */
export function preparePageQuery<Schema, Table extends keyof Schema, Row>(
  selectRows: (database: Database, parentId: string) => SelectQueryBuilder<Schema, Table, Row>,
  sortOrder: SortOrder,
) {
  const queryFirstPage = prepareQuery((database, { parentId, rowCount }: PageValues) =>
    selectSortedRows(selectRows(database, parentId), sortOrder, rowCount),
  );
  const queryNextPage = prepareQuery(
    (database, { parentId, rowCount, instant, id }: PageValues & SortKey) =>
      selectSortedRows(selectRows(database, parentId), sortOrder, rowCount, { instant, id }),
  );
  return (database: Database, parentId: string, { cursor, limit }: PageQuery) => {
    const values = { parentId, rowCount: limit + 1 };
    return cursor === undefined
      ? queryFirstPage(database, values)
      : queryNextPage(database, { ...values, ...parseCursor(cursor) });
  };
}
