import { View, type ViewProps } from 'react-native';

import type { MediaResponse } from '@/services/generated/schema';
import { formatDuration } from '@/utils/formatDates';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { MediaImage } from '../MediaImage';

type Props = Pick<ViewProps, 'className' | 'style'> & { media: MediaResponse };

/** The thumbnail of an image, or the poster of a video with its duration. */
export function MediaThumbnail({ media, ...viewProps }: Props) {
  return (
    <MediaImage media={media} contentPosition="top" {...viewProps}>
      {media.durationSec !== null && (
        <View className="absolute bottom-1.5 left-1.5 flex-row items-center gap-1 rounded-full bg-scrim/70 px-2 py-0.5">
          <Icon name="play" size={10} color="white" />
          <AppText variant="badge" color="white">
            {formatDuration(media.durationSec)}
          </AppText>
        </View>
      )}
    </MediaImage>
  );
}
