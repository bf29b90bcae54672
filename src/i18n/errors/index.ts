import { i18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { DomainError, type errorStatuses } from '@yonkoma/domain/common/errors';

import { isUnreachableError } from '@/lib/api/errors';
import { StorageWriteError } from '@/lib/storage/record-store';

import { accountErrorMessages } from './accounts';
import { assetErrorMessages } from './assets';
import { calendarErrorMessages } from './calendar';
import { commonErrorMessages, type ErrorMessages } from './common';
import { connectionErrorMessages } from './connections';
import { csvErrorMessages } from './csv';
import { guestReviewErrorMessages } from './guest-reviews';
import { teamErrorMessages } from './team';
import { versionErrorMessages } from './versions';

const errorMessages: ErrorMessages<typeof errorStatuses> = {
  ...commonErrorMessages,
  ...accountErrorMessages,
  ...teamErrorMessages,
  ...versionErrorMessages,
  ...connectionErrorMessages,
  ...assetErrorMessages,
  ...calendarErrorMessages,
  ...csvErrorMessages,
  ...guestReviewErrorMessages,
};

/** What to tell the user about `error`, in the current language. */
export function getErrorMessage(error: unknown): string {
  if (isUnreachableError(error)) {
    return i18n._(msg`Can’t reach the server. Check your internet connection.`);
  }
  if (error instanceof StorageWriteError) {
    return i18n._(msg`Couldn’t save on this phone. Free up some storage and try again.`);
  }
  const message =
    error instanceof DomainError
      ? errorMessages[error.code](error.details)
      : errorMessages.internal_error({});
  return i18n._(message);
}
