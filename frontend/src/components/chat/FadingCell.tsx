import { createContext, use, useLayoutEffect, useRef, useState, type ComponentPropsWithRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { TRANSITION_DURATION_MS } from '@/constants/theme';

/** A vertical offset in the list's content. */
export const FadeBoundaryContext = createContext(-Infinity);

/** A FlashList cell that is transparent while its bottom edge is above the offset in FadeBoundaryContext. */
export function FadingCell({ children, onLayout, ...cellProps }: ComponentPropsWithRef<typeof View>) {
  const fadeBoundary = use(FadeBoundaryContext);
  const [height, setHeight] = useState(Infinity);
  const isFaded = Number(StyleSheet.flatten(cellProps.style)?.top) + height < fadeBoundary;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isFaded ? 0 : 1, { duration: TRANSITION_DURATION_MS }),
  }));

  // A layout event can arrive after its row was removed, and FlashList's handler throws for that index.
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  return (
    <View {...cellProps} onLayout={(event) => onLayoutRef.current?.(event)}>
      <Animated.View
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={[fadeStyle, { pointerEvents: isFaded ? 'none' : 'auto' }]}
      >
        {children}
      </Animated.View>
    </View>
  );
}
