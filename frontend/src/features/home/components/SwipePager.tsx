import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { TRANSITION_DURATION_MS } from '@/constants/theme';

// Larger than the touch slop of a scroll view, so that a horizontal list inside a page takes the swipe first.
const ACTIVATION_OFFSET = 20;
const VERTICAL_FAILURE_OFFSET = 12;
// The pager settles on the page nearest to where the release velocity would carry it in this time.
const PROJECTION_SECONDS = 0.25;
const SETTLE_TIMING = { duration: TRANSITION_DURATION_MS, easing: Easing.out(Easing.cubic) };

type PagerPageProps = {
  index: number;
  position: SharedValue<number>;
  width: number;
  isActive: boolean;
  children: ReactNode;
};

function PagerPage({ index, position, width, isActive, children }: PagerPageProps) {
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (index - position.get()) * width }] }));

  return (
    <Animated.View role="tabpanel" aria-hidden={!isActive} style={[StyleSheet.absoluteFill, slideStyle]}>
      {children}
    </Animated.View>
  );
}

type Props<Page> = {
  pages: Page[];
  activePage: Page;
  onChange: (page: Page) => void;
  renderPage: (page: Page) => ReactNode;
};

/** Every page stays mounted, so each keeps its scroll position. */
export function SwipePager<Page extends string>({ pages, activePage, onChange, renderPage }: Props<Page>) {
  const { width } = useSafeAreaFrame();
  const activeIndex = pages.indexOf(activePage);
  // A fractional page index.
  const position = useSharedValue(activeIndex);

  useEffect(() => {
    position.set(withTiming(activeIndex, SETTLE_TIMING));
  }, [activeIndex, position]);

  function getPositionAfterDrag(distance: number): number {
    'worklet';
    return Math.min(Math.max(position.get() - distance / width, 0), pages.length - 1);
  }

  const swipeGesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_OFFSET, ACTIVATION_OFFSET])
    .failOffsetY([-VERTICAL_FAILURE_OFFSET, VERTICAL_FAILURE_OFFSET])
    .onChange(({ changeX }) => position.set(getPositionAfterDrag(changeX)))
    .onEnd(({ velocityX }) => {
      const targetIndex = Math.round(getPositionAfterDrag(velocityX * PROJECTION_SECONDS));
      position.set(withTiming(targetIndex, SETTLE_TIMING));
      scheduleOnRN(onChange, pages[targetIndex] ?? activePage);
    });

  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false} className="flex-1 overflow-hidden">
        {pages.map((page, index) => (
          <PagerPage key={page} index={index} position={position} width={width} isActive={page === activePage}>
            {renderPage(page)}
          </PagerPage>
        ))}
      </View>
    </GestureDetector>
  );
}
