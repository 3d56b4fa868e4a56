import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { MediaViewer } from '@/components/media/MediaViewer';
import { SavePermissionNotice } from '@/components/media/SavePermissionNotice';
import { useSaveToDevice } from '@/components/media/useSaveToDevice';
import { VideoPlayer } from '@/components/media/VideoPlayer';
import { MediaImage } from '@/components/MediaImage';
import { getCoverAspectRatio } from '@/components/posts/covers/aspectRatios';
import { MediaCarousel } from '@/components/posts/covers/MediaCarousel';
import type { MediaResponse } from '@/services/generated/schema';
import { isVideoMime } from '@/utils/mediaTypes';

const MIN_ASPECT_RATIO = 0.8;

/** Shows the whole picture on a blurred copy of itself. */
function PostPicture({ media }: { media: MediaResponse }) {
  return (
    <View className="flex-1 bg-scrim">
      <MediaImage media={media} blurRadius={30} className="absolute inset-0 opacity-50" />
      <MediaImage media={media} variant="original" contentFit="contain" className="absolute inset-0" />
    </View>
  );
}

function PostVideo({ media, height }: { media: MediaResponse; height: number }) {
  const { t } = useTranslation();
  const { saveMedia, isSaving, isPermissionDenied } = useSaveToDevice();

  return (
    <>
      <View style={{ height }}>
        <VideoPlayer media={media} />
      </View>
      <View className="px-4 pt-3">
        {isPermissionDenied ? (
          <SavePermissionNotice />
        ) : (
          <Button
            label={t('media.saveToDevice')}
            icon="download-outline"
            variant="secondary"
            size="small"
            isBusy={isSaving}
            onPress={() => saveMedia(media)}
          />
        )}
      </View>
    </>
  );
}

export function PostMedia({ media, width }: { media: MediaResponse[]; width: number }) {
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const aspectRatio = getCoverAspectRatio(media, MIN_ASPECT_RATIO);
  const video = media.find(({ mime }) => isVideoMime(mime));
  if (video) return <PostVideo media={video} height={width / aspectRatio} />;

  return (
    <>
      <MediaCarousel
        media={media}
        width={width}
        aspectRatio={aspectRatio}
        renderMedia={(item) => <PostPicture media={item} />}
        onPress={setViewerIndex}
      />
      <MediaViewer media={media} initialIndex={viewerIndex} onClose={() => setViewerIndex(null)} />
    </>
  );
}
