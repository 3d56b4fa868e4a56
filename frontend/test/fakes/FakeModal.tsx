import { useEffect, useEffectEvent } from 'react';

/** Unlike React Native's mock, calls onDismiss when it is hidden, as iOS does. */
export function FakeModal({ visible, onDismiss, children }) {
  const notifyDismissed = useEffectEvent(() => {
    if (!visible) onDismiss?.();
  });

  useEffect(() => {
    if (visible) return () => notifyDismissed();
  }, [visible]);

  return visible ? children : null;
}
