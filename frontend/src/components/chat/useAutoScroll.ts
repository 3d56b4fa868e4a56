import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const END_TOLERANCE = 8;
const FAR_FROM_END_DISTANCE = 120;

type AutoScroll = {
  isFarFromEnd: boolean;
  /** The content height while the list is pinned to its end and can scroll up, else 0. */
  pinnedContentHeight: number;
  scrollToLatest: () => void;
  scrollToHistory: () => void;
  listHandlers: Pick<FlashListProps<unknown>, 'onContentSizeChange' | 'onLayout' | 'onLoad' | 'onScroll'>;
};

/**
 * Keeps the list at its end until the user scrolls up. FlashList's autoscrollToBottomThreshold skips any growth
 * within 100 ms of a scroll event, so it falls behind a streaming reply.
 */
export function useAutoScroll<Item>(listRef: RefObject<FlashListRef<Item> | null>, startsAtEnd: boolean): AutoScroll {
  const isPinnedRef = useRef(startsAtEnd);
  const metricsRef = useRef({ offset: 0, contentHeight: 0, viewportHeight: 0 });
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);
  const [pinnedContentHeight, setPinnedContentHeight] = useState(0);

  function getDistanceToEnd(): number {
    const { offset, contentHeight, viewportHeight } = metricsRef.current;
    return contentHeight - viewportHeight - offset;
  }

  function updateScrollState(): void {
    const { contentHeight, viewportHeight } = metricsRef.current;
    const isScrollable = contentHeight - viewportHeight > FAR_FROM_END_DISTANCE;
    setIsFarFromEnd(!isPinnedRef.current && getDistanceToEnd() > FAR_FROM_END_DISTANCE);
    setPinnedContentHeight(isPinnedRef.current && isScrollable ? contentHeight : 0);
  }

  function handleResize(size: { contentHeight: number } | { viewportHeight: number }): void {
    metricsRef.current = { ...metricsRef.current, ...size };
    if (isPinnedRef.current) listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    updateScrollState();
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = nativeEvent.contentOffset.y;
    const contentHeight = nativeEvent.contentSize.height;
    const previous = metricsRef.current;
    // The offset also decreases when the content shrinks.
    const hasScrolledUp = offset < previous.offset && Math.abs(contentHeight - previous.contentHeight) < 1;
    metricsRef.current = { offset, contentHeight, viewportHeight: nativeEvent.layoutMeasurement.height };
    if (getDistanceToEnd() <= END_TOLERANCE) isPinnedRef.current = true;
    else if (hasScrolledUp) isPinnedRef.current = false;
    updateScrollState();
  }

  // Content that fits the viewport emits no scroll event.
  function pinIfContentFits(): void {
    const list = listRef.current;
    if (list && list.getChildContainerDimensions().height <= list.getWindowSize().height) isPinnedRef.current = true;
  }

  function scrollToLatest(): void {
    isPinnedRef.current = true;
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    updateScrollState();
  }

  const scrollToHistory = useCallback(() => {
    const { offset, viewportHeight } = metricsRef.current;
    listRef.current?.getNativeScrollRef()?.scrollTo({ y: Math.max(0, offset - viewportHeight / 3), animated: false });
  }, [listRef]);

  return {
    isFarFromEnd,
    pinnedContentHeight,
    scrollToLatest,
    scrollToHistory,
    listHandlers: {
      onContentSizeChange: (_width, contentHeight) => handleResize({ contentHeight }),
      onLayout: ({ nativeEvent }) => handleResize({ viewportHeight: nativeEvent.layout.height }),
      onLoad: pinIfContentFits,
      onScroll: handleScroll,
    },
  };
}
