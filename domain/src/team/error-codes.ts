export const teamErrorStatuses = {
  invite_for_other_address: 403,
  already_invited: 409,
  already_member: 409,
  owner_must_transfer: 409,
  team_full: 422,
} as const;
