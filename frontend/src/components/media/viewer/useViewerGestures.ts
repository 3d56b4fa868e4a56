import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TRANSITION_DURATION_MS } from '@/constants/theme';

import type { Size } from './zoomGeometry';

const ACTIVATION_RANGE: [number, number] = [-14, 14];
const CLOSE_DISTANCE = 120;
// A swipe is evaluated at the position that its velocity would reach after this time.
const PROJECTION_SEC = 0.2;
const TIMING = { duration: TRANSITION_DURATION_MS };

type Options = { pageCount: number; initialIndex: number; viewport: Size; isEnabled: boolean; onClose: () => void };

/** A horizontal swipe changes the page, and a vertical swipe closes the viewer. */
export function useViewerGestures({ pageCount, initialIndex, viewport, isEnabled, onClose }: Options) {
  const [pageIndex, setPageIndex] = useState(initialIndex);
  // The fractional page index.
  const pagePosition = useSharedValue(initialIndex);
  const closeOffset = useSharedValue(0);

  function showPage(requestedIndex: number): void {
    const index = Math.min(Math.max(requestedIndex, 0), pageCount - 1);
    pagePosition.set(withTiming(index, TIMING));
    setPageIndex(index);
  }

  const pageGesture = Gesture.Pan()
    .enabled(isEnabled && pageCount > 1)
    .maxPointers(1)
    .activeOffsetX(ACTIVATION_RANGE)
    .onUpdate(({ translationX }) => pagePosition.set(pageIndex - translationX / viewport.width))
    .onEnd(({ translationX, velocityX }) => {
      const pageDelta = Math.sign(Math.round((translationX + velocityX * PROJECTION_SEC) / viewport.width));
      scheduleOnRN(showPage, pageIndex - pageDelta);
    });

  const closeGesture = Gesture.Pan()
    .enabled(isEnabled)
    .maxPointers(1)
    .activeOffsetY(ACTIVATION_RANGE)
    .onUpdate(({ translationY }) => closeOffset.set(translationY))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      if (isCompleted && Math.abs(translationY + velocityY * PROJECTION_SEC) > CLOSE_DISTANCE) scheduleOnRN(onClose);
      else closeOffset.set(withTiming(0, TIMING));
    });

  const pagesStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -pagePosition.get() * viewport.width }, { translateY: closeOffset.get() }],
  }));
  const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - Math.abs(closeOffset.get()) / viewport.height }));

  return { pageIndex, showPage, gesture: Gesture.Race(pageGesture, closeGesture), pagesStyle, backdropStyle };
}
