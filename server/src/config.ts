/** The settings that services read. `environment.ts` builds them for production. */
export interface Config {
  databaseUrl: string;
  /** The HTTPS origin at which phones, mail readers and networks reach this server. */
  publicUrl: string;
  /** 32-byte keys for stored credentials. The first encrypts; each one can decrypt. */
  encryptionKeys: Buffer[];
  /** How many reverse proxies stand in front of the server, for reading the client's address. */
  proxyCount: number;
  /** Attempts per client address in one window of a rate-limited route. */
  rateLimitMaximum: number;
  /** The identities in the app-association files; absent until the operator has signed builds. */
  appLinks: { iosAppId?: string; androidPackage?: string; androidFingerprints: string[] };
}
