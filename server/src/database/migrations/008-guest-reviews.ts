export const guestReviewsMigration = `
  create table guest_reviews (
    id uuid primary key,
    "workspaceId" uuid not null references workspaces on delete cascade,
    "campaignId" uuid not null references campaigns on delete cascade,
    "inviterId" uuid references users on delete set null,
    "guestName" text not null,
    email text not null,
    "tokenHash" text not null unique,
    "createdAt" timestamptz not null,
    "expiresAt" timestamptz not null,
    "revokedAt" timestamptz
  );
  create index on guest_reviews ("campaignId", "createdAt", id);
  create index on guest_reviews ("workspaceId");
  create index on guest_reviews ("inviterId");
  create index on guest_reviews (email);
`;
