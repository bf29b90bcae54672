import { z } from 'zod';

import { idSchema, instantSchema } from '../common/schemas';

export const networkSchema = z.enum([
  'feed_a',
  'feed_b',
  'video',
  'viber',
  'line',
  'twitch_chat',
  'manual',
]);
export type Network = z.infer<typeof networkSchema>;
export type AutomaticNetwork = Exclude<Network, 'manual'>;

export const presetSchema = z.enum([
  'instagram',
  'tiktok',
  'x',
  'facebook',
  'linkedin',
  'threads',
  'bluesky',
  'youtube',
  'pinterest',
  'whatsapp',
  'custom',
]);
export type Preset = z.infer<typeof presetSchema>;

/** What users know a connection as: its network, or its preset when it is manual. */
export type Destination = AutomaticNetwork | Preset;

export const categorySchema = z.enum(['social', 'chat', 'video', 'manual']);
export type Category = z.infer<typeof categorySchema>;

/** Limits that a server publishes. Each one present replaces the destination's default. */
export const serverLimitsSchema = z.object({
  maxAssetCount: z.number().optional(),
  maxImageBytes: z.number().optional(),
  maxImagePixels: z.number().optional(),
  maxVideoBytes: z.number().optional(),
  maxVideoPixels: z.number().optional(),
  maxAltTextLength: z.number().optional(),
  urlLength: z.number().optional(),
  /** True for GoToSocial, which speaks Mastodon's API but counts plain code points. */
  countsCodePoints: z.boolean().optional(),
});
export type ServerLimits = z.infer<typeof serverLimitsSchema>;

export const connectionSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  network: networkSchema,
  preset: presetSchema.nullable(),
  category: categorySchema,
  displayName: z.string(),
  externalId: z.string(),
  serverUrl: z.string().nullable(),
  status: z.enum(['active', 'expired', 'revoked']),
  charLimit: z.number(),
  serverLimits: serverLimitsSchema,
  createdAt: instantSchema,
});
export type Connection = z.infer<typeof connectionSchema>;

export function getDestination({
  network,
  preset,
}: Pick<Connection, 'network' | 'preset'>): Destination {
  return network === 'manual' ? (preset ?? 'custom') : network;
}

/** An authorization that has begun: the owner opens `url` or, for PeerTube, picks a channel. */
export const authorizationSchema = z.object({
  state: z.string(),
  url: z.string().nullable(),
  channels: z.array(z.object({ id: z.string(), displayName: z.string() })),
});
export type Authorization = z.infer<typeof authorizationSchema>;

/** Where the browser returns to the app, with `state` and either `code` or `error`. */
export const AUTHORIZATION_RETURN_URL = 'yonkoma://connections/authorized';
