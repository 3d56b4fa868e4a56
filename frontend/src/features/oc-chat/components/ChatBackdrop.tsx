import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useFadeStyle } from '@/components/chat/useFadeStyle';
import { GradientFill } from '@/components/GradientFill';
import { InitialFill } from '@/components/InitialFill';
import { MediaImage } from '@/components/MediaImage';
import { useTheme } from '@/hooks/useTheme';
import type { OcSummary } from '@/services/generated/schema';

export const ChatBackdrop = memo(function ChatBackdrop({ oc, isDimmed }: { oc: OcSummary; isDimmed: boolean }) {
  const { background, scrim } = useTheme().colors;
  const fadeStyle = useFadeStyle(isDimmed);

  return (
    <View aria-hidden className="absolute inset-x-0 top-0" style={{ height: oc.image ? '70%' : '50%' }}>
      {oc.image ? (
        <MediaImage media={oc.image} variant="original" contentPosition="top" className="flex-1" />
      ) : (
        <InitialFill name={oc.name} fontSize={110} />
      )}
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: `${scrim}A6` }, fadeStyle]} />
      <GradientFill colors={[`${background}00`, `${background}1F`, background]} locations={[0, 0.6, 0.98]} />
    </View>
  );
});
