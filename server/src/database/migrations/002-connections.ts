export const connectionsMigration = `
  create table connections (
    id uuid primary key,
    "workspaceId" uuid not null references workspaces on delete cascade,
    network text not null,
    preset text,
    category text not null,
    "displayName" text not null,
    "externalId" text not null,
    "serverUrl" text,
    status text not null,
    "charLimit" integer not null,
    "serverLimits" jsonb not null,
    "encryptedCredentials" text,
    "createdAt" timestamptz not null
  );
  create index on connections ("workspaceId", "createdAt");
`;
