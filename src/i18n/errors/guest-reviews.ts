import { msg } from '@lingui/core/macro';
import type { guestReviewErrorStatuses } from '@yonkoma/domain/guest-reviews/error-codes';

import type { ErrorMessages } from './common';

export const guestReviewErrorMessages: ErrorMessages<typeof guestReviewErrorStatuses> = {
  guest_is_member: () => msg`This e-mail address belongs to a member. Members review in the app.`,
};
