import type { Destination } from './schemas';

/** Product names, which are the same in every language. */
export const DESTINATION_NAMES: Record<Exclude<Destination, 'custom'>, string> = {
  feed_a: 'Mastodon',
  feed_b: 'Misskey',
  video: 'PeerTube',
  viber: 'Viber',
  line: 'LINE',
  twitch_chat: 'Twitch',
  instagram: 'Instagram',
  tiktok: 'TikTok',
  x: 'X',
  facebook: 'Facebook',
  linkedin: 'LinkedIn',
  threads: 'Threads',
  bluesky: 'Bluesky',
  youtube: 'YouTube',
  pinterest: 'Pinterest',
  whatsapp: 'WhatsApp',
};
