import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { addMilliseconds, DAY_MS } from '../common/instants';
import { MEGABYTE } from '../common/limits';
import { networkSchema, presetSchema } from '../connections/schemas';
import { getDefaultCharLimit } from './destination-rules';
import { requireValidVersion, validateVersion } from './validate-version';

const NOW = '2027-01-21T09:00:00.000Z';
const DESTINATIONS = [...networkSchema.exclude(['manual']).options, ...presetSchema.options];

const image = { kind: 'image', mimeType: 'image/jpeg', expiresAt: null };
const video = { kind: 'video', mimeType: 'video/mp4', expiresAt: null };
const pageLink = {
  kind: 'link',
  mimeType: null,
  sourceUrl: 'https://example.com/a',
  expiresAt: null,
};

function createInput(
  destination,
  {
    text = 'Winter Ember',
    title = 'Brew school',
    media = [],
    altText = 'A cup',
    ...overrides
  } = {},
) {
  const isManual = presetSchema.options.includes(destination);
  const assets = media.map((asset, index) => ({ ...asset, id: `asset-${index}` }));
  const assetIds = assets.map(({ id }) => id);
  const altTexts = Object.fromEntries(assetIds.map((id) => [id, altText]));
  const connection = {
    network: isManual ? 'manual' : destination,
    preset: isManual ? destination : null,
    status: 'active',
    charLimit: getDefaultCharLimit(destination),
    serverLimits: {},
    ...overrides,
  };
  return { content: { text, title, assetIds, altTexts }, connection, assets, publishAt: NOW };
}

const repeatWords = (count, createWord) =>
  Array.from({ length: count }, (_, index) => createWord(index)).join(' ');
const expireIn = (dayCount) => ({ ...image, expiresAt: addMilliseconds(NOW, dayCount * DAY_MS) });

describe('validateVersion', () => {
  test.each([
    ['text_empty', 'feed_a', { text: ' \n', media: [image] }],
    ['text_too_long', 'feed_a', { text: 'a'.repeat(501) }],
    ['text_too_long', 'custom', { text: 'abcd', charLimit: 3 }],
    ['text_too_long', 'tiktok', { text: 'a'.repeat(2_201), media: [video] }],
    ['text_too_short', 'video', { text: 'ab', media: [video] }],
    ['text_too_many_bytes', 'bluesky', { text: '👨‍👩‍👧‍👦'.repeat(121) }],
    ['angle_brackets', 'youtube', { title: 'I <3 it', media: [video] }],
    ['title_too_short', 'video', { title: ' a ', media: [video] }],
    ['title_too_long', 'youtube', { title: 'a'.repeat(101), media: [video] }],
    ['too_many_mentions', 'feed_b', { text: repeatWords(21, (index) => `@user${index}`) }],
    ['too_many_links', 'threads', { text: repeatWords(6, (index) => `https://t.co/${index}`) }],
    ['asset_expired', 'feed_a', { media: [expireIn(0)] }],
    ['media_unsupported', 'twitch_chat', { media: [image] }],
    ['media_required', 'instagram', {}],
    ['media_required', 'video', {}],
    ['video_only', 'video', { media: [image] }],
    ['video_not_alone', 'feed_a', { media: [image, video] }],
    ['too_many_assets', 'line', { media: Array(5).fill(image) }],
    ['too_many_assets', 'feed_a', { media: [image, image], serverLimits: { maxAssetCount: 1 } }],
    ['video_type_unsupported', 'line', { media: [{ ...video, mimeType: 'video/quicktime' }] }],
    ['video_too_large', 'feed_b', { media: [{ ...video, sizeBytes: 30 * MEGABYTE + 1 }] }],
    ['video_too_long', 'viber', { media: [{ ...video, durationSeconds: 181 }] }],
    ['video_resolution_too_high', 'feed_a', { media: [{ ...video, width: 7_680, height: 4_320 }] }],
    ['alt_text_too_long', 'feed_b', { media: [image], altText: 'a'.repeat(513) }],
  ])('reports the error %s on %s', (code, destination, options) => {
    expect(validateVersion(createInput(destination, options))).toMatchObject([
      { code, severity: 'error' },
    ]);
  });

  test.each([
    ['too_many_hashtags', 'threads', { text: '#coffee #東京' }],
    ['links_inert', 'instagram', { text: 'See example.com', media: [image] }],
    ['asset_expiring', 'feed_a', { media: [expireIn(6)] }],
    ['link_broken', 'feed_a', { media: [{ ...image, kind: 'link', isLinkBroken: true }] }],
    ['page_link', 'twitch_chat', { media: [pageLink] }],
    ['alt_text_missing', 'feed_a', { media: [image], altText: '' }],
    ['connection_inactive', 'feed_a', { status: 'expired' }],
  ])('reports the warning %s on %s', (code, destination, options) => {
    expect(validateVersion(createInput(destination, options))).toMatchObject([
      { code, severity: 'warning' },
    ]);
  });

  test.each([
    ['text at the limit', 'feed_a', { text: 'a'.repeat(500) }],
    ['the longer caption of a photo post', 'tiktok', { text: 'a'.repeat(4_000), media: [image] }],
    [
      'a large image, which is resized',
      'viber',
      { media: [{ ...image, sizeBytes: 9 * MEGABYTE }] },
    ],
    ['no alt text where none is sent', 'line', { media: [image], altText: '' }],
    ['an empty optional title', 'pinterest', { title: '', media: [image] }],
    ['a page link that the text names', 'x', { text: pageLink.sourceUrl, media: [pageLink] }],
    ['a number sign in a link', 'threads', { text: '#a https://example.com/#b #1' }],
  ])('accepts %s', (_name, destination, options) => {
    expect(validateVersion(createInput(destination, options))).toEqual([]);
  });

  test('names the attachments that no longer exist', () => {
    const input = { ...createInput('feed_a', { media: [image] }), assets: [] };
    expect(validateVersion(input)).toMatchObject([
      { code: 'asset_missing', assetIds: ['asset-0'] },
    ]);
  });

  test('accepts the media that remains after removing what each error names', () => {
    const media = fc.array(fc.constantFrom(image, video, pageLink, expireIn(-1)), {
      maxLength: 35,
    });
    fc.assert(
      fc.property(fc.constantFrom(...DESTINATIONS), media, (destination, attachments) => {
        const input = createInput(destination, { media: attachments });
        const listBlockingIds = () =>
          validateVersion(input).flatMap(({ severity, assetIds }) =>
            severity === 'error' ? assetIds : [],
          );
        // Removing the images of a video-only post can leave too many videos: two passes.
        for (let pass = 0; pass < 2; pass += 1) {
          const blockingIds = listBlockingIds();
          input.content.assetIds = input.content.assetIds.filter((id) => !blockingIds.includes(id));
        }
        expect(listBlockingIds()).toEqual([]);
      }),
      { seed: 4 },
    );
  });
});

describe('requireValidVersion', () => {
  test('throws the first error with its limit', () => {
    const input = createInput('x', { text: '東'.repeat(141), status: 'expired' });
    expect(() => requireValidVersion(input)).toThrow(
      expect.objectContaining({
        code: 'version_invalid',
        details: { finding: 'text_too_long', limit: 280 },
      }),
    );
  });

  test('lets warnings pass', () => {
    expect(() => requireValidVersion(createInput('x', { status: 'expired' }))).not.toThrow();
  });
});
