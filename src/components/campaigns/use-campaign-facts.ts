import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { CampaignSummary, StatusCounts } from '@yonkoma/domain/campaigns/schemas';

import { useBrand } from '@/hooks/query/brands';
import { joinFacts } from '@/i18n/join-facts';
import { useDateFormat } from '@/i18n/use-date-format';

export function formatVersionCount(statusCounts: StatusCounts): string {
  const count = Object.values(statusCounts).reduce((sum, statusCount) => sum + statusCount, 0);
  return plural(count, { one: '# version', other: '# versions' });
}

/** The texts of a campaign's row, which the standard and manga layouts arrange differently. */
export function useCampaignFacts({
  name,
  brandId,
  statusCounts,
  nextScheduledAt,
}: CampaignSummary) {
  const { t } = useLingui();
  const { isToday, formatDay, formatDayTime } = useDateFormat();
  const brandName = useBrand(brandId)?.name;
  const failedCount = statusCounts.failed ?? 0;

  const isDueToday = nextScheduledAt !== null && isToday(nextScheduledAt);
  const nextDate = nextScheduledAt && (isDueToday ? formatDayTime : formatDay)(nextScheduledAt);
  const nextLabel = nextDate
    ? t({ message: `Next: ${nextDate}`, comment: 'The date of the next scheduled post.' })
    : t`No next date`;
  const summary = joinFacts([brandName, formatVersionCount(statusCounts)]);
  const failures =
    failedCount > 0 ? plural(failedCount, { one: '# failed', other: '# failed' }) : null;
  const accessibilityLabel = [name, summary, nextLabel, failures].filter(Boolean).join(', ');
  return { brandName, summary, nextDate, nextLabel, isDueToday, failures, accessibilityLabel };
}
