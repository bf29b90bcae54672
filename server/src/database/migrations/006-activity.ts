export const activityMigration = `
  create table activity_events (
    id uuid primary key,
    "workspaceId" uuid not null references workspaces on delete cascade,
    type text not null,
    "targetType" text not null,
    "targetId" uuid not null,
    "actorId" uuid references users on delete set null,
    details jsonb not null,
    "isFailure" boolean not null,
    "failedAttempts" jsonb[] not null,
    handled boolean not null,
    "handlerId" uuid references users on delete set null,
    "flaggedAt" timestamptz,
    "deleteAfter" timestamptz,
    "notifiedAt" timestamptz,
    "createdAt" timestamptz not null
  );
  create index on activity_events ("workspaceId", "createdAt", id);
  create index on activity_events ("workspaceId", "createdAt", id) where "isFailure";
  create index on activity_events ("workspaceId", "createdAt", id) where "isFailure" and not handled;
  create index on activity_events ("targetId") where "isFailure" and not handled;
  create index on activity_events ("targetId") where "targetType" = 'member';
  create index on activity_events ("createdAt");
  create index on activity_events ("actorId") where "actorId" is not null;
  create index on activity_events ("handlerId") where "handlerId" is not null;

  create table devices (
    token text primary key,
    platform text not null,
    "sessionTokenHash" text not null unique references sessions on delete cascade
  );

  create table notification_preferences (
    "userId" uuid primary key references users on delete cascade,
    changes jsonb not null
  );
`;
