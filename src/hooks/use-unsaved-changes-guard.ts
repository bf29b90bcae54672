import { useLingui } from '@lingui/react/macro';
import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useConfirm } from '@/components/ui';

/** A screen can have several guards. They share one question for each attempt to leave. */
const confirmationsByAction = new WeakMap<NavigationAction, Promise<boolean>>();

/**
 * Asks before the screen closes with unsaved changes, by button, swipe or Android's back action.
 * Call the returned function before leaving after a save.
 */
export function useUnsavedChangesGuard(
  hasUnsavedChanges: boolean,
  onDiscard?: () => void,
): () => void {
  const { t } = useLingui();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingAllowed = useRef(false);

  async function leaveIfConfirmed(action: NavigationAction): Promise<boolean> {
    const isConfirmed = await confirm({
      title: t`Discard your changes?`,
      confirmLabel: t`Discard`,
      cancelLabel: t`Keep editing`,
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(action);
    return isConfirmed;
  }

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isLeavingAllowed.current) return navigation.dispatch(action);
    const confirmation = confirmationsByAction.get(action) ?? leaveIfConfirmed(action);
    confirmationsByAction.set(action, confirmation);
    void confirmation.then((isConfirmed) => isConfirmed && onDiscard?.());
  });

  return useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);
}
