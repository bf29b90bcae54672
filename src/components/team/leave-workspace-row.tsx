import { useLingui } from '@lingui/react/macro';

import { Row, useConfirm } from '@/components/ui';
import { useWorkspace } from '@/contexts/workspace';
import { useLeaveWorkspaceMutation } from '@/hooks/mutation/team';
import { useOfflineReason } from '@/hooks/use-offline-reason';

export function LeaveWorkspaceRow() {
  const { t } = useLingui();
  const { name } = useWorkspace();
  const confirm = useConfirm();
  const offlineReason = useOfflineReason();
  const mutation = useLeaveWorkspaceMutation();

  async function leave() {
    const isConfirmed = await confirm({
      title: t`Leave ${name}?`,
      message: t`Your work stays. To come back, you need a new invite.`,
      confirmLabel: t`Leave workspace`,
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate();
  }

  return (
    <Row
      title={t`Leave workspace`}
      subtitle={offlineReason}
      icon="log-out-outline"
      isDestructive
      hasChevron={false}
      isDisabled={offlineReason !== undefined || mutation.isPending}
      onPress={() => void leave()}
    />
  );
}
