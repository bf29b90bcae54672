import type { LocalEntry } from '@yonkoma/domain/calendar/entries';
import {
  addDays,
  DAYS_PER_WEEK,
  type LocalDate,
  MINUTES_PER_DAY,
  toLocalTime,
  toMinuteOfDay,
} from '@yonkoma/domain/time/local-date';
import type { WallClock } from '@yonkoma/domain/time/time-zone';

export const DRAG_STEP_MINUTES = 15;

/** Where the seven columns lie in a view's scrolling content, in points. */
export interface DropGrid {
  /** The space before the first column and after the last, along the reading direction. */
  startInset: number;
  endInset: number;
  rowHeight: number;
  /** Rows are weeks, from the top. Without it, they are steps of time from where the drag began. */
  weekCount?: number;
}

export interface DropCell {
  column: number;
  row: number;
}

export interface DragPosition {
  /** From the left edge, in either layout direction. */
  x: number;
  /** From the top of the content. */
  y: number;
  startY: number;
  width: number;
  isRightToLeft: boolean;
}

export function findDropCell(
  grid: DropGrid,
  { x, y, startY, width, isRightToLeft }: DragPosition,
): DropCell | null {
  'worklet';
  const columnWidth = (width - grid.startInset - grid.endInset) / DAYS_PER_WEEK;
  const offset = (isRightToLeft ? width - x : x) - grid.startInset;
  const column = Math.min(Math.max(Math.floor(offset / columnWidth), 0), DAYS_PER_WEEK - 1);
  if (grid.weekCount === undefined)
    return { column, row: Math.round((y - startY) / grid.rowHeight) };
  const row = Math.floor(y / grid.rowHeight);
  return row >= 0 && row < grid.weekCount ? { column, row } : null;
}

/** A drop on another day keeps the wall-clock time, unless the drag also changed the time. */
export function getDropWallClock(
  grid: DropGrid,
  firstDate: LocalDate,
  entry: Pick<LocalEntry, 'time'>,
  { column, row }: DropCell,
): WallClock {
  if (grid.weekCount !== undefined)
    return { date: addDays(firstDate, row * DAYS_PER_WEEK + column), time: entry.time };
  const date = addDays(firstDate, column);
  if (row === 0) return { date, time: entry.time };
  const step = Math.round(toMinuteOfDay(entry.time) / DRAG_STEP_MINUTES) + row;
  const minuteOfDay = Math.min(
    Math.max(step * DRAG_STEP_MINUTES, 0),
    MINUTES_PER_DAY - DRAG_STEP_MINUTES,
  );
  return { date, time: toLocalTime(minuteOfDay) };
}
