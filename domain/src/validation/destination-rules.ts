import { MAX_ASSETS_PER_VERSION, MEGABYTE } from '../common/limits';
import { type Connection, type Destination, getDestination } from '../connections/schemas';
import type { CountingRule } from '../text/count-text';

export interface MediaRules {
  maxAssetCount: number;
  isRequired?: boolean;
  isVideoOnly?: boolean;
  /** A video cannot share a post with any other attachment. */
  isVideoExclusive?: boolean;
  /** Uploaded images are converted and resized to fit the three image limits. */
  imageMimeTypes?: string[];
  maxImageBytes?: number;
  maxImagePixels?: number;
  videoMimeTypes?: string[];
  maxVideoBytes?: number;
  maxVideoPixels?: number;
  maxVideoSeconds?: number;
  /** In code points. Absent when the destination takes no alt text. */
  maxAltTextLength?: number;
}

/** An absent limit means that the destination has none, or publishes none. */
export interface DestinationRules {
  charLimit: number;
  counting: CountingRule;
  minTextLength?: number;
  maxTextBytes?: number;
  forbidsAngleBrackets?: boolean;
  /** Absent when posts have no title. `minLength` 0 makes it optional. */
  title?: { minLength: number; maxLength: number; counting: CountingRule };
  maxHashtagCount?: number;
  maxMentionCount?: number;
  maxLinkCount?: number;
  hasInertLinks?: boolean;
  media: MediaRules;
}

const MASTODON_URL_LENGTH = 23;
const TIKTOK_PHOTO_CHAR_LIMIT = 4_000;

const GRAPHEMES: CountingRule = { unit: 'graphemes' };
const CODE_POINTS: CountingRule = { unit: 'code_points' };
/** Also stands where the unit is undocumented: no other unit of characters counts higher. */
const UTF16: CountingRule = { unit: 'utf16' };
const PEERTUBE: CountingRule = { unit: 'peertube' };

const SINGLE_VIDEO: MediaRules = { maxAssetCount: 1, isRequired: true, isVideoOnly: true };
const ANY_MEDIA: MediaRules = { maxAssetCount: MAX_ASSETS_PER_VERSION };

