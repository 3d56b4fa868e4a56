import { useState, type ReactNode, type Ref } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { GUTTER } from '@/constants/theme';
import { useScrollBottomPadding } from '@/hooks/useBottomInset';

import { ScreenFooter } from './ScreenFooter';

const FOCUSED_INPUT_MARGIN = 32;

type Props = Pick<ScrollViewProps, 'onScroll'> & {
  children: ReactNode;
  footer?: ReactNode;
  contentClassName?: string;
  ref?: Ref<KeyboardAwareScrollViewRef>;
};

/** The scrolling body of a screen. It keeps the focused input and `footer` above the keyboard. */
export function ScreenScrollView({ children, footer, contentClassName = 'gap-5 px-4 pt-2', onScroll, ref }: Props) {
  const bottomPadding = useScrollBottomPadding();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        ref={ref}
        style={{ flex: 1 }}
        bottomOffset={footerHeight + FOCUSED_INPUT_MARGIN}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        onScroll={onScroll}
      >
        <View className={contentClassName} style={{ paddingBottom: footer ? GUTTER : bottomPadding }}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <ScreenFooter onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>{footer}</ScreenFooter>
      ) : null}
    </>
  );
}
