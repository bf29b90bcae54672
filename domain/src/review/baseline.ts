import type { Approval, Snapshot, VersionHistory } from '../versions/schemas';

/** The last decision, and the content that it was about. */
export interface Baseline {
  approval: Approval;
  snapshot: Snapshot;
}

export function findBaseline({ approvals, snapshots }: VersionHistory): Baseline | null {
  const [approval] = approvals;
  const snapshot = snapshots.find(({ revision }) => revision === approval?.revision);
  return approval && snapshot ? { approval, snapshot } : null;
}
