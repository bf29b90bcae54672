import type { I18n } from '@lingui/core';
import { getConnectionLabel } from '@yonkoma/domain/activity/connection-label';
import type { ActivityItem } from '@yonkoma/domain/activity/schemas';
import type { Instant } from '@yonkoma/domain/common/instants';
import { mayBeLiveDespiteError } from '@yonkoma/domain/jobs/user-actions';

import { createAppLink } from '../links/app-links';
import type { Notification } from './deliver';
import { getFailureReason } from './failure-reasons';
import type { NotifiedEventType } from './topics';

export interface MessageContext {
  event: ActivityItem;
  /** The workspace's zone, in which dates are shown. */
  timeZone: string;
  /** The comment or the reviewer's note. */
  quote?: string;
}

function formatDate(i18n: I18n, instant: Instant, timeZone: string): string {
  return new Intl.DateTimeFormat(i18n.locale, {
    dateStyle: 'long',
    calendar: 'gregory',
    timeZone,
  }).format(new Date(instant));
}

function getPostNames(details: ActivityItem['details']) {
  const { targetName = '', connectionName = '', destination } = details;
  return { name: targetName, connection: getConnectionLabel(connectionName, destination) };
}

export function createManualPostMessage(
  i18n: I18n,
  post: { versionId: string; name: string; connection: string },
  isReminder: boolean,
): Notification {
  const { versionId, name, connection } = post;
  return {
    title: isReminder
      ? i18n._('Not posted yet: {name}', { name })
      : i18n._('Time to post: {name}', { name }),
    body: i18n._('The text for {connection} is ready to post by hand.', { connection }),
    link: createAppLink('version', versionId),
  };
}

export function createFlagMessage(
  i18n: I18n,
  { event, timeZone }: MessageContext,
  deleteAfter: Instant,
): Notification {
  const { name, connection } = getPostNames(event.details);
  const date = formatDate(i18n, deleteAfter, timeZone);
  return {
    title: i18n._('Failure not handled: {name}', { name }),
    body: i18n._(
      'The post for {connection} failed and nobody has handled it. Its record will be deleted on {date}.',
      { connection, date },
    ),
    link: createAppLink('activity', event.id),
  };
}

export function createEventMessage(
  i18n: I18n,
  type: NotifiedEventType,
  { event, timeZone, quote }: MessageContext,
): Notification {
  const { name, connection } = getPostNames(event.details);
  const actor =
    event.actorName ??
    event.details.guestName ??
    i18n._(
      'A former member',
      {},
      { comment: 'Stands in for a name, as the subject of a sentence.' },
    );
  const eventLink = createAppLink('activity', event.id);
  const versionLink = createAppLink('version', event.targetId);
  switch (type) {
    case 'publish_failed': {
      const { code = 'internal_error', networkMessage } = event.failedAttempts.at(-1) ?? {};
      const facts = [connection, getFailureReason(i18n, code)];
      if (event.job && mayBeLiveDespiteError(event.job)) {
        facts.push(getFailureReason(i18n, 'outcome_unknown'));
      }
      return {
        title: i18n._('Post failed: {name}', { name }),
        body: facts.join(' · '),
        quote: networkMessage ?? undefined,
        link: eventLink,
      };
    }
    case 'manual_post_due':
      return createManualPostMessage(i18n, { versionId: event.targetId, name, connection }, false);
    case 'version_submitted':
      return {
        title: i18n._('Review requested: {name}', { name }),
        body: i18n._('{actor} submitted the version for {connection}.', { actor, connection }),
        link: versionLink,
      };
    case 'version_approved':
      return {
        title: i18n._('Approved: {name}', { name }),
        body: i18n._('{actor} approved the version for {connection}.', { actor, connection }),
        quote,
        link: versionLink,
      };
    case 'version_changes_requested':
      return {
        title: i18n._('Changes requested: {name}', { name }),
        body: i18n._('{actor} requested changes to the version for {connection}.', {
          actor,
          connection,
        }),
        quote,
        link: versionLink,
      };
    case 'comment_added':
      return {
        title: i18n._('New comment: {name}', { name }),
        body: i18n._('{actor} commented on the version for {connection}.', { actor, connection }),
        quote,
        link: versionLink,
      };
    case 'connection_expired':
      return {
        title: i18n._('Reconnect required: {name}', { name }),
        body: i18n._('Posts on this connection will fail until you reconnect it.'),
        link: eventLink,
      };
    case 'asset_expiring': {
      const date = formatDate(i18n, event.details.expiresAt ?? event.createdAt, timeZone);
      return {
        title: i18n._('Upload expires soon: {name}', { name }),
        body: i18n._('It is in use and will be deleted on {date}. Upload it again to keep it.', {
          date,
        }),
        link: eventLink,
      };
    }
  }
}
