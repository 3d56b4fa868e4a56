import { clsx } from 'clsx';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

const PULSE_DURATION_MS = 800;

/** Pulses the SkeletonBlocks inside it and announces them as one loading indicator. */
export function Skeleton({ children, className }: { children: ReactNode; className?: string }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View style={pulseStyle}>
      <View accessible role="progressbar" aria-label={t('common.loading')} className={className}>
        {children}
      </View>
    </Animated.View>
  );
}

export function SkeletonBlock({ className, style }: Pick<ViewProps, 'className' | 'style'>) {
  return <View className={clsx('bg-control-background', className)} style={style} />;
}

/** Rows of an avatar and two lines of text. */
export function RowListSkeleton({ rowCount = 6 }: { rowCount?: number }) {
  return (
    <Skeleton className="gap-5 px-4 py-3">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3">
          <SkeletonBlock className="h-14 w-14 rounded-full" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-4 w-1/3 rounded-full" />
            <SkeletonBlock className="h-3 w-3/4 rounded-full" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
