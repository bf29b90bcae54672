import { msg } from '@lingui/core/macro';
import type { accountErrorStatuses } from '@yonkoma/domain/accounts/error-codes';

import type { ErrorMessages } from './common';

export const accountErrorMessages: ErrorMessages<typeof accountErrorStatuses> = {
  invalid_credentials: () => msg`Wrong e-mail or password.`,
  link_invalid: () => msg`This link is not valid. Open it again from the e-mail.`,
  email_taken: () => msg`This e-mail address already has an account. Sign in instead.`,
  link_expired: () => msg`This link has expired. Ask for a new one.`,
  link_replaced: () => msg`A newer link was sent. Use the latest e-mail.`,
  link_revoked: () => msg`This link was revoked. Ask for a new one.`,
  link_used: () => msg`This link was already used. Ask for a new one.`,
  owns_workspaces: () => msg`First transfer or delete each workspace that you own.`,
  password_incorrect: () => msg`Wrong password.`,
};
