import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TRANSITION_DURATION_MS } from '@/constants/theme';

import { clampZoom, IDENTITY_ZOOM, scaleZoom, type Size } from './zoomGeometry';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 24;

type Props = {
  contentSize: Size;
  viewport: Size;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  children: ReactNode;
};

/** Centers `children` in the viewport, and zooms on a pinch or a double tap. */
export function ZoomableView({ contentSize, viewport, isZoomed, onZoomChange, children }: Props) {
  const zoom = useSharedValue(IDENTITY_ZOOM);

  const pinchGesture = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const scaledZoom = scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, viewport);
      zoom.set(clampZoom(scaledZoom, contentSize, viewport));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, zoom.get().scale > 1));

  const panGesture = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }, contentSize, viewport));
    });

  const doubleTapGesture = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      const targetZoom = scaleZoom(IDENTITY_ZOOM, isZoomed ? 1 : DOUBLE_TAP_SCALE, { x, y }, viewport);
      zoom.set(withTiming(clampZoom(targetZoom, contentSize, viewport), { duration: TRANSITION_DURATION_MS }));
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinchGesture, panGesture, doubleTapGesture)}>
      <View collapsable={false} className="items-center justify-center" style={viewport}>
        <Animated.View style={[contentSize, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
