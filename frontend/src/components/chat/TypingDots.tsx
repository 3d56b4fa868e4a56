import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withRepeat, withTiming } from 'react-native-reanimated';

import { useTheme } from '@/hooks/useTheme';

const PULSE_DURATION_MS = 450;
const DOT_DELAYS_MS = [0, 150, 300];

function Dot({ size, delayMs }: { size: number; delayMs: number }) {
  const backgroundColor = useTheme().colors['ai-accent'];
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withDelay(delayMs, withRepeat(withTiming(0.3, { duration: PULSE_DURATION_MS }), -1, true)));
  }, [delayMs, opacity]);

  return <Animated.View style={[{ width: size, height: size, borderRadius: size, backgroundColor }, pulseStyle]} />;
}

/** Decorative: its parent says who is typing. */
export function TypingDots({ dotSize = 7 }: { dotSize?: number }) {
  return (
    <View aria-hidden className="flex-row items-center" style={{ gap: dotSize * 0.6 }}>
      {DOT_DELAYS_MS.map((delayMs) => (
        <Dot key={delayMs} size={dotSize} delayMs={delayMs} />
      ))}
    </View>
  );
}
