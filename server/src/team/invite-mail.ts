import type { Locale } from '@yonkoma/domain/common/locales';
import { type Invite, INVITE_LIFETIME_DAYS } from '@yonkoma/domain/team/schemas';

import { getTranslator } from '../i18n/translator';
import { createAppLink } from '../links/app-links';
import type { Mail } from '../mail/render-mail';

interface InviteMailInput {
  invite: Invite;
  token: string;
  inviterName: string;
  workspaceName: string;
  locale: Locale;
}

export function createInviteMail({
  invite,
  token,
  inviterName,
  workspaceName,
  locale,
}: InviteMailInput): Mail {
  const i18n = getTranslator(locale);
  const roleDescriptions = {
    editor: i18n._('As an editor, you write and schedule posts.'),
    approver: i18n._('As an approver, you comment on posts and approve them.'),
    viewer: i18n._('As a viewer, you follow the calendar and the results.'),
  };
  return {
    to: invite.invitedEmail,
    locale,
    subject: i18n._('{inviterName} invited you to {workspaceName}', { inviterName, workspaceName }),
    paragraphs: [
      i18n._('Yonkoma is where the team plans, reviews and publishes its posts.'),
      roleDescriptions[invite.role],
    ],
    action: { label: i18n._('Accept invite'), link: createAppLink('invite', token) },
    footnote: i18n._(
      '{days, plural, one {This link works once, within # day.} other {This link works once, within # days.}}',
      { days: INVITE_LIFETIME_DAYS },
    ),
  };
}
