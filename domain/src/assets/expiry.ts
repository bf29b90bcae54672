import { DomainError } from '../common/errors';
import { addMilliseconds, DAY_MS, getMillisecondsBetween, type Instant } from '../common/instants';
import type { Asset } from './schemas';

export const UPLOAD_RETENTION_DAYS = 180;
export const EXPIRY_WARNING_DAYS = 14;

type Expirable = Pick<Asset, 'expiresAt'>;

export function getExpiresAt(uploadedAt: Instant): Instant {
  return addMilliseconds(uploadedAt, UPLOAD_RETENTION_DAYS * DAY_MS);
}

/** An upload is expired from `expiresAt` on, whether or not its file has been removed yet. */
export function isAssetExpired({ expiresAt }: Expirable, now: Instant): boolean {
  return expiresAt !== null && expiresAt <= now;
}

export function requireUnexpired(asset: Expirable & Pick<Asset, 'id'>, now: Instant): void {
  if (isAssetExpired(asset, now)) {
    throw new DomainError(
      'asset_expired',
      `upload has expired (assetId=${asset.id}, expiresAt=${asset.expiresAt}, now=${now})`,
    );
  }
}

/** Rounds up, so that only an expired upload has 0 days left. A link, which never expires, has null. */
export function getDaysLeft({ expiresAt }: Expirable, now: Instant): number | null {
  if (expiresAt === null) return null;
  const daysLeft = Math.ceil(getMillisecondsBetween(now, expiresAt) / DAY_MS);
  // A phone whose clock is behind the server's would otherwise show 181 days for a new upload.
  return Math.min(Math.max(daysLeft, 0), UPLOAD_RETENTION_DAYS);
}

/** The latest `expiresAt` that draws a warning at `now`. */
export function getExpiryWarningCutoff(now: Instant): Instant {
  return addMilliseconds(now, EXPIRY_WARNING_DAYS * DAY_MS);
}

export function isAssetExpiringSoon(asset: Expirable, now: Instant): boolean {
  return !isAssetExpired(asset, now) && isAssetExpired(asset, getExpiryWarningCutoff(now));
}
