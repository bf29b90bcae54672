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
    handled boolean not null,
    "flaggedAt" timestamptz,
    "deleteAfter" timestamptz,
    "createdAt" timestamptz not null
  );
`;
