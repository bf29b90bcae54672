import { msg } from '@lingui/core/macro';
import { isFindingCode } from '@yonkoma/domain/validation/findings';
import type { versionErrorStatuses } from '@yonkoma/domain/versions/error-codes';

import type { ErrorMessages } from './common';
import { findingMessages } from './findings';

export const versionErrorMessages: ErrorMessages<typeof versionErrorStatuses> = {
  self_approval: () => msg`Someone else must review your own work.`,
  invalid_status: () => msg`This version’s status has changed. Check it and try again.`,
  stale_revision: () => msg`This version was just edited. Read it again, then decide.`,
  post_may_be_live: () => msg`This post may already be published. Check it in the Queue first.`,
  post_being_sent: () => msg`A post is being sent. Try again in a moment.`,
  schedule_too_soon: () => msg`Choose a time at least 5 minutes from now.`,
  version_invalid: ({ finding, limit }) =>
    isFindingCode(finding)
      ? findingMessages[finding](Number(limit))
      : msg`Check what you entered and try again.`,
};
