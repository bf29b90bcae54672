import { accountErrorStatuses } from '../accounts/error-codes';
import { assetErrorStatuses } from '../assets/error-codes';
import { calendarErrorStatuses } from '../calendar/error-codes';
import { connectionErrorStatuses } from '../connections/error-codes';
import { csvErrorStatuses } from '../csv/error-codes';
import { guestReviewErrorStatuses } from '../guest-reviews/error-codes';
import { teamErrorStatuses } from '../team/error-codes';
import { versionErrorStatuses } from '../versions/error-codes';

export const commonErrorStatuses = {
  invalid_request: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  id_conflict: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  unavailable_in_demo: 422,
  rate_limited: 429,
  internal_error: 500,
} as const;

/** The HTTP status of each error code. The app translates the code. */
export const errorStatuses = {
  ...commonErrorStatuses,
  ...accountErrorStatuses,
  ...teamErrorStatuses,
  ...versionErrorStatuses,
  ...connectionErrorStatuses,
  ...assetErrorStatuses,
  ...calendarErrorStatuses,
  ...csvErrorStatuses,
  ...guestReviewErrorStatuses,
};

export type ErrorCode = keyof typeof errorStatuses;

/** Values that the translated message shows, such as a limit or a name. */
export type ErrorDetails = Record<string, string | number>;

export class DomainError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
    this.name = 'DomainError';
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): error is DomainError {
  return error instanceof DomainError && error.code === code;
}

export function requireFound<Value>(value: Value | null | undefined, resource: string): Value {
  if (value === null || value === undefined) {
    throw new DomainError('not_found', `${resource} does not exist`);
  }
  return value;
}
