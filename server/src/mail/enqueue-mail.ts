import { randomUUID } from 'node:crypto';

import type { Instant } from '@yonkoma/domain/common/instants';

import type { Database } from '../database/database';
import type { Dependencies } from '../dependencies';
import { encryptCredentials } from '../security/credentials';
import type { MembershipKey } from '../workspaces/repository';
import { enqueueTask } from '../worker/tasks';
import { type Mail, renderMail } from './render-mail';

export type MailDependencies = Pick<Dependencies, 'config' | 'clock'>;

export const SEND_MAIL_TASK = 'send_mail';

/** Behind publishing, so that a burst of mail delays no post. */
const MAIL_PRIORITY = 10;

export interface QueuedMail {
  id: string;
  /** Encrypted, because a message can hold a token that signs its reader in. */
  encryptedMessage: string;
  /** The message is discarded if this membership ends before it is sent. */
  membership?: MembershipKey;
  failureCount: number;
}

export function enqueueMailAttempt(
  database: Database,
  mail: QueuedMail,
  runAt: Instant,
): Promise<void> {
  return enqueueTask(database, SEND_MAIL_TASK, mail, { runAt, priority: MAIL_PRIORITY });
}

/** Sends `mail` once `transaction` commits, retrying through an outage of the SMTP server. */
export function enqueueMail(
  transaction: Database,
  { config, clock }: MailDependencies,
  mail: Mail,
  membership?: MembershipKey,
): Promise<void> {
  const id = randomUUID();
  const messageId = `<${id}@${new URL(config.publicUrl).hostname}>`;
  const message = { ...renderMail(mail, config.publicUrl), messageId };
  const encryptedMessage = encryptCredentials(config.encryptionKeys, id, message);
  const queuedMail = { id, encryptedMessage, membership, failureCount: 0 };
  return enqueueMailAttempt(transaction, queuedMail, clock.now());
}
