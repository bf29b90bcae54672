import type { StatusCounts } from '../campaigns/schemas';
import { type VersionStatus, versionStatusSchema } from './schemas';

export const STAGES = ['draft', 'review', 'scheduled', 'results'] as const;
export type Stage = (typeof STAGES)[number];

const STAGE_BY_STATUS: Record<VersionStatus, Stage> = {
  draft: 'draft',
  in_review: 'review',
  changes_requested: 'review',
  approved: 'review',
  scheduled: 'scheduled',
  publishing: 'scheduled',
  failed: 'scheduled',
  published: 'results',
};

export function getStage(status: VersionStatus): Stage {
  return STAGE_BY_STATUS[status];
}

export function countByStage(statusCounts: StatusCounts): Record<Stage, number> {
  const stageCounts = { draft: 0, review: 0, scheduled: 0, results: 0 };
  for (const status of versionStatusSchema.options) {
    stageCounts[getStage(status)] += statusCounts[status] ?? 0;
  }
  return stageCounts;
}
