import type { ActivityType, NewActivityEvent } from '../activity/schemas';
import type { Instant } from '../common/instants';
import { MAX_NAME_LENGTH } from '../common/limits';
import { getExpiresAt } from './expiry';
import { getLinkHost, getLinkPath } from './link-url';
import { findMimeType } from './media-types';
import type { Asset, MediaKind, MediaProperties, UpdateAssetInput } from './schemas';

type NewAsset = UpdateAssetInput & Pick<Asset, 'id' | 'workspaceId'>;

/** Shortens a derived name to the limit, without the characters that cannot be stored. */
function toAssetName(text: string): string {
  return text.slice(0, MAX_NAME_LENGTH).replace(/[\0\p{Surrogate}]/gu, '');
}

function getCommonFields(input: NewAsset, defaultName: string, now: Instant) {
  return {
    id: input.id,
    workspaceId: input.workspaceId,
    brandId: input.brandId ?? null,
    name: input.name ?? toAssetName(defaultName),
    altText: input.altText ?? '',
    isLinkBroken: false,
    createdAt: now,
  };
}

/** Takes the type from the address's extension, until a request to the source says otherwise. */
export function createLinkAsset(input: NewAsset & { sourceUrl: string }, now: Instant): Asset {
  const { sourceUrl } = input;
  const path = getLinkPath(sourceUrl).replace(/\/$/, '');
  return {
    kind: 'link',
    sourceUrl,
    mimeType: findMimeType(path),
    sizeBytes: null,
    width: null,
    height: null,
    durationSeconds: null,
    uploadedAt: null,
    expiresAt: null,
    ...getCommonFields(input, `${getLinkHost(sourceUrl)}${path}`, now),
  };
}

/** The file's name without its extension, which a conversion to JPEG can make untrue. */
export function getUploadName(fileName: string): string {
  return toAssetName(fileName.replace(/\.\w+$/, '')).trim() || '–';
}

export type UploadedFile = MediaProperties & { kind: MediaKind; fileName: string };

export function createUploadAsset(input: NewAsset, file: UploadedFile, now: Instant): Asset {
  const { kind, fileName, mimeType, sizeBytes, width, height, durationSeconds } = file;
  return {
    ...getCommonFields(input, getUploadName(fileName), now),
    kind,
    sourceUrl: null,
    mimeType,
    sizeBytes,
    width,
    height,
    durationSeconds,
    uploadedAt: now,
    expiresAt: getExpiresAt(now),
  };
}

export function createAssetEvent(
  type: Extract<ActivityType, `asset_${string}`>,
  { id, workspaceId, name, expiresAt }: Asset,
  actorId: string | null,
  now: Instant,
): NewActivityEvent {
  return {
    workspaceId,
    type,
    targetType: 'asset',
    targetId: id,
    actorId,
    details: { targetName: name, ...(expiresAt && { expiresAt }) },
    createdAt: now,
  };
}
