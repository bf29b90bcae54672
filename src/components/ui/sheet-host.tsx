import { createContext, type PropsWithChildren, use, useEffect, useId, useState } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';

const OpenSheetIdsContext = createContext<string[]>([]);
const SetOpenSheetIdsContext = createContext<
  ((update: (ids: string[]) => string[]) => void) | null
>(null);

/**
 * Draws the sheets of one screen above it, and hides the screen from screen readers while one is
 * open. `aria-modal` cannot do that: Android ignores it, and iOS hides only direct siblings.
 */
export function SheetHost({ children }: PropsWithChildren) {
  const [openSheetIds, setOpenSheetIds] = useState<string[]>([]);
  return (
    <SetOpenSheetIdsContext value={setOpenSheetIds}>
      <OpenSheetIdsContext value={openSheetIds}>
        <Portal.Host>
          <View collapsable={false} aria-hidden={openSheetIds.length > 0} className="flex-1">
            {children}
          </View>
        </Portal.Host>
      </OpenSheetIdsContext>
    </SetOpenSheetIdsContext>
  );
}

/** Registers an open sheet with its host, and returns whether a later one covers it. */
export function useIsSheetCovered(isOpen: boolean): boolean {
  const id = useId();
  const setOpenSheetIds = use(SetOpenSheetIdsContext);
  useEffect(() => {
    if (!isOpen) return;
    setOpenSheetIds?.((ids) => [...ids, id]);
    return () => setOpenSheetIds?.((ids) => ids.filter((openId) => openId !== id));
  }, [id, isOpen, setOpenSheetIds]);
  return use(OpenSheetIdsContext).slice(0, -1).includes(id);
}
