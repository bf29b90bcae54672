/** Without these, a selective search, filter or foreign key check reads every row. */
export const filterIndexesMigration = `
  create extension if not exists pg_trgm;
  create index on campaigns using gin (name gin_trgm_ops, "ideaTitle" gin_trgm_ops);
  create index on assets using gin (name gin_trgm_ops, "altText" gin_trgm_ops, "sourceUrl" gin_trgm_ops);
  create index on publish_jobs ("connectionId", "runAt", id);

  -- Deleting an account sets these columns to null.
  create index on campaigns ("createdBy");
  create index on versions ("authorId");
  create index on versions ("lastEditorId");
  create index on versions ("submitterId") where "submitterId" is not null;
  create index on approvals ("approverId");
  create index on snapshots ("authorId");
  create index on comments ("authorId");
`;
