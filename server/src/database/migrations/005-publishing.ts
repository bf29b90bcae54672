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
    "mayBeLive" boolean not null
  );
`;
