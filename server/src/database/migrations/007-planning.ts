export const planningMigration = `
  create index on versions ("workspaceId", coalesce("publishedAt", "scheduledAt"))
    where status in ('scheduled', 'publishing', 'published', 'failed');
  create index on versions ("publishedAt") where "publishedAt" is not null;
  create index on versions ("workspaceId", "createdAt", id);
  create index on versions ("connectionId", md5(text));

  create table calendar_feeds (
    "workspaceId" uuid not null,
    "userId" uuid not null,
    "tokenHash" text not null unique,
    "createdAt" timestamptz not null,
    primary key ("workspaceId", "userId"),
    foreign key ("workspaceId", "userId") references memberships on delete cascade
  );

  create table posting_slots (
    "connectionId" uuid not null references connections on delete cascade,
    weekday smallint not null,
    time text not null,
    primary key ("connectionId", weekday, time)
  );

  create table metric_reads (
    "versionId" uuid primary key references versions on delete cascade,
    "nextReadAt" timestamptz
  );
  create index on metric_reads ("nextReadAt") where "nextReadAt" is not null;
`;
