import { msg } from '@lingui/core/macro';
import type { calendarErrorStatuses } from '@yonkoma/domain/calendar/error-codes';

import type { ErrorMessages } from './common';

export const calendarErrorMessages: ErrorMessages<typeof calendarErrorStatuses> = {
  calendar_range_too_long: ({ limit = '' }) => msg`That’s over the limit of ${limit}.`,
  metrics_not_editable: () => msg`You can enter results only for a post that was posted by hand.`,
};
