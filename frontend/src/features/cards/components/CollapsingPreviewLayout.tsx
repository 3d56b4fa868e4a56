import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { CARD_ASPECT_RATIO } from '@/components/cards/CharacterCard';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';

const EXPANDED_HEIGHT_FRACTION = 0.45;
const COLLAPSED_HEIGHT_RANGE = { min: 56, max: 190 };
// The header, one text field, the footer and the keyboard of a small phone.
const TEXT_ENTRY_HEIGHT = 520;
const COLLAPSED_MARGIN = 10;

export function usePreviewSize(): { width: number; height: number; collapsedHeight: number } {
  const frameHeight = useSafeAreaFrame().height;
  const height = Math.round(frameHeight * EXPANDED_HEIGHT_FRACTION);
  const { min, max } = COLLAPSED_HEIGHT_RANGE;
  const collapsedHeight = Math.min(max, Math.max(min, frameHeight - TEXT_ENTRY_HEIGHT));
  return { width: height * CARD_ASPECT_RATIO, height, collapsedHeight };
}

type Props = { renderPreview: (width: number) => ReactNode; footer: ReactNode; children: ReactNode };

/** The preview shrinks as `children` scroll, and then stays visible above them. */
export function CollapsingPreviewLayout({ renderPreview, footer, children }: Props) {
  const { width, height, collapsedHeight } = usePreviewSize();
  const collapseDistance = height - collapsedHeight;
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => scrollOffset.set(Math.max(0, contentOffset.y)));
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 - Math.min(scrollOffset.get(), collapseDistance) / height }],
  }));
  // The backdrop hides the controls that scroll under it and blocks their touches. Until then it must not block drags.
  const backdropStyle = useAnimatedStyle(() => ({
    height: scrollOffset.get() < collapseDistance ? 0 : collapsedHeight + COLLAPSED_MARGIN,
  }));

  return (
    <View className="flex-1">
      <ScreenScrollView onScroll={handleScroll} footer={footer} contentClassName="gap-4 px-4">
        <View style={{ height }} />
        {children}
      </ScreenScrollView>
      <Animated.View style={[styles.backdrop, backdropStyle]}>
        <View className="flex-1 border-b border-border bg-background" />
      </Animated.View>
      <Animated.View style={[styles.preview, scaleStyle]}>{renderPreview(width)}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, overflow: 'hidden' },
  preview: { position: 'absolute', top: 0, alignSelf: 'center', transformOrigin: 'top', pointerEvents: 'none' },
});
