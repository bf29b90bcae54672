import type { LocalEntry } from '@yonkoma/domain/calendar/entries';
import type { LocalDate } from '@yonkoma/domain/time/local-date';
import type { WallClock } from '@yonkoma/domain/time/time-zone';
import { type PropsWithChildren, type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useRefreshControl } from '@/components/ui/use-refresh-control';
import { PANEL_BORDER_WIDTH } from '@/theme/tokens';

import { DragContext } from './drag-context';
import { DragPreview } from './drag-preview';
import { type DropGrid, getDropWallClock } from './drop-target';
import { useDragGesture } from './use-drag-gesture';
import { useEdgeScroll } from './use-edge-scroll';
import { useSwipeGesture } from './use-swipe-gesture';

/** The margin and the border at each side of a manga grid. */
export const MANGA_INSET = 12 + PANEL_BORDER_WIDTH;

export interface SurfaceCallbacks {
  /** Shows the period `offset` periods later. */
  onShift: (offset: number) => void;
  onDrop: (entry: LocalEntry, wallClock: WallClock) => void;
  onRefresh: () => Promise<unknown>;
}

interface CalendarSurfaceProps extends SurfaceCallbacks {
  grid: DropGrid;
  firstDate: LocalDate;
  /** Stays above the scrolling content. */
  header: ReactNode;
  initialScrollOffset?: number;
}

/** The scrolling, swiping and dragging that the month and the week share. */
export function CalendarSurface({
  grid,
  firstDate,
  header,
  initialScrollOffset = 0,
  onShift,
  onDrop,
  onRefresh,
  children,
}: PropsWithChildren<CalendarSurfaceProps>) {
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [contentHeight, setContentHeight] = useState(0);
  const hasScrolledInitially = useRef(false);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) =>
    scrollOffset.set(contentOffset.y),
  );
  const refreshControl = useRefreshControl(onRefresh);

  const swipe = useSwipeGesture(viewport.width, onShift);
  const { gesture, store, pointer, startDrag } = useDragGesture({
    grid,
    width: viewport.width,
    scrollOffset,
    onDrop: (entry, cell) => onDrop(entry, getDropWallClock(grid, firstDate, entry, cell)),
  });
  const draggedEntry = useStore(store, (state) => state.entry);
  const isDragging = draggedEntry !== null;
  useEdgeScroll({ isDragging, pointer, scrollRef, scrollOffset, viewport, contentHeight, onShift });

  function handleContentSizeChange(_width: number, height: number): void {
    setContentHeight(height);
    if (hasScrolledInitially.current || height === 0) return;
    hasScrolledInitially.current = true;
    scrollRef.current?.scrollTo({ y: initialScrollOffset, animated: false });
  }

  return (
    <DragContext value={{ store, grid, firstDate, startDrag }}>
      <View className="flex-1 overflow-hidden">
        <Animated.View style={swipe.style}>{header}</Animated.View>
        <GestureDetector gesture={Gesture.Race(gesture, swipe.gesture)}>
          <View
            testID="calendar-surface"
            collapsable={false}
            className="flex-1"
            onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
          >
            <Animated.View style={[{ flex: 1 }, swipe.style]}>
              <Animated.ScrollView
                ref={scrollRef}
                scrollEnabled={!isDragging}
                onScroll={handleScroll}
                showsVerticalScrollIndicator={false}
                refreshControl={refreshControl}
                contentContainerStyle={{ flexGrow: 1 }}
                onContentSizeChange={handleContentSizeChange}
              >
                {children}
              </Animated.ScrollView>
            </Animated.View>
            {draggedEntry && (
              <DragPreview entry={draggedEntry} pointer={pointer} viewportWidth={viewport.width} />
            )}
          </View>
        </GestureDetector>
      </View>
    </DragContext>
  );
}
