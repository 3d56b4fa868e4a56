import type { MediaResponse } from '@/services/generated/schema';

import { MediaImage } from '../MediaImage';

// Faces are usually above the center of a portrait.
const CONTENT_POSITION = { top: '35%', left: '50%' } as const;

type Props = { image: MediaResponse; variant?: 'thumbnail' | 'original' };

/** Fills its parent view. The thumbnail is usually cached, so it is drawn beneath the original while that loads. */
export function CardArtwork({ image, variant }: Props) {
  return (
    <MediaImage media={image} contentPosition={CONTENT_POSITION} className="absolute inset-0">
      {variant === 'original' && (
        <MediaImage
          media={image}
          variant={variant}
          contentPosition={CONTENT_POSITION}
          className="flex-1"
          style={{ backgroundColor: 'transparent' }}
        />
      )}
    </MediaImage>
  );
}
