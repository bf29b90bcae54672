import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@yonkoma/domain/time/local-date';

import { DRAG_STEP_MINUTES, type DropGrid } from './drop-target';
import { TILE_HEIGHT } from './entry-tile';

/** Taller than a tile, so that posts an hour apart each have their own. */
export const HOUR_HEIGHT = TILE_HEIGHT + 2;
export const GUTTER_WIDTH = 44;
/** Room for the label of the first hour. */
const TOP_PADDING = 10;

export function getMinuteOffset(minuteOfDay: number): number {
  return TOP_PADDING + (minuteOfDay * HOUR_HEIGHT) / MINUTES_PER_HOUR;
}

/** Leaves room for a tile at the last minute of the day. */
export const DAY_HEIGHT = getMinuteOffset(MINUTES_PER_DAY) + HOUR_HEIGHT;

export function getWeekGrid(inset: number): DropGrid {
  return {
    startInset: inset + GUTTER_WIDTH,
    endInset: inset,
    rowHeight: (HOUR_HEIGHT * DRAG_STEP_MINUTES) / MINUTES_PER_HOUR,
  };
}
