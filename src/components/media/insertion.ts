import type { Asset } from '@yonkoma/domain/assets/schemas';

/** What a sheet hands to an editor: text for the cursor and assets to attach. Either can be empty. */
export interface Insertion {
  text: string;
  assets: Asset[];
}
