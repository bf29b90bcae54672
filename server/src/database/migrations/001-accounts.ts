export const accountsMigration = `
  create table users (
    id uuid primary key,
    email text not null unique,
    "displayName" text not null,
    "passwordHash" text,
    "emailProvedAt" timestamptz,
    locale text not null,
    theme text not null,
    "createdAt" timestamptz not null
  );

  create table sessions (
    "tokenHash" text primary key,
    "userId" uuid not null references users on delete cascade,
    "createdAt" timestamptz not null,
    "expiresAt" timestamptz not null
  );
  create index on sessions ("userId");

  create table account_links (
    "tokenHash" text primary key,
    "userId" uuid not null references users on delete cascade,
    purpose text not null,
    "expiresAt" timestamptz not null,
    "usedAt" timestamptz,
    "revokedAt" timestamptz
  );
  create index on account_links ("userId");

  create unlogged table rate_limits (
    key text primary key,
    "requestCount" integer not null,
    "resetsAt" timestamptz not null
  );

  create table workspaces (
    id uuid primary key,
    name text not null,
    "ownerId" uuid not null references users,
    "defaultLocale" text not null,
    "timeZone" text not null,
    "pausedAt" timestamptz,
    "createdAt" timestamptz not null
  );
  create index on workspaces ("ownerId");

  create table memberships (
    "workspaceId" uuid not null references workspaces on delete cascade,
    "userId" uuid not null references users on delete cascade,
    role text not null,
    "createdAt" timestamptz not null,
    primary key ("workspaceId", "userId")
  );
  create index on memberships ("userId");
  create unique index on memberships ("workspaceId") where role = 'owner';

  create table invites (
    id uuid primary key,
    "workspaceId" uuid not null references workspaces on delete cascade,
    "invitedEmail" text not null,
    role text not null,
    "tokenHash" text not null unique,
    "replacedTokenHashes" text[] not null,
    "createdAt" timestamptz not null,
    "expiresAt" timestamptz not null,
    "usedAt" timestamptz,
    "revokedAt" timestamptz
  );
  create index on invites ("workspaceId");
  create index on invites ("invitedEmail");
  create index on invites using gin ("replacedTokenHashes");
`;
