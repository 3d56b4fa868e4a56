import { useEvent } from 'expo';
import { useIsFocused } from 'expo-router';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useIntegrations } from '@/hooks/useIntegrations';
import type { MediaResponse } from '@/services/generated/schema';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { MediaImage } from '../MediaImage';

function VideoPlayback({ media, onRetry }: { media: MediaResponse; onRetry: () => void }) {
  const { t } = useTranslation();
  const { apiUrl } = useIntegrations();
  const isFocused = useIsFocused();
  const player = useVideoPlayer(apiUrl + media.url, (createdPlayer) => {
    createdPlayer.loop = true;
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  // A screen stays mounted under the next one in the stack.
  useEffect(() => {
    if (isFocused) player.play();
    else player.pause();
  }, [isFocused, player]);

  if (status === 'error') {
    return (
      <View className="flex-1 items-center justify-center gap-3 bg-scrim/70 p-4">
        <AppText role="alert" font="semibold" color="white" className="text-center">
          {t('media.playbackFailed')}
        </AppText>
        <Button label={t('common.retry')} icon="refresh" size="small" onPress={onRetry} />
      </View>
    );
  }
  return (
    <VideoView
      player={player}
      accessibilityLabel={t('media.videoPlayer')}
      contentFit="contain"
      // Android's default, surfaceView, ignores rounded corners and transforms.
      surfaceType="textureView"
      style={{ width: '100%', height: '100%' }}
    />
  );
}

type Props = { media: MediaResponse; shouldAutoplay?: boolean };

/** Fills its parent view. The native player is created only when playback starts. */
export function VideoPlayer({ media, shouldAutoplay = false }: Props) {
  const { t } = useTranslation();
  const [attemptCount, setAttemptCount] = useState(shouldAutoplay ? 1 : 0);
  const startPlayback = () => setAttemptCount(attemptCount + 1);

  return (
    <MediaImage media={media} contentFit="contain" className="absolute inset-0 bg-scrim">
      {attemptCount > 0 ? (
        <View className="flex-1">
          <VideoPlayback key={attemptCount} media={media} onRetry={startPlayback} />
        </View>
      ) : (
        <Pressable
          role="button"
          aria-label={t('media.playVideo')}
          onPress={startPlayback}
          className="flex-1 items-center justify-center active:opacity-70"
        >
          <View className="h-16 w-16 items-center justify-center rounded-full bg-scrim/60 pl-1">
            <Icon name="play" size={30} color="white" />
          </View>
        </Pressable>
      )}
    </MediaImage>
  );
}
