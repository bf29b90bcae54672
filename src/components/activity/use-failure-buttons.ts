import { useLingui } from '@lingui/react/macro';
import { isUnhandledFailure } from '@yonkoma/domain/activity/lifecycle';
import type { ActivityItem } from '@yonkoma/domain/activity/schemas';

import { useJobButtons } from '@/components/queue/use-job-buttons';
import type { ButtonProps } from '@/components/ui';
import { usePermission } from '@/contexts/workspace';
import { useHandleFailureMutation } from '@/hooks/mutation/activity';
import { useOfflineReason } from '@/hooks/use-offline-reason';

/** The actions on the failed job, followed by "Mark handled". */
export function useFailureButtons(event: ActivityItem): ButtonProps[] {
  const { t } = useLingui();
  const canEdit = usePermission('edit');
  const offlineReason = useOfflineReason();
  const handle = useHandleFailureMutation();
  const jobButtons = useJobButtons(event.job);
  if (!canEdit || !isUnhandledFailure(event)) return jobButtons;
  const handleButton: ButtonProps = {
    label: t`Mark handled`,
    icon: 'checkmark',
    variant: 'outline',
    isDisabled: offlineReason !== undefined,
    accessibilityHint: offlineReason,
    isLoading: handle.isPending && handle.variables === event.id,
    onPress: () => handle.mutate(event.id),
  };
  return [...jobButtons, handleButton];
}
