import type { LocalEntry } from '@yonkoma/domain/calendar/entries';
import { toInstant, toWallClock } from '@yonkoma/domain/time/time-zone';
import type { LocalDate } from '@yonkoma/domain/time/local-date';
import { isSchedulableTime } from '@yonkoma/domain/versions/schedule';
import { createContext, use } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import { useDeviceServices } from '@/contexts/device-services';
import { useWorkspace } from '@/contexts/workspace';

import { type DropCell, type DropGrid, getDropWallClock } from './drop-target';

/** Held outside React's state, so that a step of a drag re-renders only what shows its target. */
export interface DragState {
  entry: LocalEntry | null;
  cell: DropCell | null;
}

export const NO_DRAG: DragState = { entry: null, cell: null };

export function createDragStore(): StoreApi<DragState> {
  return createStore(() => NO_DRAG);
}

export interface DragContextValue {
  store: StoreApi<DragState>;
  grid: DropGrid;
  firstDate: LocalDate;
  /** Starts to drag `entry` with the finger that is down. */
  startDrag: (entry: LocalEntry) => void;
}

export const DragContext = createContext<DragContextValue | null>(null);

export function useDragContext(): DragContextValue {
  const context = use(DragContext);
  if (!context) throw new Error('useDragContext must be called inside CalendarSurface');
  return context;
}

export function useIsDragged(entryId: string | undefined): boolean {
  return useStore(useDragContext().store, ({ entry }) => entry !== null && entry.id === entryId);
}

/** Where the dragged entry would land, after daylight saving is resolved. */
export function useDropTarget() {
  const { store, grid, firstDate } = useDragContext();
  const { entry, cell } = useStore(store);
  const { timeZone } = useWorkspace();
  const { clock } = useDeviceServices();
  if (!entry || !cell) return null;
  const instant = toInstant(getDropWallClock(grid, firstDate, entry, cell), timeZone);
  return {
    ...cell,
    ...toWallClock(instant, timeZone),
    instant,
    isAllowed: isSchedulableTime(instant, clock.now()),
  };
}
