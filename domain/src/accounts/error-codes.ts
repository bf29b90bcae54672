export const accountErrorStatuses = {
  invalid_credentials: 401,
  link_invalid: 404,
  email_taken: 409,
  link_expired: 409,
  link_replaced: 409,
  link_revoked: 409,
  link_used: 409,
  owns_workspaces: 409,
  // Not 401, which would end the session of a user who only mistyped.
  password_incorrect: 422,
} as const;
