import { clsx } from 'clsx';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { MediaViewer } from '@/components/media/MediaViewer';
import { VideoPlayer } from '@/components/media/VideoPlayer';
import { MediaImage } from '@/components/MediaImage';
import { OverlayBadge } from '@/components/posts/OverlayBadge';
import type { MediaResponse } from '@/services/generated/schema';
import { isVideoMime } from '@/utils/mediaTypes';

const BACKDROP_BLUR_RADIUS = 30;

type Props = {
  /** Empty until the first upload completes. */
  media: MediaResponse[];
  /** Sets the height. */
  className: string;
};

/** Shows the first item of `media` uncropped. Pressing a picture opens all of them in the viewer. */
export function MediaPreview({ media, className }: Props) {
  const { t } = useTranslation();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const [cover] = media;

  return (
    <View className={clsx('overflow-hidden rounded-card bg-control-background', className)}>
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
          <MediaImage media={cover} blurRadius={BACKDROP_BLUR_RADIUS} className="absolute -inset-12" />
          <MediaImage media={cover} contentFit="contain" className="flex-1 bg-scrim/30" />
        </Pressable>
      )}
      {cover?.isAiGenerated && <OverlayBadge corner="left" icon="sparkles" label={t('posts.aiLabel')} />}
      <MediaViewer media={media} initialIndex={isViewerOpen ? 0 : null} onClose={() => setIsViewerOpen(false)} />
    </View>
  );
}
