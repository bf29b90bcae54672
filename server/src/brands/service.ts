import { randomUUID } from 'node:crypto';

import {
  createBrandEvent,
  createBrandRecord,
  createProductRecord,
  getLogoAssetId,
  requireBrandCount,
  requireProductCount,
} from '@yonkoma/domain/brands/create';
import type {
  Brand,
  CreateBrandInput,
  CreateProductInput,
  Product,
  UpdateBrandInput,
  UpdateProductInput,
} from '@yonkoma/domain/brands/schemas';
import type { Instant } from '@yonkoma/domain/common/instants';
import type { Actor } from '@yonkoma/domain/common/permissions';

import { recordEvent } from '../activity/record-event';
import { findAttachableAssets } from '../assets/repository';
import type { Transaction } from '../database/database';
import { requireReplay } from '../database/replay';
import {
  findBrands,
  findProducts,
  insertBrand,
  insertProduct,
  lockBrand,
  lockProduct,
  saveBrand,
} from './repository';

async function resolveLogo(transaction: Transaction, brand: Brand): Promise<Brand> {
  if (brand.logoAssetId === null) return brand;
  const [logo] = await findAttachableAssets(transaction, brand.workspaceId, [brand.logoAssetId]);
  return { ...brand, logoAssetId: getLogoAssetId(logo) };
}

async function resolveAssets(transaction: Transaction, product: Product): Promise<Product> {
  const assets = await findAttachableAssets(transaction, product.workspaceId, product.assetIds);
  return { ...product, assetIds: assets.map(({ id }) => id) };
}

export async function createBrand(
  transaction: Transaction,
  { id = randomUUID(), ...input }: CreateBrandInput,
  actor: Actor,
  now: Instant,
): Promise<Brand> {
  const brand = await resolveLogo(
    transaction,
    createBrandRecord({ ...input, id }, actor.workspaceId, now),
  );
  if (!(await insertBrand(transaction, brand))) {
    const existingBrand = await lockBrand(transaction, id);
    requireReplay(id, existingBrand.workspaceId === actor.workspaceId);
    return existingBrand;
  }
  requireBrandCount((await findBrands(transaction, actor.workspaceId)).length);
  await recordEvent(transaction, createBrandEvent('brand_created', brand, actor, now));
  return brand;
}

export async function updateBrand(
  transaction: Transaction,
  id: string,
  changes: UpdateBrandInput,
  actor: Actor,
  now: Instant,
): Promise<Brand> {
  const brand = await resolveLogo(transaction, {
    ...(await lockBrand(transaction, id)),
    ...changes,
  });
  await saveBrand(transaction, brand);
  await recordEvent(transaction, createBrandEvent('brand_updated', brand, actor, now));
  return brand;
}

export async function createProduct(
  transaction: Transaction,
  brandId: string,
  { id = randomUUID(), ...input }: CreateProductInput,
  actor: Actor,
  now: Instant,
): Promise<Product> {
  const brand = await lockBrand(transaction, brandId);
  const product = await resolveAssets(
    transaction,
    createProductRecord({ ...input, id }, brand, now),
  );
  if (!(await insertProduct(transaction, product))) {
    const existingProduct = await lockProduct(transaction, id);
    requireReplay(id, existingProduct.brandId === brandId);
    return existingProduct;
  }
  requireProductCount((await findProducts(transaction, brandId)).length);
  await recordEvent(transaction, createBrandEvent('product_created', product, actor, now));
  return product;
}

export async function updateProduct(
  transaction: Transaction,
  id: string,
  changes: UpdateProductInput,
  actor: Actor,
  now: Instant,
): Promise<Product> {
  const product = await resolveAssets(transaction, {
    ...(await lockProduct(transaction, id)),
    ...changes,
  });
  await transaction.updateTable('products').set(product).where('id', '=', id).execute();
  await recordEvent(transaction, createBrandEvent('product_updated', product, actor, now));
  return product;
}

export async function deleteProduct(
  transaction: Transaction,
  id: string,
  actor: Actor,
  now: Instant,
): Promise<void> {
  const product = await lockProduct(transaction, id);
  await transaction.deleteFrom('products').where('id', '=', id).execute();
  await recordEvent(transaction, createBrandEvent('product_deleted', product, actor, now));
}
