import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Icon } from '@/components/Icon';
import { MediaViewer } from '@/components/media/MediaViewer';
import { VideoPlayer } from '@/components/media/VideoPlayer';
import { MediaImage } from '@/components/MediaImage';
import { OverlayBadge } from '@/components/posts/OverlayBadge';
import { GUTTER } from '@/constants/theme';
import type { MediaResponse } from '@/services/generated/schema';
import { isVideoMime } from '@/utils/mediaTypes';

const MIN_ASPECT_RATIO = 9 / 16;

type Props = {
  /** Empty until the first upload completes. */
  media: MediaResponse[];
  height: number;
};

/** Shows the first item of `media` uncropped. Pressing a picture opens all of them in the viewer. */
export function MediaPreview({ media, height }: Props) {
  const { t } = useTranslation();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const maxWidth = useSafeAreaFrame().width - 2 * GUTTER;
  const [cover] = media;
  const aspectRatio = cover ? Math.max(MIN_ASPECT_RATIO, cover.width / cover.height) : 1;

  return (
    <View
      className="self-center overflow-hidden rounded-card bg-control-background"
      style={{ width: Math.min(maxWidth, height * aspectRatio), height }}
    >
      {!cover && (
        <View className="flex-1 items-center justify-center">
          <Icon name="cloud-upload-outline" size={40} color="muted" />
        </View>
      )}
      {cover && isVideoMime(cover.mime) && <VideoPlayer media={cover} />}
      {cover && !isVideoMime(cover.mime) && (
        <Pressable
          role="button"
          aria-label={t('composers.openPreview')}
          onPress={() => setIsViewerOpen(true)}
          className="flex-1 active:opacity-80"
        >
          <MediaImage media={cover} contentFit="contain" className="flex-1" />
        </Pressable>
      )}
      {cover?.isAiGenerated && <OverlayBadge corner="left" icon="sparkles" label={t('posts.aiLabel')} />}
      <MediaViewer media={media} initialIndex={isViewerOpen ? 0 : null} onClose={() => setIsViewerOpen(false)} />
    </View>
  );
}
