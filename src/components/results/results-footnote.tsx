import { useLingui } from '@lingui/react/macro';
import type { Instant } from '@yonkoma/domain/common/instants';

import { Text } from '@/components/ui';
import { useDateFormat } from '@/i18n/use-date-format';

/** Explains the dashes and says how fresh the numbers are. */
export function ResultsFootnote({ readAt }: { readAt: Instant | null }) {
  const { t } = useLingui();
  const { formatRelative } = useDateFormat();
  const relativeTime = readAt && formatRelative(readAt);
  return (
    <Text variant="caption" color="textTertiary">
      {t`A dash means the network does not report that number.`}
      {relativeTime &&
        ` ${t({ message: `Updated ${relativeTime}.`, comment: 'The time is like “2 hours ago”.' })}`}
    </Text>
  );
}
