import { useLingui } from '@lingui/react/macro';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useConfirm } from '@/components/ui';

/**
 * Asks before the screen closes with unsaved changes, by button, swipe or Android's back action.
 * Call the returned function before leaving after a save.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): () => void {
  const { t } = useLingui();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isLeavingAllowed.current) return navigation.dispatch(action);
    void confirm({
      title: t`Discard your changes?`,
      confirmLabel: t`Discard`,
      cancelLabel: t`Keep editing`,
      isDestructive: true,
    }).then((isConfirmed) => isConfirmed && navigation.dispatch(action));
  });

  return useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);
}
