import { randomUUID } from 'node:crypto';

import { addMilliseconds, DAY_MS } from '@yonkoma/domain/common/instants';
import type { Actor } from '@yonkoma/domain/common/permissions';
import { insertSession, insertUser, renewSession } from '@yonkoma/server/accounts/repository';
import type { UserRow } from '@yonkoma/server/accounts/tables';
import type { Dependencies } from '@yonkoma/server/dependencies';
import { hashToken } from '@yonkoma/server/security/tokens';
import { insertMembership } from '@yonkoma/server/team/repository';

type AccountDependencies = Pick<Dependencies, 'database' | 'clock'>;
type Profile = Pick<UserRow, 'email' | 'displayName' | 'passwordHash' | 'emailProvedAt'>;

/** Further than the sample history or a test moves the clock. */
const MAX_CLOCK_ADVANCE_MS = 3_650 * DAY_MS;

/** Inserts an account with a session that stays valid when the clock is moved. */
export async function insertSignedInUser(
  { database, clock }: AccountDependencies,
  profile: Profile,
) {
  const now = clock.now();
  const user = await insertUser(database, {
    ...profile,
    id: randomUUID(),
    locale: 'en',
    theme: 'standard',
    createdAt: now,
  });
  const token = await insertSession(database, user.id, now);
  await renewSession(database, hashToken(token), addMilliseconds(now, MAX_CLOCK_ADVANCE_MS));
  const { id, email, displayName, locale, theme } = user;
  return { user: { id, email, displayName, locale, theme }, token };
}

/** Adds a member without an invite. */
export async function insertMember(
  { database, clock }: AccountDependencies,
  member: Actor,
): Promise<void> {
  await database
    .transaction()
    .execute((transaction) => insertMembership(transaction, member, clock.now()));
}
