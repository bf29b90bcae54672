import { ACCOUNT_LINK_LIFETIME_MINUTES } from '@yonkoma/domain/accounts/mailed-links';

import { getTranslator } from '../i18n/translator';
import { createAppLink } from '../links/app-links';
import type { Mail } from '../mail/render-mail';
import type { AccountLinkPurpose, UserRow } from './tables';

export const DELETION_PAGE_PATH = '/delete-account';

export function createAccountLinkMail(
  user: UserRow,
  purpose: AccountLinkPurpose,
  token: string,
  publicUrl: string,
): Mail {
  const i18n = getTranslator(user.locale);
  const lifetime = i18n._(
    '{minutes, plural, one {This link works once, within # minute.} other {This link works once, within # minutes.}}',
    { minutes: ACCOUNT_LINK_LIFETIME_MINUTES },
  );
  const commonFields = {
    to: user.email,
    locale: user.locale,
    paragraphs: [lifetime],
    footnote: i18n._('If you did not ask for this, you can ignore this e-mail.'),
  };
  switch (purpose) {
    case 'magic-link':
      return {
        ...commonFields,
        subject: i18n._('Sign in to Yonkoma'),
        action: { label: i18n._('Sign in'), link: createAppLink(purpose, token) },
      };
    case 'reset-password':
      return {
        ...commonFields,
        subject: i18n._('Reset your Yonkoma password'),
        action: { label: i18n._('Choose a new password'), link: createAppLink(purpose, token) },
      };
    case 'delete-account':
      return {
        ...commonFields,
        subject: i18n._('Delete your Yonkoma account'),
        action: { label: i18n._('Continue'), link: `${publicUrl}${DELETION_PAGE_PATH}/${token}` },
      };
  }
}
