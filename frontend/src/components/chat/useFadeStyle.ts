import { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { TRANSITION_DURATION_MS } from '@/constants/theme';

export function useFadeStyle(isVisible: boolean) {
  return useAnimatedStyle(() => ({ opacity: withTiming(isVisible ? 1 : 0, { duration: TRANSITION_DURATION_MS }) }));
}
