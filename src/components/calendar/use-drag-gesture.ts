import type { LocalEntry } from '@yonkoma/domain/calendar/entries';
import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useDirection } from '@/theme/direction';
import { playHaptic } from '@/theme/haptics';

import { createDragStore, NO_DRAG } from './drag-context';
import { type DropCell, type DropGrid, findDropCell } from './drop-target';

export interface Point {
  x: number;
  y: number;
}

interface DragOptions {
  grid: DropGrid;
  width: number;
  scrollOffset: SharedValue<number>;
  onDrop: (entry: LocalEntry, cell: DropCell) => void;
}

/**
 * One gesture on the whole view tracks the finger on the UI thread, so a drag outlives its entry's
 * tile when the period changes. It stays inactive until an entry's long press calls `startDrag`.
 */
export function useDragGesture({ grid, width, scrollOffset, onDrop }: DragOptions) {
  const isRightToLeft = useDirection() === 'rtl';
  const [store] = useState(createDragStore);
  const pointer = useSharedValue<Point>({ x: 0, y: 0 });
  const isTouching = useSharedValue(false);
  /** The finger's position when the drag began, in the content; null outside a drag. */
  const startY = useSharedValue<number | null>(null);

  function getCell(): DropCell | null {
    'worklet';
    const origin = startY.get();
    if (origin === null) return null;
    const { x, y } = pointer.get();
    return findDropCell(grid, {
      x,
      y: y + scrollOffset.get(),
      startY: origin,
      width,
      isRightToLeft,
    });
  }

  function showCell(cell: DropCell | null): void {
    if (!store.getState().entry) return;
    store.setState({ cell });
    if (cell) playHaptic('selection');
  }

  function endDrag(cell: DropCell | null): void {
    const { entry } = store.getState();
    store.setState(NO_DRAG);
    if (entry && cell) onDrop(entry, cell);
  }

  function startDrag(entry: LocalEntry): void {
    if (!isTouching.get()) return;
    store.setState({ entry, cell: null });
    startY.set(pointer.get().y + scrollOffset.get());
    playHaptic('impact');
  }

  useAnimatedReaction(getCell, (cell, previousCell) => {
    if (cell?.column !== previousCell?.column || cell?.row !== previousCell?.row)
      scheduleOnRN(showCell, cell);
  });

  const gesture = Gesture.Pan()
    .withTestId('calendar-drag')
    .manualActivation(true)
    .maxPointers(1)
    .onBegin(({ x, y }) => {
      pointer.set({ x, y });
      isTouching.set(true);
    })
    .onTouchesMove((_event, stateManager) => {
      if (startY.get() !== null) stateManager.activate();
    })
    .onUpdate(({ x, y }) => pointer.set({ x, y }))
    .onFinalize((_event, isCompleted) => {
      if (startY.get() !== null) scheduleOnRN(endDrag, isCompleted ? getCell() : null);
      startY.set(null);
      isTouching.set(false);
    });

  return { gesture, store, pointer, startDrag };
}
