import { randomUUID } from 'node:crypto';

import { accountApi, workspaceApi } from '@yonkoma/domain/api';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '@yonkoma/domain/common/instants';
import { generateToken, hashToken } from '@yonkoma/server/security/tokens';

import { createApiClient } from '@/lib/api/create-api-client';

const SESSION_LIFETIME_MS = 1_000 * DAY_MS;

/** A signed-in account, inserted directly to skip password hashing. */
export async function createUser({ url, database, clock }, displayName = 'User') {
  const id = randomUUID();
  const email = `${id}@example.com`;
  const token = generateToken();
  const createdAt = clock.now();
  const expiresAt = addMilliseconds(createdAt, SESSION_LIFETIME_MS);
  await database
    .insertInto('users')
    .values({ id, email, displayName, locale: 'en', theme: 'standard', createdAt })
    .execute();
  await database
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId: id, createdAt, expiresAt })
    .execute();
  const options = { baseUrl: url, getToken: () => token, timeoutMs: 60_000 };
  return {
    id,
    email,
    displayName,
    token,
    client: createApiClient({ ...workspaceApi, ...accountApi }, options),
  };
}

export async function addMember(server, workspaceId, role, displayName = role) {
  const user = await createUser(server, displayName);
  await server.database
    .insertInto('memberships')
    .values({ workspaceId, userId: user.id, role, createdAt: server.clock.now() })
    .execute();
  return user;
}

/** A new workspace with one member per role. */
export async function createTeam(server, { timeZone = 'UTC' } = {}) {
  const owner = await createUser(server, 'Mika');
  const workspace = await owner.client.workspaces.create({
    body: { name: 'Northlight Studio', defaultLocale: 'en', timeZone },
  });
  return {
    workspaceId: workspace.id,
    clock: server.clock,
    owner,
    editor: await addMember(server, workspace.id, 'editor', 'Theo'),
    approver: await addMember(server, workspace.id, 'approver', 'Noor'),
    viewer: await addMember(server, workspace.id, 'viewer', 'Ines'),
  };
}

export function createConnection(
  team,
  body = { network: 'manual', preset: 'custom', displayName: 'Newsletter', charLimit: 500 },
) {
  return team.owner.client.connections.create({ params: { id: team.workspaceId }, body });
}

/** The editor's draft in a campaign of its own, on a manual connection unless one is given. */
export async function createDraftVersion(
  team,
  {
    connectionId,
    name = 'Winter Ember launch',
    text = 'Winter Ember is back.',
    assetIds = [],
  } = {},
) {
  const { client } = team.editor;
  const campaign = await client.campaigns.create({
    params: { id: team.workspaceId },
    body: { name, ideaTitle: name, ideaBody: text, ideaAssetIds: assetIds },
  });
  return client.versions.create({
    params: { id: campaign.id },
    body: { connectionId: connectionId ?? (await createConnection(team)).id },
  });
}

export async function createSubmittedVersion(team, options = {}) {
  const { id } = await createDraftVersion(team, options);
  return team.editor.client.versions.submit({ params: { id } });
}

export async function createApprovedVersion(team, options = {}) {
  const { id, revision } = await createSubmittedVersion(team, options);
  return team.approver.client.versions.decide({
    params: { id },
    body: { decision: 'approved', revision },
  });
}

/** Scheduled 10 minutes ahead unless `options.scheduledAt` is given. */
export async function createScheduledVersion(team, options = {}) {
  const { id } = await createApprovedVersion(team, options);
  const scheduledAt = options.scheduledAt ?? addMilliseconds(team.clock.now(), 10 * MINUTE_MS);
  return team.editor.client.versions.schedule({ params: { id }, body: { scheduledAt } });
}