const RULES_BY_DESTINATION: Record<Destination, DestinationRules> = {
  feed_a: {
    charLimit: 500,
    counting: { unit: 'mastodon', urlLength: MASTODON_URL_LENGTH },
    media: {
      maxAssetCount: 4,
      isVideoExclusive: true,
      maxImageBytes: 16 * MEGABYTE,
      maxImagePixels: 33_177_600,
      maxVideoBytes: 99 * MEGABYTE,
      maxVideoPixels: 8_294_400,
      maxAltTextLength: 1_500,
    },
  },
  feed_b: {
    charLimit: 3_000,
    counting: CODE_POINTS,
    maxMentionCount: 20,
    media: {
      maxAssetCount: 16,
      maxImageBytes: 30 * MEGABYTE,
      maxVideoBytes: 30 * MEGABYTE,
      maxAltTextLength: 512,
    },
  },
  video: {
    charLimit: 10_000,
    counting: PEERTUBE,
    minTextLength: 3,
    title: { minLength: 3, maxLength: 120, counting: PEERTUBE },
    media: SINGLE_VIDEO,
  },
  viber: {
    charLimit: 7_000,
    counting: UTF16,
    media: {
      ...ANY_MEDIA,
      imageMimeTypes: ['image/jpeg'],
      maxImageBytes: MEGABYTE,
      videoMimeTypes: ['video/mp4'],
      maxVideoBytes: 50 * MEGABYTE,
      maxVideoSeconds: 180,
    },
  },
  line: {
    charLimit: 5_000,
    counting: UTF16,
    media: {
      // A request holds five messages, and the text takes one.
      maxAssetCount: 4,
      imageMimeTypes: ['image/jpeg', 'image/png'],
      maxImageBytes: 10 * MEGABYTE,
      videoMimeTypes: ['video/mp4'],
      maxVideoBytes: 200 * MEGABYTE,
    },
  },
  twitch_chat: { charLimit: 500, counting: UTF16, media: { maxAssetCount: 0 } },
  instagram: {
    charLimit: 2_200,
    counting: UTF16,
    maxHashtagCount: 5,
    hasInertLinks: true,
    media: { maxAssetCount: 20, isRequired: true },
  },
  tiktok: {
    charLimit: 2_200,
    counting: UTF16,
    hasInertLinks: true,
    media: { maxAssetCount: 35, isRequired: true, isVideoExclusive: true },
  },
  x: {
    charLimit: 280,
    counting: { unit: 'x' },
    media: { maxAssetCount: 4, isVideoExclusive: true },
  },
  facebook: { charLimit: 63_206, counting: UTF16, media: ANY_MEDIA },
  linkedin: { charLimit: 3_000, counting: UTF16, media: { maxAssetCount: 20 } },
  threads: {
    charLimit: 500,
    counting: { unit: 'threads' },
    maxHashtagCount: 1,
    maxLinkCount: 5,
    media: { maxAssetCount: 20 },
  },
  bluesky: {
    charLimit: 300,
    counting: GRAPHEMES,
    maxTextBytes: 3_000,
    media: { maxAssetCount: 10, isVideoExclusive: true },
  },
  youtube: {
    charLimit: 5_000,
    counting: { unit: 'utf8' },
    forbidsAngleBrackets: true,
    title: { minLength: 1, maxLength: 100, counting: CODE_POINTS },
    maxHashtagCount: 60,
    media: SINGLE_VIDEO,
  },
  pinterest: {
    charLimit: 800,
    counting: UTF16,
    title: { minLength: 0, maxLength: 100, counting: UTF16 },
    hasInertLinks: true,
    media: { maxAssetCount: 5, isRequired: true },
  },
  whatsapp: { charLimit: 4_096, counting: UTF16, media: ANY_MEDIA },
  custom: { charLimit: 2_000, counting: GRAPHEMES, media: ANY_MEDIA },
};

export type RuleSource = Pick<Connection, 'network' | 'preset' | 'charLimit' | 'serverLimits'>;

/** The `charLimit` of a new connection whose server or owner gives none. */
export function getDefaultCharLimit(destination: Destination): number {
  return RULES_BY_DESTINATION[destination].charLimit;
}

function getCountingRule({ serverLimits }: RuleSource, defaultRule: CountingRule): CountingRule {
  if (serverLimits.countsCodePoints) return CODE_POINTS;
  if (defaultRule.unit !== 'mastodon') return defaultRule;
  return { ...defaultRule, urlLength: serverLimits.urlLength ?? defaultRule.urlLength };
}

/** Returns the destination's rules with the connection's own limits applied. */
export function getDestinationRules(
  connection: RuleSource,
  { hasOnlyImages = false } = {},
): DestinationRules {
  const destination = getDestination(connection);
  const { media, counting, ...rules } = RULES_BY_DESTINATION[destination];
  const { serverLimits } = connection;
  const isTikTokPhotoPost = destination === 'tiktok' && hasOnlyImages;
  return {
    ...rules,
    charLimit: isTikTokPhotoPost ? TIKTOK_PHOTO_CHAR_LIMIT : connection.charLimit,
    counting: getCountingRule(connection, counting),
    media: {
      ...media,
      maxAssetCount: serverLimits.maxAssetCount ?? media.maxAssetCount,
      maxImageBytes: serverLimits.maxImageBytes ?? media.maxImageBytes,
      maxImagePixels: serverLimits.maxImagePixels ?? media.maxImagePixels,
      maxVideoBytes: serverLimits.maxVideoBytes ?? media.maxVideoBytes,
      maxVideoPixels: serverLimits.maxVideoPixels ?? media.maxVideoPixels,
      maxAltTextLength: serverLimits.maxAltTextLength ?? media.maxAltTextLength,
    },
  };
}
