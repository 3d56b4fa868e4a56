import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

type Props = {
  children: ReactNode;
  /** Lets artwork extend under the status bar; the screen then applies the top inset itself. */
  isFullBleed?: boolean;
};

/** Applies the top inset. ScreenFooter, ScreenScrollView and PaginatedList apply the bottom inset. */
export function Screen({ children, isFullBleed = false }: Props) {
  const insets = useSafeAreaInsets();

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: isFullBleed ? 0 : insets.top }}>
      {children}
    </View>
  );
}
