import { clsx } from 'clsx';
import { Image, type ImageProps } from 'expo-image';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { TRANSITION_DURATION_MS } from '@/constants/theme';
import { useIntegrations } from '@/hooks/useIntegrations';
import type { MediaResponse } from '@/services/generated/schema';

type Props = Pick<ViewProps, 'className' | 'style' | 'children'> &
  Pick<
    ImageProps,
    'contentFit' | 'contentPosition' | 'accessibilityLabel' | 'allowDownscaling' | 'blurRadius' | 'onLoad'
  > & {
    media: MediaResponse;
    /** The thumbnail of a video is its poster frame. */
    variant?: 'thumbnail' | 'original';
  };

/** `className` or `style` sets the size. `children` are drawn on top of the image. */
export function MediaImage({ media, variant = 'thumbnail', className, style, children, ...imageProps }: Props) {
  const { apiUrl } = useIntegrations();
  const path = variant === 'thumbnail' ? media.thumbnailUrl : media.url;

  return (
    <View
      className={clsx('overflow-hidden', imageProps.contentFit !== 'contain' && 'bg-control-background', className)}
      style={style}
    >
      <Image
        // The signed URL changes daily; cacheKey does not.
        source={{ uri: apiUrl + path, cacheKey: `${media.id}-${variant}` }}
        recyclingKey={media.id}
        cachePolicy="memory-disk"
        transition={TRANSITION_DURATION_MS}
        style={StyleSheet.absoluteFill}
        accessibilityLabel=""
        {...imageProps}
      />
      {children}
    </View>
  );
}
