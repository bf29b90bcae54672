import { MAX_BADGE_COUNT } from '@yonkoma/domain/common/limits';
import { type SelectQueryBuilder, sql } from 'kysely';

export function countUpToLimit<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
) {
  return sql<number>`(select count(*) from ${query.limit(MAX_BADGE_COUNT)} as counted)`;
}
