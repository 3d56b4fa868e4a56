import { createContext, use, useLayoutEffect, useRef, useState, type ComponentPropsWithRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { IconButton } from '../IconButton';
import { useFadeStyle } from './useFadeStyle';

/** `fadeBoundary` is a vertical offset in the list's content. */
export const FadeContext = createContext({ fadeBoundary: -Infinity, onShowHistory: () => {} });

/**
 * A FlashList cell that is transparent while it is entirely above `fadeBoundary`.
 * The first visible cell displays the Show history button above itself, at the edge, where it covers no face.
 */
export function FadingCell({ children, onLayout, style, ...cellProps }: ComponentPropsWithRef<typeof View>) {
  const { t } = useTranslation();
  const { fadeBoundary, onShowHistory } = use(FadeContext);
  const [height, setHeight] = useState(0);
  const top = Number(StyleSheet.flatten(style)?.top);
  const isFaded = top + height < fadeBoundary;
  const isFirstVisible = !isFaded && top < fadeBoundary;
  const fadeStyle = useFadeStyle(!isFaded);

  // A layout event can arrive after its row was removed, and FlashList's handler throws for that index.
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  return (
    <View
      {...cellProps}
      onLayout={(event) => onLayoutRef.current?.(event)}
      style={[style, { pointerEvents: isFaded ? 'none' : 'auto' }]}
    >
      {isFirstVisible && (
        <View className="absolute -top-12 right-4 rounded-full border border-border">
          <IconButton
            icon="chevron-up"
            variant="filled"
            accessibilityLabel={t('chat.showHistory')}
            onPress={onShowHistory}
          />
        </View>
      )}
      <Animated.View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} style={fadeStyle}>
        {children}
      </Animated.View>
    </View>
  );
}
