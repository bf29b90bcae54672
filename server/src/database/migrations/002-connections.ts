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
    "createdAt" timestamptz not null
  );
  create index on connections ("workspaceId", "createdAt");
  create unique index on connections ("workspaceId", network, coalesce("serverUrl", ''), "externalId")
    where network <> 'manual';

  create table connection_credentials (
    "connectionId" uuid primary key references connections on delete cascade,
    "accountKey" text not null,
    "encryptedCredentials" text not null,
    "credentialsId" uuid not null,
    "refreshLockedUntil" timestamptz,
    "nextCheckAt" timestamptz not null
  );
  create index on connection_credentials ("accountKey");
  create index on connection_credentials ("nextCheckAt");

  create table connection_authorizations (
    "stateHash" text primary key,
    "workspaceId" uuid not null references workspaces on delete cascade,
    "userId" uuid not null references users on delete cascade,
    "connectionId" uuid references connections on delete cascade,
    network text not null,
    "encryptedSession" text not null,
    "expiresAt" timestamptz not null
  );

  create table mastodon_apps (
    "serverUrl" text not null,
    "redirectUri" text not null,
    "encryptedApp" text not null,
    primary key ("serverUrl", "redirectUri")
  );
`;
