import { z } from 'zod';

import { DomainError } from './errors';
import type { Instant } from './instants';
import { idInputSchema, instantInputSchema, type Page } from './schemas';

/** A row's position in a list that is ordered by an instant and then by id. */
export interface SortKey {
  instant: Instant;
  id: string;
}

const SEPARATOR = '_';
const cursorPartsSchema = z.tuple([instantInputSchema, idInputSchema]);

export function formatCursor({ instant, id }: SortKey): string {
  return `${instant}${SEPARATOR}${id}`;
}

export function parseCursor(cursor: string): SortKey {
  const parts = cursorPartsSchema.safeParse(cursor.split(SEPARATOR));
  if (!parts.success) {
    throw new DomainError('invalid_request', 'cursor must be the nextCursor of an earlier page');
  }
  const [instant, id] = parts.data;
  return { instant, id };
}

/** Builds a page from up to `limit + 1` sorted rows; the extra row shows that more follow. */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => SortKey,
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  const hasNextPage = rows.length > limit && lastItem !== undefined;
  return { items, nextCursor: hasNextPage ? formatCursor(getSortKey(lastItem)) : null };
}
