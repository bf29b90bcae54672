export const accountsMigration = `
  create table users (
    id uuid primary key,
    email text not null unique,
    "displayName" text not null,
    "passwordHash" text,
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

  create table workspaces (
    id uuid primary key,
    name text not null,
    "ownerId" uuid not null references users,
    "defaultLocale" text not null,
    "timeZone" text not null,
    "pausedAt" timestamptz,
    "createdAt" timestamptz not null
  );

  create table memberships (
    "workspaceId" uuid not null references workspaces on delete cascade,
    "userId" uuid not null references users on delete cascade,
    role text not null,
    "createdAt" timestamptz not null,
    primary key ("workspaceId", "userId")
  );
  create index on memberships ("userId");
`;
