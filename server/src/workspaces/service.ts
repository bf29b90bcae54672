import { randomUUID } from 'node:crypto';

import type { Instant } from '@yonkoma/domain/common/instants';
import type { Actor } from '@yonkoma/domain/common/permissions';
import { createWorkspaceEvent } from '@yonkoma/domain/workspaces/events';
import type {
  CreateWorkspaceInput,
  UpdateWorkspaceInput,
  Workspace,
} from '@yonkoma/domain/workspaces/schemas';

import { recordEvent } from '../activity/record-event';
import type { Transaction } from '../database/database';
import { requireReplay } from '../database/replay';
import { getMember, insertMembership, updateRole } from '../team/repository';
import { findWorkspace, getWorkspace, lockOwnedWorkspace } from './repository';

export async function createWorkspace(
  transaction: Transaction,
  { id = randomUUID(), ...settings }: CreateWorkspaceInput,
  userId: string,
  now: Instant,
): Promise<Workspace> {
  const key = { workspaceId: id, userId };
  const insertedWorkspace = await transaction
    .insertInto('workspaces')
    .values({ ...settings, id, ownerId: userId, createdAt: now })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (insertedWorkspace) {
    await insertMembership(transaction, { ...key, role: 'owner' }, now);
    await recordEvent(
      transaction,
      createWorkspaceEvent('workspace_created', insertedWorkspace, userId, now),
    );
  } else {
    requireReplay(id, (await findWorkspace(transaction, key))?.ownerId === userId);
  }
  return getWorkspace(transaction, key);
}

export async function updateWorkspace(
  transaction: Transaction,
  changes: UpdateWorkspaceInput,
  actor: Actor,
  now: Instant,
): Promise<Workspace> {
  const workspace = { ...(await lockOwnedWorkspace(transaction, actor)), ...changes };
  const { id, name, defaultLocale, timeZone } = workspace;
  await transaction
    .updateTable('workspaces')
    .set({ name, defaultLocale, timeZone })
    .where('id', '=', id)
    .execute();
  await recordEvent(
    transaction,
    createWorkspaceEvent('workspace_updated', workspace, actor.userId, now),
  );
  return workspace;
}

export async function transferWorkspace(
  transaction: Transaction,
  newOwnerId: string,
  actor: Actor,
  now: Instant,
): Promise<Workspace> {
  const workspace = await lockOwnedWorkspace(transaction, actor);
  if (newOwnerId === actor.userId) return workspace;
  const newOwner = await getMember(transaction, workspace.id, newOwnerId);
  await updateRole(transaction, { ...actor, role: 'editor' }, now);
  await updateRole(
    transaction,
    { workspaceId: workspace.id, userId: newOwnerId, role: 'owner' },
    now,
  );
  await transaction
    .updateTable('workspaces')
    .set({ ownerId: newOwnerId })
    .where('id', '=', workspace.id)
    .execute();
  const event = createWorkspaceEvent('workspace_transferred', workspace, actor.userId, now);
  await recordEvent(transaction, {
    ...event,
    // The new owner is the target, so that deleting their account also erases this name.
    targetType: 'member',
    targetId: newOwnerId,
    details: { targetName: newOwner.displayName },
  });
  return getWorkspace(transaction, actor);
}
