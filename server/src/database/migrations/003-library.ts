export const libraryMigration = `
  create table brands (
    id uuid primary key,
    "workspaceId" uuid not null references workspaces on delete cascade,
    name text not null,
    colors text[] not null,
    fonts text[] not null,
    "logoAssetId" uuid,
    "toneNotes" text not null,
    "hashtagGroups" jsonb not null,
    "createdAt" timestamptz not null
  );
  create index on brands ("workspaceId", "createdAt", id);
  create index on brands ("logoAssetId");

  create table products (
    id uuid primary key,
    "workspaceId" uuid not null,
    "brandId" uuid not null references brands on delete cascade,
    name text not null,
    description text not null,
    "assetIds" uuid[] not null,
    "createdAt" timestamptz not null
  );
  create index on products ("brandId", "createdAt", id);
  create index on products using gin ("assetIds");

  create table assets (
    id uuid primary key,
    "workspaceId" uuid not null references workspaces on delete cascade,
    "brandId" uuid references brands on delete set null,
    kind text not null,
    name text not null,
    "altText" text not null,
    "sourceUrl" text,
    "isLinkBroken" boolean not null default false,
    "storageKey" text unique,
    "publicToken" uuid not null unique default gen_random_uuid(),
    "mimeType" text,
    "sizeBytes" bigint,
    width integer,
    height integer,
    "durationSeconds" double precision,
    "uploadedAt" timestamptz,
    "expiresAt" timestamptz,
    "isExpiryAnnounced" boolean not null default false,
    "createdAt" timestamptz not null
  );
  create index on assets ("workspaceId", "createdAt", id);
  create index on assets ("workspaceId", kind, "createdAt", id);
  create index on assets ("brandId", "createdAt", id);
  create index on assets ("expiresAt") where "storageKey" is not null;
  create index on assets ("workspaceId", "expiresAt") where "storageKey" is not null;

  alter table brands add foreign key ("logoAssetId") references assets on delete set null;

  create table deleted_assets (
    "workspaceId" uuid not null references workspaces on delete cascade,
    id uuid not null,
    primary key ("workspaceId", id)
  );
`;
