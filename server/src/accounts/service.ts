import { randomUUID } from 'node:crypto';

import type {
  Account,
  ChangePasswordInput,
  LoginInput,
  RegisterInput,
  Session,
} from '@yonkoma/domain/accounts/schemas';
import { DomainError } from '@yonkoma/domain/common/errors';

import type { Dependencies } from '../dependencies';
import { enforceRateLimit } from '../http/rate-limit';
import { hashPassword, verifyPassword } from './passwords';
import {
  findUserByEmail,
  insertSession,
  insertUser,
  lockSessionUser,
  lockUser,
  type RequestSession,
  revokeUserAccess,
  updateUser,
} from './repository';
import type { UserRow } from './tables';

export type AccountDependencies = Pick<Dependencies, 'config' | 'database' | 'clock'>;

export function toAccount({
  id,
  email,
  displayName,
  locale,
  theme,
  passwordHash,
}: UserRow): Account {
  return { id, email, displayName, locale, theme, hasPassword: passwordHash !== null };
}

export async function registerAccount(
  { database, clock }: AccountDependencies,
  { password, ...profile }: RegisterInput,
): Promise<Session> {
  const passwordHash = await hashPassword(password);
  const now = clock.now();
  return database.transaction().execute(async (transaction) => {
    const user = await insertUser(transaction, {
      ...profile,
      id: randomUUID(),
      passwordHash,
      emailProvedAt: null,
      createdAt: now,
    });
    return { token: await insertSession(transaction, user.id, now), user: toAccount(user) };
  });
}

function createCredentialsError(): DomainError {
  return new DomainError('invalid_credentials', 'email and password match no account');
}

export async function logIn(
  dependencies: AccountDependencies,
  { email, password }: LoginInput,
): Promise<Session> {
  const { database, clock } = dependencies;
  await enforceRateLimit(dependencies, `login ${email}`);
  const user = await findUserByEmail(database, email);
  const isCorrect = await verifyPassword(user?.passwordHash ?? null, password);
  if (!user || !isCorrect) throw createCredentialsError();
  return database.transaction().execute(async (transaction) => {
    // A reset during the verification must not leave a session made with the old password.
    const lockedUser = await lockUser(transaction, user.id);
    if (lockedUser?.passwordHash !== user.passwordHash) throw createCredentialsError();
    return { token: await insertSession(transaction, user.id, clock.now()), user: toAccount(user) };
  });
}

export function logOutEverywhere(
  { database, clock }: AccountDependencies,
  userId: string,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    await revokeUserAccess(transaction, userId, clock.now());
  });
}

export async function requireCurrentPassword(
  user: UserRow,
  currentPassword: string,
): Promise<void> {
  if (user.passwordHash !== null && !(await verifyPassword(user.passwordHash, currentPassword))) {
    throw new DomainError('password_incorrect', "currentPassword is not the account's password");
  }
}

export async function changePassword(
  { database, clock }: AccountDependencies,
  session: RequestSession,
  { currentPassword, newPassword }: ChangePasswordInput,
): Promise<void> {
  const passwordHash = await hashPassword(newPassword);
  await database.transaction().execute(async (transaction) => {
    const user = await lockSessionUser(transaction, session);
    await requireCurrentPassword(user, currentPassword);
    await updateUser(transaction, user.id, { passwordHash });
    await revokeUserAccess(transaction, user.id, clock.now(), session.tokenHash);
  });
}
