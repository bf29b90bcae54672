import { requireFound } from '@yonkoma/domain/common/errors';
import { type Actor, requirePermission } from '@yonkoma/domain/common/permissions';
import type { Workspace } from '@yonkoma/domain/workspaces/schemas';

import type { Database, Transaction } from '../database/database';
import { prepareLookup, prepareQuery } from '../database/prepared';

export type MembershipKey = Pick<Actor, 'workspaceId' | 'userId'>;

function selectUserWorkspaces(database: Database, userId: string) {
  return database
    .selectFrom('workspaces')
    .innerJoin('memberships', 'memberships.workspaceId', 'workspaces.id')
    .selectAll('workspaces')
    .select('memberships.role')
    .where('memberships.userId', '=', userId);
}

export const listWorkspaces = prepareLookup<Workspace>((database, userId) =>
  selectUserWorkspaces(database, userId).orderBy('name').orderBy('id'),
);

const queryWorkspace = prepareQuery((database, { workspaceId, userId }: MembershipKey) =>
  selectUserWorkspaces(database, userId).where('id', '=', workspaceId),
);

export async function findWorkspace(
  database: Database,
  key: MembershipKey,
): Promise<Workspace | undefined> {
  const [workspace] = await queryWorkspace(database, key);
  return workspace;
}

export async function getWorkspace(database: Database, key: MembershipKey): Promise<Workspace> {
  return requireFound(await findWorkspace(database, key), 'workspace');
}

/** Whatever changes a workspace's owner, members or invites holds this lock first. */
export async function lockWorkspace(transaction: Transaction, id: string): Promise<void> {
  await transaction
    .selectFrom('workspaces')
    .select('id')
    .where('id', '=', id)
    .forNoKeyUpdate()
    .execute();
}

/** Checks the role again under the lock, since a transfer may have just taken it away. */
export async function lockOwnedWorkspace(
  transaction: Transaction,
  key: MembershipKey,
): Promise<Workspace> {
  await lockWorkspace(transaction, key.workspaceId);
  const workspace = await getWorkspace(transaction, key);
  requirePermission(workspace.role, 'manage');
  return workspace;
}
