import { useLingui } from '@lingui/react/macro';
import { isApproved } from '@yonkoma/domain/versions/actions';
import { useState } from 'react';

import { useConfirm } from '@/components/ui';
import { useIsOnline } from '@/hooks/use-is-online';

import type { EditorSession } from './editor-session';

/** Content is locked for its reviewer and once approved, so that no stray tap edits it. */
export function useEditLock({ version: { status }, actions }: EditorSession) {
  const { t } = useLingui();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const [unlockedStatus, setUnlockedStatus] = useState<typeof status | null>(null);
  if (unlockedStatus !== null && unlockedStatus !== status) setUnlockedStatus(null);

  const hasApproval = isApproved(status);
  // Offline, the edit that cancels a job could arrive after the post has gone out.
  const canUnlock = actions.canEdit && (isOnline || !hasApproval);
  const needsUnlock = hasApproval || actions.canDecide;
  const isEditing = canUnlock && (!needsUnlock || unlockedStatus === status);

  /** Resolves to false when the user declines. */
  async function unlock(): Promise<boolean> {
    const isConfirmed =
      !hasApproval ||
      (await confirm({
        title: t`Edit an approved version?`,
        message: t`Any change returns it to Draft. It must then be approved and scheduled again.`,
        confirmLabel: t`Edit anyway`,
      }));
    if (isConfirmed) setUnlockedStatus(status);
    return isConfirmed;
  }

  return {
    isEditing,
    canUnlock: canUnlock && !isEditing,
    unlock,
    lock: () => setUnlockedStatus(null),
  };
}
