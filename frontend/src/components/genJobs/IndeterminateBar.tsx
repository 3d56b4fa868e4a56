import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { useTheme } from '@/hooks/useTheme';

import { GradientFill } from '../GradientFill';

const SWEEP_DURATION_MS = 1100;
const SEGMENT_WIDTH_PERCENT = 40;
// A percentage translation is relative to the width of the segment.
const MAX_TRANSLATION_PERCENT = (100 * (100 - SEGMENT_WIDTH_PERCENT)) / SEGMENT_WIDTH_PERCENT;

export function IndeterminateBar({ accessibilityLabel }: { accessibilityLabel: string }) {
  const { colors } = useTheme();
  const translationPercent = useSharedValue(0);
  const sweepStyle = useAnimatedStyle(() => ({ transform: [{ translateX: `${translationPercent.get()}%` }] }));

  useEffect(() => {
    translationPercent.set(withRepeat(withTiming(MAX_TRANSLATION_PERCENT, { duration: SWEEP_DURATION_MS }), -1, true));
  }, [translationPercent]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      className="h-1.5 overflow-hidden rounded-full bg-muted/20"
    >
      <Animated.View style={[styles.segment, sweepStyle]}>
        <GradientFill colors={[colors.brand, colors['ai-accent']]} direction="horizontal" />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { width: `${SEGMENT_WIDTH_PERCENT}%`, height: '100%', borderRadius: 3, overflow: 'hidden' },
});
