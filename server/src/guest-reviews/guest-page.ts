import { randomUUID } from 'node:crypto';

import type { I18n } from '@lingui/core';
import { isAssetExpired } from '@yonkoma/domain/assets/expiry';
import type { Asset } from '@yonkoma/domain/assets/schemas';
import type { Instant } from '@yonkoma/domain/common/instants';
import { MAX_COMMENT_LENGTH } from '@yonkoma/domain/common/limits';
import { mapInSlices } from '@yonkoma/domain/common/time-slices';
import { DESTINATION_NAMES } from '@yonkoma/domain/connections/destination-names';
import { getDestination } from '@yonkoma/domain/connections/schemas';

import { type Html, html } from '../pages/html';
import type { GuestForm, GuestView } from './guest-service';
import { getGuestMediaPath, getGuestPagePath } from './paths';
import type { GuestComment, GuestLink, VersionInReview } from './repository';

export interface Notice {
  tone: 'success' | 'danger';
  message: string;
  /** The form that was refused, whose text the page shows again. */
  refusedForm?: GuestForm;
}

interface PageContext extends GuestView {
  i18n: I18n;
  link: GuestLink;
  token: string;
  now: Instant;
  notice?: Notice;
}

function formatInstant({ i18n, link }: PageContext, instant: Instant): string {
  return new Date(instant).toLocaleString(i18n.locale, {
    calendar: 'gregory',
    timeZone: link.timeZone,
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
  });
}

function renderUserText(text: string): Html {
  return html`<p class="user-text">${text}</p>`;
}

function renderAsset({ i18n, token, now }: PageContext, asset: Asset, altText: string): Html {
  if (isAssetExpired(asset, now)) {
    return html`<p class="notice muted">${i18n._('This file has expired.')}</p>`;
  }
  if (asset.kind === 'link') {
    return html`<a
      class="notice"
      dir="ltr"
      href="${asset.sourceUrl}"
      rel="noreferrer"
      target="_blank"
      >${asset.sourceUrl}</a
    >`;
  }
  const contentPath = getGuestMediaPath(token, asset.id, 'content');
  const thumbnailPath = getGuestMediaPath(token, asset.id, 'thumbnail');
  const element =
    asset.kind === 'video'
      ? html`<video src="${contentPath}" poster="${thumbnailPath}" controls preload="none"></video>`
      : html`<a href="${contentPath}"
          ><img src="${contentPath}" alt="${altText}" loading="lazy"
        /></a>`;
  return html`<figure>
    ${element} ${altText && html`<figcaption class="muted" dir="auto">${altText}</figcaption>`}
  </figure>`;
}

function renderComment(context: PageContext, { body, createdAt }: GuestComment): Html {
  return html`<div class="notice comment">
    <strong><bdi>${context.link.guestName}</bdi></strong>
    <small class="muted">${formatInstant(context, createdAt)}</small>
    ${renderUserText(body)}
  </div>`;
}

function renderForm({ i18n, token, notice }: PageContext, { id, revision }: VersionInReview): Html {
  const text = notice?.refusedForm?.versionId === id ? notice.refusedForm.text : '';
  // prettier-ignore
  const textarea = html`<textarea id="text-${id}" aria-labelledby="label-${id} heading-${id}" name="text" rows="2" dir="auto" maxlength="${MAX_COMMENT_LENGTH}">${text}</textarea>`;
  return html`<form method="post" action="${getGuestPagePath(token)}">
    <input type="hidden" name="versionId" value="${id}" />
    <input type="hidden" name="revision" value="${revision}" />
    <input type="hidden" name="commentId" value="${randomUUID()}" />
    <label id="label-${id}" for="text-${id}">${i18n._('Your comment')}</label>
    ${textarea}
    <button class="button quiet" name="action" value="comment">${i18n._('Send comment')}</button>
    <div class="actions">
      <button class="button secondary" name="action" value="changes_requested">
        ${i18n._('Request changes')}
      </button>
      <button class="button" name="action" value="approved">${i18n._('Approve')}</button>
    </div>
  </form>`;
}

function renderVersion(context: PageContext, version: VersionInReview): Html {
  const { i18n, assets, comments } = context;
  const { displayName, scheduledAt, title } = version;
  const destination = getDestination(version);
  const plannedTime =
    scheduledAt && i18n._('Planned for {time}', { time: formatInstant(context, scheduledAt) });
  const media = version.assetIds
    .flatMap((id) => assets.filter((asset) => asset.id === id))
    .map((asset) => renderAsset(context, asset, version.altTexts[asset.id] ?? ''));
  const ownComments = comments.filter((comment) => comment.versionId === version.id);
  return html`<article>
    <header>
      <h2 id="heading-${version.id}">
        ${destination !== 'custom' && DESTINATION_NAMES[destination]}
        <span class="muted"><bdi>${displayName}</bdi></span>
      </h2>
      <small class="muted">${plannedTime}</small>
    </header>
    ${title && html`<h3 dir="auto">${title}</h3>`} ${renderUserText(version.text)}
    ${media.length > 0 && html`<div class="media">${media}</div>`}
    ${ownComments.map((comment) => renderComment(context, comment))} ${renderForm(context, version)}
  </article>`;
}

function renderNotice({ versions }: PageContext, { tone, message, refusedForm }: Notice): Html {
  const hasForm = versions.some((version) => version.id === refusedForm?.versionId);
  const unsentText = !hasForm && refusedForm?.text;
  return html`<p class="notice ${tone}" role="status">${message}</p>
    ${unsentText && html`<div class="notice comment">${renderUserText(unsentText)}</div>`}`;
}

export async function renderGuestPage(context: PageContext): Promise<Html> {
  const { i18n, link, versions, hasMoreVersions, notice } = context;
  const introduction = i18n._('You are reviewing as {guestName} for {workspaceName}.', {
    guestName: link.guestName,
    workspaceName: link.workspaceName,
  });
  const emptyText = i18n._('Nothing is waiting for your review. Open this link again later.');
  const articles = await mapInSlices(versions, (version) => renderVersion(context, version));
  return html`<p class="muted">${introduction}</p>
    ${notice && renderNotice(context, notice)}
    ${versions.length === 0 && html`<p class="notice">${emptyText}</p>`} ${articles}
    ${hasMoreVersions && html`<h2>${i18n._('More posts appear as you decide on these.')}</h2>`}`;
}
