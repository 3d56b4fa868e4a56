import { clsx } from 'clsx';
import { Image, type ImageProps } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { TRANSITION_DURATION_MS } from '@/constants/theme';
import { useIntegrations } from '@/hooks/useIntegrations';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { MediaResponse } from '@/services/generated/schema';

import { Icon } from './Icon';

type ImageOptions = Pick<
  ImageProps,
  'contentFit' | 'contentPosition' | 'accessibilityLabel' | 'allowDownscaling' | 'blurRadius'
>;

/** The thumbnail of a video is its poster frame. */
export type MediaVariant = 'thumbnail' | 'original';

function OfflinePlaceholder() {
  return (
    <View className="absolute inset-0 items-center justify-center opacity-50">
      <Icon name="image-outline" color="muted" />
    </View>
  );
}

function ImageLayer({
  media,
  variant,
  ...imageOptions
}: ImageOptions & { media: MediaResponse; variant: MediaVariant }) {
  const { apiUrl } = useIntegrations();
  const isOnline = useIsOnline();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const uri = apiUrl + (variant === 'thumbnail' ? media.thumbnailUrl : media.url);

  // expo-image does not repeat a failed request, so the image is remounted on reconnection.
  if (uri === failedUri && !isOnline) {
    return variant === 'thumbnail' && !imageOptions.blurRadius ? <OfflinePlaceholder /> : null;
  }
  return (
    <Image
      // The signed URL changes daily; cacheKey does not.
      source={{ uri, cacheKey: `${media.id}-${variant}` }}
      recyclingKey={media.id}
      cachePolicy="memory-disk"
      transition={TRANSITION_DURATION_MS}
      style={StyleSheet.absoluteFill}
      accessibilityLabel=""
      onError={() => setFailedUri(uri)}
      onLoad={() => setFailedUri(null)}
      {...imageOptions}
    />
  );
}

type Props = Pick<ViewProps, 'className' | 'style' | 'children'> &
  ImageOptions & {
    media: MediaResponse;
    /** The original is drawn over the thumbnail, which is usually cached and so is visible first, and offline. */
    variant?: MediaVariant;
  };

/** `className` or `style` sets the size. `children` are drawn on top of the image. */
export function MediaImage({ media, variant = 'thumbnail', className, style, children, ...imageOptions }: Props) {
  return (
    <View
      className={clsx('overflow-hidden', imageOptions.contentFit !== 'contain' && 'bg-control-background', className)}
      style={style}
    >
      {variant === 'original' && (
        <ImageLayer media={media} variant="thumbnail" {...imageOptions} accessibilityLabel="" />
      )}
      <ImageLayer media={media} variant={variant} {...imageOptions} />
      {children}
    </View>
  );
}
