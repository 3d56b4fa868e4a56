import { createContext, useEffect, useId } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_SHADOW, GUTTER, TRANSITION_DURATION_MS } from '@/constants/theme';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { Unsubscribe } from '@/utils/subscriptions';

import { AppText } from '../AppText';
import { Icon } from '../Icon';

export type Toast = { message: string; tone: 'success' | 'danger' };

type ToastState = {
  toast: Toast | null;
  topViewportId: string | undefined;
  registerViewport: (viewportId: string) => Unsubscribe;
};

export const ToastStateContext = createContext<ToastState | null>(null);

/** Each native window has a viewport. Only the most recently mounted one draws the toast. */
export function ToastViewport() {
  const { toast, topViewportId, registerViewport } = useRequiredContext(ToastStateContext, 'ToastStateContext');
  const viewportId = useId();
  const insets = useSafeAreaInsets();

  useEffect(() => registerViewport(viewportId), [registerViewport, viewportId]);

  if (!toast || viewportId !== topViewportId) return null;
  return (
    <Animated.View
      entering={FadeInUp.duration(TRANSITION_DURATION_MS)}
      style={{
        position: 'absolute',
        top: insets.top + GUTTER / 2,
        left: GUTTER,
        right: GUTTER,
        alignItems: 'center',
        pointerEvents: 'none',
      }}
    >
      <View
        role="alert"
        className="max-w-full flex-row items-center gap-2.5 rounded-card border border-border bg-control-background px-4 py-3"
        style={{ boxShadow: FLOATING_SHADOW }}
      >
        <Icon name={toast.tone === 'success' ? 'checkmark-circle' : 'alert-circle'} color={toast.tone} />
        <AppText variant="label" className="shrink">
          {toast.message}
        </AppText>
      </View>
    </Animated.View>
  );
}
