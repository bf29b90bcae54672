import type { Brand, HashtagGroup, Product } from '@yonkoma/domain/brands/schemas';
import type { JSONColumnType } from 'kysely';

export interface BrandTables {
  brands: Omit<Brand, 'hashtagGroups'> & { hashtagGroups: JSONColumnType<HashtagGroup[]> };
  products: Product;
}
