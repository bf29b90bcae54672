import type { Asset } from '@yonkoma/domain/assets/schemas';

export interface AssetTables {
  assets: Asset & { storageKey: string | null };
}
