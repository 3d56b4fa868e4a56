import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MediaResponse } from '@/services/generated/schema';
import { isVideoMime } from '@/utils/mediaTypes';

import { MediaImage } from '../../MediaImage';
import { VideoPlayer } from '../VideoPlayer';
import { ZoomableView } from './ZoomableView';
import { fitSize, type Size } from './zoomGeometry';

// Keeps the native video controls clear of the viewer's own.
const VIDEO_MARGIN = 64;

type Props = {
  media: MediaResponse;
  index: number;
  viewport: Size;
  isActive: boolean;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
};

export function ViewerPage({ media, index, viewport, isActive, ...zoomProps }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const videoViewport = { width: viewport.width, height: viewport.height - 2 * (insets.top + VIDEO_MARGIN) };

  return (
    <View
      aria-hidden={!isActive}
      className="absolute items-center justify-center"
      style={{ ...viewport, left: index * viewport.width }}
    >
      {isVideoMime(media.mime) ? (
        <MediaImage media={media} style={fitSize(media, videoViewport)}>
          {isActive && <VideoPlayer media={media} shouldAutoplay />}
        </MediaImage>
      ) : (
        <ZoomableView contentSize={fitSize(media, viewport)} viewport={viewport} {...zoomProps}>
          {/* The cached thumbnail is visible until the original has loaded. */}
          <MediaImage media={media} contentFit="contain" className="flex-1">
            <MediaImage
              media={media}
              variant="original"
              contentFit="contain"
              allowDownscaling={false}
              accessibilityLabel={t('media.picture', { number: index + 1 })}
              className="flex-1"
            />
          </MediaImage>
        </ZoomableView>
      )}
    </View>
  );
}
