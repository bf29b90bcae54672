import type { Instant } from '@yonkoma/domain/common/instants';

import { getActivityItem } from '../activity/repository';
import type { Transaction } from '../database/database';
import type { MailDependencies } from '../mail/enqueue-mail';
import { deliverNotification } from './deliver';
import { createFlagMessage } from './messages';
import { findRecipients } from './recipients';

const EMAIL_ONLY = { push: false, email: true };

/** E-mails those who were alerted of a failure that it will be deleted at `deleteAfter`. */
export async function enqueueFlagReminder(
  transaction: Transaction,
  dependencies: MailDependencies,
  eventId: string,
  deleteAfter: Instant,
): Promise<void> {
  const event = await getActivityItem(transaction, eventId);
  for (const recipient of await findRecipients(transaction, 'publish_failed', event)) {
    await deliverNotification(transaction, dependencies, recipient, EMAIL_ONLY, (i18n) =>
      createFlagMessage(i18n, { event, timeZone: recipient.timeZone }, deleteAfter),
    );
  }
}
