import { useLingui } from '@lingui/react/macro';
import type { Baseline } from '@yonkoma/domain/review/baseline';
import type { Content } from '@yonkoma/domain/versions/schemas';

import { joinFacts } from '@/i18n/join-facts';
import { STATUS_LABELS } from '@/i18n/labels';
import { useDateFormat } from '@/i18n/use-date-format';

import { ContentDiff } from './content-diff';

export function ChangesSinceDecision({
  baseline,
  content,
}: {
  baseline: Baseline;
  content: Content;
}) {
  const { t } = useLingui();
  const { formatDay } = useDateFormat();
  const { decision, approverName, at } = baseline.approval;
  return (
    <ContentDiff
      title={
        decision === 'approved' ? t`Changes since last approval` : t`Changes since last review`
      }
      subtitle={joinFacts([t(STATUS_LABELS[decision]), approverName, formatDay(at)])}
      before={baseline.snapshot}
      after={content}
    />
  );
}
