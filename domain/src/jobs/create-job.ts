import type { Instant } from '../common/instants';
import type { Version } from '../versions/schemas';
import type { PublishJob } from './schemas';

export function createJob(id: string, version: Version, runAt: Instant): PublishJob {
  return {
    id,
    workspaceId: version.workspaceId,
    versionId: version.id,
    connectionId: version.connectionId,
    state: 'queued',
    progress: 0,
    attempts: 0,
    runAt,
    error: null,
    failedAttempts: [],
    unsettledSince: null,
    isPartLive: false,
    hasUnsentParts: false,
    mayBeLive: false,
    externalId: null,
  };
}
