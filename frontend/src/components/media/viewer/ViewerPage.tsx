import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '@/constants/theme';
import type { MediaResponse } from '@/services/generated/schema';
import { isVideoMime } from '@/utils/mediaTypes';

import { CARD_CANVAS_SIZE, CharacterCard, type CardContent } from '../../cards/CharacterCard';
import { MediaImage } from '../../MediaImage';
import { VideoPlayer } from '../VideoPlayer';
import { ZoomableView } from './ZoomableView';
import { fitSize, type Size } from './zoomGeometry';

const CONTROLS_HEIGHT = 64;

type Props = {
  media: MediaResponse;
  card: CardContent | undefined;
  canvasRef: Ref<View>;
  index: number;
  viewport: Size;
  isActive: boolean;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  onCardImageLoad: () => void;
};

export function ViewerPage({
  media,
  card,
  canvasRef,
  index,
  viewport,
  isActive,
  onCardImageLoad,
  ...zoomProps
}: Props) {
  const { t } = useTranslation();
  // The viewer's controls must not cover the text of a card or the native video controls.
  const uncoveredHeight = viewport.height - 2 * (useSafeAreaInsets().top + CONTROLS_HEIGHT);

  function renderContent() {
    if (isVideoMime(media.mime)) {
      return (
        <MediaImage media={media} style={fitSize(media, { width: viewport.width, height: uncoveredHeight })}>
          {isActive && <VideoPlayer media={media} shouldAutoplay />}
        </MediaImage>
      );
    }
    if (card) {
      const cardSize = fitSize(CARD_CANVAS_SIZE, { width: viewport.width - 2 * GUTTER, height: uncoveredHeight });
      return (
        <ZoomableView contentSize={cardSize} viewport={viewport} {...zoomProps}>
          <CharacterCard
            {...card}
            image={media}
            imageVariant="original"
            width={cardSize.width}
            canvasRef={canvasRef}
            onImageLoad={onCardImageLoad}
          />
        </ZoomableView>
      );
    }
    return (
      <ZoomableView contentSize={fitSize(media, viewport)} viewport={viewport} {...zoomProps}>
        <MediaImage
          media={media}
          variant="original"
          contentFit="contain"
          allowDownscaling={false}
          accessibilityLabel={t('media.picture', { number: index + 1 })}
          className="flex-1"
        />
      </ZoomableView>
    );
  }

  return (
    <View
      aria-hidden={!isActive}
      className="absolute items-center justify-center"
      style={{ ...viewport, left: index * viewport.width }}
    >
      {renderContent()}
    </View>
  );
}
