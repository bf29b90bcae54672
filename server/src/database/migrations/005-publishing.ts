export const publishingMigration = `
  create table publish_jobs (
    id uuid primary key,
    "workspaceId" uuid not null,
    "versionId" uuid not null unique references versions on delete cascade,
    "connectionId" uuid not null,
    state text not null,
    progress integer not null,
    attempts integer not null,
    "runAt" timestamptz not null,
    error text,
    "failedAttempts" jsonb[] not null,
    "unsettledSince" timestamptz,
    "isPartLive" boolean not null,
    "hasUnsentParts" boolean not null,
    "mayBeLive" boolean not null,
    "externalId" text,
    "claimId" uuid,
    "workerId" uuid,
    "lastSendAt" timestamptz,
    checkpoint jsonb,
    "pendingCheckpoint" jsonb,
    receipt jsonb,
    "remindedAt" timestamptz
  );
  create index on publish_jobs ("workspaceId", "runAt", id);
  create index on publish_jobs ("workspaceId", "runAt", id) where state in ('failed', 'awaiting_manual');
  create index on publish_jobs ("workspaceId", "runAt", id) where state in ('queued', 'uploading', 'posting');
  create index on publish_jobs ("connectionId", "runAt", id) where state = 'queued';
  -- With statistics from before a burst, the planner may pick this index for one connection's jobs.
  create index on publish_jobs ("runAt", "connectionId") where state = 'queued';
  create index on publish_jobs ("workerId") where "workerId" is not null;

  create table workers (
    id uuid primary key,
    "poolIds" text[] not null,
    "seenAt" timestamptz not null
  );
`;
