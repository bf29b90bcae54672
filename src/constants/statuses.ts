import type { VersionStatus } from '@yonkoma/domain/versions/schemas';
import type { Stage } from '@yonkoma/domain/versions/stages';

import type { IconName } from '@/components/ui/icon';
import type { ColorName, Tone } from '@/theme/tokens';

export const STATUS_STYLES: Record<VersionStatus, { icon: IconName; tone: Tone }> = {
  draft: { icon: 'create-outline', tone: 'neutral' },
  in_review: { icon: 'eye-outline', tone: 'warning' },
  changes_requested: { icon: 'arrow-undo-outline', tone: 'changes' },
  approved: { icon: 'checkmark', tone: 'approval' },
  scheduled: { icon: 'time-outline', tone: 'info' },
  publishing: { icon: 'paper-plane-outline', tone: 'progress' },
  published: { icon: 'checkmark-done', tone: 'success' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
};

export const STAGE_COLORS: Record<Stage, ColorName> = {
  draft: 'stageDraft',
  review: 'stageReview',
  scheduled: 'stageScheduled',
  results: 'stageResults',
};
