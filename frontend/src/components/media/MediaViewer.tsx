import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { MediaResponse } from '@/services/generated/schema';

import type { CardContent } from '../cards/CharacterCard';
import { AppModal } from '../overlays/AppModal';
import { ThemeScope } from '../ThemeScope';
import { useViewerGestures } from './viewer/useViewerGestures';
import { ViewerControls } from './viewer/ViewerControls';
import { ViewerPage } from './viewer/ViewerPage';

type Props = {
  media: MediaResponse[];
  /** The index in `media` to open at. The viewer is closed while it is null. */
  initialIndex: number | null;
  onClose: () => void;
  /** Shows and saves the only item of `media` as the image of this card. */
  card?: CardContent;
  /** Renders buttons for the displayed item, at the bottom of the viewer. */
  renderActions?: (media: MediaResponse) => ReactNode;
};

function ViewerContent({
  media: initialMedia,
  initialIndex,
  onClose,
  card,
  renderActions,
}: Props & { initialIndex: number }) {
  // A list that changes while the viewer is open would replace the displayed item.
  const [media] = useState(initialMedia);
  const [isZoomed, setIsZoomed] = useState(false);
  const [isCardImageLoaded, setIsCardImageLoaded] = useState(false);
  const canvasRef = useRef<View>(null);
  const { width, height } = useSafeAreaFrame();
  const viewport = { width, height };
  const { pageIndex, showPage, gesture, pagesStyle, backdropStyle } = useViewerGestures({
    pageCount: media.length,
    initialIndex,
    viewport,
    isEnabled: !isZoomed,
    onClose,
  });
  const activeMedia = media[pageIndex];

  return (
    <View className="flex-1 overflow-hidden" onAccessibilityEscape={onClose}>
      <StatusBar style="light" />
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <View className="flex-1 bg-scrim" />
      </Animated.View>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className="flex-1">
          <Animated.View style={[{ width: width * media.length, height }, pagesStyle]}>
            {media.map(
              (item, index) =>
                Math.abs(index - pageIndex) <= 1 && (
                  <ViewerPage
                    key={item.id}
                    media={item}
                    card={card}
                    canvasRef={canvasRef}
                    index={index}
                    viewport={viewport}
                    isActive={index === pageIndex}
                    isZoomed={isZoomed}
                    onZoomChange={setIsZoomed}
                    onCardImageLoad={() => setIsCardImageLoaded(true)}
                  />
                ),
            )}
          </Animated.View>
        </View>
      </GestureDetector>
      {activeMedia && !isZoomed && (
        <ViewerControls
          media={activeMedia}
          canvasRef={card && canvasRef}
          isSaveDisabled={card !== undefined && !isCardImageLoaded}
          pageIndex={pageIndex}
          pageCount={media.length}
          onPageChange={showPage}
          actions={renderActions?.(activeMedia)}
          onClose={onClose}
        />
      )}
    </View>
  );
}

/** A full-screen pager of pictures and videos, with zoom, swipe to close and Save to device. */
export function MediaViewer({ initialIndex, ...contentProps }: Props) {
  return (
    <AppModal isVisible={initialIndex !== null} animationType="fade" onRequestClose={contentProps.onClose}>
      <ThemeScope colorScheme="dark">
        {initialIndex !== null && <ViewerContent initialIndex={initialIndex} {...contentProps} />}
      </ThemeScope>
    </AppModal>
  );
}
