import { useLingui } from '@lingui/react/macro';
import type { Member } from '@yonkoma/domain/team/schemas';

import { useConfirm } from '@/components/ui';
import { useTransferWorkspaceMutation } from '@/hooks/mutation/workspaces';

/** Returns a function that asks, and then makes a member the owner. */
export function useConfirmedTransfer(
  onTransferred?: () => void,
): (member: Member) => Promise<void> {
  const { t } = useLingui();
  const confirm = useConfirm();
  const mutation = useTransferWorkspaceMutation();
  return async ({ userId, displayName: name }) => {
    const isConfirmed = await confirm({
      title: t`Make ${name} the owner?`,
      message: t`You become an editor. Only the new owner can undo this.`,
      confirmLabel: t`Transfer workspace`,
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate(userId, { onSuccess: onTransferred });
  };
}
