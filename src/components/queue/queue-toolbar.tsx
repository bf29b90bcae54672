import { useLingui } from '@lingui/react/macro';

import { Button, Chip, ChipRow } from '@/components/ui';
import { usePermission } from '@/contexts/workspace';
import { usePauseMutation } from '@/hooks/mutation/jobs';
import { useIsPaused } from '@/hooks/query/jobs';
import { useOfflineReason } from '@/hooks/use-offline-reason';

export type QueueView = 'current' | 'done';

interface QueueToolbarProps {
  view: QueueView;
  onViewChange: (view: QueueView) => void;
}

export function QueueToolbar({ view, onViewChange }: QueueToolbarProps) {
  const { t } = useLingui();
  const canEdit = usePermission('edit');
  const isPaused = useIsPaused();
  const offlineReason = useOfflineReason();
  const pause = usePauseMutation();
  const pauseButton = canEdit && !isPaused && (
    <Button
      label={t({ message: 'Pause', comment: 'Verb: stop all publishing.' })}
      accessibilityLabel={t`Pause publishing`}
      accessibilityHint={offlineReason}
      icon="pause"
      variant="link"
      size="small"
      isDisabled={offlineReason !== undefined}
      isLoading={pause.isPending}
      onPress={() => pause.mutate()}
    />
  );
  return (
    <ChipRow end={pauseButton}>
      <Chip
        label={t({ message: 'Upcoming', comment: 'Posts that are not yet published.' })}
        isSelected={view === 'current'}
        onPress={() => onViewChange('current')}
      />
      <Chip
        label={t({ message: 'Published', context: 'list of posts' })}
        isSelected={view === 'done'}
        onPress={() => onViewChange('done')}
      />
    </ChipRow>
  );
}
