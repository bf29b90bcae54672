import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import { useConfirm } from '@/components/ui';
import { useClients } from '@/contexts/clients';

/** Returns a function that asks whether to sign out, and names the edits that it would delete. */
export function useConfirmSignOut(): () => Promise<boolean> {
  const { t } = useLingui();
  const confirm = useConfirm();
  const { store } = useClients().offline;
  return () => {
    const editCount = store.getState().entries.length;
    return confirm({
      title: t`Sign out?`,
      message:
        editCount === 0
          ? undefined
          : plural(editCount, {
              one: '# unsent edit will be deleted from this phone.',
              other: '# unsent edits will be deleted from this phone.',
            }),
      confirmLabel: t`Sign out`,
      isDestructive: editCount > 0,
    });
  };
}
