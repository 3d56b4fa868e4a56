import { View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { useBottomInset } from '@/hooks/useBottomInset';

const KEYBOARD_GAP = 12;

/** Holds the main actions of a screen, and stays above the keyboard. */
export function ScreenFooter({ children, onLayout }: Pick<ViewProps, 'children' | 'onLayout'>) {
  const bottomInset = useBottomInset();

  return (
    <KeyboardStickyView offset={{ opened: bottomInset - KEYBOARD_GAP }}>
      <View
        onLayout={onLayout}
        className="gap-2 border-t border-border bg-background px-4 pt-3"
        style={{ paddingBottom: bottomInset }}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}
