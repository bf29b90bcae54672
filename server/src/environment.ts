import { z } from 'zod';

import type { Config } from './config';
import { type NetworkOptions, SERVICE_URLS } from './publishers/network-clients';
import type { StorageSettings } from './storage/create-media-storage';

const ENCRYPTION_KEY_BYTES = 32;
/** 32 random bytes have about 30 distinct values; a repeated pattern has few. */
const MIN_DISTINCT_KEY_BYTES = 20;

const textSchema = z.string({ error: 'must be set' }).min(1, 'must be set');
const listSchema = textSchema.transform((text) => text.split(',').map((item) => item.trim()));

const encryptionKeySchema = z
  .string()
  .transform((text) => Buffer.from(text, 'base64'))
  .refine(
    (key) => key.length === ENCRYPTION_KEY_BYTES && new Set(key).size >= MIN_DISTINCT_KEY_BYTES,
    'must be 32 random bytes in base64, as from `openssl rand -base64 32`',
  );

function createUrlSchema(protocol: RegExp, example: string) {
  return textSchema.pipe(z.url({ protocol, error: `must be a URL such as ${example}` }));
}

const coreSchema = z.object({
  SERVER_ROLE: z.enum(['api', 'worker', 'both']).default('both'),
  HOST: textSchema.default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
  DATABASE_URL: createUrlSchema(/^postgres(ql)?$/, 'postgres://user:password@host/database'),
  PUBLIC_URL: createUrlSchema(/^https$/, 'https://yonkoma.example.com'),
  ENCRYPTION_KEYS: listSchema.pipe(z.array(encryptionKeySchema)),
  SMTP_URL: createUrlSchema(/^smtps?$/, 'smtps://user:password@host'),
  MAIL_FROM: textSchema,
  PROXY_COUNT: z.coerce.number().int().min(0).default(1),
  RATE_LIMIT_MAXIMUM: z.coerce.number().int().min(1).default(30),
  OUTBOUND_ALLOWED_HOSTS: listSchema.default([]),
  IOS_APP_ID: textSchema.optional(),
  ANDROID_PACKAGE: textSchema.optional(),
  ANDROID_FINGERPRINTS: listSchema.default([]),
});

function createOriginSchema(example: string) {
  return createUrlSchema(/^https?$/, example).transform((url) => new URL(url).origin);
}

function createServiceUrlSchema(defaultUrl: string) {
  return createOriginSchema(defaultUrl).default(defaultUrl);
}

const serviceUrlsSchema = z
  .object({
    VIBER_API_URL: createServiceUrlSchema(SERVICE_URLS.viber),
    LINE_API_URL: createServiceUrlSchema(SERVICE_URLS.line),
    TWITCH_IDENTITY_URL: createServiceUrlSchema(SERVICE_URLS.twitchIdentity),
    TWITCH_API_URL: createServiceUrlSchema(SERVICE_URLS.twitchApi),
  })
  .transform((variables) => ({
    viber: variables.VIBER_API_URL,
    line: variables.LINE_API_URL,
    twitchIdentity: variables.TWITCH_IDENTITY_URL,
    twitchApi: variables.TWITCH_API_URL,
  }));

const directorySchema = z
  .object({ MEDIA_DIRECTORY: z.string({ error: 'must be set, unless S3_BUCKET is' }) })
  .transform((variables) => ({ directory: variables.MEDIA_DIRECTORY }));

const s3Schema = z
  .object({
    S3_BUCKET: textSchema,
    S3_REGION: textSchema,
    S3_ENDPOINT: z.url().optional(),
    S3_ACCESS_KEY_ID: textSchema,
    S3_SECRET_ACCESS_KEY: textSchema,
  })
  .transform((variables) => ({
    bucket: variables.S3_BUCKET,
    region: variables.S3_REGION,
    endpoint: variables.S3_ENDPOINT,
    accessKeyId: variables.S3_ACCESS_KEY_ID,
    secretAccessKey: variables.S3_SECRET_ACCESS_KEY,
  }));

