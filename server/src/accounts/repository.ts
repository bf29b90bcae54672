import { DomainError } from '@yonkoma/domain/common/errors';
import { addMilliseconds, DAY_MS, type Instant } from '@yonkoma/domain/common/instants';
import type { FastifyRequest } from 'fastify';

import type { Database, Transaction } from '../database/database';
import { generateToken, hashToken } from '../security/tokens';
import type { UserRow } from './tables';

export type RequestSession = FastifyRequest['session'];

/** Counted from the last time that the app started. */
const SESSION_LIFETIME_MS = 400 * DAY_MS;

function createSessionEndedError(): DomainError {
  return new DomainError('unauthenticated', 'session ended during the request');
}

export function findUserByEmail(database: Database, email: string): Promise<UserRow | undefined> {
  return database.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

export function getUser(database: Database, id: string): Promise<UserRow> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(createSessionEndedError);
}

/** Whatever changes a user's password, links or sessions holds this lock first. */
export function lockUser(transaction: Transaction, id: string): Promise<UserRow | undefined> {
  return transaction
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Also refuses a session that was ended while the request waited for the lock. */
export async function lockSessionUser(
  transaction: Transaction,
  { userId, tokenHash }: RequestSession,
): Promise<UserRow> {
  const user = await lockUser(transaction, userId);
  const session = await transaction
    .selectFrom('sessions')
    .select('userId')
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  if (!user || !session) throw createSessionEndedError();
  return user;
}

export function insertUser(database: Database, user: UserRow): Promise<UserRow> {
  return database
    .insertInto('users')
    .values(user)
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => new DomainError('email_taken', 'email has an account'));
}

export async function updateUser(
  database: Database,
  id: string,
  changes: Partial<UserRow>,
): Promise<UserRow> {
  return database
    .updateTable('users')
    .set({ ...changes, id })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow(createSessionEndedError);
}

/** Returns the session's token. */
export async function insertSession(
  database: Database,
  userId: string,
  now: Instant,
): Promise<string> {
  const token = generateToken();
  const expiresAt = addMilliseconds(now, SESSION_LIFETIME_MS);
  await database
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId, createdAt: now, expiresAt })
    .execute();
  return token;
}

export async function renewSession(
  database: Database,
  tokenHash: string,
  now: Instant,
): Promise<void> {
  await database
    .updateTable('sessions')
    .set({ expiresAt: addMilliseconds(now, SESSION_LIFETIME_MS) })
    .where('tokenHash', '=', tokenHash)
    .execute();
}

export async function deleteSession(database: Database, tokenHash: string): Promise<void> {
  await database.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}

/** Ends the user's sessions, except that of `keptTokenHash`, and revokes their unused links. */
export async function revokeUserAccess(
  transaction: Transaction,
  userId: string,
  now: Instant,
  keptTokenHash: string | null = null,
): Promise<void> {
  await transaction
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('tokenHash', 'is distinct from', keptTokenHash)
    .execute();
  await transaction
    .updateTable('account_links')
    .set({ revokedAt: now })
    .where('userId', '=', userId)
    .where('usedAt', 'is', null)
    .where('expiresAt', '>', now)
    .execute();
}
