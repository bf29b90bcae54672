import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { commonErrorStatuses, ErrorDetails } from '@yonkoma/domain/common/errors';

/** The user's text for each error code of `Statuses`. */
export type ErrorMessages<Statuses> = Record<
  keyof Statuses,
  (details: ErrorDetails) => MessageDescriptor
>;

export const commonErrorMessages: ErrorMessages<typeof commonErrorStatuses> = {
  invalid_request: ({ limit }) =>
    limit === undefined
      ? msg`Check what you entered and try again.`
      : msg`That’s over the limit of ${limit}.`,
  unauthenticated: () => msg`Your session has ended. Sign in again.`,
  forbidden: () => msg`Your role doesn’t allow this.`,
  not_found: () => msg`Not found. It may have been deleted.`,
  id_conflict: () => msg`Something went wrong. Try again.`,
  payload_too_large: () => msg`That’s too large to send.`,
  unsupported_media_type: () => msg`This file type isn’t supported.`,
  unavailable_in_demo: () => msg`This needs an account. It isn’t part of the demo.`,
  rate_limited: () => msg`Too many attempts. Wait a moment and try again.`,
  internal_error: () => msg`Something went wrong. Try again.`,
};
