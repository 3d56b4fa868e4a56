import { clsx } from 'clsx';
import { Image, type ImageProps } from 'expo-image';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { TRANSITION_DURATION_MS } from '@/constants/theme';
import { useImageRetry } from '@/hooks/useImageRetry';
import { useIntegrations } from '@/hooks/useIntegrations';
import type { MediaResponse } from '@/services/generated/schema';

import { Icon } from './Icon';

type ImageOptions = Pick<
  ImageProps,
  'contentFit' | 'contentPosition' | 'accessibilityLabel' | 'allowDownscaling' | 'blurRadius' | 'onLoad'
>;

/** The thumbnail of a video is its poster frame. */
export type MediaVariant = 'thumbnail' | 'original';

function FailurePlaceholder() {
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
  const uri = apiUrl + (variant === 'thumbnail' ? media.thumbnailUrl : media.url);
  const { hasFailed, handleError } = useImageRetry(uri);

  if (hasFailed) return variant === 'thumbnail' && !imageOptions.blurRadius ? <FailurePlaceholder /> : null;
  return (
    <Image
      // The signed URL changes daily; cacheKey does not.
      source={{ uri, cacheKey: `${media.id}-${variant}` }}
      recyclingKey={media.id}
      cachePolicy="memory-disk"
      transition={TRANSITION_DURATION_MS}
      style={StyleSheet.absoluteFill}
      accessibilityLabel=""
      onError={handleError}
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
