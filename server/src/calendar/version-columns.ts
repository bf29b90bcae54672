import { EXCERPT_LENGTH } from '@yonkoma/domain/versions/schemas';
import { sql } from 'kysely';

export const excerpt = sql<string>`left(versions.text, ${sql.lit(EXCERPT_LENGTH)})`.as('excerpt');
export const coverAssetId = sql<string | null>`versions."assetIds"[1]`.as('coverAssetId');
