import type { CreateVersionInput } from '@yonkoma/domain/versions/inputs';
import { useRef, useState } from 'react';

import { createId } from '@/lib/create-id';

/** The connections chosen for new versions. A workspace's only connection is chosen until it has one. */
export function useConnectionSelection(connectionIds: string[], usedConnectionIds: string[]) {
  /** Null until the user changes the selection. */
  const [chosenIds, setChosenIds] = useState<string[] | null>(null);
  /** The connections that existed when the user left to add another. */
  const [previousIds, setPreviousIds] = useState<string[] | null>(null);
  const versionIds = useRef<Record<string, string>>({});

  const isSoleChoice = connectionIds.length === 1 && usedConnectionIds.length === 0;
  const selectedIds = chosenIds ?? (isSoleChoice ? connectionIds : []);

  function setSelected(connectionId: string, isSelected: boolean): void {
    const otherIds = selectedIds.filter((id) => id !== connectionId);
    setChosenIds(isSelected ? [...otherIds, connectionId] : otherIds);
  }

  const addedId = previousIds && connectionIds.find((id) => !previousIds.includes(id));
  if (addedId) {
    setPreviousIds(null);
    setSelected(addedId, true);
  }

  return {
    selectedIds,
    setSelected,
    selectNextAdded: (): void => {
      setChosenIds(selectedIds);
      setPreviousIds(connectionIds);
    },
    /** A connection keeps its version id until `clear`, so a retry creates nothing twice. */
    createInputs: (): CreateVersionInput[] =>
      selectedIds.map((connectionId) => ({
        id: (versionIds.current[connectionId] ??= createId()),
        connectionId,
      })),
    clear: (): void => {
      setChosenIds([]);
      versionIds.current = {};
    },
  };
}
