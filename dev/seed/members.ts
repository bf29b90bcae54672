import { randomUUID } from 'node:crypto';

import { workspaceApi } from '@yonkoma/domain/api';
import { addMilliseconds, DAY_MS } from '@yonkoma/domain/common/instants';
import { hashPassword } from '@yonkoma/server/accounts/passwords';
import { generateToken, hashToken } from '@yonkoma/server/security/tokens';

import { createApiClient } from '@/lib/api/create-api-client';

import type { DevServer } from '../dev-server';
import { type MemberKey, TEST_LOGINS, TEST_PASSWORD } from './logins';

/** Long enough to span the sample history and any time that the clock is moved to. */
const SESSION_LIFETIME_MS = 3_650 * DAY_MS;

async function insertAccount(
  { url, database, clock }: DevServer,
  key: MemberKey,
  passwordHash: string,
) {
  const { email, displayName, role } = TEST_LOGINS[key];
  const user = { id: randomUUID(), email, displayName, locale: 'en', theme: 'standard' } as const;
  const token = generateToken();
  const createdAt = clock.now();
  const expiresAt = addMilliseconds(createdAt, SESSION_LIFETIME_MS);
  await database
    .insertInto('users')
    .values({ ...user, passwordHash, emailProvedAt: createdAt, createdAt })
    .execute();
  await database
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId: user.id, createdAt, expiresAt })
    .execute();
  const client = createApiClient(workspaceApi, {
    baseUrl: url,
    getToken: () => token,
    timeoutMs: 60_000,
  });
  return { user, role, token, client };
}

export type SampleMember = Awaited<ReturnType<typeof insertAccount>>;

export interface SampleTeam {
  workspaceId: string;
  timeZone: string;
  members: Record<MemberKey, SampleMember>;
}

export async function seedTeam(server: DevServer, timeZone: string): Promise<SampleTeam> {
  const passwordHash = await hashPassword(TEST_PASSWORD);
  const members = {} as SampleTeam['members'];
  for (const key of Object.keys(TEST_LOGINS) as MemberKey[]) {
    members[key] = await insertAccount(server, key, passwordHash);
  }
  const { id: workspaceId } = await members.mika.client.workspaces.create({
    body: { name: 'Northlight Studio', defaultLocale: 'en', timeZone },
  });
  for (const { user, role } of Object.values(members)) {
    if (role === 'owner') continue;
    await server.database
      .insertInto('memberships')
      .values({ workspaceId, userId: user.id, role, createdAt: server.clock.now() })
      .execute();
  }
  return { workspaceId, timeZone, members };
}
