export const versionErrorStatuses = {
  self_approval: 403,
  invalid_status: 409,
  stale_revision: 409,
  post_may_be_live: 409,
  post_being_sent: 409,
  schedule_too_soon: 422,
  /** `details.finding` is the code of the first error that `validateVersion` found. */
  version_invalid: 422,
} as const;
