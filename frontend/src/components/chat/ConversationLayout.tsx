import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useBottomInset } from '@/hooks/useBottomInset';

const KEYBOARD_GAP = 8;

/** Keeps a MessageList and its MessageComposer above the keyboard. Its parent must start at the top of the window. */
export function ConversationLayout({ children }: { children: ReactNode }) {
  const bottomInset = useBottomInset();

  return (
    // The keyboard covers the bottom inset.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={KEYBOARD_GAP - bottomInset} style={{ flex: 1 }}>
      <View className="flex-1" style={{ paddingBottom: bottomInset }}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}
