import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@yonkoma/domain/common/instants';

import { decryptCredentials } from '../security/credentials';
import type { Task, TaskGroup } from '../worker/tasks';
import { findWorkspace } from '../workspaces/repository';
import { enqueueMailAttempt, type QueuedMail, SEND_MAIL_TASK } from './enqueue-mail';
import type { MailMessage } from './mailer';

/** With the delays below, this spans almost five days. */
const MAX_ATTEMPT_COUNT = 120;

function getRetryDelayMs(failureCount: number): number {
  return Math.min(2 ** (failureCount - 1) * MINUTE_MS, HOUR_MS);
}

const sendMailTask: Task<QueuedMail> = {
  name: SEND_MAIL_TASK,
  pool: 'mail',
  async run({ config, database, clock, logger, mailer }, mail) {
    if (mail.membership && !(await findWorkspace(database, mail.membership))) return;
    const message = decryptCredentials(config.encryptionKeys, mail.id, mail.encryptedMessage);
    try {
      await mailer.send(message as MailMessage);
    } catch (error) {
      const failureCount = mail.failureCount + 1;
      const context = { err: error, mailId: mail.id, failureCount };
      if (failureCount >= MAX_ATTEMPT_COUNT) return logger.error(context, 'mail was discarded');
      logger.warn(context, 'mail delivery failed and will be retried');
      const runAt = addMilliseconds(clock.now(), getRetryDelayMs(failureCount));
      await enqueueMailAttempt(database, { ...mail, failureCount }, runAt);
    }
  },
};

export const mailTasks: TaskGroup = { queuedTasks: [sendMailTask] };
