import type { ActivityType, NewActivityEvent } from '../activity/schemas';
import type { Asset } from '../assets/schemas';
import { DomainError } from '../common/errors';
import type { Instant } from '../common/instants';
import type { Connection } from '../connections/schemas';
import type { PublishJob } from '../jobs/schemas';
import type { Approval, Snapshot, Version } from './schemas';

/** A version with its job. The two change together, under a lock on the version. */
export interface VersionState {
  version: Version;
  job: PublishJob | null;
}

/** What `validateVersion` needs besides the content: the connection and the assets that exist. */
export interface ValidationContext {
  connection: Connection;
  assets: Asset[];
}

export type NewSnapshot = Omit<Snapshot, 'id' | 'authorName'>;
export type NewApproval = Omit<Approval, 'id' | 'approverName'> & { guestName: string | null };

/** The next state, and the records to store with it in the same transaction. */
export interface Transition extends VersionState {
  event?: NewActivityEvent;
  snapshot?: NewSnapshot;
  approval?: NewApproval;
}

export function createVersionEvent(
  type: ActivityType,
  version: Version,
  actorId: string | null,
  now: Instant,
  details: NewActivityEvent['details'] = {},
): NewActivityEvent {
  return {
    workspaceId: version.workspaceId,
    type,
    targetType: 'version',
    targetId: version.id,
    actorId,
    details,
    createdAt: now,
  };
}

export function createStatusError(action: string, version: Version): DomainError {
  return new DomainError(
    'invalid_status',
    `${action} is not allowed in this status (versionId=${version.id}, status=${version.status})`,
  );
}

export function requireNotLive({ version, job }: VersionState): void {
  if (job?.mayBeLive) {
    throw new DomainError(
      'post_may_be_live',
      `an earlier attempt may have posted this version (versionId=${version.id})`,
    );
  }
}
