import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { GUTTER, TRANSITION_DURATION_MS } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';

import { AppText } from '../AppText';

const CLOSE_DRAG_DISTANCE = 80;

export type SheetSurfaceProps = {
  isOpen: boolean;
  /** Called for a tap on the backdrop and for a downward drag. */
  onClose: () => void;
  title?: string;
  contentClassName?: string;
  children: ReactNode;
};

/** The backdrop and the sliding panel of a Sheet. A route that is presented as a modal renders it directly. */
export function SheetSurface({ isOpen, onClose, title, contentClassName = 'gap-3 px-4', children }: SheetSurfaceProps) {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const openProgress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    openProgress.set(withTiming(isOpen ? 1 : 0, { duration: TRANSITION_DURATION_MS }));
  }, [isOpen, openProgress]);

  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      dragOffset.set(withTiming(0, { duration: TRANSITION_DURATION_MS }));
      if (translationY > CLOSE_DRAG_DISTANCE) scheduleOnRN(onClose);
    });
  const backdropStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openProgress.get()) * windowHeight + dragOffset.get() }],
  }));

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.container, { paddingTop: topInset + GUTTER }]}>
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable
          role="button"
          aria-label={t('common.dismiss')}
          onPress={() => onClose()}
          className="flex-1 bg-scrim/70 outline-none"
        />
      </Animated.View>
      <Animated.View style={[styles.sheet, slideStyle]}>
        <View className="shrink rounded-t-[28px] bg-card-background" onAccessibilityEscape={onClose}>
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} className="gap-4 px-4 pb-3 pt-2.5">
              <View className="h-1 w-10 self-center rounded-full bg-border" />
              {title ? (
                <AppText role="heading" variant="heading" numberOfLines={3}>
                  {title}
                </AppText>
              ) : null}
            </View>
          </GestureDetector>
          <ScrollView bounces={false} keyboardShouldPersistTaps="handled">
            <View className={contentClassName} style={{ paddingBottom: bottomInset }}>
              {children}
            </View>
          </ScrollView>
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: { flexShrink: 1 },
});
