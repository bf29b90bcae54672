import {
  type Brand,
  type BrandDetail,
  MAX_COUNTED_CAMPAIGNS,
  type Product,
} from '@yonkoma/domain/brands/schemas';
import { requireFound } from '@yonkoma/domain/common/errors';
import { sql } from 'kysely';

import type { Database, Transaction } from '../database/database';
import { compileQuery, prepareLookup } from '../database/prepared';

/** Throws `not_found` unless the brand is the workspace's, and keeps it from being deleted. */
export async function requireBrand(
  transaction: Transaction,
  workspaceId: string,
  id: string,
): Promise<void> {
  const brand = await transaction
    .selectFrom('brands')
    .select('id')
    .where('id', '=', id)
    .where('workspaceId', '=', workspaceId)
    .forKeyShare()
    .executeTakeFirst();
  requireFound(brand, 'brand');
}

export const findBrands = prepareLookup<Brand>((database, workspaceId) =>
  database
    .selectFrom('brands')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .orderBy('createdAt')
    .orderBy('id'),
);

export const findProducts = prepareLookup<Product>((database, brandId) =>
  database
    .selectFrom('products')
    .selectAll()
    .where('brandId', '=', brandId)
    .orderBy('createdAt')
    .orderBy('id'),
);

const queryCountedBrand = compileQuery((database, { id }: { id: string }) => {
  const campaignCount = sql<number>`(
    select count(*)
    from (select from campaigns where "brandId" = ${id} limit ${MAX_COUNTED_CAMPAIGNS}) as counted
  )`;
  return database
    .selectFrom('brands')
    .selectAll()
    .select(campaignCount.as('campaignCount'))
    .where('id', '=', id);
});

export async function getBrandDetail(database: Database, id: string): Promise<BrandDetail> {
  const [[brand], products] = await Promise.all([
    queryCountedBrand(database, { id }),
    findProducts(database, id),
  ]);
  return { ...requireFound(brand, 'brand'), products };
}

export async function lockBrand(transaction: Transaction, id: string): Promise<Brand> {
  const brand = await transaction
    .selectFrom('brands')
    .selectAll()
    .where('id', '=', id)
    .where('workspaceId', 'is not', null)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return requireFound(brand, 'brand');
}

export async function lockProduct(transaction: Transaction, id: string): Promise<Product> {
  const product = await transaction
    .selectFrom('products')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return requireFound(product, 'product');
}

/** pg would send an array as a PostgreSQL array, so the JSON column is serialized here. */
function toBrandRow(brand: Brand) {
  return { ...brand, hashtagGroups: JSON.stringify(brand.hashtagGroups) };
}

/** Returns false when the id is taken. */
export async function insertBrand(transaction: Transaction, brand: Brand): Promise<boolean> {
  const row = await transaction
    .insertInto('brands')
    .values(toBrandRow(brand))
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

export async function saveBrand(transaction: Transaction, brand: Brand): Promise<void> {
  await transaction
    .updateTable('brands')
    .set(toBrandRow(brand))
    .where('id', '=', brand.id)
    .execute();
}

/** Returns false when the id is taken. */
export async function insertProduct(transaction: Transaction, product: Product): Promise<boolean> {
  const row = await transaction
    .insertInto('products')
    .values(product)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}
