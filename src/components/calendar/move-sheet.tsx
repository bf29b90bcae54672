import { ScheduleSheet } from '@/components/schedule/schedule-sheet';
import type { SheetProps } from '@/components/ui';
import { useVersionQuery } from '@/hooks/query/versions';

/** The Schedule sheet for a calendar entry, which holds only a summary of its version. */
export function MoveSheet({
  versionId,
  ...sheetProps
}: Pick<SheetProps, 'isOpen' | 'onClose'> & { versionId: string }) {
  const version = useVersionQuery(versionId).data;
  return version?.status === 'scheduled' && <ScheduleSheet version={version} {...sheetProps} />;
}
