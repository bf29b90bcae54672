import type { I18n } from '@lingui/core';
import type { DomainError } from '@yonkoma/domain/common/errors';
import { MAX_COMMENT_LENGTH } from '@yonkoma/domain/common/limits';

import type { GuestAction } from './guest-service';

export function getSuccessMessage(i18n: I18n, action: GuestAction): string {
  switch (action) {
    case 'approved':
      return i18n._('Approved. Thank you!');
    case 'changes_requested':
      return i18n._('Your request was sent. The post will return here when it is ready.');
    case 'comment':
      return i18n._('Your comment was sent.');
  }
}

/** Says why a form was refused while the link itself works. */
export function getFormErrorMessage(i18n: I18n, { code, details }: DomainError): string {
  if (code === 'stale_revision') {
    return i18n._('This post changed while you were reading it. Read it again, then decide.');
  }
  if (code === 'invalid_status' || code === 'not_found') {
    return i18n._('This post is no longer in review.');
  }
  return i18n._('Write a comment of up to {limit, number} characters.', {
    limit: details.limit ?? MAX_COMMENT_LENGTH,
  });
}

export function getErrorPageText(i18n: I18n, { code }: DomainError) {
  const newLinkAdvice = i18n._('Ask the person who invited you for a new link.');
  switch (code) {
    case 'link_expired':
      return { title: i18n._('This link has expired'), advice: newLinkAdvice };
    case 'link_revoked':
      return { title: i18n._('This link was revoked'), advice: newLinkAdvice };
    case 'link_invalid':
    case 'not_found':
      return { title: i18n._('Not found'), advice: newLinkAdvice };
    case 'rate_limited':
      return {
        title: i18n._('Too many attempts'),
        advice: i18n._('Wait a few minutes, then go back and try again.'),
      };
    default:
      return { title: i18n._('Something went wrong'), advice: i18n._('Go back and try again.') };
  }
}
