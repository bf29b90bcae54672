export const contentMigration = `
  create table campaigns (
    id uuid primary key,
    "workspaceId" uuid not null references workspaces on delete cascade,
    "brandId" uuid references brands on delete set null,
    name text not null,
    "ideaTitle" text not null,
    "ideaBody" text not null,
    "ideaAssetIds" uuid[] not null,
    "createdBy" uuid references users on delete set null,
    "createdAt" timestamptz not null
  );
  create index on campaigns ("workspaceId", "createdAt", id);
  create index on campaigns ("brandId", "createdAt", id);
  create index on campaigns using gin ("ideaAssetIds");

  create table versions (
    id uuid primary key,
    "workspaceId" uuid not null references workspaces on delete cascade,
    "campaignId" uuid not null references campaigns on delete cascade,
    "connectionId" uuid not null references connections deferrable initially deferred,
    text text not null,
    title text not null,
    "assetIds" uuid[] not null,
    "altTexts" jsonb not null,
    status text not null,
    revision integer not null,
    "authorId" uuid references users on delete set null,
    "lastEditorId" uuid references users on delete set null,
    "submitterId" uuid references users on delete set null,
    "submittedAt" timestamptz,
    "scheduledAt" timestamptz,
    "publishedAt" timestamptz,
    "publishedUrl" text,
    metrics jsonb,
    "metricsReadAt" timestamptz,
    "createdAt" timestamptz not null,
    "updatedAt" timestamptz not null
  );
  create index on versions ("campaignId", status, "scheduledAt") include ("workspaceId");
  create index on versions ("workspaceId", status, "updatedAt", id);
  create index on versions ("connectionId", status, "scheduledAt");
  create index on versions using gin ("assetIds");

  create table approvals (
    id uuid primary key default gen_random_uuid(),
    "versionId" uuid not null references versions on delete cascade,
    "approverId" uuid references users on delete set null,
    "guestName" text,
    decision text not null,
    revision integer not null,
    note text not null,
    at timestamptz not null
  );
  create index on approvals ("versionId", at);

  create table snapshots (
    id uuid primary key default gen_random_uuid(),
    "versionId" uuid not null references versions on delete cascade,
    reason text not null,
    revision integer,
    text text not null,
    title text not null,
    "assetIds" uuid[] not null,
    "altTexts" jsonb not null,
    "authorId" uuid references users on delete set null,
    "createdAt" timestamptz not null,
    unique ("versionId", revision)
  );

  create table comments (
    id uuid primary key,
    "workspaceId" uuid not null,
    "versionId" uuid not null references versions on delete cascade,
    "authorId" uuid references users on delete set null,
    "guestName" text,
    "guestReviewId" uuid,
    body text not null,
    "mentionedUserIds" uuid[] not null,
    resolved boolean not null,
    "createdAt" timestamptz not null
  );
  create index on comments ("versionId", "createdAt", id);
`;
