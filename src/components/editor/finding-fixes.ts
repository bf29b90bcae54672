import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { FindingCode } from '@yonkoma/domain/validation/findings';

export const FIX_LABELS = {
  editText: msg({ message: 'Edit', comment: 'Verb.' }),
  editTitle: msg`Edit`,
  editAltText: msg`Edit`,
  replaceBrackets: msg`Replace`,
  addMedia: msg`Add media`,
  removeAssets: msg`Remove`,
  replaceAssets: msg`Replace`,
  moveLinksToText: msg`Add to text`,
  reconnect: msg`Reconnect`,
} satisfies Record<string, MessageDescriptor>;

export type Fix = keyof typeof FIX_LABELS;

export const FIX_BY_FINDING: Record<FindingCode, Fix> = {
  text_empty: 'editText',
  text_too_short: 'editText',
  text_too_long: 'editText',
  text_too_many_bytes: 'editText',
  too_many_mentions: 'editText',
  too_many_links: 'editText',
  too_many_hashtags: 'editText',
  links_inert: 'editText',
  angle_brackets: 'replaceBrackets',
  title_too_short: 'editTitle',
  title_too_long: 'editTitle',
  media_required: 'addMedia',
  page_link: 'moveLinksToText',
  asset_missing: 'removeAssets',
  media_unsupported: 'removeAssets',
  video_not_alone: 'removeAssets',
  too_many_assets: 'removeAssets',
  video_only: 'removeAssets',
  asset_expired: 'replaceAssets',
  asset_expiring: 'replaceAssets',
  link_broken: 'replaceAssets',
  video_type_unsupported: 'replaceAssets',
  video_too_large: 'replaceAssets',
  video_too_long: 'replaceAssets',
  video_resolution_too_high: 'replaceAssets',
  alt_text_too_long: 'editAltText',
  alt_text_missing: 'editAltText',
  connection_inactive: 'reconnect',
};
