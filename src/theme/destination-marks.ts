import type { Destination } from '@yonkoma/domain/connections/schemas';

type DestinationMark = { color: string } & ({ logo: string } | { letters: string });

/** Each network's tile: its brand color, and its FontAwesome logo or else two letters. */
export const DESTINATION_MARKS: Record<Destination, DestinationMark> = {
  feed_a: { color: '#5b54f0', logo: 'mastodon' },
  feed_b: { color: '#4d7c0f', letters: 'Mi' },
  video: { color: '#c2410c', letters: 'PT' },
  viber: { color: '#7360f2', logo: 'viber' },
  line: { color: '#06a845', logo: 'line' },
  twitch_chat: { color: '#9146ff', logo: 'twitch' },
  instagram: { color: '#d62976', logo: 'instagram' },
  tiktok: { color: '#000000', logo: 'tiktok' },
  x: { color: '#000000', logo: 'x-twitter' },
  facebook: { color: '#0866ff', logo: 'facebook' },
  linkedin: { color: '#0a66c2', logo: 'linkedin-in' },
  threads: { color: '#000000', logo: 'threads' },
  bluesky: { color: '#0a7aff', logo: 'bluesky' },
  youtube: { color: '#e60023', logo: 'youtube' },
  pinterest: { color: '#bd081c', logo: 'pinterest-p' },
  whatsapp: { color: '#128c4a', logo: 'whatsapp' },
  custom: { color: '#4b5563', logo: 'hand' },
};
