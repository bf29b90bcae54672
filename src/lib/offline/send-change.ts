import type { Campaign } from '@yonkoma/domain/campaigns/schemas';
import type { Version } from '@yonkoma/domain/versions/schemas';

import type { WorkspaceApiClient } from '../api/workspace-client';
import { cacheVersion, createIdKey } from './cached-client';
import type { Change } from './outbox-entry';
import type { ResponseCache } from './response-cache';

/** The server's copy of the changed record. */
export type ChangeReply = { campaign: Campaign } | { version: Version; isServerCopyNewer: boolean };

/** Sending a change twice is harmless: a create names its id, and a repeated edit changes nothing. */
export async function sendChange(
  httpClient: WorkspaceApiClient,
  cache: ResponseCache,
  change: Change,
): Promise<ChangeReply> {
  switch (change.kind) {
    case 'create_campaign': {
      const { id, workspaceId, name, brandId, ideaTitle, ideaBody, ideaAssetIds } = change.campaign;
      const campaign = await httpClient.campaigns.create({
        params: { id: workspaceId },
        body: { id, name, brandId, ideaTitle, ideaBody, ideaAssetIds },
      });
      cache.set(createIdKey('campaigns.get', id), campaign);
      return { campaign };
    }
    case 'create_version': {
      const { id, campaignId, connectionId } = change.version;
      const version = await httpClient.versions.create({
        params: { id: campaignId },
        body: { id, connectionId },
      });
      cacheVersion(cache, version);
      return { version, isServerCopyNewer: false };
    }
    case 'update_version': {
      const reply = await httpClient.versions.update({
        params: { id: change.version.id },
        body: change.edit,
      });
      cacheVersion(cache, reply.version);
      return reply;
    }
  }
}
