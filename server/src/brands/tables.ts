import type { Brand, HashtagGroup, Product } from '@yonkoma/domain/brands/schemas';
import type { ColumnType, JSONColumnType } from 'kysely';

export interface BrandTables {
  brands: Omit<Brand, 'workspaceId' | 'hashtagGroups'> & {
    /** Null in a deleted brand, which no query returns. */
    workspaceId: ColumnType<string, string, string | null>;
    hashtagGroups: JSONColumnType<HashtagGroup[]>;
  };
  products: Product;
}
