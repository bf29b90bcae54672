import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import { MEGABYTE } from '@yonkoma/domain/common/limits';
import type { FindingCode } from '@yonkoma/domain/validation/findings';

/** The user's text for each finding of `validateVersion`, given the finding's limit. */
export const findingMessages: Record<FindingCode, (limit: number) => MessageDescriptor> = {
  text_empty: () => msg`Write some text.`,
  text_too_short: (limit) =>
    msg({
      message: plural(limit, {
        one: 'Write at least # character.',
        other: 'Write at least # characters.',
      }),
    }),
  text_too_long: (limit) =>
    msg({
      message: plural(limit, {
        one: 'Shorten the text to # character.',
        other: 'Shorten the text to # characters.',
      }),
    }),
  text_too_many_bytes: () => msg`Use fewer emoji or shorten the text.`,
  angle_brackets: () => msg`This network doesn’t take angle brackets.`,
  title_too_short: (limit) =>
    msg({
      message: plural(limit, {
        one: 'Add a title of at least # character.',
        other: 'Add a title of at least # characters.',
      }),
    }),
  title_too_long: (limit) =>
    msg({
      message: plural(limit, {
        one: 'Shorten the title to # character.',
        other: 'Shorten the title to # characters.',
      }),
    }),
  too_many_mentions: (limit) =>
    msg({
      message: plural(limit, { one: 'Use at most # mention.', other: 'Use at most # mentions.' }),
    }),
  too_many_links: (limit) =>
    msg({ message: plural(limit, { one: 'Use at most # link.', other: 'Use at most # links.' }) }),
  too_many_hashtags: (limit) =>
    msg({
      message: plural(limit, { one: 'Use at most # hashtag.', other: 'Use at most # hashtags.' }),
    }),
  links_inert: () => msg`Links can’t be tapped on this network.`,
  asset_missing: () => msg`An attachment was deleted from the Library.`,
  asset_expired: () => msg`An upload has expired, or will before it is posted.`,
  asset_expiring: () => msg`An upload expires soon.`,
  link_broken: () => msg`A linked file can’t be reached.`,
  page_link: () => msg`A link to a page isn’t posted as media.`,
  media_unsupported: () => msg`This network takes text only.`,
  media_required: () => msg`This network needs media.`,
  video_only: () => msg`This network takes a video, not photos.`,
  video_not_alone: () => msg`A video must be the only attachment.`,
  too_many_assets: (limit) =>
    msg({
      message: plural(limit, {
        one: 'Use at most # attachment.',
        other: 'Use at most # attachments.',
      }),
    }),
  video_type_unsupported: () => msg`This network takes only MP4 video.`,
  video_too_large: (limit) => {
    const megabytes = Math.floor(limit / MEGABYTE);
    return msg`Use a video of ${megabytes} MB or less.`;
  },
  video_too_long: (limit) =>
    msg({
      message: plural(limit, {
        one: 'Use a video of # second or less.',
        other: 'Use a video of # seconds or less.',
      }),
    }),
  video_resolution_too_high: () => msg`Use a video with a lower resolution.`,
  alt_text_too_long: (limit) =>
    msg({
      message: plural(limit, {
        one: 'Shorten the alt text to # character.',
        other: 'Shorten the alt text to # characters.',
      }),
    }),
  alt_text_missing: () => msg`Some media has no alt text.`,
  connection_inactive: () => msg`Reconnect required`,
};
