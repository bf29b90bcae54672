import { workspaceApi } from '@yonkoma/domain/api';
import { hashPassword } from '@yonkoma/server/accounts/passwords';

import { createApiClient } from '@/lib/api/create-api-client';

import { insertMember, insertSignedInUser } from '../accounts';
import type { DevServer } from '../dev-server';
import { type MemberKey, TEST_LOGINS, TEST_PASSWORD } from './logins';

async function insertAccount(server: DevServer, key: MemberKey, passwordHash: string) {
  const { email, displayName, role } = TEST_LOGINS[key];
  const { user, token } = await insertSignedInUser(server, {
    email,
    displayName,
    passwordHash,
    emailProvedAt: server.clock.now(),
  });
  const client = createApiClient(workspaceApi, {
    baseUrl: server.url,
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
    if (role !== 'owner') await insertMember(server, { workspaceId, userId: user.id, role });
  }
  return { workspaceId, timeZone, members };
}
