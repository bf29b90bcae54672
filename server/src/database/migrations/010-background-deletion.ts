/** Lets a request delete a workspace, brand or account at once, and a task purge its rows in batches. */
export const backgroundDeletionMigration = `
  alter table workspaces
    add "deletedAt" timestamptz,
    alter "ownerId" drop not null,
    add check (("ownerId" is null) = ("deletedAt" is not null));

  alter table brands alter "workspaceId" drop not null;

  -- These would rewrite all of a user's work in the transaction that deletes the account.
  alter table campaigns drop constraint "campaigns_createdBy_fkey";
  alter table versions
    drop constraint "versions_authorId_fkey",
    drop constraint "versions_lastEditorId_fkey",
    drop constraint "versions_submitterId_fkey";
  alter table approvals drop constraint "approvals_approverId_fkey";
  alter table snapshots drop constraint "snapshots_authorId_fkey";
  alter table comments drop constraint "comments_authorId_fkey";
  alter table activity_events
    drop constraint "activity_events_actorId_fkey",
    drop constraint "activity_events_handlerId_fkey";
  alter table guest_reviews drop constraint "guest_reviews_inviterId_fkey";

  create index on guest_reviews ("workspaceId", "expiresAt") where "revokedAt" is null;
  create index on activity_events ("createdAt") where "isFailure" and not handled and "flaggedAt" is null;
  create index on activity_events ("deleteAfter") where "deleteAfter" is not null;
  create index on calendar_feeds ("userId");
  create index on connection_authorizations ("workspaceId");
  create index on connection_authorizations ("userId");
  create index on connection_authorizations ("connectionId");

  -- A search reads a GIN index's whole pending list. Near the default 4 MB, the planner scans the table instead.
  alter index "campaigns_name_ideaTitle_idx" set (gin_pending_list_limit = 64);
  alter index "campaigns_ideaAssetIds_idx" set (gin_pending_list_limit = 64);
  alter index "assets_name_altText_sourceUrl_idx" set (gin_pending_list_limit = 64);
  alter index "versions_assetIds_idx" set (gin_pending_list_limit = 64);
`;
