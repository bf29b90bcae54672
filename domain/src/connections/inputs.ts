import { z } from 'zod';

import { MAX_TEXT_LENGTH, MAX_URL_LENGTH } from '../common/limits';
import { createTextInputSchema, idInputSchema, nameInputSchema } from '../common/schemas';
import { networkSchema, presetSchema } from './schemas';

const MAX_SECRET_LENGTH = 1_000;

/** Accepts `mastodon.example` as well as a URL, and keeps only the origin. */
export const serverUrlInputSchema = createTextInputSchema(MAX_URL_LENGTH)
  .trim()
  .transform((address) => (address.includes('://') ? address : `https://${address}`))
  .pipe(z.url({ protocol: /^https?$/ }))
  .transform((url) => new URL(url).origin);

/** Printable ASCII without spaces, so that the value is safe in a header. */
const tokenInputSchema = z
  .string()
  .trim()
  .max(MAX_SECRET_LENGTH)
  .regex(/^[\x21-\x7e]+$/, 'value must be printable ASCII without spaces');

const baseInputSchema = z.object({ id: idInputSchema.optional() });

export const mastodonInputSchema = baseInputSchema.extend({
  network: z.literal('feed_a'),
  serverUrl: serverUrlInputSchema,
  accessToken: tokenInputSchema,
});

export const misskeyInputSchema = mastodonInputSchema.extend({ network: z.literal('feed_b') });

export const peerTubeSignInSchema = z.object({
  network: z.literal('video'),
  serverUrl: serverUrlInputSchema,
  username: nameInputSchema,
  password: createTextInputSchema(MAX_SECRET_LENGTH).min(1),
  twoFactorCode: tokenInputSchema.optional(),
});

/** Without `channelId`, the account's first channel is used. */
export const peerTubeInputSchema = peerTubeSignInSchema.extend({
  ...baseInputSchema.shape,
  channelId: tokenInputSchema.optional(),
});

export const viberInputSchema = baseInputSchema.extend({
  network: z.literal('viber'),
  accessToken: tokenInputSchema,
  /** When given, it must be the channel that the token belongs to. */
  channelId: tokenInputSchema.optional(),
});

/** Without `groupId`, posts are broadcast to all of the account's friends. */
export const lineInputSchema = baseInputSchema.extend({
  network: z.literal('line'),
  channelId: tokenInputSchema,
  channelSecret: tokenInputSchema,
  groupId: z.string().trim().max(MAX_SECRET_LENGTH).regex(/^\w+$/).optional(),
});

export const twitchChannelInputSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^\w{1,25}$/, 'channelId must be a Twitch login');

/** Tokens that were issued to the operator's Twitch application. */
export const twitchInputSchema = baseInputSchema.extend({
  network: z.literal('twitch_chat'),
  channelId: twitchChannelInputSchema,
  accessToken: tokenInputSchema,
  refreshToken: tokenInputSchema,
});

export const charLimitInputSchema = z.number().int().min(1).max(MAX_TEXT_LENGTH);

export const manualInputSchema = baseInputSchema
  .extend({
    network: z.literal('manual'),
    preset: presetSchema,
    displayName: nameInputSchema,
    /** Only the `custom` preset uses it. */
    charLimit: charLimitInputSchema.optional(),
  })
  .refine(({ preset, charLimit }) => preset !== 'custom' || charLimit !== undefined, {
    path: ['charLimit'],
    message: 'charLimit is required when preset is custom',
  });
export type ManualInput = z.output<typeof manualInputSchema>;

export const credentialInputSchema = z.discriminatedUnion('network', [
  mastodonInputSchema,
  misskeyInputSchema,
  peerTubeInputSchema,
  viberInputSchema,
  lineInputSchema,
  twitchInputSchema,
]);
export type CredentialInput = z.output<typeof credentialInputSchema>;

export const createConnectionInputSchema = z.discriminatedUnion('network', [
  ...credentialInputSchema.options,
  manualInputSchema,
]);
export type CreateConnectionInput = z.input<typeof createConnectionInputSchema>;

/** A demo connection has a network and a name, never a credential. */
export const simulatedInputSchema = baseInputSchema.extend({
  network: networkSchema.exclude(['manual']),
  displayName: nameInputSchema,
});

export const updateConnectionInputSchema = z.object({
  displayName: nameInputSchema.optional(),
  charLimit: charLimitInputSchema.optional(),
});
export type UpdateConnectionInput = z.output<typeof updateConnectionInputSchema>;

/** `connectionId` names the connection to reconnect, whose account must be the one authorized. */
const reconnectionShape = { connectionId: idInputSchema.optional() };

export const beginAuthorizationInputSchema = z.discriminatedUnion('network', [
  z.object({ ...reconnectionShape, network: z.literal('feed_a'), serverUrl: serverUrlInputSchema }),
  z.object({ ...reconnectionShape, network: z.literal('feed_b'), serverUrl: serverUrlInputSchema }),
  z.object({
    ...reconnectionShape,
    network: z.literal('twitch_chat'),
    channelId: twitchChannelInputSchema,
  }),
  peerTubeSignInSchema.extend(reconnectionShape),
]);
export type BeginAuthorizationInput = z.output<typeof beginAuthorizationInputSchema>;

export const completeAuthorizationInputSchema = z.object({
  state: tokenInputSchema,
  /** What the browser brought back or, for PeerTube, the id of the chosen channel. */
  code: tokenInputSchema,
});
export type CompleteAuthorizationInput = z.output<typeof completeAuthorizationInputSchema>;
