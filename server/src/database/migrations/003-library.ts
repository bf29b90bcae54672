export const libraryMigration = `
  create table brands (
    id uuid primary key,
    "workspaceId" uuid not null references workspaces on delete cascade,
    name text not null
  );

  create table assets (
    id uuid primary key,
    "workspaceId" uuid not null references workspaces on delete cascade,
    "brandId" uuid references brands on delete set null,
    kind text not null,
    name text not null,
    "altText" text not null,
    "sourceUrl" text,
    "storageKey" text,
    "mimeType" text,
    "sizeBytes" integer,
    width integer,
    height integer,
    "durationSeconds" real,
    "uploadedAt" timestamptz,
    "expiresAt" timestamptz,
    "createdAt" timestamptz not null
  );
`;
