import { randomUUID } from 'node:crypto';

import { requireFound } from '@yonkoma/domain/common/errors';
import type { Instant } from '@yonkoma/domain/common/instants';
import type { Actor } from '@yonkoma/domain/common/permissions';
import { createDraft, getIdeaContent } from '@yonkoma/domain/versions/create';
import { editVersion } from '@yonkoma/domain/versions/edit';
import type {
  CreateVersionInput,
  DecisionInput,
  VersionEdit,
} from '@yonkoma/domain/versions/inputs';
import * as review from '@yonkoma/domain/versions/review';
import * as schedule from '@yonkoma/domain/versions/schedule';
import type { Version } from '@yonkoma/domain/versions/schemas';
import { createVersionEvent } from '@yonkoma/domain/versions/transition';

import { recordEvent } from '../activity/record-event';
import { findAssets, findAttachableAssets } from '../assets/repository';
import { lockCampaign } from '../campaigns/repository';
import type { Transaction } from '../database/database';
import { requireReplay } from '../database/replay';
import {
  applyTransition,
  findVersion,
  insertVersions,
  loadValidationContext,
  lockVersionState,
} from './repository';

// Each function takes the caller's transaction, so that several can commit as one.

export async function createVersion(
  transaction: Transaction,
  campaignId: string,
  { id = randomUUID(), connectionId }: CreateVersionInput,
  actor: Actor,
  now: Instant,
): Promise<Version> {
  const campaign = await lockCampaign(transaction, campaignId);
  const existingVersion = await findVersion(transaction, id);
  if (existingVersion) {
    requireReplay(id, existingVersion.campaignId === campaignId);
    return existingVersion;
  }
  const connection = await transaction
    .selectFrom('connections')
    .selectAll()
    .where('id', '=', connectionId)
    .where('workspaceId', '=', actor.workspaceId)
    .forKeyShare()
    .executeTakeFirst();
  const assets = await findAssets(transaction, actor.workspaceId, campaign.ideaAssetIds);
  const content = getIdeaContent(campaign, requireFound(connection, 'connection'), assets);
  const version = createDraft({ id, campaignId, connectionId, content }, actor, now);
  await insertVersions(transaction, [version]);
  await recordEvent(transaction, createVersionEvent('version_created', version, actor.userId, now));
  return version;
}

export function updateVersion(
  transaction: Transaction,
  id: string,
  edit: VersionEdit,
  actor: Actor,
  now: Instant,
) {
  return applyTransition(transaction, id, async (state) => {
    const assets = await findAttachableAssets(transaction, actor.workspaceId, edit.assetIds ?? []);
    return editVersion(state, edit, { actor, now, assets });
  });
}

export async function deleteVersion(
  transaction: Transaction,
  id: string,
  actor: Actor,
  now: Instant,
): Promise<void> {
  const state = await lockVersionState(transaction, id);
  schedule.requireNotBeingSent(state.job);
  await recordEvent(
    transaction,
    createVersionEvent('version_deleted', state.version, actor.userId, now),
  );
  await transaction.deleteFrom('versions').where('id', '=', id).execute();
}

export async function submitVersion(
  transaction: Transaction,
  id: string,
  actor: Actor,
  now: Instant,
): Promise<Version> {
  const { version } = await applyTransition(transaction, id, async (state) =>
    review.submitVersion(
      state,
      await loadValidationContext(transaction, state.version),
      actor,
      now,
    ),
  );
  return version;
}

export async function decideVersion(
  transaction: Transaction,
  id: string,
  input: DecisionInput,
  reviewer: review.Reviewer,
  now: Instant,
): Promise<Version> {
  const { version } = await applyTransition(transaction, id, (state) =>
    review.decideVersion(state, input, reviewer, now),
  );
  return version;
}

export async function scheduleVersion(
  transaction: Transaction,
  id: string,
  scheduledAt: Instant,
  actor: Actor,
  now: Instant,
): Promise<Version> {
  const { version } = await applyTransition(transaction, id, async (state) => {
    const context = await loadValidationContext(transaction, state.version);
    return schedule.scheduleVersion(
      state,
      { ...context, scheduledAt, newJobId: randomUUID() },
      actor,
      now,
    );
  });
  return version;
}

export async function unscheduleVersion(
  transaction: Transaction,
  id: string,
  actor: Actor,
  now: Instant,
): Promise<Version> {
  const { version } = await applyTransition(transaction, id, (state) =>
    schedule.unscheduleVersion(state, actor, now),
  );
  return version;
}
