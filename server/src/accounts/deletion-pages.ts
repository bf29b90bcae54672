import type { I18n } from '@lingui/core';
import type { ErrorCode } from '@yonkoma/domain/common/errors';
import type { Locale } from '@yonkoma/domain/common/locales';

import { getTranslator } from '../i18n/translator';
import { type Html, html } from '../pages/html';
import type { PageContent } from '../pages/page';
import { DELETION_PAGE_PATH } from './link-mails';

function renderNotice(tone: 'success' | 'danger', text: string): Html {
  return html`<p class="notice ${tone}" role="status">${text}</p>`;
}

function createDeletionPage(locale: Locale, renderBody: (i18n: I18n) => Html): PageContent {
  const i18n = getTranslator(locale);
  return { locale, title: i18n._('Delete your Yonkoma account'), body: renderBody(i18n) };
}

function renderConsequences(i18n: I18n): Html {
  return html`<p class="muted">
    ${i18n._('Your name, e-mail address and sign-in details are deleted for good. What you wrote in other people’s workspaces stays there, without your name.')}
  </p>`;
}

function getErrorText(i18n: I18n, code: ErrorCode): string {
  switch (code) {
    case 'invalid_request':
      return i18n._('Enter a valid e-mail address.');
    case 'link_expired':
      return i18n._('This link has expired. Ask for a new one.');
    case 'link_revoked':
      return i18n._('This link was revoked. Ask for a new one.');
    default:
      return i18n._('This link is not valid or was already used. Ask for a new one.');
  }
}

export function createRequestPage(locale: Locale, errorCode?: ErrorCode, email = ''): PageContent {
  return createDeletionPage(
    locale,
    (i18n) =>
      html`${renderConsequences(i18n)}
        ${errorCode && renderNotice('danger', getErrorText(i18n, errorCode))}
        <form method="post" action="${DELETION_PAGE_PATH}">
          <label for="email">${i18n._('E-mail')}</label>
          <input
            id="email"
            name="email"
            type="email"
            dir="ltr"
            autocomplete="email"
            value="${email}"
            required
          />
          <button class="button">${i18n._('Send a confirmation link')}</button>
        </form>`,
  );
}

export function createLinkSentPage(locale: Locale, email: string): PageContent {
  return createDeletionPage(locale, (i18n) =>
    renderNotice('success', i18n._('If {email} has an account, a link is on its way.', { email })),
  );
}

export function createConfirmationPage(
  locale: Locale,
  email: string,
  ownedWorkspaces: { id: string; name: string }[],
): PageContent {
  return createDeletionPage(locale, (i18n) => {
    const workspaceCheckboxes = ownedWorkspaces.map(
      ({ id, name }) =>
        html`<label class="checkbox">
          <input type="checkbox" name="workspaceId" value="${id}" required />
          ${i18n._('Delete {name} and its content for all members', { name })}
        </label>`,
    );
    return html`<p><strong dir="ltr">${email}</strong></p>
      ${renderConsequences(i18n)}
      <form method="post">
        ${
          ownedWorkspaces.length > 0 &&
          html`<p class="notice warning">
            ${i18n._('To keep a workspace that you own, transfer it in the app first.')}
          </p>`
        }
        ${workspaceCheckboxes}
        <button class="button danger">${i18n._('Delete account')}</button>
      </form>`;
  });
}

export function createDeletedPage(locale: Locale): PageContent {
  return createDeletionPage(locale, (i18n) =>
    renderNotice('success', i18n._('Your account was deleted.')),
  );
}
