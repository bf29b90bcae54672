import { z } from 'zod';

import { MAX_NAME_LENGTH } from '../common/limits';
import { createTextInputSchema, webUrlInputSchema } from '../common/schemas';
import { type Connection, type Destination, getDestination } from '../connections/schemas';

export const UTM_FIELDS = ['source', 'medium', 'campaign', 'content'] as const;
export type UtmParameters = Record<(typeof UTM_FIELDS)[number], string>;

const parameterInputSchema = createTextInputSchema(MAX_NAME_LENGTH);

export const utmLinkInputSchema = z.object({
  url: webUrlInputSchema,
  source: parameterInputSchema,
  medium: parameterInputSchema,
  campaign: parameterInputSchema,
  content: parameterInputSchema,
});

/** The stored names that differ from the ones which an analytics report should show. */
const SOURCE_BY_DESTINATION: Partial<Record<Destination, string>> = {
  feed_a: 'mastodon',
  feed_b: 'misskey',
  video: 'peertube',
  twitch_chat: 'twitch',
};

function createSlug(text: string): string {
  return (text.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? []).join('-');
}

export function getDefaultUtmParameters(
  campaignName: string,
  connection: Pick<Connection, 'network' | 'preset' | 'displayName'>,
): UtmParameters {
  const destination = getDestination(connection);
  const source =
    destination === 'custom'
      ? createSlug(connection.displayName)
      : (SOURCE_BY_DESTINATION[destination] ?? destination);
  return { source, medium: 'social', campaign: createSlug(campaignName), content: '' };
}

/** Sets each parameter that is not blank. The rest of `url` stays exactly as it was written. */
export function addUtmParameters(url: string, parameters: UtmParameters): string {
  const [, base = '', query = '', fragment = ''] = /^([^?#]*)\??([^#]*)(.*)$/s.exec(url) ?? [];
  const fields = UTM_FIELDS.filter((field) => parameters[field].trim() !== '');
  const isReplaced = (pair: string) =>
    fields.some((field) => pair.split('=')[0] === `utm_${field}`);
  const pairs = [
    ...query.split('&').filter((pair) => pair !== '' && !isReplaced(pair)),
    ...fields.map((field) => `utm_${field}=${encodeURIComponent(parameters[field].trim())}`),
  ];
  return pairs.length === 0 ? url : `${base}?${pairs.join('&')}${fragment}`;
}
