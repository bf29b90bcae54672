import type { I18n } from '@lingui/core';
import type { Instant } from '@yonkoma/domain/common/instants';
import type { Channels } from '@yonkoma/domain/notifications/schemas';

import type { Database, Transaction } from '../database/database';
import { getTranslator } from '../i18n/translator';
import { enqueueMail, type MailDependencies } from '../mail/enqueue-mail';
import { enqueueTask } from '../worker/tasks';
import type { Recipient } from './recipients';

export const SEND_PUSH_TASK_NAME = 'send_push';

/** Plain text in the recipient's language. */
export interface Notification {
  title: string;
  body: string;
  /** Text by a user or a network, which only the e-mail shows. */
  quote?: string;
  link: string;
}

export interface QueuedPush extends Omit<Notification, 'quote'> {
  userId: string;
  workspaceId: string;
  /** After a partial failure, the devices that still lack the push. */
  deviceIds?: string[];
  failureCount: number;
}

export function enqueuePush(database: Database, push: QueuedPush, runAt: Instant): Promise<void> {
  return enqueueTask(database, SEND_PUSH_TASK_NAME, push, { runAt });
}

/** Each push and each e-mail is a task of its own, so the failure of one stops no other. */
export async function deliverNotification(
  transaction: Transaction,
  dependencies: MailDependencies,
  { id: userId, email, locale, workspaceId, workspaceName }: Recipient,
  channels: Channels,
  createNotification: (i18n: I18n) => Notification,
): Promise<void> {
  const i18n = getTranslator(locale);
  const { title, body, quote, link } = createNotification(i18n);
  if (channels.push) {
    const push = { userId, workspaceId, title, body, link, failureCount: 0 };
    await enqueuePush(transaction, push, dependencies.clock.now());
  }
  if (channels.email) {
    const mail = {
      to: email,
      locale,
      subject: title,
      paragraphs: [body],
      quote,
      action: { label: i18n._('View details'), link },
      footnote: i18n._('You get this e-mail as a member of {workspaceName}.', { workspaceName }),
    };
    await enqueueMail(transaction, dependencies, mail, { workspaceId, userId });
  }
}
