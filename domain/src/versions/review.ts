import { DomainError } from '../common/errors';
import type { Instant } from '../common/instants';
import { type Actor, requirePermission } from '../common/permissions';
import { requireValidVersion } from '../validation/validate-version';
import { isSelfApproval, isSubmittable } from './actions';
import { createSnapshot } from './content';
import type { DecisionInput } from './inputs';
import {
  createStatusError,
  createVersionEvent,
  type Transition,
  type ValidationContext,
  type VersionState,
} from './transition';

/** A member, or a guest whose link the caller has checked. */
export type Reviewer = Actor | { guestName: string };

export function submitVersion(
  { version, job }: VersionState,
  context: ValidationContext,
  actor: Actor,
  now: Instant,
): Transition {
  requirePermission(actor.role, 'edit');
  if (!isSubmittable(version.status)) throw createStatusError('submitting', version);
  requireValidVersion({ ...context, content: version, publishAt: now });
  return {
    version: { ...version, status: 'in_review', submitterId: actor.userId, submittedAt: now },
    job,
    event: createVersionEvent('version_submitted', version, actor.userId, now),
    snapshot: createSnapshot(version, 'submission', now),
  };
}

export function decideVersion(
  { version, job }: VersionState,
  { decision, revision, note }: DecisionInput,
  reviewer: Reviewer,
  now: Instant,
): Transition {
  const isGuest = 'guestName' in reviewer;
  if (!isGuest) {
    requirePermission(reviewer.role, 'decide');
    if (isSelfApproval(version, reviewer)) {
      throw new DomainError(
        'self_approval',
        `reviewer wrote, last edited or submitted the version (userId=${reviewer.userId})`,
      );
    }
  }
  if (revision !== version.revision) {
    throw new DomainError(
      'stale_revision',
      `revision must be the current one (revision=${revision}, currentRevision=${version.revision})`,
    );
  }
  if (version.status !== 'in_review') throw createStatusError('deciding', version);

  const approverId = isGuest ? null : reviewer.userId;
  const guestName = isGuest ? reviewer.guestName : null;
  const details = { ...(guestName && { guestName }), ...(note && { note }) };
  return {
    version: { ...version, status: decision },
    job,
    event: createVersionEvent(`version_${decision}`, version, approverId, now, details),
    snapshot: createSnapshot(version, 'decision', now),
    approval: { versionId: version.id, approverId, guestName, decision, revision, note, at: now },
  };
}
