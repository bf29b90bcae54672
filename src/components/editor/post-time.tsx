import { useLingui } from '@lingui/react/macro';
import type { Version } from '@yonkoma/domain/versions/schemas';

import { IconLabel } from '@/components/ui';
import { useDateFormat } from '@/i18n/use-date-format';

/** When the version was published or is planned for. A scheduled time is in the footer. */
export function PostTime({ version: { status, scheduledAt, publishedAt } }: { version: Version }) {
  const { t } = useLingui();
  const { formatDateTime } = useDateFormat();
  const instant = publishedAt ?? scheduledAt;
  if (!instant || status === 'scheduled') return null;
  const time = formatDateTime(instant);
  return (
    <IconLabel
      icon="time-outline"
      label={
        publishedAt
          ? t({ message: `Published ${time}`, comment: 'The time is like “Today, 12:00”.' })
          : t`Planned for ${time}`
      }
    />
  );
}
