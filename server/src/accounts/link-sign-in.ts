import type {
  MagicLinkSession,
  ResetPasswordInput,
  Session,
} from '@yonkoma/domain/accounts/schemas';
import type { Instant } from '@yonkoma/domain/common/instants';

import { deleteUserFeeds } from '../calendar/feeds';
import type { Transaction } from '../database/database';
import { consumeAccountLink } from './account-links';
import { hashPassword } from './passwords';
import { insertSession, revokeUserAccess, updateUser } from './repository';
import { type AccountDependencies, toAccount } from './service';

/**
 * Registration does not prove an address, so someone other than its holder may have set the
 * account up. The first proof therefore ends every way in that existed before it.
 */
async function proveAddress(transaction: Transaction, userId: string, now: Instant): Promise<void> {
  await updateUser(transaction, userId, { emailProvedAt: now, passwordHash: null });
  await revokeUserAccess(transaction, userId, now);
  await deleteUserFeeds(transaction, userId);
}

export function redeemMagicLink(
  { database, clock }: AccountDependencies,
  linkToken: string,
): Promise<MagicLinkSession> {
  const now = clock.now();
  return database.transaction().execute(async (transaction) => {
    const user = await consumeAccountLink(transaction, 'magic-link', linkToken, now);
    const isFirstProof = user.emailProvedAt === null;
    if (isFirstProof) await proveAddress(transaction, user.id, now);
    return {
      token: await insertSession(transaction, user.id, now),
      user: toAccount(user),
      isPasswordCleared: isFirstProof && user.passwordHash !== null,
    };
  });
}

export async function resetPassword(
  { database, clock }: AccountDependencies,
  { token, newPassword }: ResetPasswordInput,
): Promise<Session> {
  const passwordHash = await hashPassword(newPassword);
  const now = clock.now();
  return database.transaction().execute(async (transaction) => {
    const { id, emailProvedAt } = await consumeAccountLink(
      transaction,
      'reset-password',
      token,
      now,
    );
    if (emailProvedAt === null) await proveAddress(transaction, id, now);
    else await revokeUserAccess(transaction, id, now);
    const user = await updateUser(transaction, id, { passwordHash });
    return { token: await insertSession(transaction, id, now), user: toAccount(user) };
  });
}
