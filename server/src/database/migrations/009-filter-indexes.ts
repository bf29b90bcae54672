/** Without these, a selective search, filter or foreign key check reads every row. */
export const filterIndexesMigration = `
  create extension if not exists pg_trgm;
  create index on campaigns using gin (name gin_trgm_ops, "ideaTitle" gin_trgm_ops);
  create index on assets using gin (name gin_trgm_ops, "altText" gin_trgm_ops, "sourceUrl" gin_trgm_ops);
  create index on publish_jobs ("connectionId", "runAt", id);
  create index on publish_jobs ("connectionId", "runAt") where state = 'failed' and error = 'reconnect_required';
  create index on activity_events ("workspaceId", "createdAt", id) where "isFailure" and handled;

  -- The planner ignores a partial index's statistics, and would expect any range to hold a third of the rows.
  create statistics versions_start_time on (coalesce("publishedAt", "scheduledAt")) from versions;

  -- Deleting an account sets these columns to null.
  create index on campaigns ("createdBy");
  create index on versions ("authorId");
  create index on versions ("lastEditorId");
  create index on versions ("submitterId") where "submitterId" is not null;
  create index on approvals ("approverId");
  create index on snapshots ("authorId");
  create index on comments ("authorId");
`;
