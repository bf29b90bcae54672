import type { Instant } from '../common/instants';
import { type Actor, requirePermission } from '../common/permissions';
import { isApproved, isReadOnly } from './actions';
import { type AssetAltText, createSnapshot, isSameContent, resolveAltTexts } from './content';
import type { VersionEdit } from './inputs';
import type { Content, Version } from './schemas';
import {
  createStatusError,
  createVersionEvent,
  requireNotLive,
  type Transition,
  type VersionState,
} from './transition';

export interface EditResult extends Transition {
  /** True when the edit lost a conflict; its content is then in `snapshot`. */
  isServerCopyNewer: boolean;
}

export interface EditContext {
  actor: Actor;
  now: Instant;
  /** The assets of `edit.assetIds` that still exist, in that order. */
  assets: AssetAltText[];
}

function mergeContent(version: Version, edit: VersionEdit, assets: AssetAltText[]): Content {
  const assetIds = edit.assetIds ? assets.map(({ id }) => id) : version.assetIds;
  return {
    text: edit.text ?? version.text,
    title: edit.title ?? version.title,
    assetIds,
    altTexts: resolveAltTexts(assetIds, { ...version.altTexts, ...edit.altTexts }, assets),
  };
}

/** Once a version has a job, only scheduling changes its time. */
function setPlannedTime({ version, job }: VersionState, { scheduledAt }: VersionEdit): Version {
  if (scheduledAt === undefined || scheduledAt === version.scheduledAt) return version;
  if (job || isReadOnly(version.status)) throw createStatusError('changing scheduledAt', version);
  return { ...version, scheduledAt };
}

export function editVersion(
  state: VersionState,
  edit: VersionEdit,
  { actor, now, assets }: EditContext,
): EditResult {
  requirePermission(actor.role, 'edit');
  const { version, job } = state;
  const content = mergeContent(version, edit, assets);
  if (isSameContent(content, version)) {
    return { version: setPlannedTime(state, edit), job, isServerCopyNewer: false };
  }

  const isStale = edit.baseRevision !== version.revision;
  const editedAt = edit.updatedAt < now ? edit.updatedAt : now;
  const isLater = editedAt > version.updatedAt;
  const wasApproved = isApproved(version.status);
  if (isStale && (wasApproved || !isLater)) {
    const snapshot = {
      ...createSnapshot(version, 'conflict', now),
      ...content,
      revision: null,
      authorId: actor.userId,
    };
    return { version, job, snapshot, isServerCopyNewer: true };
  }

  if (isReadOnly(version.status)) throw createStatusError('editing', version);
  requireNotLive(state);
  const snapshotReason = isStale ? 'conflict' : edit.isRestore && 'restore';
  return {
    version: {
      ...setPlannedTime(state, edit),
      ...content,
      status: wasApproved ? 'draft' : version.status,
      revision: version.revision + 1,
      lastEditorId: actor.userId,
      updatedAt: isLater ? editedAt : version.updatedAt,
    },
    job: null,
    event: wasApproved
      ? createVersionEvent('version_returned_to_draft', version, actor.userId, now)
      : undefined,
    snapshot: snapshotReason ? createSnapshot(version, snapshotReason, now) : undefined,
    isServerCopyNewer: false,
  };
}
