import { useLingui } from '@lingui/react/macro';
import type { Instant } from '@yonkoma/domain/common/instants';

import { Badge } from '@/components/ui';
import { useDateFormat } from '@/i18n/use-date-format';

export function FlagBadge({ deleteAfter }: { deleteAfter: Instant }) {
  const { t } = useLingui();
  const date = useDateFormat().formatDate(deleteAfter);
  return (
    <Badge
      tone="warning"
      icon="trash-outline"
      label={t`Flagged, deletes on ${date}`}
      className="self-start"
    />
  );
}
