import { useEffect } from 'react';
import type Animated from 'react-native-reanimated';
import {
  type AnimatedRef,
  scrollTo,
  type SharedValue,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useDirectionSign } from '@/theme/direction';

import type { Point } from './use-drag-gesture';

const SCROLL_ZONE_HEIGHT = 56;
const MAX_SCROLL_POINTS_PER_MS = 0.6;
/** How far the finger has to move first, so that lifting an entry near an edge scrolls nothing. */
const MIN_TRAVEL = 12;
const PAGE_ZONE_WIDTH = 12;
const PAGE_DELAY_MS = 700;

interface EdgeScrollOptions {
  isDragging: boolean;
  pointer: SharedValue<Point>;
  scrollRef: AnimatedRef<Animated.ScrollView>;
  scrollOffset: SharedValue<number>;
  viewport: { width: number; height: number };
  contentHeight: number;
  onShift: (offset: number) => void;
}

/** Returns -1 to 1: how deep `position` is in the zone at the start or the end of `length`. */
function getEdgeDepth(position: number, length: number, zoneLength: number): number {
  'worklet';
  const depth = Math.min(position - zoneLength, 0) + Math.max(position - (length - zoneLength), 0);
  return Math.min(Math.max(depth / zoneLength, -1), 1);
}

/** During a drag, scrolls near the top and bottom edges, and turns the period at the side edges. */
export function useEdgeScroll({
  isDragging,
  pointer,
  scrollRef,
  scrollOffset,
  viewport,
  contentHeight,
  onShift,
}: EdgeScrollOptions): void {
  const directionSign = useDirectionSign();
  const origin = useSharedValue<Point>({ x: 0, y: 0 });
  const hasTravelled = useSharedValue(false);
  const pageZoneMs = useSharedValue(0);

  const { setActive } = useFrameCallback(({ timeSincePreviousFrame }) => {
    const elapsedMs = timeSincePreviousFrame ?? 0;
    const { x, y } = pointer.get();
    if (Math.hypot(x - origin.get().x, y - origin.get().y) > MIN_TRAVEL) hasTravelled.set(true);
    if (!hasTravelled.get()) return;

    const scrollDepth = getEdgeDepth(y, viewport.height, SCROLL_ZONE_HEIGHT);
    if (scrollDepth !== 0) {
      const offset = scrollOffset.get() + scrollDepth * MAX_SCROLL_POINTS_PER_MS * elapsedMs;
      scrollTo(scrollRef, 0, Math.max(Math.min(offset, contentHeight - viewport.height), 0), false);
    }

    const side = Math.sign(getEdgeDepth(x, viewport.width, PAGE_ZONE_WIDTH));
    pageZoneMs.set(side === 0 ? 0 : pageZoneMs.get() + elapsedMs);
    if (pageZoneMs.get() > PAGE_DELAY_MS) {
      pageZoneMs.set(0);
      scheduleOnRN(onShift, side * directionSign);
    }
  }, false);

  useEffect(() => {
    origin.set(pointer.get());
    hasTravelled.set(false);
    pageZoneMs.set(0);
    setActive(isDragging);
  }, [isDragging, setActive, origin, pointer, hasTravelled, pageZoneMs]);
}
