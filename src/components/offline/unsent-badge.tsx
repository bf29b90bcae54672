import { useLingui } from '@lingui/react/macro';

import { Badge } from '@/components/ui';
import { useOfflineStatus } from '@/hooks/use-offline-status';
import { isChangeOf, isPending } from '@/lib/offline/outbox-entry';

/** Marks the campaign or version with that id while the server lacks a change to it. */
export function UnsentBadge({ id, className }: { id: string; className?: string }) {
  const { t } = useLingui();
  const isUnsent = useOfflineStatus(({ entries }) =>
    entries.some((entry) => isPending(entry) && isChangeOf(entry, id)),
  );
  if (!isUnsent) return null;
  return (
    <Badge
      label={t({ message: 'Unsent', comment: 'Of an edit made offline.' })}
      icon="cloud-upload-outline"
      tone="warning"
      className={className}
    />
  );
}
