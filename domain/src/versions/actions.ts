import { type Actor, hasPermission } from '../common/permissions';
import type { PublishJob } from '../jobs/schemas';
import type { Version, VersionStatus } from './schemas';

type JobFacts = Pick<PublishJob, 'state' | 'mayBeLive'> | null;
type Contributors = Pick<Version, 'authorId' | 'lastEditorId' | 'submitterId'>;

/** True when an approval covers the current content. A content edit ends that. */
export function isApproved(status: VersionStatus): boolean {
  return !['draft', 'in_review', 'changes_requested'].includes(status);
}

export function isReadOnly(status: VersionStatus): boolean {
  return status === 'publishing' || status === 'published';
}

export function isSubmittable(status: VersionStatus): boolean {
  return status === 'draft' || status === 'changes_requested';
}

export function isBeingSent(job: Pick<PublishJob, 'state'> | null): boolean {
  return job?.state === 'uploading' || job?.state === 'posting';
}

/** True before the first attempt, between attempts and while a manual post is awaited. */
export function isCancellable(job: JobFacts): boolean {
  return job?.state === 'queued' || job?.state === 'awaiting_manual';
}

/** Only an owner may decide on a version that they wrote, last edited or submitted. */
export function isSelfApproval(version: Contributors, { userId, role }: Actor): boolean {
  return (
    role !== 'owner' &&
    [version.authorId, version.lastEditorId, version.submitterId].includes(userId)
  );
}

export function canDecide(version: Contributors & Pick<Version, 'status'>, actor: Actor): boolean {
  return (
    version.status === 'in_review' &&
    hasPermission(actor.role, 'decide') &&
    !isSelfApproval(version, actor)
  );
}

/** The transitions that `actor` may ask for now, so that screens show only those. */
export function getVersionActions(version: Version, job: JobFacts, actor: Actor) {
  const { status } = version;
  const isEditor = hasPermission(actor.role, 'edit');
  const canChange = isEditor && !job?.mayBeLive;
  return {
    canEdit: canChange && !isReadOnly(status),
    canSubmit: isEditor && isSubmittable(status),
    canDecide: canDecide(version, actor),
    canSchedule: isEditor && status === 'approved',
    canReschedule: canChange && status === 'scheduled',
    canUnschedule: canChange && isCancellable(job),
    canDelete: isEditor && !isBeingSent(job),
    canComment: hasPermission(actor.role, 'comment'),
  };
}

export type VersionActions = ReturnType<typeof getVersionActions>;
