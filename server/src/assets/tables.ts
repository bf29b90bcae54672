import type { Asset } from '@yonkoma/domain/assets/schemas';
import type { Generated, Selectable } from 'kysely';

export interface AssetTables {
  assets: Asset & {
    /** The prefix of the asset's files. It is null for a link, and once the files are removed. */
    storageKey: string | null;
    /** The 122 random bits in the URLs that networks fetch. No API reply contains it. */
    publicToken: Generated<string>;
    isExpiryAnnounced: Generated<boolean>;
  };
  /** Lets an edit that was written before a deletion be saved without the deleted asset. */
  deleted_assets: { workspaceId: string; id: string };
}

export type AssetRow = Selectable<AssetTables['assets']>;
