import {
  ACCOUNT_LINK_LIFETIME_MINUTES,
  requireUsableLink,
} from '@yonkoma/domain/accounts/mailed-links';
import { addMilliseconds, type Instant, MINUTE_MS } from '@yonkoma/domain/common/instants';

import type { Database, Transaction } from '../database/database';
import { enqueueMail } from '../mail/enqueue-mail';
import { generateToken, hashToken } from '../security/tokens';
import { enqueueTask } from '../worker/tasks';
import { createAccountLinkMail } from './link-mails';
import { findUserByEmail, getUser, lockUser } from './repository';
import type { AccountDependencies } from './service';
import type { AccountLinkPurpose, UserRow } from './tables';

export const ISSUE_ACCOUNT_LINK_TASK = 'issue_account_link';

/** Per purpose. Further requests send nothing, so that nobody can flood a mailbox. */
export const MAX_USABLE_LINK_COUNT = 5;

export interface AccountLinkRequest {
  email: string;
  purpose: AccountLinkPurpose;
}

/** The worker looks the address up, so neither the reply nor its timing reveals an account. */
export function requestAccountLink(
  { database, clock }: AccountDependencies,
  linkRequest: AccountLinkRequest,
): Promise<void> {
  return enqueueTask(database, ISSUE_ACCOUNT_LINK_TASK, linkRequest, { runAt: clock.now() });
}

export async function issueAccountLink(
  dependencies: AccountDependencies,
  { email, purpose }: AccountLinkRequest,
): Promise<void> {
  const { config, database, clock } = dependencies;
  await database.transaction().execute(async (transaction) => {
    const userId = (await findUserByEmail(transaction, email))?.id;
    const user = userId && (await lockUser(transaction, userId));
    if (!user) return;
    const now = clock.now();
    const usableLinks = await transaction
      .selectFrom('account_links')
      .select('tokenHash')
      .where('userId', '=', user.id)
      .where('purpose', '=', purpose)
      .where('usedAt', 'is', null)
      .where('revokedAt', 'is', null)
      .where('expiresAt', '>', now)
      .execute();
    if (usableLinks.length >= MAX_USABLE_LINK_COUNT) return;

    const token = generateToken();
    const expiresAt = addMilliseconds(now, ACCOUNT_LINK_LIFETIME_MINUTES * MINUTE_MS);
    await transaction
      .insertInto('account_links')
      .values({ tokenHash: hashToken(token), userId: user.id, purpose, expiresAt })
      .execute();
    const mail = createAccountLinkMail(user, purpose, token, config.publicUrl);
    await enqueueMail(transaction, dependencies, mail);
  });
}

export async function getUsableAccountLink(
  database: Database,
  purpose: AccountLinkPurpose,
  token: string,
  now: Instant,
) {
  const link = await database
    .selectFrom('account_links')
    .selectAll()
    .where('tokenHash', '=', hashToken(token))
    .where('purpose', '=', purpose)
    .executeTakeFirst();
  return requireUsableLink(link, now);
}

/** Marks the link as used and returns its user, locked. */
export async function consumeAccountLink(
  transaction: Transaction,
  purpose: AccountLinkPurpose,
  token: string,
  now: Instant,
): Promise<UserRow> {
  const { userId, tokenHash } = await getUsableAccountLink(transaction, purpose, token, now);
  await lockUser(transaction, userId);
  // Another request may have used or revoked the link before the lock was granted.
  await getUsableAccountLink(transaction, purpose, token, now);
  await transaction
    .updateTable('account_links')
    .set({ usedAt: now })
    .where('tokenHash', '=', tokenHash)
    .execute();
  return getUser(transaction, userId);
}
