import { z } from 'zod';

import type { Dependencies } from '../dependencies';
import { canDecrypt, decryptCredentials, encryptCredentials } from '../security/credentials';

export const mastodonAppSchema = z.object({ client_id: z.string(), client_secret: z.string() });
export type MastodonApp = z.infer<typeof mastodonAppSchema>;

/** Mastodon allows few registrations per address, so each server's is kept. */
export interface MastodonAppStore {
  find(serverUrl: string): Promise<MastodonApp | null>;
  save(serverUrl: string, app: MastodonApp): Promise<void>;
}

export function createMastodonAppStore(
  { database, config: { encryptionKeys } }: Pick<Dependencies, 'database' | 'config'>,
  redirectUri: string,
): MastodonAppStore {
  return {
    async find(serverUrl) {
      const row = await database
        .selectFrom('mastodon_apps')
        .select('encryptedApp')
        .where('serverUrl', '=', serverUrl)
        .where('redirectUri', '=', redirectUri)
        .executeTakeFirst();
      // A registration under a retired key is replaced by a new one.
      if (!row || !canDecrypt(encryptionKeys, row.encryptedApp)) return null;
      return mastodonAppSchema.parse(
        decryptCredentials(encryptionKeys, serverUrl, row.encryptedApp),
      );
    },

    async save(serverUrl, app) {
      const encryptedApp = encryptCredentials(encryptionKeys, serverUrl, app);
      await database
        .insertInto('mastodon_apps')
        .values({ serverUrl, redirectUri, encryptedApp })
        .onConflict((conflict) =>
          conflict.columns(['serverUrl', 'redirectUri']).doUpdateSet({ encryptedApp }),
        )
        .execute();
    },
  };
}
