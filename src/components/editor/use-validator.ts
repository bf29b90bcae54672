import type { Asset } from '@yonkoma/domain/assets/schemas';
import type { Connection } from '@yonkoma/domain/connections/schemas';
import type { DestinationRules } from '@yonkoma/domain/validation/destination-rules';
import type { Finding } from '@yonkoma/domain/validation/findings';
import { getPostRules, validateVersion } from '@yonkoma/domain/validation/validate-version';
import type { Content } from '@yonkoma/domain/versions/schemas';
import { useStore } from 'zustand';

import { useAssetsByIdsQuery } from '@/hooks/query/assets';
import { useNow } from '@/hooks/use-now';
import type { Draft } from '@/lib/editor/draft-store';

export interface Validator {
  rules: DestinationRules;
  assets: Asset[];
  validate: (content: Content) => Finding[];
}

/** Binds `validateVersion` to everything but the content, so that typing re-renders no caller. */
export function useValidator(draft: Draft, connection: Connection): Validator {
  const now = useNow();
  const assetIds = useStore(draft.store, (state) => state.content.assetIds);
  const scheduledAt = useStore(draft.store, (state) => state.base.scheduledAt);
  const loadedAssets = useAssetsByIdsQuery(assetIds).data;
  const assets = loadedAssets ?? [];
  const publishAt = scheduledAt !== null && scheduledAt > now ? scheduledAt : now;

  function computeFindings(content: Content): Finding[] {
    const findings = validateVersion({ content, connection, assets, publishAt });
    if (loadedAssets || assetIds.length === 0) return findings;
    // Attachments that have not loaded are unknown, not absent.
    return findings.filter(({ code }) => code !== 'asset_missing' && code !== 'media_required');
  }

  // Several components validate on each update of the draft, in time linear in the text's length.
  const findingsByContent = new WeakMap<Content, Finding[]>();
  function validate(content: Content): Finding[] {
    const findings = findingsByContent.get(content) ?? computeFindings(content);
    findingsByContent.set(content, findings);
    return findings;
  }

  return { rules: getPostRules(connection, assets), assets, validate };
}