const twitchSchema = z
  .object({ TWITCH_CLIENT_ID: textSchema, TWITCH_CLIENT_SECRET: textSchema })
  .transform((variables) => ({
    clientId: variables.TWITCH_CLIENT_ID,
    clientSecret: variables.TWITCH_CLIENT_SECRET,
  }));

/** A PEM key whose line breaks may be written as `\n`, as in a service account's JSON file. */
const privateKeySchema = textSchema
  .transform((text) => text.replaceAll('\\n', '\n'))
  .pipe(z.string().includes('PRIVATE KEY-----', 'must be a private key in PEM format'));

const apnsSchema = z
  .object({
    APNS_TEAM_ID: textSchema,
    APNS_KEY_ID: textSchema,
    APNS_SIGNING_KEY: privateKeySchema,
    APNS_BUNDLE_ID: textSchema,
    APNS_SANDBOX: z.stringbool().default(false),
    APNS_API_URL: createOriginSchema('https://relay.example.com').optional(),
  })
  .transform((variables) => ({
    teamId: variables.APNS_TEAM_ID,
    keyId: variables.APNS_KEY_ID,
    signingKey: variables.APNS_SIGNING_KEY,
    bundleId: variables.APNS_BUNDLE_ID,
    isSandbox: variables.APNS_SANDBOX,
    origin: variables.APNS_API_URL,
  }));

const fcmSchema = z
  .object({
    FCM_PROJECT_ID: textSchema,
    FCM_CLIENT_EMAIL: textSchema,
    FCM_PRIVATE_KEY: privateKeySchema,
  })
  .transform((variables) => ({
    projectId: variables.FCM_PROJECT_ID,
    clientEmail: variables.FCM_CLIENT_EMAIL,
    privateKey: variables.FCM_PRIVATE_KEY,
  }));

export class EnvironmentError extends Error {}

type Variables = Record<string, string | undefined>;

/** The message names each invalid variable and never its value, which may be a secret. */
function parseVariables<Schema extends z.ZodType>(
  schema: Schema,
  variables: Variables,
): z.output<Schema> {
  const result = schema.safeParse(variables);
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`);
  throw new EnvironmentError(lines.join('\n'));
}

/** An optional service is configured in full once any variable with its prefix is set. */
function parseOptionalGroup<Schema extends z.ZodType>(
  prefix: string,
  schema: Schema,
  variables: Variables,
): z.output<Schema> | undefined {
  const isConfigured = Object.keys(variables).some((name) => name.startsWith(prefix));
  return isConfigured ? parseVariables(schema, variables) : undefined;
}

/** Reads the production settings. An empty variable counts as unset. */
export function readEnvironment(environment: Variables) {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const core = parseVariables(coreSchema, variables);
  const s3 = parseOptionalGroup('S3_', s3Schema, variables);
  const storage: StorageSettings = s3 ? { s3 } : parseVariables(directorySchema, variables);
  const networks: NetworkOptions = {
    twitchApp: parseOptionalGroup('TWITCH_', twitchSchema, variables),
    serviceUrls: parseVariables(serviceUrlsSchema, variables),
  };
  const config: Config = {
    databaseUrl: core.DATABASE_URL,
    publicUrl: new URL(core.PUBLIC_URL).origin,
    encryptionKeys: core.ENCRYPTION_KEYS,
    proxyCount: core.PROXY_COUNT,
    rateLimitMaximum: core.RATE_LIMIT_MAXIMUM,
    appLinks: {
      iosAppId: core.IOS_APP_ID,
      androidPackage: core.ANDROID_PACKAGE,
      androidFingerprints: core.ANDROID_FINGERPRINTS,
    },
  };
  return {
    role: core.SERVER_ROLE,
    address: { host: core.HOST, port: core.PORT },
    logLevel: core.LOG_LEVEL,
    smtp: { url: core.SMTP_URL, from: core.MAIL_FROM },
    outboundAllowedHosts: core.OUTBOUND_ALLOWED_HOSTS,
    config,
    storage,
    networks,
    push: {
      apns: parseOptionalGroup('APNS_', apnsSchema, variables),
      fcm: parseOptionalGroup('FCM_', fcmSchema, variables),
    },
  };
}

export type Settings = ReturnType<typeof readEnvironment>;
