import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useTheme } from '@/hooks/useTheme';

import { ThemeScope } from '../ThemeScope';
import { ToastViewport } from './ToastViewport';

type Props = {
  isVisible: boolean;
  /** Called for Android's back button. */
  onRequestClose: () => void;
  /** Called once the modal has left the screen. iOS cannot present another modal or a picker before then. */
  onDismissed?: () => void;
  animationType?: 'none' | 'fade';
  children: ReactNode;
};

/** A transparent modal window. It is a separate native root, so it needs its own theme, gesture root and toasts. */
export function AppModal({ isVisible, onRequestClose, onDismissed, animationType = 'none', children }: Props) {
  const { colorScheme } = useTheme();
  const notifyDismissed = useEffectEvent(() => onDismissed?.());

  // Modal does not call onDismiss on Android.
  useEffect(() => {
    if (isVisible && Platform.OS === 'android') return () => notifyDismissed();
  }, [isVisible]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isVisible}
      animationType={animationType}
      onRequestClose={onRequestClose}
      onDismiss={onDismissed}
    >
      <GestureHandlerRootView>
        <ThemeScope colorScheme={colorScheme}>
          {children}
          <ToastViewport />
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
