import { createHash } from 'node:crypto';

import type { Version } from '@yonkoma/domain/versions/schemas';

/** A name-based (version 5) UUID, the format that LINE requires, for one revision of a version. */
export function getIdempotencyKey({ id, revision }: Pick<Version, 'id' | 'revision'>): string {
  const hex = createHash('sha256').update(`${id}:${revision}`).digest('hex');
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*$/, '$1-$2-5$3-8$4-$5');
}
