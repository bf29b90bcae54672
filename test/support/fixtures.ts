import { addMilliseconds, MINUTE_MS } from '@yonkoma/domain/common/instants';

import { insertMember, insertSignedInUser } from '../../dev/accounts';
import { createClient, createEmail } from './accounts';

/** A signed-in account, inserted directly to skip password hashing. */
export async function createUser(server, displayName = 'User') {
  const email = createEmail();
  const profile = { email, displayName, passwordHash: null, emailProvedAt: null };
  const { user, token } = await insertSignedInUser(server, profile);
  return { id: user.id, email, displayName, token, client: createClient(server, token) };
}

export async function addMember(server, workspaceId, role, displayName = role) {
  const user = await createUser(server, displayName);
  await insertMember(server, { workspaceId, userId: user.id, role });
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
