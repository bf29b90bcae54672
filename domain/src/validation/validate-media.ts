import { isAssetExpired, isAssetExpiringSoon } from '../assets/expiry';
import { getMediaKind } from '../assets/media-types';
import type { Asset } from '../assets/schemas';
import type { Instant } from '../common/instants';
import { countText } from '../text/count-text';
import type { Content } from '../versions/schemas';
import type { MediaRules } from './destination-rules';
import { createFinding, type Finding, type FindingCode } from './findings';

/** Returns one finding about all of `assets`, or none when the list is empty. */
function reportAssets(code: FindingCode, assets: Pick<Asset, 'id'>[], limit?: number): Finding[] {
  if (assets.length === 0) return [];
  return [createFinding(code, { assetIds: assets.map((asset) => asset.id), limit })];
}

function reportOverLimit(
  code: FindingCode,
  assets: Asset[],
  limit: number | undefined,
  measure: (asset: Asset) => number | null,
): Finding[] {
  const exceeding = assets.filter((asset) => (measure(asset) ?? 0) > (limit ?? Infinity));
  return reportAssets(code, exceeding, limit);
}

function validateAvailability(content: Content, assets: Asset[], publishAt: Instant): Finding[] {
  const missing = content.assetIds.filter((id) => !assets.some((asset) => asset.id === id));
  const expired = assets.filter((asset) => isAssetExpired(asset, publishAt));
  const expiring = assets.filter((asset) => isAssetExpiringSoon(asset, publishAt));
  const brokenLinks = assets.filter((asset) => asset.isLinkBroken);
  const unmentionedPageLinks = assets.filter(
    (asset) => getMediaKind(asset) === null && !content.text.includes(asset.sourceUrl ?? ''),
  );
  return [
    ...reportAssets(
      'asset_missing',
      missing.map((id) => ({ id })),
    ),
    ...reportAssets('asset_expired', expired),
    ...reportAssets('asset_expiring', expiring),
    ...reportAssets('link_broken', brokenLinks),
    ...reportAssets('page_link', unmentionedPageLinks),
  ];
}

/** The finding's assets are those to remove for the rest to be accepted. */
function validateCombination(media: Asset[], rules: MediaRules): Finding[] {
  if (media.length === 0) return rules.isRequired ? [createFinding('media_required')] : [];
  if (rules.maxAssetCount === 0) return reportAssets('media_unsupported', media);

  const images = media.filter((asset) => getMediaKind(asset) === 'image');
  if (rules.isVideoOnly && images.length > 0) return reportAssets('video_only', images);

  const firstVideo = media.find((asset) => getMediaKind(asset) === 'video');
  if (rules.isVideoExclusive && firstVideo) {
    const others = media.filter((asset) => asset !== firstVideo);
    return reportAssets('video_not_alone', others);
  }
  return reportAssets('too_many_assets', media.slice(rules.maxAssetCount), rules.maxAssetCount);
}

/** Images are resized to fit when they are published. Videos are never re-encoded. */
function validateVideos(media: Asset[], rules: MediaRules): Finding[] {
  const { videoMimeTypes, maxVideoBytes, maxVideoSeconds, maxVideoPixels } = rules;
  const videos = media.filter((asset) => getMediaKind(asset) === 'video');
  const unsupported = videos.filter(
    ({ mimeType }) => videoMimeTypes && !videoMimeTypes.includes(mimeType ?? ''),
  );
  const countPixels = ({ width, height }: Asset) => (width ?? 0) * (height ?? 0);
  return [
    ...reportAssets('video_type_unsupported', unsupported),
    ...reportOverLimit('video_too_large', videos, maxVideoBytes, (video) => video.sizeBytes),
    ...reportOverLimit('video_too_long', videos, maxVideoSeconds, (video) => video.durationSeconds),
    ...reportOverLimit('video_resolution_too_high', videos, maxVideoPixels, countPixels),
  ];
}

function validateAltTexts({ altTexts }: Content, media: Asset[], rules: MediaRules): Finding[] {
  if (rules.maxAltTextLength === undefined) return [];
  const getAltText = (asset: Asset) => altTexts[asset.id] ?? '';
  const undescribed = media.filter((asset) => getAltText(asset).trim() === '');
  return [
    ...reportOverLimit('alt_text_too_long', media, rules.maxAltTextLength, (asset) =>
      countText(getAltText(asset), { unit: 'code_points' }),
    ),
    ...reportAssets('alt_text_missing', undescribed),
  ];
}

export function validateMedia(
  content: Content,
  assets: Asset[],
  rules: MediaRules,
  publishAt: Instant,
): Finding[] {
  const media = assets.filter((asset) => getMediaKind(asset) !== null);
  return [
    ...validateAvailability(content, assets, publishAt),
    ...validateCombination(media, rules),
    ...validateVideos(media, rules),
    ...validateAltTexts(content, media, rules),
  ];
}
