import type { ActivityType, NewActivityEvent } from '../activity/schemas';
import { getMediaKind } from '../assets/media-types';
import type { Asset } from '../assets/schemas';
import { DomainError } from '../common/errors';
import type { Instant } from '../common/instants';
import { MAX_PAGE_SIZE } from '../common/limits';
import type { Actor } from '../common/permissions';
import type { Brand, CreateBrandInput, CreateProductInput, Product } from './schemas';

/** A workspace's brands and a brand's products are each read in one reply. */
export const MAX_BRAND_COUNT = MAX_PAGE_SIZE;
export const MAX_PRODUCT_COUNT = 500;

export function requireBrandCount(brandCount: number): void {
  if (brandCount > MAX_BRAND_COUNT) {
    const message = `a workspace must have at most ${MAX_BRAND_COUNT} brands`;
    throw new DomainError('brand_limit_reached', message, { limit: MAX_BRAND_COUNT });
  }
}

export function requireProductCount(productCount: number): void {
  if (productCount > MAX_PRODUCT_COUNT) {
    const message = `a brand must have at most ${MAX_PRODUCT_COUNT} products`;
    throw new DomainError('product_limit_reached', message, { limit: MAX_PRODUCT_COUNT });
  }
}

/** The `logoAssetId` to store for `asset`, which is undefined when it has been deleted. */
export function getLogoAssetId(asset: Asset | undefined): string | null {
  if (!asset) return null;
  if (getMediaKind(asset) !== 'image') {
    throw new DomainError('logo_not_image', `logoAssetId must be an image (assetId=${asset.id})`);
  }
  return asset.id;
}

export function createBrandRecord(
  input: CreateBrandInput & { id: string },
  workspaceId: string,
  now: Instant,
): Brand {
  return {
    id: input.id,
    workspaceId,
    name: input.name,
    colors: input.colors ?? [],
    fonts: input.fonts ?? [],
    logoAssetId: input.logoAssetId ?? null,
    toneNotes: input.toneNotes ?? '',
    hashtagGroups: input.hashtagGroups ?? [],
    createdAt: now,
  };
}

export function createProductRecord(
  input: CreateProductInput & { id: string },
  brand: Brand,
  now: Instant,
): Product {
  return {
    id: input.id,
    workspaceId: brand.workspaceId,
    brandId: brand.id,
    name: input.name,
    description: input.description ?? '',
    assetIds: input.assetIds ?? [],
    createdAt: now,
  };
}

/** A product's event targets its brand, which is the screen that shows it. */
export function createBrandEvent(
  type: Extract<ActivityType, `${'brand' | 'product'}_${string}`>,
  target: Brand | Product,
  actor: Actor,
  now: Instant,
): NewActivityEvent {
  return {
    workspaceId: target.workspaceId,
    type,
    targetType: 'brand',
    targetId: 'brandId' in target ? target.brandId : target.id,
    actorId: actor.userId,
    details: { targetName: target.name },
    createdAt: now,
  };
}
